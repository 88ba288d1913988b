import {useEffect} from 'react';

import {useOperations} from '../../hooks/useSyncStatus';
import {isRejected} from '../../sync/operation';
import {hideToast, useToastEntityId} from '../shared';

/** Hides a toast that confirms a write, once the server has refused that write. */
export function useRefusedToastDismissal(): void {
  const entityId = useToastEntityId();
  const isRefused = useOperations()
    .filter(isRejected)
    .some(({entityIds}) => entityIds.some(id => id === entityId));

  useEffect(() => {
    if (isRefused) {
      hideToast();
    }
  }, [entityId, isRefused]);
}
