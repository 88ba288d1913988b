import type {NotificationPage} from '../types/api';
import {zNotificationPage, zUnreadCountResponse} from '../types/api/zod.gen';
import type {ApiClient} from './apiClient';

export function fetchNotificationPage(
  api: ApiClient,
  cursor: string | null,
): Promise<NotificationPage> {
  return api.fetchJson(zNotificationPage, {
    url: '/notifications',
    params: {cursor},
  });
}

export async function fetchUnreadCount(api: ApiClient): Promise<number> {
  const body = await api.fetchJson(zUnreadCountResponse, {
    url: '/notifications/unread-count',
  });
  return body.unread_count;
}

export async function markNotificationRead(
  api: ApiClient,
  notificationId: string,
): Promise<void> {
  await api.request({
    method: 'POST',
    url: `/notifications/${encodeURIComponent(notificationId)}/read`,
  });
}

/** Leaves the notifications that were created after `until` unread. */
export async function markAllNotificationsRead(
  api: ApiClient,
  until: string,
): Promise<void> {
  await api.request({
    method: 'POST',
    url: '/notifications/read',
    params: {until},
  });
}
