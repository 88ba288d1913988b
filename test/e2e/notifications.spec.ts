import {pressControl} from './support/actions';
import {expect, test} from './support/fixtures';

async function enableReminder(page, name) {
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Settings');
  await pressControl(page, name, 'switch');
}

async function listHistory(account) {
  const {data} = await account.api.get('/notifications');
  return data.items.map(({type, read_at}) => ({
    type,
    isRead: read_at !== null,
  }));
}

test('arriving at a wishlist place raises one reminder, which opens it', async ({
  openApp,
  createAccount,
}) => {
  const account = await createAccount({tier: 'pro'});
  const {name} = await account.savePlace('karl fazer');
  const page = await openApp(account, {showDevPanel: true});
  await enableReminder(page, 'Nearby');
  await pressControl(page, 'Open dev panel');

  await pressControl(page, 'Leave town');
  await pressControl(page, `Go to ${name}`);
  await pressControl(page, `You’re near ${name}: It’s on your wishlist.`);

  await expect(page.getByRole('button', {name: 'Log visit'})).toBeVisible();
  await expect
    .poll(() => listHistory(account))
    .toEqual([{type: 'nearby', isRead: true}]);
});

test('an unrated visit raises a review reminder, which stays in the history', async ({
  openApp,
  createAccount,
}) => {
  const account = await createAccount({tier: 'pro'});
  const {name} = await account.savePlace('karl fazer');
  const page = await openApp(account, {showDevPanel: true});
  await enableReminder(page, 'Review');
  await pressControl(page, 'Wishlist', 'tab');
  await page.getByRole('button', {name}).click();
  await pressControl(page, 'Log visit');
  await pressControl(page, 'Save visit');
  await expect
    .poll(async () => (await account.api.get('/reminders/review')).data.items)
    .toHaveLength(1);
  await pressControl(page, 'Open dev panel');
  await expect(page.getByText('1 scheduled')).toBeVisible();

  await pressControl(page, 'Deliver review reminders');

  await expect(
    page.getByRole('button', {name: `How was ${name}?`}),
  ).toBeVisible();
  await expect(page.getByText('1 shown, 0 scheduled, badge 1')).toBeVisible();
  expect(await listHistory(account)).toEqual([
    {type: 'review_reminder', isRead: false},
  ]);
});

test('losing Pro removes the geofences', async ({openApp, createAccount}) => {
  const account = await createAccount();
  const receipt = JSON.stringify({
    product: 'monthly',
    transaction_id: account.id,
  });
  await account.api.post('/entitlements/verify', {store: 'app_store', receipt});
  await account.savePlace('karl fazer');
  const page = await openApp(account, {showDevPanel: true});
  await enableReminder(page, 'Nearby');
  await pressControl(page, 'Open dev panel');
  await expect(page.getByText('1 geofences')).toBeVisible();

  await pressControl(page, 'Lapse');

  await expect(page.getByText('0 geofences')).toBeVisible();
});

test('pressing a pushed friend request opens its sender', async ({
  openApp,
  account,
}) => {
  const page = await openApp(account, {showDevPanel: true});
  await pressControl(page, 'Open dev panel');

  await pressControl(page, 'Push a friend request');
  await pressControl(page, /wants to be friends/);

  await expect(page.getByRole('button', {name: /^Accept/})).toBeVisible();
});

test('deleting the account revokes its tokens and clears the device', async ({
  openApp,
  createAccount,
}) => {
  const account = await createAccount({tier: 'pro'});
  await account.savePlace('karl fazer');
  const page = await openApp(account, {showDevPanel: true});
  const countGeofences = () =>
    page.evaluate(
      () => window.previewPlatform.geofencing.state.getState().geofences.length,
    );
  await enableReminder(page, 'Nearby');
  await expect.poll(countGeofences).toBe(1);

  await pressControl(page, 'Delete account');
  await page.getByLabel('Your handle').fill(account.handle);
  await pressControl(page, 'Delete my account');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByText('You’ve been signed out')).toBeHidden();
  await expect.poll(countGeofences).toBe(0);
  await expect(account.api.get('/me')).rejects.toThrow('401');
});
