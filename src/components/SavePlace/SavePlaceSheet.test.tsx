import {screen, waitFor} from '@testing-library/react-native';
import {
  enterText,
  mockHardwareBack,
  pressControl,
  renderPlaceDetail,
} from '../../../test/actions';
import {createPlace, createSavedPlace} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';

const place = createPlace({name: 'Savoy'});

async function renderSaveSheet() {
  const app = await renderApp({places: [place]});
  await pressControl('Search');
  await enterText('Search places', 'savoy');
  await pressControl('Save Savoy');
  return app;
}

// The result row behind the sheet is hidden from queries, so this finds the sheet's button.
const submitSheet = () => pressControl('Save');

it('saves to the Wishlist with the source and note', async () => {
  const {server} = await renderSaveSheet();
  await enterText('Who or where recommended', 'Priya');
  await enterText('Note', 'Terrace');
  await submitSheet();

  await waitFor(() =>
    expect(server.savedPlaces.get(place.id)).toMatchObject({
      status: 'wishlist',
      source_note: 'Priya',
      note: 'Terrace',
    }),
  );
});

it('logs a visit when saved as Visited', async () => {
  const {server} = await renderSaveSheet();
  await pressControl('Visited', 'radio');
  await pressControl('4 stars', 'radio');
  await submitSheet();

  await waitFor(() =>
    expect(server.savedPlaces.get(place.id)?.visits).toMatchObject([
      {rating: 4, rating_scale: 'five'},
    ]),
  );
});

it('marks the result as saved before the server responds', async () => {
  const {server} = await renderSaveSheet();
  server.delayNextResponse('POST /saved-places');
  await submitSheet();

  expect(await screen.findByText('Saved')).toBeVisible();
});

it('confirms the save with a toast', async () => {
  await renderSaveSheet();
  await submitSheet();

  expect(await screen.findByText('Saved to Wishlist')).toBeVisible();
});

it('hides the toast when the server refuses the save', async () => {
  const {server} = await renderSaveSheet();
  server.refuseNext(
    'POST /saved-places',
    404,
    'place_not_found',
    'No such place.',
  );
  await submitSheet();

  await screen.findByText('1 change needs your attention.');
  expect(screen.queryByText('Saved to Wishlist')).toBeNull();
});

it('refuses a note above the limit and keeps it', async () => {
  const note = 'a'.repeat(1001);
  await renderSaveSheet();
  await enterText('Note', note);
  await submitSheet();

  expect(
    await screen.findByText('Keep it to 1,000 characters or fewer.'),
  ).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(note);
});

it('edits the existing record of a saved place', async () => {
  const {server} = await renderPlaceDetail(
    createSavedPlace({place, note: 'Terrace', source_note: 'Priya'}),
  );
  await pressControl('Edit');
  await enterText('Note', 'Window seat');
  await pressControl('Save changes');

  await waitFor(() =>
    expect(server.savedPlaces.get(place.id)).toMatchObject({
      note: 'Window seat',
      source_note: 'Priya',
    }),
  );
});

describe('dismissal', () => {
  it('closes an untouched sheet without asking', async () => {
    await renderSaveSheet();
    await pressControl('Close');

    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  it('keeps typed text when the user goes on editing', async () => {
    await renderSaveSheet();
    await enterText('Note', 'Terrace');
    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Terrace');
  });

  it('closes once the user agrees to discard typed text', async () => {
    await renderSaveSheet();
    await enterText('Note', 'Terrace');
    await pressControl('Close');
    await pressControl('Discard');

    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  it('closes only the sheet on Android’s back button', async () => {
    const pressHardwareBack = mockHardwareBack();
    await renderSaveSheet();
    await pressHardwareBack();

    expect(screen.getByRole('button', {name: 'Save Savoy'})).toBeVisible();
  });
});
