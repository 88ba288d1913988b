import PushNotificationIOS, {
  type PushNotification,
} from '@react-native-community/push-notification-ios';
import {Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';

import {createBufferedEmitter, createEmitter} from '../emitter';
import type {
  LocalNotification,
  PushMessage,
  PushPermission,
  PushService,
} from '../push';
import {
  registerHeadlessFetch,
  startBackgroundFetch,
  stopBackgroundFetch,
} from './backgroundFetch';
import {observeNotificationPresses} from './notificationPresses';
import {toPushData} from './pushData';

function toPushPermission(settings: NotificationSettings): PushPermission {
  switch (settings.authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}

function toPushMessage(notification: PushNotification): PushMessage {
  const alert = notification.getMessage();
  const {title = '', body = ''} =
    typeof alert === 'object' ? alert : {body: alert};
  // The library adds its own `notificationId` to the payload.
  const data = toPushData({...notification.getData(), notificationId: null});
  return {title, body, data};
}

/** Android renders a notification's title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

/** Local notifications and presses use notify-kit. Remote push is APNs, on iOS only. */
export function createNativePush(): PushService {
  const isIos = Platform.OS === 'ios';
  const tokens = createBufferedEmitter<string>();
  const messages = createEmitter<PushMessage>();
  const presses = observeNotificationPresses();
  let backgroundFetchHandler = async () => {};

  if (isIos) {
    PushNotificationIOS.addEventListener('register', tokens.emit);
    PushNotificationIOS.addEventListener('notification', notification =>
      messages.emit(toPushMessage(notification)),
    );
  } else {
    registerHeadlessFetch(() => backgroundFetchHandler());
  }

  async function prepareNotification({
    id,
    title,
    body,
    data,
    channel,
  }: LocalNotification): Promise<Notification> {
    presses.resetPress(id);
    // Does nothing on iOS.
    await notifee.createChannel({
      ...channel,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    return {
      id,
      title: escapeText(title),
      body: escapeText(body),
      data,
      android: {channelId: channel.id, smallIcon: 'ic_notification'},
      ios: {sound: 'default'},
    };
  }

  return {
    getPermission: async () =>
      toPushPermission(await notifee.getNotificationSettings()),
    async register() {
      if (toPushPermission(await notifee.requestPermission()) !== 'granted') {
        return false;
      }
      if (isIos) {
        // The user has answered, so this only requests the APNs token.
        await PushNotificationIOS.requestPermissions();
      } else {
        await startBackgroundFetch(() => backgroundFetchHandler());
      }
      return true;
    },
    async unregister() {
      if (isIos) {
        PushNotificationIOS.abandonPermissions();
      } else {
        await stopBackgroundFetch();
      }
      await notifee.cancelAllNotifications();
      await notifee.setBadgeCount(0);
    },
    onToken: tokens.subscribe,
    onMessage: messages.subscribe,
    onPress: presses.subscribe,
    async showNotification(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },
    async scheduleNotification(notification, deliveryTime) {
      await notifee.createTriggerNotification(
        await prepareNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: deliveryTime.getTime(),
          // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        },
      );
    },
    cancelNotification: id => notifee.cancelNotification(id),
    getScheduledNotificationIds: () => notifee.getTriggerNotificationIds(),
    setBadgeCount: count => notifee.setBadgeCount(count),
    setBackgroundFetchHandler(handler) {
      backgroundFetchHandler = handler;
    },
  };
}
