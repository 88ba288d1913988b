import {expect, test} from '../e2e/support/fixtures';
import {captureScreen} from './support/captureScreen';

test('dev panel', async ({openApp}) => {
  const page = await openApp(undefined, {showDevPanel: true});
  await expect(
    page.getByRole('button', {name: 'Open demo account'}),
  ).toBeVisible();
  await captureScreen(page, 'shortcuts');

  await page.getByRole('button', {name: 'Open dev panel'}).click();
  await captureScreen(page, 'panel');
});
