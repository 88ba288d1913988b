import {pressControl} from '../e2e/support/actions';
import {expect, test} from '../e2e/support/fixtures';
import {createFriendship} from '../e2e/support/friends';
import {createList} from '../e2e/support/lists';
import {captureScreen} from './support/captureScreen';
import {LONG_LIST_NAME} from './support/extremes';

test('own lists', async ({openApp, demoAccount}) => {
  const page = await openApp(demoAccount);
  await pressControl(page, 'Lists');
  await expect(page.getByText('Team lunches')).toBeVisible();
  await captureScreen(page, 'lists');

  await pressControl(page, /Helsinki weekend/);
  await captureScreen(page, 'detail');

  for (const [control, name] of [
    ['Invite', 'invite'],
    ['Share link', 'share'],
    [/You, Maya and Jon/, 'members'],
  ]) {
    await pressControl(page, control);
    await captureScreen(page, name);
    await pressControl(page, 'Close');
  }

  await pressControl(page, 'Add places');
  await page.getByRole('searchbox').last().fill('caf');
  await expect(page.getByText('More places')).toBeVisible();
  await captureScreen(page, 'add-places');
  await pressControl(page, 'Done');

  await pressControl(page, 'Map');
  await captureScreen(page, 'map');
  await pressControl(page, 'Back');

  await page
    .getByRole('button', {name: /Added by you/})
    .first()
    .click();
  await pressControl(page, 'Add to list');
  await captureScreen(page, 'add-to-list');
  await pressControl(page, 'Close');
  await pressControl(page, 'Edit');
  await captureScreen(page, 'save-sheet');
});

test('friends’ lists', async ({openApp, demoAccount}) => {
  const page = await openApp(demoAccount, {path: '/notifications'});
  await expect(
    page.getByRole('button', {name: /^Accept the invitation/}),
  ).toBeVisible();
  await captureScreen(page, 'notifications');

  await pressControl(page, 'Back');
  await page
    .getByRole('button', {name: /Maya made a list/})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'feed');

  await pressControl(page, /Maya made a list/);
  await pressControl(page, 'Lists', 'radio');
  await captureScreen(page, 'friend-profile');

  await pressControl(page, /Cinnamon bun tour/);
  await expect(page.getByText(/invited you to add places/)).toBeVisible();
  await captureScreen(page, 'invitation');
});

test('empty and offline', async ({openApp, account, createAccount}) => {
  await createFriendship(account, await createAccount());
  const page = await openApp(account);
  await pressControl(page, 'Lists');
  await expect(page.getByText('Make your first list')).toBeVisible();
  await captureScreen(page, 'lists-empty');

  await pressControl(page, 'New list');
  await pressControl(page, 'Create list');
  await captureScreen(page, 'form');

  await page.context().setOffline(true);
  await page.getByRole('textbox', {name: 'Name'}).fill(LONG_LIST_NAME);
  await pressControl(page, 'Create list');
  await captureScreen(page, 'detail-empty-offline');

  await pressControl(page, 'Share link');
  await pressControl(page, 'Create link');
  await captureScreen(page, 'share-offline');
});

test('share page', async ({openApp, account}) => {
  const list = await createList(
    account,
    ['karl fazer', 'kappeli', 'strindberg', 'vltava'],
    {
      name: 'Helsinki weekend',
      description: 'Three days, no bad meals.',
      visibility: 'link',
    },
  );
  const page = await openApp(undefined, {path: list.share_url});
  await captureScreen(page, 'share-page');

  await page.goto(`${list.share_url}x`);
  await captureScreen(page, 'share-page-revoked');

  const app = await openApp(account, {path: '/l/revoked'});
  await expect(app.getByText('This link no longer works')).toBeVisible();
  await captureScreen(app, 'link-revoked');
});
