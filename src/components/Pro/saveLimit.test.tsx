import {act, screen, waitFor} from '@testing-library/react-native';

import {enterText, pressControl} from '../../../test/actions';
import {
  createPlace,
  createSavedPlace,
  createUser,
} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';
import {navigationRef} from '../../navigation/navigationRef';
import {openSaveSheet} from '../SavePlace/SavePlaceSheet';

const LIMIT = 2;
const place = createPlace({name: 'Marechiaro'});
const otherPlace = createPlace({name: 'Maresia'});

function renderWithSaves(savedCount, user = {saved_place_limit: LIMIT}) {
  return renderApp({
    user: createUser(user),
    places: [place, otherPlace],
    savedPlaces: Array.from({length: savedCount}, () => createSavedPlace()),
  });
}

async function savePlace(target) {
  await act(async () => openSaveSheet(target));
  await pressControl('Save');
}

test('the Save sheet shows how many free places are used', async () => {
  await renderWithSaves(1);

  await act(async () => openSaveSheet(place));

  expect(screen.getByText('1 of 2 free places used')).toBeOnTheScreen();
});

test('a save at the limit opens the Paywall and sends nothing', async () => {
  const {server} = await renderWithSaves(LIMIT);

  await savePlace(place);

  expect(screen.getByText('You’ve filled your 2 free places.')).toBeVisible();
  expect(server.getRequests('POST /saved-places')).toEqual([]);
});

test('a save that waits in the outbox counts toward the limit', async () => {
  const {setOnline} = await renderWithSaves(LIMIT - 1);
  await setOnline(false);
  await savePlace(place);

  await savePlace(otherPlace);

  expect(screen.getByText('FORKMARK PRO')).toBeOnTheScreen();
});

test('a saved place can be edited while over the limit', async () => {
  const {server} = await renderWithSaves(LIMIT + 1);
  const [savedPlace] = server.savedPlaces.values();
  await act(async () => openSaveSheet(savedPlace.place));
  await enterText('Note', 'Edited');

  await pressControl('Save changes');

  expect(server.savedPlaces.get(savedPlace.place.id).note).toBe('Edited');
});

describe('an interrupted save', () => {
  async function interruptSave() {
    const app = await renderWithSaves(LIMIT);
    await act(async () => openSaveSheet(place, {status: 'visited'}));
    await enterText('Note', 'Try the marinara');
    await pressControl('4 stars', 'radio');
    await pressControl('Save');
    return app;
  }

  test('continues after the purchase, with its text and its stars', async () => {
    const {server} = await interruptSave();

    await pressControl('Continue');

    await waitFor(() =>
      expect(server.savedPlaces.get(place.id)).toMatchObject({
        note: 'Try the marinara',
        current_rating: 4,
        rating_scale: 'five',
      }),
    );
    expect(screen.queryByText('FORKMARK PRO')).toBeNull();
  });

  test('keeps its text if the Paywall is closed', async () => {
    await interruptSave();

    await pressControl('Close');

    expect(screen.getByDisplayValue('Try the marinara')).toBeOnTheScreen();
  });
});

describe('a save that the server refuses', () => {
  async function refuseSave(user) {
    const app = await renderWithSaves(0, user);
    app.server.user = createUser({id: app.server.user.id});
    app.server.refuseNext('POST /saved-places', 403, 'save_limit_reached', '.');
    await savePlace(place);
    await act(async () => navigationRef.navigate('UnsentChanges'));
    return app;
  }

  test('offers Upgrade and Discard without opening the Paywall', async () => {
    await refuseSave();

    expect(screen.getByRole('button', {name: 'Upgrade'})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Discard'})).toBeOnTheScreen();
    expect(screen.queryByText('FORKMARK PRO')).toBeNull();
  });

  test('offers Upgrade to a user whose cached tier is still Pro', async () => {
    await refuseSave({tier: 'pro'});

    expect(await screen.findByRole('button', {name: 'Upgrade'})).toBeVisible();
  });

  test('is sent again after the upgrade', async () => {
    const {server} = await refuseSave();
    await pressControl('Upgrade');

    await pressControl('Continue');

    await waitFor(() => expect(server.savedPlaces.has(place.id)).toBe(true));
  });
});

test.each([
  [1, '1 of 2 free places'],
  [3, '3 saved places'],
])('Profile describes a free plan with %i saves', async (count, title) => {
  await renderWithSaves(count);

  await pressControl('Profile', 'tab');

  expect(screen.getByText(title)).toBeOnTheScreen();
});
