// The notifications that the device raises itself. Their `data` has the keys of the server's pushes.
import {i18n} from '../i18n';
import type {LocalNotification} from '../platform';
import type {NotificationResponse} from '../types/api';
import type {Place} from '../types/models';

export type ReminderType = 'nearby' | 'review_reminder';

export type SocialNotification = NotificationResponse & {
  type: Exclude<NotificationResponse['type'], ReminderType>;
};

export function getReminderId(type: ReminderType, placeId: string): string {
  return `${type}/${placeId}`;
}

export function createReminderBanner(
  type: ReminderType,
  place: Place,
): LocalNotification {
  return {
    id: getReminderId(type, place.id),
    title: i18n.t(`reminders.banners.${type}.title`, {place: place.name}),
    body: i18n.t(`reminders.banners.${type}.body`),
    data: {type, ref_id: place.id},
    channel: {id: type, name: i18n.t(`reminders.channels.${type}`)},
  };
}

export function createSocialBanner({
  id,
  type,
  ref_id,
  actor,
  list,
}: SocialNotification): LocalNotification {
  return {
    id,
    title: i18n.t('common.appName'),
    body: i18n.t(`reminders.banners.social.${type}`, {
      name: actor?.display_name,
      list: list?.name,
    }),
    data: {notification_id: id, type, ref_id},
    channel: {id: 'social', name: i18n.t('reminders.channels.social')},
  };
}
