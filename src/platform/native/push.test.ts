import PushNotificationIOS from '@react-native-community/push-notification-ios';
import {Platform} from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';

import {
  registerHeadlessFetch,
  startBackgroundFetch,
  stopBackgroundFetch,
} from './backgroundFetch';
import {createNativePush} from './push';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('@react-native-community/push-notification-ios', () => ({
  abandonPermissions: jest.fn(),
  addEventListener: jest.fn(),
  requestPermissions: jest.fn(),
}));
jest.mock('./backgroundFetch', () => ({
  registerHeadlessFetch: jest.fn(),
  startBackgroundFetch: jest.fn(),
  stopBackgroundFetch: jest.fn(),
}));

const NOTIFICATION = {
  id: 'review-p1',
  title: '<b>Fish & Chips',
  body: 'How was it?',
  data: {place_id: 'p1'},
  channel: {id: 'reminders', name: 'Reminders'},
};

function emitApnsEvent(eventName, event) {
  const {calls} = PushNotificationIOS.addEventListener.mock;
  calls.find(([name]) => name === eventName)[1](event);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('reports the status %s as %s', async (status, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await createNativePush().getPermission()).toBe(expected);
});

test('does not register when the user denies notifications', async () => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  expect(await createNativePush().register()).toBe(false);
  expect(PushNotificationIOS.requestPermissions).not.toHaveBeenCalled();
});

test('schedules with an inexact alarm', async () => {
  const deliveryTime = new Date('2030-01-01T12:00:00Z');

  await createNativePush().scheduleNotification(NOTIFICATION, deliveryTime);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({id: 'review-p1', data: {place_id: 'p1'}}),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: deliveryTime.getTime(),
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
});

test('cancels a notification by id', async () => {
  await createNativePush().cancelNotification('review-p1');

  expect(notifee.cancelNotification).toHaveBeenCalledWith('review-p1');
});

test('removes notifications and the badge when it unregisters', async () => {
  await createNativePush().unregister();

  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
  expect(notifee.setBadgeCount).toHaveBeenCalledWith(0);
});

describe('on iOS', () => {
  test('registers with APNs', async () => {
    await createNativePush().register();

    expect(PushNotificationIOS.requestPermissions).toHaveBeenCalled();
    expect(startBackgroundFetch).not.toHaveBeenCalled();
  });

  test('unregisters from APNs', async () => {
    await createNativePush().unregister();

    expect(PushNotificationIOS.abandonPermissions).toHaveBeenCalled();
  });

  test('reports a token that arrived before the listener', async () => {
    const push = createNativePush();
    emitApnsEvent('register', 'device-token');

    expect(await new Promise(push.onToken)).toBe('device-token');
  });

  test('reports a foreground message', () => {
    const listener = jest.fn();
    createNativePush().onMessage(listener);

    emitApnsEvent('notification', {
      getMessage: () => ({title: 'Maya', body: 'Sent a request'}),
      getData: () => ({user_id: 'u1', notificationId: 'x', remote: true}),
    });

    expect(listener).toHaveBeenCalledWith({
      title: 'Maya',
      body: 'Sent a request',
      data: {user_id: 'u1'},
    });
  });

  test('shows text unchanged', async () => {
    await createNativePush().showNotification(NOTIFICATION);

    const [{title}] = notifee.displayNotification.mock.lastCall;
    expect(title).toBe('<b>Fish & Chips');
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('starts the background fetch instead of APNs', async () => {
    await createNativePush().register();

    expect(startBackgroundFetch).toHaveBeenCalled();
    expect(PushNotificationIOS.requestPermissions).not.toHaveBeenCalled();
  });

  test('stops the background fetch when it unregisters', async () => {
    await createNativePush().unregister();

    expect(stopBackgroundFetch).toHaveBeenCalled();
  });

  test('runs the handler from the headless task', async () => {
    const handler = jest.fn();
    createNativePush().setBackgroundFetchHandler(handler);

    await registerHeadlessFetch.mock.lastCall[0]();

    expect(handler).toHaveBeenCalled();
  });

  test('creates the channel that the notification uses', async () => {
    await createNativePush().showNotification(NOTIFICATION);

    const [{android}] = notifee.displayNotification.mock.lastCall;
    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({id: android.channelId, name: 'Reminders'}),
    );
  });

  test('escapes text, which the library renders as HTML', async () => {
    await createNativePush().showNotification(NOTIFICATION);

    const [{title}] = notifee.displayNotification.mock.lastCall;
    expect(title).toBe('&lt;b>Fish &amp; Chips');
  });
});
