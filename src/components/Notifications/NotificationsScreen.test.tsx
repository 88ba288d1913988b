import {screen, waitFor} from '@testing-library/react-native';

import {pressControl} from '../../../test/actions';
import {reopenApp} from '../../../test/device';
import {createPlace} from '../../../test/factories';
import {renderSocialApp} from '../../../test/renderSocialApp';
import {
  createNotification,
  createProfile,
  getTimeAgo,
} from '../../../test/socialFactories';

const ACCEPT = 'POST /friends/requests/{user_id}/accept';

async function renderNotifications(notifications, options = {}) {
  const profiles = notifications.flatMap(({actor}) => actor ?? []);
  const app = await renderSocialApp({notifications, profiles, ...options});
  await pressControl(/^Notifications/);
  return app;
}

const waitUntilAllRead = () =>
  waitFor(() => expect(screen.queryAllByLabelText('Unread')).toEqual([]));

test('a notification that is 90 minutes old reads 1h', async () => {
  await renderNotifications([createNotification({created_at: getTimeAgo(90)})]);

  expect(await screen.findByText('1h')).toBeVisible();
});

test('markup in a name stays text', async () => {
  const display_name = 'A</strong> & <i>B/’s {{place}}';
  await renderNotifications([
    createNotification({actor: createProfile({display_name})}),
  ]);

  expect(
    await screen.findByText(`${display_name} wants to be friends.`),
  ).toBeVisible();
});

test('Accept replaces the buttons with the answer', async () => {
  const notification = createNotification();
  const {server} = await renderNotifications([notification]);
  server.on(ACCEPT, () => {
    notification.resolution = 'accepted';
  });

  await pressControl('Accept: Maya Reyes');

  expect(await screen.findByText('Accepted')).toBeVisible();
  expect(screen.queryByText('Decline')).toBeNull();
});

test('answering a withdrawn request says so and removes it', async () => {
  const {server, data} = await renderNotifications([createNotification()]);
  await screen.findByText('Accept');
  data.notifications = [];
  server.refuseNext(
    ACCEPT,
    404,
    'friend_request_not_found',
    'This request is no longer open.',
  );

  await pressControl('Accept: Maya Reyes');

  expect(
    await screen.findByText('This request is no longer open.'),
  ).toBeVisible();
  expect(await screen.findByText('You’re all caught up')).toBeVisible();
});

test('answering offline says that it needs a connection', async () => {
  const {setOnline} = await renderNotifications([createNotification()]);
  await screen.findByText('Decline');
  await setOnline(false);

  await pressControl('Decline: Maya Reyes');

  expect(await screen.findByText(/That needs a connection/)).toBeVisible();
});

test('a tap opens the target and marks the notification read', async () => {
  const place = createPlace({name: 'Bar Farol'});
  const reminder = createNotification({
    type: 'review_reminder',
    actor: null,
    place,
  });
  await renderNotifications([reminder], {places: [place]});

  await pressControl(/How was Bar Farol/);

  expect(await screen.findByRole('heading', {name: 'Bar Farol'})).toBeVisible();
  expect(reminder.read_at).not.toBeNull();
});

test('a tap while offline marks the notification read after reconnection', async () => {
  const notification = createNotification();
  const {setOnline} = await renderNotifications([notification]);
  await screen.findByText('Accept');
  await setOnline(false);
  await pressControl(/wants to be friends/);

  await setOnline(true);

  await waitFor(() => expect(notification.read_at).not.toBeNull());
});

test('Mark all read clears every unread mark', async () => {
  await renderNotifications([createNotification(), createNotification()]);
  await screen.findAllByLabelText('Unread');

  await pressControl('Mark all read');

  await waitUntilAllRead();
});

test('Mark all read clears the marks at once while offline', async () => {
  const {setOnline} = await renderNotifications([createNotification()]);
  await screen.findByLabelText('Unread');
  await setOnline(false);

  await pressControl('Mark all read');

  await waitUntilAllRead();
});

test('a refetch does not undo a Mark all read that is still unsent', async () => {
  const {server} = await renderNotifications([createNotification()]);
  await screen.findByLabelText('Unread');
  server.delayNextResponse('POST /notifications/read');
  server.on('POST /notifications/read', () => undefined);
  await pressControl('Mark all read');
  await waitUntilAllRead();

  await reopenApp();
  await pressControl('Back');

  expect(
    await screen.findByRole('button', {name: 'Notifications'}),
  ).toBeVisible();
});

test('a queued Mark all read names the newest notification that the user saw', async () => {
  const notification = createNotification();
  const {server, setOnline} = await renderNotifications([notification]);
  await screen.findByLabelText('Unread');
  await setOnline(false);
  await pressControl('Mark all read');

  await setOnline(true);

  await waitFor(() => expect(notification.read_at).not.toBeNull());
  expect(server.getRequests('POST /notifications/read').at(-1).params).toEqual({
    until: notification.created_at,
  });
});

test('a failed load offers Retry', async () => {
  const {server} = await renderSocialApp({
    notifications: [createNotification()],
  });
  server.refuseNext(
    'GET /notifications',
    503,
    'unavailable',
    'Forkmark is unavailable.',
  );
  await pressControl(/^Notifications/);

  await pressControl('Retry');

  expect(await screen.findByText(/wants to be friends/)).toBeVisible();
});
