import {useEffect} from 'react';

import {useEntitySyncStatus} from '../../hooks/useSyncStatus';
import {hideToast, useToastEntityId} from '../shared';

/** Hides a toast that confirms a write, once the server has refused that write. */
export function useRefusedToastDismissal(): void {
  const entityId = useToastEntityId();
  const isRefused = useEntitySyncStatus(entityId ?? '') === 'rejected';

  useEffect(() => {
    if (isRefused) {
      hideToast();
    }
  }, [entityId, isRefused]);
}
