// No snapshot holds notifications or the user's record, so the hooks that enqueue
// these operations also update the cached copy.
import {
  markAllNotificationsRead,
  markNotificationRead,
} from '../../services/notifications';
import {setDisplayName} from '../../services/users';
import type {OperationDefinition} from '../definitions';

export const markReadOperation: OperationDefinition<
  {notificationId: string},
  void
> = {
  type: 'notification.markRead',
  getEntityIds: ({notificationId}) => [notificationId],
  apply: () => {},
  send: (api, {notificationId}) => markNotificationRead(api, notificationId),
  describe: (_payload, t) => ({
    title: t('notifications.title'),
    action: t('notifications.operations.markRead'),
  }),
};

export const markAllReadOperation: OperationDefinition<{until: string}, void> =
  {
    type: 'notification.markAllRead',
    getEntityIds: () => ['notifications'],
    apply: () => {},
    send: (api, {until}) => markAllNotificationsRead(api, until),
    describe: (_payload, t) => ({
      title: t('notifications.title'),
      action: t('notifications.operations.markAllRead'),
    }),
  };

export const DISPLAY_NAME_ENTITY_ID = 'displayName';

export const setDisplayNameOperation: OperationDefinition<
  {displayName: string},
  void
> = {
  type: 'user.setDisplayName',
  getEntityIds: () => [DISPLAY_NAME_ENTITY_ID],
  apply: () => {},
  send: (api, {displayName}) => setDisplayName(api, displayName),
  describe: ({displayName}, t) => ({
    title: t('tabs.profile'),
    action: t('social.displayName.changed'),
    texts: [displayName],
  }),
};

export const socialOperations = [
  markReadOperation,
  markAllReadOperation,
  setDisplayNameOperation,
];
