import {pressControl} from './support/actions';
import {expect, test} from './support/fixtures';
import {createFriendship, sendFriendRequest} from './support/friends';

const getButton = (page, name) => page.getByRole('button', {name, exact: true});

test('acceptance check 6: friend request', async ({createAccount, openApp}) => {
  const [ann, ben] = [
    await createAccount({name: 'ann'}),
    await createAccount({name: 'ben'}),
  ];
  const annPage = await openApp(ann, {path: '/social'});
  const benPage = await openApp(ben, {path: '/social'});
  await expect(getButton(annPage, '0 Friends')).toBeVisible();
  await expect(getButton(benPage, '0 Friends')).toBeVisible();

  await pressControl(annPage, 'Add friend');
  await annPage.getByRole('searchbox').fill(ben.handle);
  await pressControl(annPage, `Add: ${ben.handle}`);
  await pressControl(annPage, 'Back');
  await pressControl(benPage, 'Notifications, 1 unread');
  await pressControl(benPage, `Accept: ${ann.handle}`);

  await expect(benPage.getByText('Accepted', {exact: true})).toBeVisible();
  await expect(benPage.getByRole('img', {name: 'Unread'})).toBeHidden();
  await pressControl(benPage, 'Back');
  await expect(getButton(benPage, 'Notifications')).toBeVisible();
  await expect(getButton(benPage, '1 Friend')).toBeVisible();
  await expect(getButton(annPage, '1 Friend')).toBeVisible();
});

test('acceptance check 7: friends’ ratings', async ({
  createAccount,
  openApp,
}) => {
  const ann = await createAccount({name: 'ann'});
  const ben = await createAccount({name: 'ben', tier: 'pro'});
  await createFriendship(ann, ben);
  const place = await ben.savePlace('karl fazer');
  const benPage = await openApp(ben, {path: `/places/${place.id}`});
  await pressControl(benPage, 'Log visit');
  await pressControl(benPage, '9 out of 10', 'radio');
  await pressControl(benPage, 'Save visit');

  const annPage = await openApp(ann, {path: `/places/${place.id}`});

  await expect(
    annPage.getByRole('heading', {name: 'Friends’ ratings'}),
  ).toBeVisible();
  const benRow = annPage.getByRole('button', {name: ben.handle});
  await expect(benRow.getByRole('img', {name: 'Rated 9 out of 10'})).toHaveText(
    '9',
  );
});

test('acceptance check 10: timestamps', async ({
  account,
  createAccount,
  openApp,
}) => {
  await sendFriendRequest(await createAccount(), account);
  const page = await openApp(account);
  await page.clock.setSystemTime(Date.now() + 90 * 60_000);

  await pressControl(page, 'Notifications, 1 unread');

  await expect(page.getByText('1h', {exact: true})).toBeVisible();
});

test('an answer on one device clears the badge on a device of another server process', async ({
  account,
  createAccount,
  openApp,
  secondApi,
}) => {
  const requester = await createAccount();
  await sendFriendRequest(requester, account);
  const phone = await openApp(account, {path: '/notifications'});
  const tablet = await openApp(account, {apiUrl: secondApi.url});
  await expect(getButton(tablet, 'Notifications, 1 unread')).toBeVisible();

  await pressControl(phone, `Decline: ${requester.handle}`);

  await expect(getButton(tablet, 'Notifications')).toBeVisible();
});

test('the app catches up after its server restarts', async ({
  account,
  createAccount,
  openApp,
  secondApi,
}) => {
  const requester = await createAccount();
  const page = await openApp(account, {path: '/social', apiUrl: secondApi.url});
  await expect(getButton(page, '0 Requests')).toBeVisible();

  await secondApi.restart();
  await sendFriendRequest(requester, account);

  // The reconnection delay has doubled for as long as the restart took.
  await expect(getButton(page, '1 Request')).toBeVisible({timeout: 40_000});
});

test('a friend’s save appears in the feed, and one tap saves it with its source', async ({
  account,
  createAccount,
  openApp,
}) => {
  const friend = await createAccount({name: 'maya'});
  await createFriendship(account, friend);
  const page = await openApp(account, {path: '/social'});
  await expect(page.getByText('Nothing new yet')).toBeVisible();

  const place = await friend.savePlace('karl fazer');
  await pressControl(page, `Save ${place.name}`);

  await expect
    .poll(async () => (await account.api.get('/saved-places')).data.items)
    .toMatchObject([{source_note: friend.handle}]);
});

test('an invitation link opens Add friend on the inviter', async ({
  account,
  createAccount,
  openApp,
}) => {
  const inviter = await createAccount();

  const page = await openApp(account, {path: `/u/${inviter.handle}`});

  await expect(getButton(page, `Add: ${inviter.handle}`)).toBeVisible();
});
