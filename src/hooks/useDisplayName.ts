import {createWrite} from '../sync/definitions';
import {setDisplayNameOperation} from '../sync/social/socialOperations';
import {useAuth, useCurrentUser, useSyncEngine} from './useAuth';

/** The returned function resolves once the name is stored on the device. */
export function useSetDisplayName(): (displayName: string) => Promise<void> {
  const engine = useSyncEngine();
  const user = useCurrentUser();
  const {updateUser} = useAuth();

  return async displayName => {
    await engine.enqueue(createWrite(setDisplayNameOperation, {displayName}));
    updateUser({...user, display_name: displayName});
  };
}
