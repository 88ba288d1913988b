import {useCallback, useMemo, useState, useSyncExternalStore} from 'react';

import type {ApiError} from '../services/apiError';
import type {SnapshotDefinition} from '../sync/definitions';
import type {SyncEngine} from '../sync/syncEngine';
import {useSyncEngine} from './useAuth';

export interface SnapshotState<Item> {
  /** In no particular order. An unchanged item keeps its identity. */
  items: Item[];
  /** True while there is nothing to show and the first download is running. */
  isLoading: boolean;
  /** Set only while there is nothing to show. */
  error: ApiError | null;
  refresh(): Promise<void>;
}

/** Renders again only when `select` returns another value, by identity. */
export function useSyncSelector<Value>(
  select: (engine: SyncEngine) => Value,
): Value {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.derived.subscribe, () => select(engine));
}

/** Returns the confirmed items with the pending operations applied. */
export function useSnapshot<Item>(
  definition: SnapshotDefinition<Item>,
): SnapshotState<Item> {
  const engine = useSyncEngine();
  const itemsByKey = useSyncSelector(({derived}) =>
    derived.getItems(definition),
  );
  const items = useMemo(() => [...itemsByKey.values()], [itemsByKey]);
  const isComplete = useSyncSelector(
    ({snapshots}) => snapshots.getSnapshot(definition).isComplete,
  );
  const error = useSyncSelector(({snapshots}) =>
    snapshots.getError(definition),
  );

  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    void engine.retryNow();
    await engine.snapshots.refetch(definition);
    setIsRefreshing(false);
  }, [engine, definition]);

  const hasContent = isComplete || items.length > 0;
  return {
    items,
    isLoading: !hasContent && (error === null || isRefreshing),
    error: hasContent || isRefreshing ? null : error,
    refresh,
  };
}

/** Like `useSnapshot` for one item. Renders again only when that item changes. */
export function useSnapshotItem<Item>(
  definition: SnapshotDefinition<Item>,
  key: string,
): Item | undefined {
  return useSyncSelector(({derived}) => derived.getItems(definition).get(key));
}
