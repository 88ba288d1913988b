// Android has no remote push, so it reads the history periodically.
import {z} from 'zod';

import type {PushService} from '../platform';
import {fetchNotificationPage} from '../services/notifications';
import type {Account} from '../sync/accountManager';
import {
  notificationSettingsSnapshot,
  SETTINGS_KEY,
  type NotificationSettings,
} from '../sync/reminders/reminders';
import type {NotificationResponse} from '../types/api';
import {createSocialBanner, type SocialNotification} from './banners';
import {createUserRecord} from './userRecord';

const seenIdsRecord = createUserRecord(
  'seenNotificationIds',
  z.array(z.string()),
);

/** Returns the notifications that arrived since the previous call, and records them as seen. */
export async function takeNewNotifications(
  account: Account,
): Promise<NotificationResponse[]> {
  const {items} = await fetchNotificationPage(account.api, null);
  const seenIds = (await seenIdsRecord.readValue(account)) ?? [];
  await seenIdsRecord.writeValue(
    account,
    items.map(({id}) => id),
  );
  const firstSeenIndex = items.findIndex(({id}) => seenIds.includes(id));
  return firstSeenIndex === -1 ? items : items.slice(0, firstSeenIndex);
}

function isEnabledSocialType(
  notification: NotificationResponse,
  settings: NotificationSettings,
): notification is SocialNotification {
  switch (notification.type) {
    case 'friend_request':
    case 'friend_accepted':
      return settings.friend_requests_enabled;
    case 'list_invite':
      return settings.list_invitations_enabled;
    default:
      return false;
  }
}

export async function showNewNotifications(
  push: PushService,
  account: Account,
): Promise<void> {
  const settings = account.engine.derived
    .getItems(notificationSettingsSnapshot)
    .get(SETTINGS_KEY);
  if (!settings) {
    return;
  }
  for (const notification of (await takeNewNotifications(account)).reverse()) {
    if (
      notification.read_at === null &&
      isEnabledSocialType(notification, settings)
    ) {
      await push.showNotification(createSocialBanner(notification));
    }
  }
}
