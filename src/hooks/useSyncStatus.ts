import {useStore} from 'zustand';

import {getOperationStatus, type Operation} from '../sync/operation';
import {
  isConflictText,
  replacedTextsSnapshot,
} from '../sync/replacedTexts/replacedTexts';
import {useSyncEngine} from './useAuth';
import {useIsOnline} from './useIsOnline';
import {useSnapshot} from './useSnapshot';

/** `synced` includes a write that is on its first attempt, so that rows do not flicker. */
type EntitySyncStatus =
  'synced' | 'waiting' | 'stalled' | 'rejected' | 'conflict';

export function useOperations(): readonly Operation[] {
  return useStore(useSyncEngine().outbox.store);
}

function getEntitySyncStatus(
  operations: readonly Operation[],
  entityId: string,
  isOnline: boolean,
): EntitySyncStatus {
  const statuses = operations
    .filter(({entityIds}) => entityIds.includes(entityId))
    .map(getOperationStatus);
  if (statuses.length === 0) {
    return 'synced';
  }
  if (statuses.includes('rejected')) {
    return 'rejected';
  }
  if (statuses.includes('stalled')) {
    return 'stalled';
  }
  const isDelayed = !isOnline || operations.some(({attempts}) => attempts > 0);
  return isDelayed ? 'waiting' : 'synced';
}

/** Returns the most urgent state of the writes that name a place, list or tag. */
export function useEntitySyncStatus(entityId: string): EntitySyncStatus {
  const isOnline = useIsOnline();
  const status = useStore(useSyncEngine().outbox.store, operations =>
    getEntitySyncStatus(operations, entityId, isOnline),
  );
  const {items: replacedTexts} = useSnapshot(replacedTextsSnapshot);
  const hasConflict = replacedTexts.some(
    text => text.place_id === entityId && isConflictText(text),
  );
  return status === 'synced' && hasConflict ? 'conflict' : status;
}
