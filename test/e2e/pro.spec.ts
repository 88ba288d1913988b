import fs from 'node:fs/promises';

import {pressControl} from './support/actions';
import {expect, test} from './support/fixtures';
import {
  openExportSheet,
  openPaywallFromProfile,
  saveNearbyPlaces,
} from './support/pro';

const FREE_LIMIT = 50;

async function listSavedPlaces(account) {
  return (await account.api.get('/saved-places')).data.items;
}

async function attemptSaveAtLimit(openApp, account) {
  const place = await saveNearbyPlaces(account, FREE_LIMIT);
  const page = await openApp(account);
  await expect(page.getByText('50 places to try')).toBeVisible();
  await page.goto(`/places/${place.id}`);
  await pressControl(page, 'Save');
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox', {name: 'Note'}).fill('Ask for the corner');
  await pressControl(sheet, 'Save');
  return page;
}

async function openRatedPlace(openApp, account, rating) {
  const place = await account.savePlace('karl fazer');
  await account.logVisit(place, {rating, rating_scale: 'ten', note: 'First'});
  return openApp(account, {path: `/places/${place.id}`});
}

function getRatings(page, name) {
  return page.getByRole('img', {name, exact: true});
}

async function pressDevButton(page, name) {
  await pressControl(page, 'Open dev panel');
  const response = page.waitForResponse(
    item => item.url().includes('/dev/subscription') && item.status() === 204,
  );
  await pressControl(page, name);
  await response;
  await pressControl(page, 'Close dev panel');
}

test('acceptance check 2: free-tier limit', async ({openApp, account}) => {
  const page = await attemptSaveAtLimit(openApp, account);

  await expect(page.getByText('You’ve filled your 50 free')).toBeVisible();
  expect(await listSavedPlaces(account)).toHaveLength(FREE_LIMIT);
});

test('the interrupted save continues after a purchase', async ({
  openApp,
  account,
}) => {
  const page = await attemptSaveAtLimit(openApp, account);

  await pressControl(page, 'Continue');

  await expect(page.getByRole('button', {name: 'Log visit'})).toBeVisible();
  await expect
    .poll(async () => (await listSavedPlaces(account))[0].note)
    .toBe('Ask for the corner');
});

test('acceptance check 4: Pro rating', async ({openApp, createAccount}) => {
  const account = await createAccount({tier: 'pro'});
  const place = await account.savePlace('karl fazer');
  const page = await openApp(account, {path: `/places/${place.id}`});

  await pressControl(page, 'Log visit');

  await expect(page.getByRole('radio', {name: /out of 10/})).toHaveText(
    Array.from({length: 10}, (_, index) => String(index + 1)),
  );
});

test('acceptance check 5: repeat visits', async ({openApp, createAccount}) => {
  const account = await createAccount({tier: 'pro'});
  const page = await openRatedPlace(openApp, account, 8);

  await pressControl(page, 'Log visit');
  await pressControl(page, '6 out of 10', 'radio');
  await pressControl(page, 'Save visit');

  // The current rating comes first, and then the log, newest first.
  await expect(page.getByRole('img', {name: /^Rated/})).toHaveText([
    '6',
    '6',
    '8',
  ]);
  await expect
    .poll(async () => (await listSavedPlaces(account))[0].current_rating)
    .toBe(6);
});

test('acceptance check 12: export', async ({openApp, createAccount}) => {
  const account = await createAccount({tier: 'pro'});
  await saveNearbyPlaces(account, 3);
  const page = await openApp(account);
  await openExportSheet(page);

  const download = page.waitForEvent(
    'download',
    item => item.suggestedFilename() === 'saved_places.csv',
  );
  await pressControl(page, 'Export and share');

  const text = await fs.readFile(await (await download).path(), 'utf8');
  const [header, ...rows] = text.trimEnd().split('\r\n');
  expect(header).toMatch(/^\uFEFF"name",/);
  expect(rows).toHaveLength(3);
});

test('a subscription is bought, lapses and is restored', async ({
  openApp,
  account,
}) => {
  const page = await openApp(account, {showDevPanel: true});
  await openPaywallFromProfile(page);
  await pressControl(page, 'Continue');
  await expect(page.getByText('You’re on Pro')).toBeVisible();

  await pressDevButton(page, 'Lapse');
  await pressControl(page, 'Restore purchases');
  await expect(page.getByText('no active Pro purchase')).toBeVisible();

  await pressDevButton(page, 'Renew in the store only');
  await pressControl(page, 'Restore purchases');
  await expect(page.getByText('You’re on Pro')).toBeVisible();
});

test('a 9 survives a note edit during a lapse, and shows after an upgrade', async ({
  openApp,
  createAccount,
}) => {
  const account = await createAccount({tier: 'pro'});
  const page = await openRatedPlace(openApp, account, 9);
  await account.setTier('free');
  await page.reload();
  await expect(getRatings(page, 'Rated 5 stars').first()).toBeVisible();

  await pressControl(page, /First/);
  await page.getByRole('textbox', {name: 'Note'}).fill('Edited');
  await pressControl(page, 'Save visit');
  await expect
    .poll(async () => (await listSavedPlaces(account))[0].visits[0].note)
    .toBe('Edited');
  await account.setTier('pro');
  await page.reload();

  await expect(getRatings(page, 'Rated 9 out of 10')).toHaveCount(2);
});
