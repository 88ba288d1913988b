import {randomUUID} from 'node:crypto';

import {pressControl} from '../e2e/support/actions';
import {createIdentity, getDevApi} from '../e2e/support/account';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreen} from './support/captureScreen';

async function openRatedPlace(openApp, account, scale) {
  const place = await account.savePlace('karl fazer', {
    note: 'Order the salmon soup, then a slice of Sacher. Sit under the dome.',
    source_note: 'Priya, at the climbing gym',
  });
  const topRating = scale === 'ten' ? 9 : 5;
  await account.logVisit(place, {
    rating: topRating - 1,
    rating_scale: scale,
    note: 'Long queue, worth it.',
  });
  await account.logVisit(place, {
    visited_on: '2026-01-08',
    rating: topRating,
    rating_scale: scale,
    note: 'Even better than last time.',
  });
  const page = await openApp(account, {path: `/places/${place.id}`});
  await expect(page.getByText('Long queue, worth it.')).toBeVisible();
  return page;
}

test('sign-in', async ({openApp}) => {
  const {email, handle} = createIdentity('alex');
  const page = await openApp();
  await expect(page.getByText('Every place worth')).toBeVisible();
  await captureScreen(page, 'welcome');

  await pressControl(page, 'Continue with e-mail');
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await captureScreen(page, 'email');

  await pressControl(page, 'Send code');
  await page.getByLabel('Six-digit code').fill('042');
  await captureScreen(page, 'code');

  const codes = await getDevApi().listSignInCodes();
  const {code} = codes.find(({recipient}) => recipient === email);
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByRole('textbox', {name: 'Handle'}).fill(handle);
  await expect(page.getByText(/is available/)).toBeVisible();
  await captureScreen(page, 'handle');

  await pressControl(page, 'Start saving places');
  await expect(page.getByText('Save your first place')).toBeVisible();
  await captureScreen(page, 'wishlist-empty');
});

test('tabs', async ({openApp, demoAccount}) => {
  const page = await openApp(demoAccount);
  await expect(page.getByText(/places to try/)).toBeVisible();
  await captureScreen(page, 'wishlist');

  await pressControl(page, /^Sort by/);
  await captureScreen(page, 'sort-menu');
  await page.getByRole('heading', {name: 'Sort by'}).hover();
  await page.mouse.down();
  await page.mouse.move(100, 800, {steps: 8});
  await page.mouse.up();

  await page.getByRole('searchbox').fill('durian');
  await captureScreen(page, 'no-matches');

  await pressControl(page, 'Visited', 'tab');
  await captureScreen(page, 'visited');
  await pressControl(page, 'Ranked', 'radio');
  await captureScreen(page, 'ranked');

  await pressControl(page, 'Profile', 'tab');
  await captureScreen(page, 'profile');
});

test('search and save', async ({openApp, account}) => {
  await account.savePlace('karl fazer');
  const page = await openApp(account);
  await pressControl(page, 'Search for a place');
  await page.getByRole('searchbox', {name: 'Search places'}).fill('ka');
  const saveButton = page.getByRole('button', {name: /^Save /}).first();
  await expect(saveButton).toBeVisible();
  await captureScreen(page, 'search');

  await saveButton.click();
  await page.getByLabel('Who or where').fill('Priya, at the climbing gym');
  await captureScreen(page, 'save-sheet');

  await pressControl(page, 'Visited', 'radio');
  await pressControl(page, '4 stars', 'radio');
  await captureScreen(page, 'save-sheet-visited');

  await pressControl(page, 'Close');
  await captureScreen(page, 'discard-dialog');
});

test('place detail', async ({openApp, account}) => {
  const page = await openRatedPlace(openApp, account, 'five');
  await captureScreen(page, 'place-detail');

  await pressControl(page, 'Log visit');
  await pressControl(page, '4 stars', 'radio');
  await page
    .getByRole('textbox', {name: 'Note'})
    .fill('Soup again. Skip the sandwich.');
  await captureScreen(page, 'log-visit');
  await pressControl(page, 'Save visit');

  await pressControl(page, 'More actions');
  await pressControl(page, 'Remove');
  await captureScreen(page, 'removed');
});

test('place detail for Pro', async ({openApp, createAccount}) => {
  const account = await createAccount({tier: 'pro'});
  const page = await openRatedPlace(openApp, account, 'ten');
  await captureScreen(page, 'place-detail-pro');

  await pressControl(page, /Even better/);
  await captureScreen(page, 'edit-visit-pro');
});

test('long and Japanese names', async ({openApp, account}) => {
  const names = [
    'The Old Harbourmaster’s Smokehouse, Oyster Bar & Beer Garden',
    '炭火焼鳥と季節の日本酒 とり茶太郎 渋谷道玄坂本店',
  ];
  for (const name of names) {
    const place = {id: randomUUID(), name, category: 'restaurant'};
    await account.api.post('/places', place);
    await account.api.post('/saved-places', {
      place_id: place.id,
      status: 'visited',
    });
    await account.logVisit(place, {rating: 4, note: name});
  }
  const page = await openApp(account, {path: '/visited'});
  await pressControl(page, 'Ranked', 'radio');
  await captureScreen(page, 'long-names');

  await pressControl(page, /Harbourmaster/);
  await captureScreen(page, 'long-name-detail');
  await pressControl(page, 'Edit');
  await captureScreen(page, 'long-name-sheet');
});

test('crash screen and restored draft', async ({openApp, account}) => {
  const page = await openRatedPlace(openApp, account, 'five');
  await page.evaluate(() => {
    // React logs the error, and the `openApp` fixture fails on any logged error.
    console.error = () => {};
    window.previewPlatform.DatePicker = () => {
      throw new Error('DatePicker failed to render.');
    };
  });
  await pressControl(page, 'Log visit');
  await page.getByRole('textbox', {name: 'Note'}).fill('Soup again.');
  await pressControl(page, 'Pick a date');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'crash');

  await pressControl(page, 'Try again');
  await pressControl(page, 'Log visit');
  await expect(page.getByRole('textbox', {name: 'Note'})).toHaveValue(
    'Soup again.',
  );
  await captureScreen(page, 'restored-draft');
});
