import {pressControl} from '../e2e/support/actions';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreen, captureWhenVisible} from './support/captureScreen';
import {captureLoadingAndError} from './support/requestStates';

async function openSearch(page) {
  await pressControl(page, 'Search places');
  return page.getByRole('searchbox', {name: 'Search places'});
}

test('map', async ({openApp, demoAccount}) => {
  const page = await openApp(demoAccount, {path: '/map'});
  await expect(page.getByLabel(/, (wishlist|visited)$/).first()).toBeVisible();
  await captureScreen(page, 'map');

  await pressControl(page, 'Wishlist');
  await pressControl(page, 'Friends');
  await pressControl(page, 'Search this area');
  await captureWhenVisible(page, 'Nearest 30 places', 'map-results');

  await pressControl(page, 'Nearest 30 places');
  await captureWhenVisible(page, /Nearest to the center/, 'map-list');

  await pressControl(page, 'Close');
  await page.evaluate(() => window.previewPlatform.location.setDenied(true));
  await captureWhenVisible(page, 'Location is off', 'map-denied');

  await page.context().setOffline(true);
  await captureWhenVisible(page, 'Retry', 'map-offline');
});

test('uncovered area', async ({openApp, account}) => {
  const page = await openApp(account, {path: '/map'});
  await captureWhenVisible(page, /appear here as pins/, 'map-empty');

  await page.evaluate(() =>
    window.previewPlatform.location.moveTo({lat: 38.72, lng: -9.14}),
  );
  await pressControl(page, 'Center on my location');
  await captureWhenVisible(page, /Nothing is listed/, 'map-uncovered');

  await openSearch(page);
  await captureWhenVisible(page, /Nothing listed near/, 'search-uncovered');
});

test('search', async ({openApp, demoAccount}) => {
  const page = await openApp(demoAccount, {path: '/map'});
  const searchField = await openSearch(page);
  await captureWhenVisible(page, 'Around you', 'search-nearby');

  await searchField.fill('fazer');
  await captureWhenVisible(page, 'Add “fazer” yourself', 'search-results');

  await pressControl(page, 'Near Helsinki');
  await page
    .getByRole('searchbox', {name: 'Search cities'})
    .fill('springfield');
  await captureWhenVisible(page, 'Illinois', 'search-cities');

  await pressControl(page, 'Close');
  await pressControl(page, /OpenStreetMap contributors/, 'link');
  await captureWhenVisible(page, 'GeoNames', 'credits');

  await pressControl(page, 'Back');
  await pressControl(page, /^Karl Fazer/);
  await captureWhenVisible(page, 'Directions', 'place-detail');
});

test('adding a place offline', async ({openApp, account}) => {
  const page = await openApp(account, {path: '/map'});
  const searchField = await openSearch(page);
  await page.context().setOffline(true);
  await searchField.fill('Blue Door');
  await captureWhenVisible(page, /needs a connection/, 'search-offline');

  await pressControl(page, 'Add a place');
  await captureWhenVisible(page, /Without a position/, 'add-place');

  await page.getByRole('textbox', {name: 'Name'}).fill('');
  await pressControl(page, 'Add place');
  await captureScreen(page, 'add-place-invalid');

  await page.getByRole('textbox', {name: 'Name'}).fill('Blue Door');
  await pressControl(page, 'Add place');
  await pressControl(page, 'Save');
  await captureWhenVisible(page, /your own places/, 'search-offline-matches');

  await page.context().setOffline(false);
  await pressControl(page, /^Blue Door/);
  await captureWhenVisible(page, 'Not on the map', 'place-without-position');

  await pressControl(page, 'Edit place details');
  await pressControl(page, 'Choose on map');
  await captureWhenVisible(page, 'Use this spot', 'position-picker');

  await pressControl(page, 'Use this spot');
  await captureWhenVisible(page, 'Remove', 'edit-place');
});

test('failed and empty searches', async ({openApp, account}) => {
  const page = await openApp(account, {path: '/map'});
  await page.route('**/places/nearby*', route =>
    route.fulfill({status: 502, headers: {'Access-Control-Allow-Origin': '*'}}),
  );
  await pressControl(page, 'Search this area');
  await captureWhenVisible(page, 'Retry', 'map-error');

  const searchField = await openSearch(page);
  await searchField.fill('qqzzx');
  await captureWhenVisible(page, 'Can’t find it?', 'search-no-results');

  await captureLoadingAndError(
    page,
    'search',
    /^\/places\/search/,
    async () => {
      await searchField.clear();
      await searchField.fill('ramen');
    },
  );

  await pressControl(page, 'Near Helsinki');
  await captureLoadingAndError(page, 'cities', /^\/places\/cities/, () =>
    page.getByRole('searchbox', {name: 'Search cities'}).fill('lis'),
  );
  await page.getByRole('searchbox', {name: 'Search cities'}).fill('qqzzx');
  await captureWhenVisible(page, /“qqzzx”/, 'cities-no-results');
});
