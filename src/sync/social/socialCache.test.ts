import {act, screen} from '@testing-library/react-native';

import {pressControl} from '../../../test/actions';
import {reopenApp} from '../../../test/device';
import {createPlace, createUser} from '../../../test/factories';
import {renderSocialApp} from '../../../test/renderSocialApp';
import {createErrorResponse} from '../../../test/server';
import {
  createActivity,
  createNotification,
  createProfile,
} from '../../../test/socialFactories';
import {issueTokens} from '../../../test/sync/setUpHeadlessApp';
import {deviceStorage} from '../deviceStorage';
import {listKeys} from '../storage';
import {USER_STORAGE_KEY, getUserKeyPrefix} from '../storedAccount';

const ACCEPTANCE_TEXT = /^Maya Reyes accepted/;
const REQUEST_TEXT = 'Sam Ito wants to be friends.';

const openSocial = () => pressControl('Social', 'tab');
const openNotifications = () => pressControl(/^Notifications/);

/** Maya and Ben are friends with a feed entry each, and Sam has sent a request. */
async function renderWithSocialData() {
  const maya = createProfile();
  const ben = createProfile({handle: 'ben', display_name: 'Ben Okafor'});
  const sam = createProfile({
    handle: 'sam',
    display_name: 'Sam Ito',
    relationship: 'request_received',
  });
  const app = await renderSocialApp({
    profiles: [maya, ben, sam],
    activity: [
      createActivity({actor: maya, place: createPlace({name: 'Bar Farol'})}),
      createActivity({actor: ben, place: createPlace({name: 'Savoy'})}),
    ],
    notifications: [
      createNotification({actor: sam}),
      createNotification({actor: maya, type: 'friend_accepted'}),
    ],
  });
  await openNotifications();
  await screen.findByText(ACCEPTANCE_TEXT);
  await pressControl('Back');
  await openSocial();
  await screen.findByText('Bar Farol');

  async function restartOffline() {
    await app.setOnline(false);
    await app.restartApp();
  }

  const keyPrefix = `${getUserKeyPrefix(app.server.user.id)}social/`;
  return {...app, maya, sam, keyPrefix, restartOffline};
}

async function expectFeedWithoutMaya() {
  await openSocial();
  await screen.findByText('Savoy');
  expect(screen.queryByText('Bar Farol')).toBeNull();
}

describe('after a cold start with no connection', () => {
  beforeEach(async () => {
    const {restartOffline} = await renderWithSocialData();
    await restartOffline();
  });

  test('the feed shows', async () => {
    await openSocial();

    expect(await screen.findByText('Bar Farol')).toBeVisible();
  });

  test('the notification history shows', async () => {
    await openNotifications();

    expect(await screen.findByText(REQUEST_TEXT)).toBeVisible();
  });

  test('the badge shows', async () => {
    expect(
      await screen.findByRole('button', {name: 'Notifications, 2 unread'}),
    ).toBeVisible();
  });

  test.each([/^2.*friends/i, /^1.*request/i])(
    'the count %s shows',
    async name => {
      await openSocial();

      expect(await screen.findByRole('button', {name})).toBeVisible();
    },
  );
});

test('notifications that were read offline stay read after a restart', async () => {
  const {setOnline, restartApp} = await renderWithSocialData();
  await setOnline(false);
  await openNotifications();
  await pressControl('Mark all read');

  await restartApp();

  await openNotifications();
  await screen.findByText(REQUEST_TEXT);
  expect(screen.queryByLabelText('Unread')).toBeNull();
});

test('another user does not see the stored feed', async () => {
  const {server, platform, restartApp} = await renderWithSocialData();
  server.user = createUser({handle: 'bob'});
  await deviceStorage.removeItem(USER_STORAGE_KEY);
  await platform.tokenStorage.saveTokens(issueTokens(server));
  server.on('GET /activity', () => createErrorResponse(503, 'down', 'Down.'));
  await restartApp();

  await openSocial();

  expect(await screen.findByText('Down.')).toBeVisible();
});

test('sign-out erases the stored queries', async () => {
  const {keyPrefix} = await renderWithSocialData();
  await pressControl('Profile', 'tab');
  await pressControl('Settings');

  await pressControl('Sign out');

  await screen.findByText('Continue with e-mail');
  expect(await listKeys(deviceStorage, keyPrefix)).toEqual([]);
});

describe('a friend who is blocked just before the connection drops', () => {
  async function blockMayaAndRestartOffline() {
    const {server, restartOffline} = await renderWithSocialData();
    server.interceptNext('PUT /blocks/{user_id}', (_, respond) => {
      server.isReachable = false;
      return respond();
    });
    await pressControl(/^Maya/);
    await pressControl('More actions');
    await pressControl('Block');
    await pressControl('Block');
    await restartOffline();
  }

  test('leaves the feed', async () => {
    await blockMayaAndRestartOffline();

    await expectFeedWithoutMaya();
  });

  test('leaves the notification history', async () => {
    await blockMayaAndRestartOffline();

    await openNotifications();

    await screen.findByText(REQUEST_TEXT);
    expect(screen.queryByText(ACCEPTANCE_TEXT)).toBeNull();
  });

  test('leaves the friends', async () => {
    await blockMayaAndRestartOffline();

    await openSocial();

    expect(
      await screen.findByRole('button', {name: /^1.*friend/i}),
    ).toBeVisible();
  });
});

describe('a friendship that ended on the server', () => {
  test('leaves the feed once the friends are read, with Social never opened', async () => {
    const {maya, restartApp, restartOffline} = await renderWithSocialData();
    maya.relationship = 'none';
    await restartApp();

    await restartOffline();

    await expectFeedWithoutMaya();
  });

  test('leaves the feed if the app was killed before it stored the feed', async () => {
    const {maya, keyPrefix, restartApp, restartOffline} =
      await renderWithSocialData();
    const storedFeed = await deviceStorage.getItem(`${keyPrefix}feed`);
    maya.relationship = 'none';
    await restartApp();
    await deviceStorage.setItem(`${keyPrefix}feed`, storedFeed);

    await restartOffline();

    await expectFeedWithoutMaya();
  });

  test('does not return with a read of the feed that began earlier', async () => {
    const {server, data, maya, restartOffline} = await renderWithSocialData();
    const deliverFeed = server.delayNextResponse('GET /activity');
    await reopenApp();
    maya.relationship = 'none';
    data.activity.shift();
    await reopenApp();

    await act(async () => deliverFeed());

    await restartOffline();
    await expectFeedWithoutMaya();
  });
});

test('a requester who is blocked on another phone leaves the notification history', async () => {
  const {sam, platform, restartOffline} = await renderWithSocialData();

  await platform.socket.emitEvent({
    type: 'friendship.changed',
    user_id: sam.id,
  });

  await restartOffline();
  await openNotifications();
  await screen.findByText(ACCEPTANCE_TEXT);
  expect(screen.queryByText(REQUEST_TEXT)).toBeNull();
});
