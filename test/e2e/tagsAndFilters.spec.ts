import {randomUUID} from 'node:crypto';

import {createSaveWrites} from '../../src/sync/savedPlaces/writes';
import {tagsSnapshot} from '../../src/sync/tags/tagsSnapshot';
import {
  createAssignmentWrites,
  createTagWrite,
} from '../../src/sync/tags/writes';
import {pressControl} from './support/actions';
import {
  expect,
  fetchSavedPlaces,
  submitWrites,
  test,
  waitUntilSynced,
} from './support/headlessFixtures';

test('a new tag filters the wishlist and fills a Smart List', async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount({tier: 'pro'});
  const tagged = await account.savePlace('karl fazer');
  const untagged = await account.savePlace('kappeli');
  const page = await openApp(account, {path: `/places/${tagged.id}`});
  const getRow = place => page.getByRole('button', {name: place.name});

  await pressControl(page, 'Edit');
  await pressControl(page, 'New tag');
  await page.getByRole('textbox', {name: 'Name'}).fill('Brunch');
  await pressControl(page, 'Create tag');
  await pressControl(page, 'Save changes');
  await pressControl(page, 'Back');

  await pressControl(page, 'Filters');
  await pressControl(page, 'Brunch');
  await pressControl(page, 'Show 1 place');
  await expect(getRow(tagged)).toBeVisible();
  await expect(getRow(untagged)).toBeHidden();

  await pressControl(page, 'Lists');
  await pressControl(page, /New Smart List/);
  await page.getByRole('textbox', {name: 'Name'}).fill('Sundays');
  await pressControl(page, 'Brunch');
  await pressControl(page, 'Create Smart List');
  await expect(page.getByText('Private Smart List · 1 place')).toBeVisible();

  const [tag] = (await account.api.get('/tags')).data.items;
  await expect
    .poll(async () => (await account.api.get('/lists')).data.items)
    .toMatchObject([{name: 'Sundays', smart_rules: {tag_ids: [tag.id]}}]);

  await account.api.delete(`/tags/${tag.id}`);
  await expect(page.getByText(/tags was deleted/)).toBeVisible();
  await expect(page.getByText('Nothing matches yet')).toBeVisible();
});

test('two offline devices that create one name end with one tag on both places', async ({
  account,
  startDevice,
}) => {
  await account.setTier('pro');
  const devices = [];
  for (const [name, placeName] of [
    ['Brunch', 'karl fazer'],
    ['BRUNCH', 'kappeli'],
  ]) {
    const device = await startDevice();
    const place = await account.findPlace(placeName);
    const tagId = randomUUID();
    device.network.disconnect();
    await submitWrites(device.app, [
      createTagWrite(tagId, {name, color: 'red'}),
      ...createSaveWrites({place, status: 'wishlist'}),
      ...createAssignmentWrites(place, [tagId]),
    ]);
    devices.push(device);
  }

  for (const {app, network} of devices) {
    network.reconnect();
    await waitUntilSynced(app);
  }

  const tags = devices[1].app.getItems(tagsSnapshot);
  expect(tags).toMatchObject([{name: 'Brunch'}]);
  expect(await fetchSavedPlaces(account)).toMatchObject([
    {tag_ids: [tags[0].id]},
    {tag_ids: [tags[0].id]},
  ]);
});
