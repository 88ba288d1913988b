// No snapshot holds notifications or the user's record, so the hooks that enqueue
// these operations also update the cached copy.
import {
  markAllNotificationsRead,
  markNotificationRead,
} from '../../services/notifications';
import {setDisplayName} from '../../services/users';
import type {OperationDefinition} from '../definitions';
import {isRejected, type Operation} from '../operation';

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

function filterUnsentOperations(
  operations: readonly Operation[],
  definitions: OperationDefinition[],
): Operation[] {
  return operations.filter(
    operation =>
      definitions.some(({type}) => type === operation.type) &&
      !isRejected(operation),
  );
}

/** Returns the latest display name that is still to be sent. */
export function findUnsentDisplayName(
  operations: readonly Operation[],
): string | undefined {
  const operation = filterUnsentOperations(operations, [
    setDisplayNameOperation,
  ]).at(-1);
  return (operation?.payload as {displayName: string} | undefined)?.displayName;
}

export function hasUnsentReadMark(operations: readonly Operation[]): boolean {
  return (
    filterUnsentOperations(operations, [
      markReadOperation,
      markAllReadOperation,
    ]).length > 0
  );
}

export const socialOperations = [
  markReadOperation,
  markAllReadOperation,
  setDisplayNameOperation,
];
