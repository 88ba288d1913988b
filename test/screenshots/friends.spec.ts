import {pressControl} from '../e2e/support/actions';
import {test} from '../e2e/support/fixtures';
import {createFriendship, sendFriendRequest} from '../e2e/support/friends';
import {captureScreen, captureWhenVisible} from './support/captureScreen';
import {LONG_USER_NAME} from './support/extremes';

test('feed and notifications', async ({demoAccount, openApp}) => {
  const page = await openApp(demoAccount);
  await captureWhenVisible(
    page,
    /rated it|gave it|have been/,
    'wishlist-context',
  );
  await pressControl(page, 'Social', 'tab');
  await captureWhenVisible(page, /wants to try$/, 'social');
  await pressControl(page, /^Notifications/);
  await captureWhenVisible(page, 'wants to be friends', 'notifications');
  await pressControl(page, 'Profile', 'tab');
  await captureWhenVisible(page, 'Invite a friend', 'profile');
  await pressControl(page, 'Alex Moreau');
  await captureWhenVisible(page, 'Friends see this', 'edit-name');
});

test('a friend', async ({demoAccount, openApp}) => {
  const page = await openApp(demoAccount, {path: '/social'});
  await pressControl(page, /^\d+ Friends/);
  await captureWhenVisible(page, '@maya_reyes', 'friends');
  await pressControl(page, /@maya_reyes/);
  await captureWhenVisible(page, '· Helsinki', 'friend-profile');
  await pressControl(page, 'Ranked', 'radio');
  await captureScreen(page, 'friend-ranked');
  await pressControl(page, 'More actions');
  await pressControl(page, 'Report');
  await pressControl(page, 'Send report');
  await captureWhenVisible(page, 'Choose a reason', 'report');
});

test('friends’ ratings', async ({account, createAccount, openApp}) => {
  const place = await account.findPlace('karl fazer');
  const ratings = [
    ['Maya Reyes', 9, 'ten'],
    [LONG_USER_NAME, 4, 'five'],
    ['Sam Kowalski'],
  ];
  for (const [name, rating, scale] of ratings) {
    const friend = await createAccount({tier: 'pro'});
    await friend.api.patch('/me', {display_name: name});
    await createFriendship(account, friend);
    await friend.savePlace('karl fazer');
    if (rating) {
      await friend.logVisit(place, {rating, rating_scale: scale});
    }
  }
  const page = await openApp(account, {path: `/places/${place.id}`});
  await captureWhenVisible(page, 'Maya Reyes', 'friend-ratings');
});

test('requests and blocking', async ({account, createAccount, openApp}) => {
  const [requester, addressee] = [
    await createAccount({name: 'pat_max'}),
    await createAccount({name: 'pat_jon'}),
  ];
  await requester.api.patch('/me', {display_name: LONG_USER_NAME});
  await addressee.api.patch('/me', {display_name: 'Jon Abara'});
  await createAccount({name: 'pat_sam'});
  await sendFriendRequest(requester, account);
  await sendFriendRequest(account, addressee);
  const page = await openApp(account, {path: '/u/pat'});
  await captureWhenVisible(page, 'Jon Abara', 'add-friend');
  await pressControl(page, 'Back');
  await pressControl(page, '1 Request');
  await captureWhenVisible(page, 'Received', 'requests');
  await pressControl(page, /@pat_max/);
  await captureWhenVisible(page, 'Accept to see', 'stranger-profile');
  await pressControl(page, 'More actions');
  await pressControl(page, 'Block');
  await captureWhenVisible(page, 'Any friendship ends', 'block');
  await account.api.put(`/blocks/${requester.id}`);
  await page.goto('/blocked-users');
  await captureWhenVisible(page, 'Unblock', 'blocked-users');
});

test('empty and offline states', async ({account, openApp}) => {
  const page = await openApp(account, {path: '/social'});
  await captureWhenVisible(page, 'Eating is better', 'social-empty');
  await pressControl(page, 'Add friend');
  await captureWhenVisible(page, 'Find your people', 'add-friend-empty');
  await pressControl(page, 'Back');
  await page.context().setOffline(true);
  await pressControl(page, 'Notifications');
  await captureWhenVisible(page, 'Retry', 'notifications-offline');
  await page.context().setOffline(false);
  await captureWhenVisible(page, 'all caught up', 'notifications-empty');
});

test('invitation page', async ({page}) => {
  await page.goto(`${process.env.E2E_API_URL}/u/maya_reyes`);
  await captureScreen(page, 'invitation-page');
});

test('search context and secondary states', async ({
  account,
  createAccount,
  openApp,
}) => {
  const friend = await createAccount({name: 'maya', tier: 'pro'});
  await friend.api.patch('/me', {display_name: 'Maya Reyes'});
  await createFriendship(account, friend);
  await friend.logVisit(await friend.savePlace('karl fazer'), {
    rating: 8,
    rating_scale: 'ten',
  });
  const page = await openApp(account);
  await pressControl(page, 'Search');
  await page.getByRole('searchbox', {name: 'Search places'}).fill('karl fazer');
  await captureWhenVisible(page, 'Maya rated it 8', 'search-context');

  await pressControl(page, 'Social', 'tab');
  await pressControl(page, '1 Friend');
  await pressControl(page, /@maya/);
  await captureWhenVisible(
    page,
    'nothing on the wishlist',
    'friend-profile-empty',
  );
  await friend.api.put(`/blocks/${account.id}`);
  await captureWhenVisible(page, 'isn’t available', 'profile-unavailable');
  await pressControl(page, 'Go back');
  await captureWhenVisible(page, 'No friends yet', 'friends-empty');
  await pressControl(page, 'Back');
  await pressControl(page, '0 Requests');
  await captureWhenVisible(page, 'No open requests', 'requests-empty');
});
