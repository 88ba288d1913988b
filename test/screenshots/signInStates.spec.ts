import {createIdentity, getDevApi} from '../e2e/support/account';
import {pressControl} from '../e2e/support/actions';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreen, captureWhenVisible} from './support/captureScreen';

test('refused input', async ({openApp, account}) => {
  const {email} = createIdentity('alex');
  const page = await openApp();
  await pressControl(page, 'Continue with e-mail');
  await page.getByRole('textbox', {name: 'E-mail'}).fill('alex@');
  await pressControl(page, 'Send code');
  await captureWhenVisible(page, 'Enter a valid', 'email-invalid');

  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await page.context().setOffline(true);
  await pressControl(page, 'Send code');
  await captureWhenVisible(page, 'You’re offline', 'email-offline');

  await page.context().setOffline(false);
  await pressControl(page, 'Send code');
  const codeField = page.getByLabel('Six-digit code');
  await expect(codeField).toBeVisible();
  const codes = await getDevApi().listSignInCodes();
  const {code} = codes.find(({recipient}) => recipient === email);
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'code-wrong');

  await codeField.fill(code);
  await page.getByRole('textbox', {name: 'Handle'}).fill(account.handle);
  await captureWhenVisible(page, 'is taken', 'handle-taken');
});

test('expired session', async ({openApp, account}) => {
  const page = await openApp(account);
  await expect(page.getByText('Save your first place')).toBeVisible();
  await page.route(`${process.env.E2E_API_URL}/**`, route =>
    route.fulfill({
      status: 401,
      headers: {'Access-Control-Allow-Origin': '*'},
      json: {code: 'invalid_token', message: 'Please sign in again.'},
    }),
  );
  await page.reload();
  await captureWhenVisible(page, 'been signed out', 'session-expired');
});
