import {pressControl} from '../e2e/support/actions';
import {expect, test} from '../e2e/support/fixtures';
import {
  chooseImportFile,
  createCsvFile,
  createNumberedCsvFile,
} from '../e2e/support/imports';
import {captureScreen} from './support/captureScreen';
import {captureLoadingAndError} from './support/requestStates';

const MIXED_ROWS = [
  'Name;City;Note;Rating;Tags;Price',
  'Karl Fazer Café;Helsinki;Cinnamon bun, then the chocolate;;;€',
  'Kämp Brasserie & Bar;Helsinki;;4;;€€€',
  'Théhuone;Helsinki;;;Tea, Rainy day;',
  'Vltava;Helsinki;Goulash;;;',
  "McDonald's;Helsinki;;;;",
  'Strindberg;Helsinki;Window seat;;;',
  'The Blue Door Supper Club and Natural Wine Room by the Docks;;Ring twice;9/10;;',
  'らーめん横丁 本店;Tokyo;味噌バター;;;',
];

test('review', async ({openApp, account}) => {
  const page = await openApp(account);
  await captureScreen(page, 'empty-wishlist');
  await pressControl(page, 'Import from Google Maps');
  await captureScreen(page, 'steps');

  await account.savePlace('vltava');
  await chooseImportFile(page, createCsvFile(MIXED_ROWS));
  await expect(page.getByRole('tab', {name: 'Matched 3'})).toBeVisible();
  await captureScreen(page, 'matched');
  await pressControl(page, /^Not found/, 'tab');
  await captureScreen(page, 'not-found');
  await pressControl(page, /^Already saved/, 'tab');
  await captureScreen(page, 'already-saved');
  await pressControl(page, /^Needs a choice/, 'tab');
  await captureScreen(page, 'needs-choice');
  await pressControl(page, "Choose a place for McDonald's");
  await captureScreen(page, 'choice');
  await pressControl(page, /Kluuvikatu 7/);

  await pressControl(page, /^Save \d places/);
  await expect(page.getByText(/places saved/)).toBeVisible();
  await captureScreen(page, 'result');
  await pressControl(page, 'Back');
  await expect(page.getByText(/left to review/)).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'unfinished-offline');

  await page.context().setOffline(false);
  await captureLoadingAndError(page, 'review', /^\/imports\/./, async () => {
    await page.goto('/settings');
    await pressControl(page, 'Import places');
    await pressControl(page, /left to review/);
  });
});

test('failure, progress and the free limit', async ({openApp, account}) => {
  const page = await openApp(account);
  await pressControl(page, 'Import from Google Maps');
  await chooseImportFile(
    page,
    createCsvFile(['Name,Date', 'Savoy,03/04/2025']),
  );
  await expect(page.getByText(/is ambiguous/)).toBeVisible();
  await captureScreen(page, 'failed');
  await pressControl(page, 'Choose another file');

  const progress = {
    status: 'processing',
    row_count: 64,
    processed_row_count: 40,
  };
  await page.route('**/imports/*', async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: {...(await response.json()), ...progress},
    });
  });
  await chooseImportFile(page, createNumberedCsvFile(64));
  await expect(page.getByText('40 of 64')).toBeVisible();
  await captureScreen(page, 'progress');

  await page.unrouteAll({behavior: 'wait'});
  await expect(page.getByText(/^Pick 50 places/)).toBeVisible();
  await captureScreen(page, 'free-limit');
});

test('long text and an expired import', async ({openApp, account}) => {
  const page = await openApp(account);
  const note = 'The goulash comes with dumplings and dark beer. '.repeat(26);
  const file = createCsvFile(['Name,City,Note', `Vltava,Helsinki,${note}`]);
  await pressControl(page, 'Import from Google Maps');
  await page.route('**/imports/*', route =>
    route.fulfill({
      status: 404,
      json: {code: 'import_not_found', message: 'Not found.'},
    }),
  );
  await chooseImportFile(page, file);
  await expect(page.getByText(/no longer here/)).toBeVisible();
  await captureScreen(page, 'expired');

  await page.unrouteAll({behavior: 'wait'});
  await pressControl(page, 'Import again');
  await chooseImportFile(page, file);
  await pressControl(page, 'Save 1 place');
  await pressControl(page, 'Done');
  await pressControl(page, /^Vltava/);
  await page
    .getByText('More from your import')
    .evaluate(label => label.scrollIntoView({block: 'center'}));
  await captureScreen(page, 'imported-text');
});
