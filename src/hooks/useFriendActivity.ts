import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';

import {
  fetchActivityPage,
  fetchFriendPlaces,
  fetchFriendRatings,
  fetchFriendSavedPlaces,
  type AreaBounds,
} from '../services/friendActivity';
import {loadFriendContext} from '../services/friendContextBatch';
import {FRIEND_ACTIVITY_QUERY_KEY} from '../sync/social/queryKeys';
import {feedQuery} from '../sync/social/storedQueries';
import type {FriendContext} from '../types/api';
import {useApi} from './useAuth';
import {usePagedQuery} from './usePagedQuery';

// Socket events keep a context current, so a row that scrolls back in need not refetch.
const CONTEXT_STALE_TIME_MS = 5 * 60_000;

export function useActivityFeed() {
  const api = useApi();
  return usePagedQuery(feedQuery.queryKey, cursor =>
    fetchActivityPage(api, cursor),
  );
}

export function useFriendSavedPlaces(friendId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...FRIEND_ACTIVITY_QUERY_KEY, 'savedPlaces', friendId],
    queryFn: () => fetchFriendSavedPlaces(api, friendId),
  });
}

/** Every friend who has saved the place, best rating first. */
export function useFriendRatings(placeId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...FRIEND_ACTIVITY_QUERY_KEY, 'ratings', placeId],
    queryFn: () => fetchFriendRatings(api, placeId),
  });
}

/** For one row of a list. Null while loading, on failure, and if no friend has saved it. */
export function useFriendContext(placeId: string): FriendContext | null {
  const api = useApi();
  const {data} = useQuery({
    queryKey: [...FRIEND_ACTIVITY_QUERY_KEY, 'context', placeId],
    queryFn: () => loadFriendContext(api, placeId),
    staleTime: CONTEXT_STALE_TIME_MS,
    placeholderData: null,
  });
  return data ?? null;
}

/** The 200 places within `bounds` that the most friends have saved. Null fetches nothing. */
export function useFriendPlaces(bounds: AreaBounds | null) {
  const api = useApi();
  return useQuery({
    queryKey: [...FRIEND_ACTIVITY_QUERY_KEY, 'places', bounds],
    queryFn: bounds ? () => fetchFriendPlaces(api, bounds) : skipToken,
    placeholderData: bounds ? keepPreviousData : undefined,
  });
}
