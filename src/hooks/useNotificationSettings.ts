import {createWrite} from '../sync/definitions';
import {
  notificationSettingsSnapshot,
  SETTINGS_KEY,
  updateSettingsOperation,
  type NotificationSettings,
} from '../sync/reminders/reminders';
import {useEnqueue} from './useEnqueue';
import {useSnapshotItem} from './useSnapshot';

/** Undefined until the device has downloaded them once. */
export function useNotificationSettings(): NotificationSettings | undefined {
  return useSnapshotItem(notificationSettingsSnapshot, SETTINGS_KEY);
}

function createSettingsWrite(changes: Partial<NotificationSettings>) {
  return createWrite(updateSettingsOperation, changes);
}

export function useUpdateNotificationSettings() {
  return useEnqueue(createSettingsWrite);
}
