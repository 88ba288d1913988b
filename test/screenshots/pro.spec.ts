import {pressControl} from '../e2e/support/actions';
import {expect, test} from '../e2e/support/fixtures';
import {
  openExportSheet,
  openPaywallFromProfile,
  saveNearbyPlaces,
  setPurchaseOutcome,
} from '../e2e/support/pro';
import {captureScreen} from './support/captureScreen';

async function captureWithText(page, text, name) {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('the limit and the Paywall', async ({openApp, account}) => {
  const place = await saveNearbyPlaces(account, 50);
  const page = await openApp(account, {path: `/places/${place.id}`});
  await pressControl(page, 'Save');
  await captureWithText(page, 'All 50 free places', 'save-sheet-full');
  await pressControl(page.getByRole('dialog'), 'Save');
  await expect(page.getByText('€19.99 a year')).toBeVisible();
  await captureScreen(page, 'paywall');

  for (const [outcome, text] of [
    ['cancelled', 'Purchase cancelled'],
    ['pending', 'waiting for approval'],
    ['failed', 'didn’t go through'],
  ]) {
    await setPurchaseOutcome(page, outcome);
    await pressControl(page, 'Continue');
    await captureWithText(page, text, `paywall-${outcome}`);
  }
  await pressControl(page, 'Restore purchases');
  await captureWithText(page, 'no active Pro', 'paywall-nothing-to-restore');

  await page.route('**/entitlements/verify', route => route.abort());
  await setPurchaseOutcome(page, 'purchased');
  await pressControl(page, 'Continue');
  await captureWithText(page, 'purchase is safe', 'paywall-unconfirmed');
});

test('the store’s availability and the plan', async ({openApp, account}) => {
  await saveNearbyPlaces(account, 41);
  const page = await openApp(account, {path: '/profile'});
  await captureWithText(page, '41 of 50 free places', 'profile-free');
  await setPurchaseOutcome(page, 'unavailable');
  await openPaywallFromProfile(page);
  await captureWithText(page, 'Prices didn’t load', 'paywall-unavailable');

  await page.evaluate(() => {
    const {billing} = window.previewPlatform;
    const {getProducts} = billing;
    billing.getProducts = () =>
      new Promise(resolve => {
        window.answerStore = () => resolve(getProducts());
      });
  });
  await setPurchaseOutcome(page, 'purchased');
  await pressControl(page, 'Retry');
  await captureScreen(page, 'paywall-loading');
  await page.evaluate(() => window.answerStore());

  await pressControl(page, 'Continue');
  await captureWithText(page, 'Manage subscription', 'paywall-already-pro');
  await pressControl(page, 'Done');
  await captureWithText(page, 'Your plan', 'profile-pro');
});

test('the Paywall offline', async ({openApp, account}) => {
  const page = await openApp(account);
  await openExportSheet(page);
  await expect(page.getByText('€19.99 a year')).toBeVisible();
  await page.context().setOffline(true);
  await captureWithText(page, 'need a connection', 'paywall-offline');
});

test('a lapse', async ({openApp, createAccount}) => {
  const account = await createAccount({tier: 'pro'});
  const place = await saveNearbyPlaces(account, 58);
  const page = await openApp(account, {path: `/places/${place.id}`});
  await pressControl(page, 'Save');
  await page.getByRole('textbox', {name: 'Note'}).fill('Ask for the corner');
  await account.setTier('free');
  await pressControl(page.getByRole('dialog'), 'Save');
  await pressControl(page, 'Review');
  await captureWithText(page, 'Upgrade', 'refused-save');

  await pressControl(page, 'Profile', 'tab');
  await captureWithText(page, 'Saving more needs Pro', 'profile-lapsed');
});

test('export', async ({openApp, createAccount}) => {
  const page = await openApp(await createAccount({tier: 'pro'}));
  await openExportSheet(page);
  await captureWithText(page, 'Export and share', 'export');

  const heldRoute = new Promise(resolve => {
    page.route('**/export?file=visits.csv', resolve);
  });
  await pressControl(page, 'Export and share');
  await captureWithText(page, 'Preparing your files', 'export-running');
  await (
    await heldRoute
  ).fulfill({
    status: 502,
    headers: {'Access-Control-Allow-Origin': '*'},
  });
  await captureWithText(page, 'Something went wrong', 'export-failed');
  await page.context().setOffline(true);
  await captureScreen(page, 'export-offline');
});

test('Terms and Privacy', async ({openApp}) => {
  const page = await openApp();
  await captureWithText(page, 'By continuing', 'welcome');
  await pressControl(page, 'Terms', 'link');
  await expect(page.getByText('Terms of Use')).toBeVisible();
  await captureScreen(page, 'terms');
  await pressControl(page, 'Back');
  await pressControl(page, 'Privacy Policy', 'link');
  await captureWithText(page, 'What we store', 'privacy');
});
