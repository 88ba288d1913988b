import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';

import {ignoreNotFound, type ApiError} from '../services/apiError';
import {fetchFriendLists, fetchList, openShareLink} from '../services/lists';
import {
  removeList,
  listsSnapshot,
  mergeList,
} from '../sync/lists/listsSnapshot';
import {getSnapshotQueryKey} from '../sync/snapshotCache';
import {
  FRIEND_ACTIVITY_QUERY_KEY,
  SOCIAL_QUERY_KEY,
} from '../sync/social/queryKeys';
import type {PlaceList} from '../types/lists';
import {canEditItems} from '../utils/lists';
import {useApi, useSyncEngine} from './useAuth';
import {useSnapshot, useSnapshotItem, type SnapshotState} from './useSnapshot';

function getViewedListQueryKey(listId: string | null) {
  return [...SOCIAL_QUERY_KEY, 'viewedList', listId];
}

interface ListsState extends Omit<SnapshotState<PlaceList>, 'items'> {
  /** Newest first, without Smart Lists. */
  lists: PlaceList[];
}

/** The lists that the user owns or collaborates on. */
export function useLists(): ListsState {
  const {items, ...state} = useSnapshot(listsSnapshot);
  const lists = useMemo(
    () =>
      items
        .filter(list => !list.is_smart)
        .sort((a, b) => Date.parse(b.created_at) - Date.parse(a.created_at)),
    [items],
  );
  return {lists, ...state};
}

/** A list that the user owns or collaborates on. Needs no connection. */
export function useEditableList(listId: string): PlaceList | undefined {
  return useSnapshotItem(listsSnapshot, listId);
}

interface ListQuery {
  data: PlaceList | undefined;
  error: ApiError | null;
  refetch(): Promise<unknown>;
}

/** Any list that the user may see. Without membership it is read from the server. */
export function useList(listId: string): ListQuery {
  const api = useApi();
  const editableList = useEditableList(listId);
  const {refresh} = useSnapshot(listsSnapshot);
  const query = useQuery({
    // No copy is kept during a membership, so none can show when the membership ends.
    queryKey: getViewedListQueryKey(editableList ? null : listId),
    queryFn: () => fetchList(api, listId),
    enabled: !editableList,
    gcTime: 0,
  });
  return editableList
    ? {data: editableList, error: null, refetch: refresh}
    : {data: query.data, error: query.error, refetch: query.refetch};
}

export function useShareLinkListId(token: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['shareLinks', token],
    queryFn: async () => (await openShareLink(api, token)).id,
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useFriendLists(userId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...FRIEND_ACTIVITY_QUERY_KEY, 'lists', userId],
    queryFn: () => fetchFriendLists(api, userId),
  });
}

/**
 * Returns the handler of a socket event about one list. It downloads that list
 * alone, so that its cost does not grow with the user's other lists.
 */
export function useRefreshList(): (listId: string) => Promise<void> {
  const api = useApi();
  const {snapshots} = useSyncEngine();
  const queryClient = useQueryClient();

  return useCallback(
    async listId => {
      const invalidateQueries = (queryKey: unknown[]) =>
        queryClient.invalidateQueries({queryKey});
      const invalidateSnapshot = () =>
        invalidateQueries(getSnapshotQueryKey(listsSnapshot));

      if (!snapshots.getSnapshot(listsSnapshot).items.has(listId)) {
        await Promise.all([
          invalidateSnapshot(),
          invalidateQueries(getViewedListQueryKey(listId)),
          invalidateQueries(FRIEND_ACTIVITY_QUERY_KEY),
        ]);
        return;
      }
      try {
        const list = await fetchList(api, listId).catch(ignoreNotFound);
        await snapshots.confirmWrite(editor =>
          list && canEditItems(list)
            ? mergeList(editor, list)
            : removeList(editor, listId),
        );
        snapshots.refetchStale();
      } catch {
        await invalidateSnapshot();
      }
    },
    [api, queryClient, snapshots],
  );
}
