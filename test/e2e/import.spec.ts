import {pressControl} from './support/actions';
import {expect, test} from './support/fixtures';
import {
  chooseImportFile,
  createNumberedCsvFile,
  getSamplePath,
} from './support/imports';

test('a Google list is reviewed, and lands on the Wishlist', async ({
  openApp,
  account,
}) => {
  const page = await openApp(account);
  await pressControl(page, 'Import from Google Maps');
  await chooseImportFile(page, getSamplePath('Favoriten.csv'));

  await pressControl(page, 'Needs a choice 1', 'tab');
  await pressControl(page, "Choose a place for McDonald's");
  await pressControl(page, /Kluuvikatu 7/);
  await pressControl(page, 'Save 2 places');
  await pressControl(page, 'Done');

  await expect(page.getByText('2 places to try')).toBeVisible();
  const [list] = (await account.api.get('/lists')).data.items;
  expect(list.items.map(item => item.place.address)).toEqual([
    'Pohjoisesplanadi 33',
    'Kluuvikatu 7',
  ]);
});

test('a free user saves 50 rows, and the rest after an upgrade', async ({
  openApp,
  account,
}) => {
  const page = await openApp(account);
  await pressControl(page, 'Import from Google Maps');
  await chooseImportFile(page, createNumberedCsvFile(53));
  await pressControl(page, 'Save 50 places');
  await expect(page.getByText('50 places saved')).toBeVisible();

  await pressControl(page, 'Upgrade');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Save 3 places');
  await pressControl(page, 'Done');

  await expect(page.getByText('53 places to try')).toBeVisible();
});
