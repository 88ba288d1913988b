import {useQueryClient} from '@tanstack/react-query';

import {CURRENT_USER_QUERY_KEY} from '../context/AuthProvider';
import {createWrite} from '../sync/definitions';
import {setDisplayNameOperation} from '../sync/social/socialOperations';
import {useAuth, useCurrentUser, useSyncEngine} from './useAuth';

/** The returned function resolves once the name is stored on the device. */
export function useSetDisplayName(): (displayName: string) => Promise<void> {
  const engine = useSyncEngine();
  const user = useCurrentUser();
  const {updateUser} = useAuth();
  const queryClient = useQueryClient();

  return async displayName => {
    // A read that began earlier would bring back the old name.
    await queryClient.cancelQueries({queryKey: CURRENT_USER_QUERY_KEY});
    await engine.enqueue(createWrite(setDisplayNameOperation, {displayName}));
    updateUser({...user, display_name: displayName});
  };
}
