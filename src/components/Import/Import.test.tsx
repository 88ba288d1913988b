import {screen} from '@testing-library/react-native';
import {pressControl} from '../../../test/actions';
import {createPlace, createUser} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';
import {InMemoryServer} from '../../../test/server';
import {
  createImport,
  registerImportRoutes,
} from '../../../test/server/importRoutes';

const CONFIRM_ROUTE = 'POST /imports/{id}/confirm';
const savoy = createPlace({name: 'Savoy'});
const branches = ['Kluuvikatu 7', 'Mannerheimintie 20'].map(address =>
  createPlace({name: 'Hesburger', address}),
);
const matched = {group: 'matched', place: savoy};
const chain = {group: 'needs_choice', name: 'Hesburger', candidates: branches};

async function openImport(stored, {limit = 50, isUploaded = false} = {}) {
  const server = new InMemoryServer({
    user: createUser({saved_place_limit: limit}),
  });
  registerImportRoutes(server, stored, {isUploaded});
  const app = await renderApp({server});
  await pressControl('Import from Google Maps');
  return app;
}

async function chooseFile({platform}, sizeBytes = 100) {
  platform.files.pickDocument.mockResolvedValue({
    name: 'Favourites.csv',
    sizeBytes,
    appendToForm: (form, fieldName) => form.append(fieldName, 'Name'),
  });
  await pressControl('Choose a file');
}

async function openReview(stored, options?) {
  const app = await openImport(stored, options);
  await chooseFile(app);
  return app;
}

async function saveAndGetRows({server}) {
  await pressControl(/^Save \d+ place/);
  return server.getRequests(CONFIRM_ROUTE)[0].body.rows;
}

it('opens from Settings', async () => {
  const {server} = await renderApp();
  registerImportRoutes(server, createImport([]));
  await pressControl('Profile', 'tab');
  await pressControl('Settings');
  await pressControl('Import places');
  expect(await screen.findByText('Bring your places')).toBeVisible();
});

describe('choosing a file', () => {
  it('uploads nothing when the picker is cancelled', async () => {
    const {server} = await openImport(createImport([]));
    await pressControl('Choose a file');
    expect(server.getRequests('POST /imports')).toEqual([]);
  });

  it('refuses a file over the limit before uploading it', async () => {
    const app = await openImport(createImport([]));
    await chooseFile(app, 21 * 1024 * 1024);
    expect(await screen.findByText(/The limit is 20 MB/)).toBeVisible();
    expect(app.server.getRequests('POST /imports')).toEqual([]);
  });

  it('says that importing needs a connection', async () => {
    const {setOnline} = await openImport(createImport([]));
    await setOnline(false);
    expect(screen.getByText('Importing needs a connection.')).toBeVisible();
  });

  it('shows the progress until the review is ready', async () => {
    const stored = createImport([matched, {}], {
      status: 'processing',
      processed_row_count: 1,
    });
    await openReview(stored);
    await screen.findByText('1 of 2');
    stored.status = 'ready';
    expect(await screen.findByText('Savoy', {}, {timeout: 5000})).toBeVisible();
  });

  it('names the cause of a failure', async () => {
    const message = 'Line 2: The date is ambiguous.';
    await openReview(createImport([], {status: 'failed', message}));
    expect(
      await screen.findByText(`${message} Nothing was saved.`),
    ).toBeVisible();
  });
});

it('lists an import that failed after the user left', async () => {
  const stored = createImport([], {status: 'failed', message: 'Too long.'});
  await openImport(stored, {isUploaded: true});
  await pressControl(/Couldn’t be imported/);
  expect(await screen.findByText(/^Too long/)).toBeVisible();
});

