import {randomUUID} from 'node:crypto';

import {pressControl} from '../e2e/support/actions';
import {expect, test} from '../e2e/support/fixtures';
import {createFriendship, sendFriendRequest} from '../e2e/support/friends';
import {createList} from '../e2e/support/lists';
import {captureScreen} from './support/captureScreen';
import {
  createExtremePlaces,
  LONG_LIST_NAME,
  LONG_USER_NAME,
} from './support/extremes';
import {
  captureLoadingAndError,
  restartWithoutCache,
} from './support/requestStates';

test('loading and failure: Social', async ({demoAccount, openApp}) => {
  const page = await openApp(demoAccount);
  await captureLoadingAndError(
    page,
    'social',
    /^\/(activity|friends|friends\/requests)$/,
    () => restartWithoutCache(page, '/social'),
  );
  await captureLoadingAndError(page, 'requests', /^\/friends\/requests$/, () =>
    pressControl(page, /Requests$/),
  );
  await captureLoadingAndError(page, 'friends', /^\/friends$/, async () => {
    await restartWithoutCache(page, '/social');
    await pressControl(page, /Friends$/);
  });
  await captureLoadingAndError(page, 'notifications', /^\/notifications$/, () =>
    restartWithoutCache(page, '/notifications'),
  );
  await captureLoadingAndError(page, 'add-friend', /^\/users\/search$/, () =>
    page.goto('/u/maya'),
  );
});

test('loading and failure: profiles', async ({demoAccount, openApp}) => {
  const page = await openApp(demoAccount, {path: '/u/lena'});
  await captureLoadingAndError(page, 'stranger', /^\/users\/[\w-]{36}$/, () =>
    pressControl(page, /@lena/),
  );
  await page.goto('/u/maya_reyes');
  await captureLoadingAndError(page, 'friend-places', /.\/saved-places$/, () =>
    pressControl(page, /@maya_reyes/),
  );
  await captureLoadingAndError(page, 'blocked-users', /^\/blocks$/, () =>
    page.goto('/blocked-users'),
  );
  await pressControl(page, 'Retry');
  await expect(page.getByRole('button', {name: 'Retry'})).toBeHidden();
  await captureScreen(page, 'blocked-users-empty');
  await captureLoadingAndError(page, 'profile', /^\/saved-places$/, () =>
    restartWithoutCache(page, '/profile'),
  );
});

test('offline with cached content', async ({demoAccount, openApp}) => {
  const page = await openApp(demoAccount, {path: '/social'});
  await expect(page.getByText(/wants to try$/).first()).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'social-offline');

  await pressControl(page, /^\d+ Friends/);
  await page.getByRole('searchbox', {name: 'Find a friend'}).fill('zz');
  await captureScreen(page, 'friends-no-match');
  await page.getByRole('searchbox', {name: 'Find a friend'}).fill('maya');
  await pressControl(page, /@maya_reyes/);
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'friend-profile-offline');
});

test('long and Japanese names', async ({createAccount, openApp}) => {
  const account = await createAccount({name: 'maximiliana_a'});
  const friend = await createAccount({name: 'featherstoneh', tier: 'pro'});
  const requester = await createAccount();
  await account.api.patch('/me', {display_name: LONG_USER_NAME});
  await friend.api.patch('/me', {display_name: LONG_USER_NAME});
  await requester.api.patch('/me', {display_name: '山田 花子'});
  await createFriendship(account, friend);
  await sendFriendRequest(requester, account);
  const list = await createList(friend, ['vltava'], {
    name: LONG_LIST_NAME,
    visibility: 'friends',
  });
  await friend.api.post(`/lists/${list.id}/members`, {user_ids: [account.id]});
  const [ratedPlace] = await createExtremePlaces(friend);
  await friend.logVisit(ratedPlace, {rating: 10, rating_scale: 'ten'});
  for (const place of await createExtremePlaces(account)) {
    await account.logVisit(place, {rating: 4});
  }

  const page = await openApp(account, {path: '/social'});
  await page.getByText(/made a list$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'feed-extremes');

  await pressControl(page, /^Notifications/);
  await expect(page.getByText('invited you to')).toBeVisible();
  await captureScreen(page, 'notifications-extremes');
  await pressControl(page, /^Decline: 山田/);
  await expect(page.getByText('Declined', {exact: true})).toBeVisible();
  await page.context().setOffline(true);
  await pressControl(page, /^Accept the invitation/);
  await captureScreen(page, 'notifications-answered');
  await page.context().setOffline(false);

  await pressControl(page, /accepted your friend request/);
  await pressControl(page, 'Visited', 'radio');
  await captureScreen(page, 'friend-profile-extremes');
  await pressControl(page, 'More actions');
  await captureScreen(page, 'friend-menu');
  await pressControl(page, 'Remove friend');
  await captureScreen(page, 'remove-friend');

  await page.goto('/profile');
  await expect(page.getByText('See ranked')).toBeVisible();
  await captureScreen(page, 'profile-extremes');
  await page.goto('/u/nobody_by_this_name');
  await expect(page.getByText('No one found')).toBeVisible();
  await captureScreen(page, 'add-friend-no-results');
});

test('reminders in the history', async ({createAccount, openApp}) => {
  const account = await createAccount({tier: 'pro'});
  await account.api.patch('/notification-settings', {
    nearby_enabled: true,
    review_enabled: true,
  });
  const nearbyPlace = await account.savePlace('karl fazer');
  await account.api.post('/reminders/nearby', {place_id: nearbyPlace.id});
  await account.logVisit(await account.savePlace('kappeli'), {
    visited_on: new Date().toISOString().slice(0, 10),
  });
  await account.api.post('/dev/review-reminders/deliver');

  const page = await openApp(account, {path: '/notifications'});
  await expect(page.getByText('How was')).toBeVisible();
  await captureScreen(page, 'notifications-reminders');
});

test('a friend with 5,000 places', async ({demoAccount, openApp}) => {
  const page = await openApp(demoAccount, {path: '/u/maya_reyes'});
  await page.route('**/friends/*/saved-places', async route => {
    const response = await route.fetch();
    const {items: saves} = await response.json();
    const items = Array.from({length: 5000}, (_, index) => {
      const save = saves[index % saves.length];
      return {...save, place: {...save.place, id: randomUUID()}};
    });
    await route.fulfill({response, json: {items}});
  });

  await pressControl(page, /@maya_reyes/);
  await pressControl(page, 'Ranked', 'radio');
  await expect(page.getByLabel(/^\d,\d{3} Visited/)).toBeVisible();
  await captureScreen(page, 'friend-profile-many-places');
});
