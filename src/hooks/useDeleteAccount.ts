import {useMutation} from '@tanstack/react-query';

import {deleteAccount} from '../services/users';
import {useApi, useAuth} from './useAuth';

/** Deletes the account and its data on the device. `onDeleted` runs after the caller unmounts. */
export function useDeleteAccount(onDeleted: () => void) {
  const api = useApi();
  const {signOut} = useAuth();
  return useMutation({
    mutationFn: (handle: string) => deleteAccount(api, handle),
    onSuccess: async () => {
      await signOut();
      onDeleted();
    },
  });
}
