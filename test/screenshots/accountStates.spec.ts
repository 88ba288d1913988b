import {TOKEN_STORAGE_KEY} from '../../dev/standIns/browser/tokenStorage';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreen} from './support/captureScreen';

test('an unreadable sign-in', async ({openApp}) => {
  const page = await openApp();
  await page.evaluate(key => localStorage.setItem(key, '{'), TOKEN_STORAGE_KEY);

  await page.reload();

  await expect(page.getByText('Couldn’t open your account')).toBeVisible();
  await captureScreen(page, 'restore-failed');
});

test('an account deleted on another phone', async ({openApp, account}) => {
  const page = await openApp(account);
  await expect(page.getByText('Save your first place')).toBeVisible();

  await account.api.delete('/me', {params: {handle: account.handle}});

  await expect(page.getByText(/account has been deleted/)).toBeVisible();
  await captureScreen(page, 'account-deleted');
});
