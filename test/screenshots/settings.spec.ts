import {pressControl} from '../e2e/support/actions';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreen} from './support/captureScreen';
import {
  captureLoadingAndError,
  restartWithoutCache,
} from './support/requestStates';

async function openSettings(page) {
  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Settings');
}

test('free settings', async ({openApp, account}) => {
  const page = await openApp(account);
  await openSettings(page);
  await captureScreen(page, 'free');

  await page.context().setOffline(true);
  await pressControl(page, 'List invitations', 'switch');
  await captureScreen(page, 'unsent');
  await page.context().setOffline(false);

  await page.getByText('Version').scrollIntoViewIfNeeded();
  await captureScreen(page, 'about');

  await pressControl(page, /Appearance/);
  await captureScreen(page, 'appearance');
});

test('reminders and deletion', async ({openApp, account}) => {
  const receipt = JSON.stringify({
    product: 'yearly',
    transaction_id: account.id,
  });
  await account.api.post('/entitlements/verify', {store: 'app_store', receipt});
  const page = await openApp(account);
  await page.evaluate(() =>
    window.previewPlatform.geofencing.setPermission('whenInUse'),
  );
  await openSettings(page);
  await pressControl(page, 'Review', 'switch');
  await pressControl(page, 'Nearby', 'switch');
  await captureScreen(page, 'location-denied');

  await pressControl(page, /Distance/);
  await captureScreen(page, 'distance');
  await pressControl(page, /0\.3 mi/);

  await pressControl(page, 'Delete account');
  await page.getByLabel('Your handle').fill(account.handle);
  await captureScreen(page, 'delete');

  await page.context().setOffline(true);
  await page.getByText('needs a connection').scrollIntoViewIfNeeded();
  await captureScreen(page, 'delete-offline');
});

test('settings that are not loaded', async ({openApp, account}) => {
  const page = await openApp(account);
  await captureLoadingAndError(
    page,
    'settings',
    /^\/notification-settings$/,
    () => restartWithoutCache(page, '/settings'),
  );
});

test('sign-in with Apple', async ({openApp}) => {
  const page = await openApp();
  await page.addInitScript(() => {
    // The preview assigns its platform before the first render.
    Object.defineProperty(window, 'previewPlatform', {
      set(platform) {
        platform.appleSignIn = {
          isSupported: true,
          signIn: () => Promise.reject(new Error('Authorization failed.')),
        };
      },
    });
  });
  await page.reload();
  await pressControl(page, 'Continue with Apple');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'apple-failed');
});
