import {pressControl} from '../e2e/support/actions';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreen} from './support/captureScreen';

async function openSearch(page) {
  await pressControl(page, 'Search places');
  return page.getByRole('searchbox', {name: 'Search places'});
}

async function captureWhenVisible(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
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
  await page.context().setOffline(true);
  await captureWhenVisible(page, 'Retry', 'map-denied-offline');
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
  await page.getByRole('searchbox', {name: 'Search cities'}).fill('mont');
  await captureWhenVisible(page, 'Montevideo', 'search-cities');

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
