import {pressControl} from './support/actions';
import {expect, test} from './support/fixtures';

test('the demo account is one tap away', async ({openApp}) => {
  const page = await openApp(undefined, {showDevPanel: true});

  await pressControl(page, 'Open demo account');

  await expect(page.getByText(/\d+ places to try/)).toBeVisible();
});

test('switching accounts shows none of the previous account’s places', async ({
  openApp,
  account,
}) => {
  await account.savePlace('karl fazer', {
    source_note: 'Only in the first account',
  });
  const page = await openApp(account, {showDevPanel: true});
  await expect(page.getByText('1 place to try')).toBeVisible();

  await pressControl(page, 'Open dev panel');
  await page.getByRole('button', {name: /^@/}).first().click();

  await expect(page.getByText(/\d+ places to try/)).toBeVisible();
  await expect(page.getByText('Only in the first account')).toBeHidden();
});

test('the panel sets the tier', async ({openApp, account}) => {
  const page = await openApp(account, {showDevPanel: true});

  await pressControl(page, 'Open dev panel');
  await pressControl(page, 'Pro');

  await expect
    .poll(async () => (await account.api.get('/me')).data.tier)
    .toBe('pro');
});
