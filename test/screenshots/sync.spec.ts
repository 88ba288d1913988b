import {pressControl} from '../e2e/support/actions';
import {expect, test} from '../e2e/support/headlessFixtures';
import {OUTDATED_VERSION, requireUpdate} from '../e2e/support/minVersion';
import {captureScreen} from './support/captureScreen';

async function editNote(page, place, note) {
  await page.getByText(place.name, {exact: true}).click();
  await pressControl(page, 'Edit');
  await page.getByRole('textbox', {name: 'Note'}).fill(note);
  await pressControl(page, 'Save changes');
  await expect(page.getByRole('button', {name: 'Save changes'})).toBeHidden();
  await pressControl(page, 'Back');
}

test('unsent changes', async ({openApp, account}) => {
  const merged = await account.savePlace('kappeli', {
    note: 'Terrace in summer',
  });
  await account.savePlace('kappeli', {note: 'Ask for the glass veranda'});
  const lost = await account.savePlace('strindberg');
  const stalled = await account.savePlace('karl fazer');
  const page = await openApp(account);
  await expect(page.getByText(merged.name, {exact: true})).toBeVisible();

  await page.context().setOffline(true);
  await editNote(page, lost, 'Upstairs is quieter. Get the salmon toast.');
  await editNote(
    page,
    stalled,
    'Order the salmon soup, then a slice of Sacher.',
  );
  await captureScreen(page, 'offline');

  await account.api.patch(`/saved-places/${lost.id}`, {note: 'Closed Sundays'});
  await page.route(`**/saved-places/${stalled.id}`, route => route.abort());
  await page.context().setOffline(false);
  await expect(page.getByText('Not synced')).toBeVisible({timeout: 60_000});
  await captureScreen(page, 'markers');

  await pressControl(page, 'Review');
  await captureScreen(page, 'unsent-changes');

  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Settings');
  await pressControl(page, 'Sign out');
  await expect(page.getByText('Stay signed in')).toBeVisible();
  await captureScreen(page, 'sign-out');
});

test('update required', async ({openApp}) => {
  await requireUpdate();
  const page = await openApp(undefined, {appVersion: OUTDATED_VERSION});
  await expect(page.getByText('Time for an update')).toBeVisible();
  await captureScreen(page, 'update-required');

  await page.context().setOffline(true);
  await captureScreen(page, 'update-required-offline');
});
