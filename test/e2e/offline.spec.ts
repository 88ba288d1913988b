import {pressControl} from './support/actions';
import {expect, fetchSavedPlaces, test} from './support/headlessFixtures';
import {OUTDATED_VERSION, requireUpdate} from './support/minVersion';

test('acceptance check 9: offline save', async ({openApp, account}) => {
  const page = await openApp(account);
  await pressControl(page, 'Search');
  await page.getByRole('searchbox', {name: 'Search places'}).fill('karl fazer');
  await pressControl(page, 'Save Karl Fazer Café');
  await page.context().setOffline(true);

  await pressControl(page, 'Save');
  await pressControl(page, 'Back');

  await expect(page.getByRole('button', {name: /Karl Fazer/})).toContainText(
    'Waiting to sync',
  );
  expect(await fetchSavedPlaces(account)).toEqual([]);

  await page.context().setOffline(false);

  await expect
    .poll(() => fetchSavedPlaces(account))
    .toMatchObject([{place: {name: 'Karl Fazer Café'}}]);
  await expect(page.getByText('Waiting to sync')).toBeHidden();
});

test('acceptance check 11: required update', async ({openApp, account}) => {
  const place = await account.savePlace('karl fazer');
  await requireUpdate();

  const page = await openApp(account, {
    path: `/places/${place.id}`,
    appVersion: OUTDATED_VERSION,
  });

  await expect(page.getByText('Time for an update')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Update']);
  await expect(page.getByText(place.name)).toBeHidden();
});

test('a cold start with no server keeps the notes and an unsent visit', async ({
  openApp,
  account,
  startProxy,
}) => {
  const place = await account.savePlace('karl fazer', {note: 'Salmon soup'});
  await account.logVisit(place, {note: 'Long queue'});
  const network = await startProxy(process.env.E2E_API_URL);
  const page = await openApp(account, {
    path: `/places/${place.id}`,
    apiUrl: network.url,
  });
  await pressControl(page, 'Log visit');
  await pressControl(page, '4 stars', 'radio');
  network.disconnect();
  await pressControl(page, 'Save visit');
  await expect(page.getByText('2 visits').last()).toBeVisible();

  await page.reload();

  await expect(page.getByText('Salmon soup')).toBeVisible();
  await expect(page.getByText('Long queue')).toBeVisible();
  await expect(page.getByText('2 visits').last()).toBeVisible();
  network.reconnect();
  await page.reload();
  await expect
    .poll(() => fetchSavedPlaces(account))
    .toMatchObject([{visits: [{rating: 4}, {note: 'Long queue'}]}]);
});
