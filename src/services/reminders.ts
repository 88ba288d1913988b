import type {
  NearbyReminderReport,
  NotificationSettingsResponse,
  PushDeviceRequest,
  ReminderReadRequest,
} from '../types/api';
import {zNotificationSettingsResponse} from '../types/api/zod.gen';
import type {ApiClient, WriteContext, WriteResult} from './apiClient';

/** Short, because the banner waits for the answer and is useful only near the place. */
const NEARBY_REPORT_TIMEOUT_MS = 4000;

export function updateNotificationSettings(
  api: ApiClient,
  changes: Partial<NotificationSettingsResponse>,
  context: WriteContext,
): Promise<WriteResult<NotificationSettingsResponse>> {
  return api.writeJson(
    zNotificationSettingsResponse,
    {method: 'PATCH', url: '/notification-settings', data: changes},
    context,
  );
}

export async function registerPushDevice(
  api: ApiClient,
  deviceToken: string,
): Promise<void> {
  await api.request({
    method: 'PUT',
    url: '/push-device',
    data: {device_token: deviceToken} satisfies PushDeviceRequest,
  });
}

/** Sends the place's id and the time, and never a position. */
export async function reportNearbyReminder(
  api: ApiClient,
  placeId: string,
  time: number,
): Promise<void> {
  await api.request({
    method: 'POST',
    url: '/reminders/nearby',
    data: {
      place_id: placeId,
      updated_at: new Date(time).toISOString(),
    } satisfies NearbyReminderReport,
    timeout: NEARBY_REPORT_TIMEOUT_MS,
  });
}

export async function markRemindersRead(
  api: ApiClient,
  placeId: string,
): Promise<void> {
  await api.request({
    method: 'POST',
    url: '/reminders/read',
    data: {place_id: placeId} satisfies ReminderReadRequest,
  });
}
