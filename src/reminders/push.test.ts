import {act, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {createPushStandIn, STAND_IN_PUSH_TOKEN} from '../../dev/standIns/push';
import {pressControl} from '../../test/actions';
import {reopenApp} from '../../test/device';
import {createSavedPlace} from '../../test/factories';
import {
  flushDeviceTasks,
  renderReminderApp,
} from '../../test/renderReminderApp';
import {InMemoryServer} from '../../test/server';
import {registerSocialRoutes} from '../../test/server/socialRoutes';
import {createNotification} from '../../test/socialFactories';
import {openPaywall} from '../navigation/paywall';

const DEVICE_ROUTE = 'PUT /push-device';

async function renderWithNotifications(notifications = [], options = {}) {
  const server = new InMemoryServer();
  const profiles = notifications.flatMap(({actor}) => actor ?? []);
  const social = registerSocialRoutes(server, {notifications, profiles});
  return {...(await renderReminderApp({server, ...options})), social};
}

describe('on iOS', () => {
  test('the launch does not ask for permission', async () => {
    const {push} = await renderReminderApp({pushPermission: 'undetermined'});

    expect(await push.getPermission()).toBe('undetermined');
  });

  test('allowing notifications from the history registers the token', async () => {
    const {server} = await renderReminderApp({pushPermission: 'undetermined'});

    await pressControl('Notifications');
    await pressControl('Allow');

    await waitFor(() =>
      expect(server.getRequests(DEVICE_ROUTE).map(({body}) => body)).toEqual([
        {device_token: STAND_IN_PUSH_TOKEN},
      ]),
    );
  });

  test('a failed registration is repeated until it succeeds', async () => {
    const server = new InMemoryServer();
    server.refuseNext(DEVICE_ROUTE, 503, 'unavailable', 'Try again.');
    await renderReminderApp({server});
    await waitFor(() =>
      expect(server.getRequests(DEVICE_ROUTE)).toHaveLength(1),
    );

    await reopenApp();
    await reopenApp();

    expect(server.getRequests(DEVICE_ROUTE)).toHaveLength(2);
  });

  test('a push updates the badge on the icon', async () => {
    const {push, social} = await renderWithNotifications([
      createNotification(),
    ]);

    social.notifications.unshift(createNotification());
    await act(async () =>
      push.deliverMessage({title: '', body: 'A request', data: {}}),
    );

    await waitFor(() => expect(push.state.getState().badgeCount).toBe(2));
  });

  test('a press marks its notification read', async () => {
    const notification = createNotification();
    const {push} = await renderWithNotifications([notification]);
    const {id, type, ref_id} = notification;

    await act(async () =>
      push.pressNotification({data: {notification_id: id, type, ref_id}}),
    );

    await waitFor(() => expect(notification.read_at).not.toBeNull());
  });

  test('a press opens its place from the Paywall', async () => {
    const savedPlace = createSavedPlace();
    const {push} = await renderReminderApp({savedPlaces: [savedPlace]});
    await act(async () => openPaywall());

    await act(async () =>
      push.pressNotification({
        data: {type: 'nearby', ref_id: savedPlace.place.id},
      }),
    );

    expect(
      await screen.findByRole('button', {name: 'Log visit'}),
    ).toBeVisible();
  });

  test('a press that starts the app opens its place', async () => {
    const savedPlace = createSavedPlace();
    const push = createPushStandIn();
    push.pressNotification({
      data: {type: 'nearby', ref_id: savedPlace.place.id},
    });

    await renderReminderApp({push, savedPlaces: [savedPlace]});

    expect(
      await screen.findByRole('button', {name: 'Log visit'}),
    ).toBeVisible();
  });
});

describe('on Android', () => {
  let replacedOs;
  beforeEach(() => {
    replacedOs = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => replacedOs.restore());

  async function fetchBanners(push) {
    push.state.setState({shown: []});
    await push.runBackgroundFetch();
    return push.state.getState().shown.map(({body}) => body);
  }

  test('a request that arrives while the app is closed shows once', async () => {
    const {push, social, closeApp} = await renderWithNotifications();
    closeApp();

    social.notifications.unshift(createNotification());

    expect(await fetchBanners(push)).toEqual([
      'Maya Reyes wants to be friends.',
    ]);
    expect(await fetchBanners(push)).toEqual([]);
  });

  test('a request that the open app has counted does not show later', async () => {
    const {push, closeApp} = await renderWithNotifications([
      createNotification(),
    ]);
    await screen.findByRole('button', {name: 'Notifications, 1 unread'});
    await flushDeviceTasks();

    closeApp();

    expect(await fetchBanners(push)).toEqual([]);
  });

  test.each([
    ['a disabled type', {}, {friend_requests_enabled: false}],
    ['a read notification', {read_at: '2025-01-01T00:00:00Z'}, {}],
    ['a reminder', {type: 'review_reminder', actor: null}, {}],
  ])('the background fetch skips %s', async (_case, fields, settings) => {
    const {push, social, closeApp} = await renderWithNotifications([], {
      settings,
    });
    closeApp();

    social.notifications.unshift(createNotification(fields));

    expect(await fetchBanners(push)).toEqual([]);
  });
});
