import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import {useStore} from 'zustand';

import {
  fetchNotificationPage,
  fetchUnreadCount,
} from '../services/notifications';
import {createWrite, type Write} from '../sync/definitions';
import {NOTIFICATIONS_QUERY_KEY} from '../sync/social/queryKeys';
import {
  hasUnsentReadMark,
  markAllReadOperation,
  markReadOperation,
} from '../sync/social/socialOperations';
import {
  notificationHistoryQuery,
  unreadCountQuery,
} from '../sync/social/storedQueries';
import type {NotificationPage, NotificationResponse} from '../types/api';
import {useApi, useSyncEngine} from './useAuth';
import {usePagedQuery} from './usePagedQuery';

/** Returns the `enabled` option. A refetch would undo a read mark that the server lacks. */
function useEnabledOption(): (query: {state: {data: unknown}}) => boolean {
  const isPaused = useStore(useSyncEngine().outbox.store, hasUnsentReadMark);
  return ({state}) => !isPaused || state.data === undefined;
}

export function useNotificationHistory() {
  const api = useApi();
  const enabled = useEnabledOption();
  return usePagedQuery(
    notificationHistoryQuery.queryKey,
    cursor => fetchNotificationPage(api, cursor),
    enabled,
  );
}

/** Undefined until the device has received a count. */
export function useUnreadCount(): number | undefined {
  const api = useApi();
  const enabled = useEnabledOption();
  return useQuery({
    queryKey: unreadCountQuery.queryKey,
    queryFn: () => fetchUnreadCount(api),
    enabled,
  }).data;
}

function getCachedNotifications(
  queryClient: QueryClient,
): NotificationResponse[] {
  const history = queryClient.getQueryData<InfiniteData<NotificationPage>>(
    notificationHistoryQuery.queryKey,
  );
  return history?.pages.flatMap(({items}) => items) ?? [];
}

function markCachedNotificationsRead(
  queryClient: QueryClient,
  isMatch: (notification: NotificationResponse) => boolean,
): void {
  const read_at = new Date().toISOString();
  const markPageRead = (page: NotificationPage) => ({
    ...page,
    items: page.items.map(item => (isMatch(item) ? {...item, read_at} : item)),
  });
  queryClient.setQueryData<InfiniteData<NotificationPage>>(
    notificationHistoryQuery.queryKey,
    history => history && {...history, pages: history.pages.map(markPageRead)},
  );
}

/**
 * Each function queues its write and changes the cached history and count.
 * Both are refetched once the write is sent.
 */
export function useNotificationWrites() {
  const engine = useSyncEngine();
  const queryClient = useQueryClient();

  async function enqueueReadMark(write: Write): Promise<void> {
    // A read that is under way would undo the mark.
    await queryClient.cancelQueries({queryKey: NOTIFICATIONS_QUERY_KEY});
    await engine.enqueue(write);
  }

  async function markRead(notificationId: string): Promise<void> {
    await enqueueReadMark(createWrite(markReadOperation, {notificationId}));
    markCachedNotificationsRead(queryClient, ({id}) => id === notificationId);
    queryClient.setQueryData<number>(
      unreadCountQuery.queryKey,
      count => count && count - 1,
    );
  }

  return {
    markRead,

    /** Does nothing if the cached history has no unread invitation to `listId`. */
    async markInvitationRead(listId: string) {
      const invitation = getCachedNotifications(queryClient).find(
        ({type, list, read_at}) =>
          type === 'list_invite' && list?.id === listId && read_at === null,
      );
      if (invitation) {
        await markRead(invitation.id);
      }
    },

    async markAllRead(newest: NotificationResponse) {
      await enqueueReadMark(
        createWrite(markAllReadOperation, {until: newest.created_at}),
      );
      markCachedNotificationsRead(queryClient, ({read_at}) => read_at === null);
      queryClient.setQueryData<number>(unreadCountQuery.queryKey, 0);
    },
  };
}
