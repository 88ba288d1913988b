import {useQuery} from '@tanstack/react-query';
import {useCallback, useMemo, useState} from 'react';
import {useStore} from 'zustand';

import type {ApiError} from '../services/apiError';
import type {SnapshotDefinition} from '../sync/definitions';
import {applyPendingOperations, type Snapshot} from '../sync/snapshot';
import {useSyncEngine} from './useAuth';

export interface SnapshotState<Item> {
  /** In no particular order. An unchanged item keeps its identity. */
  items: Item[];
  /** True while there is nothing to show and the first download is running. */
  isLoading: boolean;
  /** Set only while there is nothing to show. */
  error: ApiError | null;
  /** True only during a call of `refresh`. */
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

/** With `key`, derives that item alone. */
function useDerivedSnapshot<Item>(
  definition: SnapshotDefinition<Item>,
  key?: string,
) {
  const engine = useSyncEngine();
  const operations = useStore(engine.outbox.store);
  const select = useCallback(
    ({items, isComplete}: Snapshot<Item>): Snapshot<Item> => ({
      items: pickItem(
        applyPendingOperations(definition, pickItem(items, key), operations),
        key,
      ),
      etag: null,
      isComplete,
    }),
    [definition, key, operations],
  );
  return useQuery({
    ...engine.snapshots.getQueryOptions(definition),
    select,
    // The engine's own observer does the fetching.
    enabled: false,
  });
}

function pickItem<Item>(
  items: ReadonlyMap<string, Item>,
  key: string | undefined,
): ReadonlyMap<string, Item> {
  if (key === undefined) {
    return items;
  }
  const item = items.get(key);
  return new Map(item === undefined ? [] : [[key, item]]);
}

/** Returns the confirmed items with the pending operations applied. */
export function useSnapshot<Item>(
  definition: SnapshotDefinition<Item>,
): SnapshotState<Item> {
  const engine = useSyncEngine();
  const {data, error, refetch} = useDerivedSnapshot(definition);
  const itemsByKey = data?.items;
  const items = useMemo(() => [...(itemsByKey?.values() ?? [])], [itemsByKey]);

  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    void engine.retryNow();
    await refetch();
    setIsRefreshing(false);
  }, [engine, refetch]);

  const hasContent = data?.isComplete || items.length > 0;
  return {
    items,
    isLoading: !hasContent && (error === null || isRefreshing),
    error: hasContent || isRefreshing ? null : error,
    isRefreshing,
    refresh,
  };
}

/** Like `useSnapshot` for one item, and cheap enough to call in every row. */
export function useSnapshotItem<Item>(
  definition: SnapshotDefinition<Item>,
  key: string,
): Item | undefined {
  return useDerivedSnapshot(definition, key).data?.items.get(key);
}
