import {updateNotificationSettings} from '../../services/reminders';
import type {
  NotificationSettingsResponse,
  ReviewReminderResponse,
} from '../../types/api';
import {
  zNotificationSettingsResponse,
  zReviewReminderResponse,
} from '../../types/api/zod.gen';
import type {OperationDefinition, SnapshotDefinition} from '../definitions';

export type NotificationSettings = NotificationSettingsResponse;

/** The key of the settings snapshot's only item, and the entity id of its operations. */
export const SETTINGS_KEY = 'notificationSettings';

export const notificationSettingsSnapshot: SnapshotDefinition<NotificationSettings> =
  {
    name: 'notificationSettings',
    path: '/notification-settings',
    itemSchema: zNotificationSettingsResponse,
    getKey: () => SETTINGS_KEY,
  };

export const reviewRemindersSnapshot: SnapshotDefinition<ReviewReminderResponse> =
  {
    name: 'reviewReminders',
    path: '/reminders/review',
    itemSchema: zReviewReminderResponse,
    getKey: reminder => reminder.place_id,
  };

export const updateSettingsOperation: OperationDefinition<
  Partial<NotificationSettings>,
  NotificationSettings
> = {
  type: 'notificationSettings.update',
  getEntityIds: () => [SETTINGS_KEY],
  apply: (editor, changes) =>
    editor.setItem(
      notificationSettingsSnapshot,
      SETTINGS_KEY,
      settings => settings && {...settings, ...changes},
    ),
  send: updateNotificationSettings,
  merge: (editor, settings) =>
    editor.setItem(notificationSettingsSnapshot, SETTINGS_KEY, () => settings),
  invalidates: [reviewRemindersSnapshot],
  describe: (_changes, t) => ({
    title: t('settings.title'),
    action: t('reminders.settingsChanged'),
  }),
};
