import {pressControl} from './support/actions';
import {expect, test} from './support/fixtures';

async function searchFor(page, text) {
  await page.getByRole('searchbox', {name: 'Search places'}).fill(text);
}

async function openSearch(openApp, account) {
  const page = await openApp(account, {path: '/map'});
  await pressControl(page, 'Search places');
  return page;
}

test('a pin opens its place', async ({openApp, account}) => {
  const place = await account.savePlace('vltava');
  const page = await openApp(account, {path: '/map'});
  await page.evaluate(
    ({lat, lng}) => window.previewPlatform.location.moveTo({lat, lng}),
    place,
  );
  await pressControl(page, 'Center on my location');

  await pressControl(page, `${place.name}, wishlist`);

  await expect(page.getByRole('heading', {name: place.name})).toBeVisible();
});

test('Search this area loads the places where the map was dragged', async ({
  openApp,
  account,
}) => {
  const page = await openApp(account, {path: '/map'});
  await pressControl(page, 'Search this area');
  await expect(page.getByText('Nearest 30 places')).toBeVisible();
  await page.mouse.move(370, 650);
  await page.mouse.down();
  await page.mouse.move(20, 650, {steps: 5});
  await page.mouse.up();
  const response = page.waitForResponse(/places\/nearby/);

  await pressControl(page, 'Search this area');

  const {searchParams} = new URL((await response).url());
  expect(Number(searchParams.get('lng'))).toBeGreaterThan(24.942);
  await expect(page.getByText('Nearest 30 places')).toBeVisible();
});

test('Near… searches another city', async ({openApp, account}) => {
  const page = await openSearch(openApp, account);
  await pressControl(page, 'Near Helsinki');
  await page.getByRole('searchbox', {name: 'Search cities'}).fill('montevideo');
  await pressControl(page, /^Montevideo.*Uruguay/);

  await searchFor(page, 'mcdonalds');

  await expect(
    page.getByRole('button', {name: /^McDonald/}).first(),
  ).toContainText('Montevideo');
});

test('a place added offline reaches the server with its save', async ({
  openApp,
  account,
}) => {
  const page = await openSearch(openApp, account);
  await page.context().setOffline(true);
  await searchFor(page, 'Blue Door');
  await pressControl(page, 'Add a place');
  await pressControl(page, 'Where I am now');
  await pressControl(page, 'Add place');
  await pressControl(page, 'Save');
  await expect(page.getByRole('button', {name: /^Blue Door/})).toBeVisible();

  await page.context().setOffline(false);

  await expect
    .poll(async () => (await account.api.get('/saved-places')).data.items)
    .toMatchObject([{place: {name: 'Blue Door', city: 'Helsinki'}}]);
});
