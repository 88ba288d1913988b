import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
  fetchFriendRequests,
  fetchFriends,
  fetchUserProfile,
  removeFriend,
  searchUsers,
  sendFriendRequest,
} from '../services/friends';
import {blockUser, unblockUser} from '../services/moderation';
import type {UserSummary} from '../types/api';
import {NOTIFICATIONS_QUERY_KEY, SOCIAL_QUERY_KEY} from './socialQueryKeys';
import {useApi} from './useAuth';
import {useDebouncedValue} from './useDebouncedValue';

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

/** Ordered by name. */
export function useFriends() {
  const api = useApi();
  return useQuery({
    queryKey: [...SOCIAL_QUERY_KEY, 'friends'],
    queryFn: () => fetchFriends(api),
  });
}

/** Pending requests, newest first. */
export function useFriendRequests() {
  const api = useApi();
  return useQuery({
    queryKey: [...SOCIAL_QUERY_KEY, 'requests'],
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
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({
      change,
      user,
    }: {
      change: RelationshipChange;
      user: UserSummary;
    }) => RELATIONSHIP_CHANGES[change](api, user),
    // A refusal refetches too: it means that the other user acted first.
    onSettled: (_, error) =>
      error?.isConnectionError
        ? undefined
        : Promise.all(
            [SOCIAL_QUERY_KEY, NOTIFICATIONS_QUERY_KEY].map(queryKey =>
              queryClient.invalidateQueries({queryKey}),
            ),
          ),
  });
}
