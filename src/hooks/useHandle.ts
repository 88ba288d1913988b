import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {checkHandleAvailability, setHandle} from '../services/users';
import {FRIENDS_QUERY_KEY} from '../sync/social/queryKeys';
import {useApi, useAuth} from './useAuth';
import {useDebouncedValue} from './useDebouncedValue';

export const HANDLE_PATTERN = /^[a-z0-9_]{3,20}$/;

const DEBOUNCE_MS = 300;

/** `unknown` covers an invalid handle and a failed check. */
type HandleAvailability = 'unknown' | 'checking' | 'available' | 'taken';

export function useHandleAvailability(handle: string): HandleAvailability {
  const api = useApi();
  const isValid = HANDLE_PATTERN.test(handle);
  const isSettled = useDebouncedValue(handle, DEBOUNCE_MS) === handle;
  const {data: isAvailable, isError} = useQuery({
    queryKey: ['handleAvailability', handle],
    queryFn: () => checkHandleAvailability(api, handle),
    enabled: isValid && isSettled,
  });
  if (!isValid || isError) {
    return 'unknown';
  }
  if (isAvailable === undefined) {
    return 'checking';
  }
  return isAvailable ? 'available' : 'taken';
}

export function useSetHandle() {
  const api = useApi();
  const {updateUser} = useAuth();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (handle: string) => setHandle(api, handle),
    onSuccess: user => {
      updateUser(user);
      // The server refuses this snapshot until the user has a handle.
      void queryClient.invalidateQueries({queryKey: FRIENDS_QUERY_KEY});
    },
  });
}