describe('an expired import', () => {
  const REVIEW_ROUTE = 'GET /imports/{id}';
  const refusal = [404, 'import_not_found', 'Not found.'] as const;

  it('leads back to choosing a file', async () => {
    const {server} = await openImport(createImport([{}]), {isUploaded: true});
    server.refuseNext(REVIEW_ROUTE, ...refusal);
    await pressControl(/1 place left to review/);
    await pressControl('Import again');
    expect(await screen.findByText('Bring your places')).toBeVisible();
  });

  it('replaces a review that was left open', async () => {
    const {server} = await openReview(createImport([matched]));
    await screen.findByText('Savoy');
    server.refuseNext(CONFIRM_ROUTE, ...refusal);
    server.refuseNext(REVIEW_ROUTE, ...refusal);
    await pressControl('Save 1 place');
    expect(await screen.findByText(/no longer here/)).toBeVisible();
  });
});

describe('the review', () => {
  it('saves every row but those that need a choice', async () => {
    const app = await openReview(createImport([matched, chain, {}]));
    expect(await saveAndGetRows(app)).toEqual([
      {index: 0, place_id: savoy.id},
      {index: 2, place_id: null},
    ]);
  });

  it('saves the branch that the user chose', async () => {
    const app = await openReview(createImport([chain]));
    await pressControl('Choose a place for Hesburger');
    await pressControl(/Mannerheimintie 20/);
    expect(await saveAndGetRows(app)).toEqual([
      {index: 0, place_id: branches[1].id},
    ]);
  });

  it('keeps a rejected match as an own place', async () => {
    const app = await openReview(createImport([matched]));
    await pressControl(/^Savoy/);
    await pressControl(/None of these/);
    expect(await saveAndGetRows(app)).toEqual([{index: 0, place_id: null}]);
  });

  it('keeps the selection when saving fails', async () => {
    const {server} = await openReview(createImport([{}, {}]));
    await pressControl('Import Row 0', 'checkbox');
    server.refuseNext(CONFIRM_ROUTE, 503, 'unavailable', 'Try again soon.');
    await pressControl('Save 1 place');
    await screen.findByText('Try again soon.');
    expect(screen.getByRole('button', {name: 'Save 1 place'})).toBeEnabled();
  });

  it('refetches the saved places after saving', async () => {
    const app = await openReview(createImport([matched]));
    const countFetches = () =>
      app.server.getRequests('GET /saved-places').length;
    const previousCount = countFetches();
    await saveAndGetRows(app);
    await screen.findByText('1 place saved');
    expect(countFetches()).toBeGreaterThan(previousCount);
  });

  it('resumes with the rows that are left', async () => {
    const stored = createImport([{is_confirmed: true}, {}], {
      confirmed_row_count: 1,
    });
    const app = await openImport(stored, {isUploaded: true});
    await pressControl(/1 place left to review/);
    expect(await saveAndGetRows(app)).toEqual([{index: 1, place_id: null}]);
  });

  it('discards the import after asking', async () => {
    const {server} = await openReview(createImport([matched]));
    await pressControl('Discard import');
    await pressControl('Discard');
    expect(server.getRequests('DELETE /imports/{id}')).toHaveLength(1);
  });
});

describe('the free limit', () => {
  it('lets the user swap a row for one that did not fit', async () => {
    const app = await openReview(createImport([{}, {}, {}]), {limit: 2});
    await pressControl('Import Row 0', 'checkbox');
    await pressControl('Import Row 2', 'checkbox');
    expect((await saveAndGetRows(app)).map(row => row.index)).toEqual([1, 2]);
  });

  it('refuses a row past the limit', async () => {
    await openReview(createImport([{}, {}]), {limit: 1});
    await pressControl('Import Row 1', 'checkbox');
    expect(
      screen.getByRole('checkbox', {name: 'Import Row 1'}),
    ).not.toBeChecked();
  });

  it('counts a place once, and a saved one not at all', async () => {
    const saved = {group: 'already_saved', place: branches[0]};
    const app = await openReview(createImport([matched, matched, saved]), {
      limit: 1,
    });
    expect(await saveAndGetRows(app)).toHaveLength(3);
  });

  it('says how many rows wait in the import', async () => {
    const app = await openReview(createImport([{}, {}, {}]), {limit: 1});
    await saveAndGetRows(app);
    expect(await screen.findByText(/2 more places are waiting/)).toBeVisible();
  });
});
