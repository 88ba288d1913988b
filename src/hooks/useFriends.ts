import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useMemo} from 'react';

import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
  fetchFriendRequests,
  fetchUserProfile,
  removeFriend,
  searchUsers,
  sendFriendRequest,
} from '../services/friends';
import {blockUser, unblockUser} from '../services/moderation';
import {friendsSnapshot} from '../sync/social/friendsSnapshot';
import {
  FRIENDS_QUERY_KEY,
  NOTIFICATIONS_QUERY_KEY,
  SOCIAL_QUERY_KEY,
} from '../sync/social/queryKeys';
import {friendRequestsQuery} from '../sync/social/storedQueries';
import type {UserSummary} from '../types/api';
import {sortByKey} from '../utils/sorting';
import {foldText} from '../utils/textFilter';
import {useApi, useSyncEngine} from './useAuth';
import {useDebouncedValue} from './useDebouncedValue';
import {useSnapshot} from './useSnapshot';

const SEARCH_DEBOUNCE_MS = 250;

const RELATIONSHIP_CHANGES = {
  send: sendFriendRequest,
  accept: acceptFriendRequest,
  decline: declineFriendRequest,
  cancel: cancelFriendRequest,
  remove: removeFriend,
  block: blockUser,
  unblock: unblockUser,
};

export type RelationshipChange = keyof typeof RELATIONSHIP_CHANGES;

/** Ordered by name. Has the shape of a query, but needs no connection. */
export function useFriends() {
  const {snapshots} = useSyncEngine();
  const {items, isLoading, error, refresh} = useSnapshot(friendsSnapshot);
  const friends = useMemo(
    () => sortByKey(items, friend => foldText(friend.display_name)),
    [items],
  );
  return {
    data: isLoading || error ? undefined : friends,
    error,
    async refetch() {
      await refresh();
      return {error: snapshots.getError(friendsSnapshot)};
    },
  };
}

/** Pending requests, newest first. */
export function useFriendRequests() {
  const api = useApi();
  return useQuery({
    queryKey: friendRequestsQuery.queryKey,
    queryFn: () => fetchFriendRequests(api),
    select: requests => ({
      received: requests.filter(
        ({user}) => user.relationship === 'request_received',
      ),
      sent: requests.filter(({user}) => user.relationship === 'request_sent'),
    }),
  });
}

export function useUserProfile(userId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...SOCIAL_QUERY_KEY, 'profile', userId],
    queryFn: () => fetchUserProfile(api, userId),
  });
}

/** The users whose handle starts with `prefix`. Keeps the last result while typing. */
export function useUserSearch(prefix: string) {
  const api = useApi();
  const isSettled = useDebouncedValue(prefix, SEARCH_DEBOUNCE_MS) === prefix;
  return useQuery({
    queryKey: [...SOCIAL_QUERY_KEY, 'search', prefix],
    queryFn: ({signal}) => searchUsers(api, prefix, signal),
    enabled: prefix !== '' && isSettled,
    placeholderData: keepPreviousData,
  });
}

/** Needs a connection. Stays pending until the screens show the result. */
export function useRelationshipMutation() {
  const api = useApi();
  const {social} = useSyncEngine();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({
      change,
      user,
    }: {
      change: RelationshipChange;
      user: UserSummary;
    }) => RELATIONSHIP_CHANGES[change](api, user),
    onSuccess: async (_, {change, user}) => {
      if (change === 'remove' || change === 'block') {
        // The change itself succeeded, and the refetch below stores the result again.
        await social.removeUser(user.id).catch(() => {});
      }
    },
    // A refusal refetches too: it means that the other user acted first.
    onSettled: (_, error) =>
      error?.isConnectionError
        ? undefined
        : Promise.all(
            [FRIENDS_QUERY_KEY, SOCIAL_QUERY_KEY, NOTIFICATIONS_QUERY_KEY].map(
              queryKey => queryClient.invalidateQueries({queryKey}),
            ),
          ),
  });
}
