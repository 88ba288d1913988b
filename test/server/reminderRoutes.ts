import type {
  NotificationSettingsPatch,
  NotificationSettingsResponse,
  ReviewReminderResponse,
} from '../../src/types/api';
import {createSnapshotResponse} from './http';
import type {InMemoryServer} from './InMemoryServer';

interface ReminderData {
  settings: NotificationSettingsResponse;
  reviewReminders: ReviewReminderResponse[];
}

/** Call again to change the settings or to add reminders. Returns the rows for the test to change. */
export function registerReminderRoutes(
  server: InMemoryServer,
  settings: Partial<NotificationSettingsResponse> = {},
  reviewReminders: ReviewReminderResponse[] = [],
): ReminderData {
  const data = {
    settings: {
      friend_requests_enabled: true,
      list_invitations_enabled: true,
      nearby_enabled: false,
      nearby_radius_m: 300,
      review_enabled: false,
      review_delay_days: 2,
      ...settings,
    },
    reviewReminders,
  };
  server.on('GET /notification-settings', request =>
    createSnapshotResponse(request, [data.settings]),
  );
  server.on<NotificationSettingsPatch>(
    'PATCH /notification-settings',
    ({body}) => Object.assign(data.settings, body),
  );
  server.on('GET /reminders/review', request =>
    createSnapshotResponse(request, data.reviewReminders),
  );
  server.on('POST /reminders/(nearby|read)', () => undefined);
  server.on('PUT /push-device', () => undefined);
  return data;
}
