import {DEMO_POSITION} from '../../dev/standIns/location';
import {pressControl} from '../e2e/support/actions';
import {expect, test} from '../e2e/support/fixtures';
import {createFriendship} from '../e2e/support/friends';
import {addCollaborator, createList} from '../e2e/support/lists';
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

test('loading and failure', async ({account, createAccount, openApp}) => {
  const friend = await createAccount();
  await createFriendship(account, friend);
  const list = await createList(friend, ['vltava'], {visibility: 'friends'});
  const page = await openApp(account);
  await captureLoadingAndError(page, 'lists', /^\/lists$/, () =>
    restartWithoutCache(page, '/lists'),
  );
  await captureLoadingAndError(page, 'detail', /^\/lists\/./, () =>
    page.goto(`/lists/${list.id}`),
  );
  await pressControl(page, 'Retry');
  await expect(page.getByText(/^By /)).toBeVisible();
  await captureScreen(page, 'detail-viewer');
  await friend.api.delete(`/lists/${list.id}`);
  await page.goto(`/lists/${list.id}`);
  await expect(page.getByText('This list isn’t available')).toBeVisible();
  await captureScreen(page, 'detail-unavailable');
});

test('pending and rejected items', async ({account, openApp}) => {
  const list = await createList(account, ['vltava']);
  const pending = await account.savePlace('kappeli');
  const rejected = await account.savePlace('strindberg');
  const page = await openApp(account, {path: `/lists/${list.id}`});
  await pressControl(page, 'Invite');
  await captureScreen(page, 'invite-no-friends');
  await pressControl(page, 'Close');

  await page.route(
    '**/items',
    route =>
      route.fulfill({
        status: 403,
        headers: {'Access-Control-Allow-Origin': '*'},
        json: {code: 'item_limit_reached', message: 'This list is full.'},
      }),
    {times: 1},
  );
  await pressControl(page, 'Add places');
  await pressControl(page, `Add ${rejected.name}`);
  await expect(page.getByRole('button', {name: 'Review'})).toBeVisible();
  await page.context().setOffline(true);
  await pressControl(page, `Add ${pending.name}`);
  await page.getByRole('searchbox').last().fill('ka');
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'add-places-offline');
  await pressControl(page, 'Done');
  await captureScreen(page, 'detail-unsynced');
  await pressControl(page, 'Back');
  await pressControl(page, 'Lists');
  await captureScreen(page, 'lists-unsynced');
});

test('long names and many rows', async ({account, createAccount, openApp}) => {
  const list = await createList(account, [], {
    name: LONG_LIST_NAME,
    description: 'Open after midnight, and worth the night bus home.',
    visibility: 'link',
  });
  const {data: nearby} = await account.api.get('/places/nearby', {
    params: {...DEMO_POSITION, limit: 50},
  });
  const extremePlaces = await createExtremePlaces(account);
  for (const {id} of [...extremePlaces, ...nearby.items]) {
    await account.api.post(`/lists/${list.id}/items`, {place_id: id});
  }
  for (let index = 0; index < 12; index++) {
    const friend = await createAccount({name: 'featherstoneh'});
    await friend.api.patch('/me', {
      display_name: index % 2 ? '山田 花子' : LONG_USER_NAME,
    });
    await createFriendship(account, friend);
    if (index < 5) {
      await addCollaborator(account, list.id, friend);
    }
  }

  const page = await openApp(account, {path: '/lists'});
  await expect(page.getByText(LONG_LIST_NAME)).toBeVisible();
  await captureScreen(page, 'lists-extremes');
  await page.getByText(LONG_LIST_NAME).click();
  await captureScreen(page, 'detail-extremes');
  for (const [control, name] of [
    ['Invite', 'invite-extremes'],
    [/and 4 others/, 'members-extremes'],
    ['More actions', 'menu'],
  ]) {
    await pressControl(page, control);
    await captureScreen(page, name);
    await pressControl(page, 'Close');
  }

  await page.goto(list.share_url);
  await captureScreen(page, 'share-page-extremes');
});
