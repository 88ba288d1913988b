import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import {
  fetchNotificationPage,
  fetchUnreadCount,
} from '../services/notifications';
import {createWrite} from '../sync/definitions';
import {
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

export function useNotificationHistory() {
  const api = useApi();
  return usePagedQuery(notificationHistoryQuery.queryKey, cursor =>
    fetchNotificationPage(api, cursor),
  );
}

/** Undefined until the device has received a count. */
export function useUnreadCount(): number | undefined {
  const api = useApi();
  return useQuery({
    queryKey: unreadCountQuery.queryKey,
    queryFn: () => fetchUnreadCount(api),
  }).data;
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
 * Each function queues its write and changes the cached history and count. The
 * `notification.read` event that follows the write replaces both with the server's.
 */
export function useNotificationWrites() {
  const engine = useSyncEngine();
  const queryClient = useQueryClient();

  return {
    async markRead(notificationId: string) {
      await engine.enqueue(createWrite(markReadOperation, {notificationId}));
      markCachedNotificationsRead(queryClient, ({id}) => id === notificationId);
      queryClient.setQueryData<number>(
        unreadCountQuery.queryKey,
        count => count && count - 1,
      );
    },

    async markAllRead(newest: NotificationResponse) {
      await engine.enqueue(
        createWrite(markAllReadOperation, {until: newest.created_at}),
      );
      markCachedNotificationsRead(queryClient, ({read_at}) => read_at === null);
      queryClient.setQueryData<number>(unreadCountQuery.queryKey, 0);
    },
  };
}
