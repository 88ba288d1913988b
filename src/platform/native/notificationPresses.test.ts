import {Platform} from 'react-native';
import notifee, {EventType} from 'react-native-notify-kit';

import {observeNotificationPresses} from './notificationPresses';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const NOTIFICATION = {id: 'nearby', data: {place_id: 'p1'}};
const PRESS = {type: EventType.PRESS, detail: {notification: NOTIFICATION}};
const listener = jest.fn();

const emitBackground = event =>
  notifee.onBackgroundEvent.mock.lastCall[0](event);
const emitForeground = event =>
  notifee.onForegroundEvent.mock.lastCall[0](event);

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test("reports a remote notification's data without aps", async () => {
    observeNotificationPresses().subscribe(listener);
    const notification = {data: {aps: {badge: 1}, list_id: 'l1'}};

    await emitForeground({...PRESS, detail: {notification}});

    expect(listener).toHaveBeenCalledWith({list_id: 'l1'});
  });

  test('ignores events other than a press', async () => {
    observeNotificationPresses().subscribe(listener);

    await emitForeground({...PRESS, type: EventType.DELIVERED});

    expect(listener).not.toHaveBeenCalled();
  });

  test('gives an earlier press to the first listener only', async () => {
    const presses = observeNotificationPresses();
    await emitBackground(PRESS);

    presses.subscribe(listener)();
    presses.subscribe(listener);

    expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
  });

  test('does not read the initial notification, which repeats the event', () => {
    observeNotificationPresses().subscribe(listener);

    expect(notifee.getInitialNotification).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    notifee.getInitialNotification.mockResolvedValue(PRESS.detail);
  });

  test('reports the notification that launched the app', async () => {
    const data = await new Promise(observeNotificationPresses().subscribe);

    expect(data).toEqual(NOTIFICATION.data);
  });

  test('reports a cold start once when it also arrives as an event', async () => {
    observeNotificationPresses().subscribe(listener);

    await emitBackground(PRESS);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a press of a notification that reuses an id', async () => {
    const presses = observeNotificationPresses();
    presses.subscribe(listener);
    await emitBackground(PRESS);

    presses.resetPress(NOTIFICATION.id);
    await emitBackground(PRESS);

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
