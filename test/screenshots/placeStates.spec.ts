import {randomUUID} from 'node:crypto';

import {pressControl} from '../e2e/support/actions';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreen, captureWhenVisible} from './support/captureScreen';
import {createExtremePlaces} from './support/extremes';
import {
  captureLoadingAndError,
  restartWithoutCache,
} from './support/requestStates';

test('tabs without places', async ({openApp, account}) => {
  const page = await openApp(account, {path: '/visited'});
  await captureWhenVisible(page, 'Search', 'visited-empty');

  for (const tab of ['wishlist', 'visited']) {
    await captureLoadingAndError(page, tab, /^\/saved-places$/, () =>
      restartWithoutCache(page, `/${tab}`),
    );
  }
});

test('unrated places and no location', async ({openApp, account}) => {
  await account.logVisit(await account.savePlace('kappeli'), {rating: 4});
  await account.savePlace('karl fazer', {status: 'visited'});
  const page = await openApp(account);
  await captureWhenVisible(page, 'Search', 'wishlist-all-visited');

  await page.evaluate(() => window.previewPlatform.location.setDenied(true));
  await pressControl(page, 'Visited', 'tab');
  await pressControl(page, 'Ranked', 'radio');
  await captureScreen(page, 'ranked-unrated');

  await pressControl(page, 'All', 'radio');
  await pressControl(page, /^Sort by/);
  await pressControl(page, /^Distance/);
  await captureScreen(page, 'sort-without-location');
});

test('5,000 rows', async ({openApp, createAccount}) => {
  const account = await createAccount({tier: 'pro'});
  for (const place of await createExtremePlaces(account)) {
    await account.logVisit(place, {rating: 10, rating_scale: 'ten'});
  }
  const {items: templates} = (await account.api.get('/saved-places')).data;
  const items = Array.from({length: 5000}, (_, index) => {
    const template = templates[index % templates.length];
    return {
      ...template,
      id: randomUUID(),
      place: {...template.place, id: randomUUID()},
    };
  });
  const page = await openApp(account);
  await page.route('**/saved-places', route =>
    route.fulfill({
      json: {items},
      headers: {'Access-Control-Allow-Origin': '*'},
    }),
  );
  await restartWithoutCache(page, '/visited');
  await captureWhenVisible(page, '5,000 places', 'visited-5000');

  await pressControl(page, 'Ranked', 'radio');
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 200_000);
  await captureWhenVisible(page, /^\d{4}$/, 'ranked-5000');
});

test('a place that is not saved', async ({openApp, account}) => {
  const place = await account.findPlace('kappeli');
  const page = await openApp(account, {path: `/places/${place.id}`});
  await captureWhenVisible(page, 'None of your friends', 'detail-unsaved');

  await captureLoadingAndError(
    page,
    'detail',
    new RegExp(`^/places/${place.id}$`),
    () => restartWithoutCache(page, `/places/${place.id}`),
  );

  await page.goto(`/places/${randomUUID()}`);
  await expect(page.getByRole('heading')).toBeVisible();
  await captureScreen(page, 'detail-not-found');
});

test('a long visit log', async ({openApp, account}) => {
  const [place] = await createExtremePlaces(account);
  for (const month of ['01', '02', '03', '04', '05', '06']) {
    await account.logVisit(place, {
      visited_on: `2025-${month}-15`,
      rating: 4,
      note: '味噌らーめん with extra corn, and a seat at the counter.',
    });
  }
  const page = await openApp(account, {path: `/places/${place.id}`});
  await pressControl(page, 'More actions');
  await captureScreen(page, 'detail-menu');

  await pressControl(page, 'Close');
  await page.getByText('with extra corn').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-scrolled');

  await pressControl(page, 'Log visit');
  await page
    .getByRole('textbox', {name: 'Note'})
    .fill('Very good. '.repeat(95));
  await pressControl(page, 'Save visit');
  await captureWhenVisible(page, 'Keep it to', 'visit-note-too-long');
});

test('pending and refused saves', async ({openApp, account}) => {
  const place = await account.findPlace('kappeli');
  const page = await openApp(account, {path: `/places/${place.id}`});
  await pressControl(page, 'Save');
  await page.context().setOffline(true);
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Save', exact: true})
    .click();
  await captureWhenVisible(page, 'Waiting to sync', 'detail-pending');

  await page.route('**/saved-places', route =>
    route.request().method() === 'POST'
      ? route.fulfill({
          status: 404,
          headers: {'Access-Control-Allow-Origin': '*'},
          json: {
            code: 'place_not_found',
            message: 'This place no longer exists.',
          },
        })
      : route.continue(),
  );
  await page.context().setOffline(false);
  await captureWhenVisible(page, 'Not saved', 'detail-refused');

  await pressControl(page, 'Review');
  await pressControl(page, 'Discard');
  await captureScreen(page, 'discard-change');

  await page
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Discard'})
    .click();
  await captureWhenVisible(page, 'Done', 'unsent-empty');
});
