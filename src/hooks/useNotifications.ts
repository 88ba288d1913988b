import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {
  fetchNotificationPage,
  fetchUnreadCount,
  markAllNotificationsRead,
  markNotificationRead,
} from '../services/notifications';
import {NOTIFICATIONS_QUERY_KEY} from './socialQueryKeys';
import {useApi} from './useAuth';
import {usePagedQuery} from './usePagedQuery';

export function useNotifications() {
  const api = useApi();
  return usePagedQuery([...NOTIFICATIONS_QUERY_KEY, 'history'], cursor =>
    fetchNotificationPage(api, cursor),
  );
}

/** The server's count, which the app never adjusts itself. Undefined until it arrives. */
export function useUnreadCount(): number | undefined {
  const api = useApi();
  return useQuery({
    queryKey: [...NOTIFICATIONS_QUERY_KEY, 'unreadCount'],
    queryFn: () => fetchUnreadCount(api),
  }).data;
}

function useRefetchNotifications(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({queryKey: NOTIFICATIONS_QUERY_KEY});
}

/** Without a connection it waits, and is sent when the device is back online. */
export function useMarkNotificationRead() {
  const api = useApi();
  return useMutation({
    mutationFn: (notificationId: string) =>
      markNotificationRead(api, notificationId),
    networkMode: 'online',
    onSuccess: useRefetchNotifications(),
  });
}

export function useMarkAllNotificationsRead() {
  const api = useApi();
  return useMutation({
    mutationFn: () => markAllNotificationsRead(api),
    onSuccess: useRefetchNotifications(),
  });
}
