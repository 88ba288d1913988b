// The social queries whose last result stays on the device.
import type {InfiniteData, QueryKey} from '@tanstack/react-query';
import {z, type ZodType} from 'zod';

import type {FriendRequestResponse, UserSummary} from '../../types/api';
import {
  zActivityPage,
  zFriendRequestResponse,
  zNotificationPage,
} from '../../types/api/zod.gen';
import {
  FRIEND_ACTIVITY_QUERY_KEY,
  NOTIFICATIONS_QUERY_KEY,
  SOCIAL_QUERY_KEY,
} from './queryKeys';

export interface StoredQuery<Data = unknown> {
  /** Part of the storage key. */
  name: string;
  queryKey: QueryKey;
  schema: ZodType<Data>;
  /** Returns the part of `data` to store. The default is all of it. */
  selectStoredData?(data: Data): Data;
  /** Returns `data` without the entries of `userIds`. */
  omitUsers?(data: Data, userIds: ReadonlySet<string>): Data;
}

function createPagedQuery<Page extends {items: {actor: UserSummary | null}[]}>(
  name: string,
  queryKey: QueryKey,
  pageSchema: ZodType<Page>,
): StoredQuery<InfiniteData<Page>> {
  return {
    name,
    queryKey,
    schema: z.object({
      pages: z.tuple([pageSchema]),
      pageParams: z.tuple([z.null()]),
    }),
    selectStoredData: ({pages}) => ({pages: [pages[0]], pageParams: [null]}),
    omitUsers: (data, userIds) => ({
      ...data,
      pages: data.pages.map(page => ({
        ...page,
        items: page.items.filter(({actor}) => !actor || !userIds.has(actor.id)),
      })),
    }),
  };
}

export const feedQuery = createPagedQuery(
  'feed',
  [...FRIEND_ACTIVITY_QUERY_KEY, 'feed'],
  zActivityPage,
);

export const notificationHistoryQuery = createPagedQuery(
  'notificationHistory',
  [...NOTIFICATIONS_QUERY_KEY, 'history'],
  zNotificationPage,
);

export const unreadCountQuery: StoredQuery<number> = {
  name: 'unreadCount',
  queryKey: [...NOTIFICATIONS_QUERY_KEY, 'unreadCount'],
  schema: z.number(),
};

export const friendRequestsQuery: StoredQuery<FriendRequestResponse[]> = {
  name: 'friendRequests',
  queryKey: [...SOCIAL_QUERY_KEY, 'requests'],
  schema: z.array(zFriendRequestResponse),
  omitUsers: (requests, userIds) =>
    requests.filter(({user}) => !userIds.has(user.id)),
};

export const storedQueries: StoredQuery[] = [
  feedQuery,
  notificationHistoryQuery,
  unreadCountQuery,
  friendRequestsQuery,
];
