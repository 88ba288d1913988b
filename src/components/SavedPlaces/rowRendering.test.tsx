import {screen, userEvent} from '@testing-library/react-native';

import {reopenApp} from '../../../test/device';
import {createPlace, createSavedPlace} from '../../../test/factories';
import {renderApp} from '../../../test/renderApp';
import {useEntitySyncStatus} from '../../hooks/useSyncStatus';

// Each row calls this hook once per render, so its calls count the row's renders.
jest.mock('../../hooks/useSyncStatus', () => {
  const actual = jest.requireActual('../../hooks/useSyncStatus');
  return {...actual, useEntitySyncStatus: jest.fn(actual.useEntitySyncStatus)};
});

async function renderWishlist(saveCount) {
  const savedPlaces = Array.from({length: saveCount}, (_, index) =>
    createSavedPlace({
      place: createPlace({name: `Place ${index}`}),
      note: `Note ${index}`,
    }),
  );
  const app = await renderApp({savedPlaces});
  await screen.findByText('Place 0');
  return {...app, savedPlaces};
}

function getRenderedPlaceIds() {
  return new Set(useEntitySyncStatus.mock.calls.flat());
}

test('at most 40 of 5,000 rows are mounted', async () => {
  await renderWishlist(5000);

  expect(screen.getAllByText(/^Place \d+$/).length).toBeLessThanOrEqual(40);
});

test('one edit renders one row again', async () => {
  const {savedPlaces} = await renderWishlist(8);
  await userEvent.press(screen.getByText('Place 0'));
  await userEvent.press(await screen.findByRole('button', {name: 'Edit'}));
  await userEvent.paste(await screen.findByDisplayValue('Note 0'), 'New note');
  useEntitySyncStatus.mockClear();

  await userEvent.press(screen.getByRole('button', {name: 'Save changes'}));
  await screen.findAllByText('New note');

  expect(getRenderedPlaceIds()).toEqual(new Set([savedPlaces[0].place.id]));
});

test('a download with one changed place renders one row again', async () => {
  const {server, savedPlaces} = await renderWishlist(8);
  const changed = {...savedPlaces[3], note: 'From the tablet'};
  server.savedPlaces.set(changed.place.id, changed);
  useEntitySyncStatus.mockClear();

  await reopenApp();
  await screen.findByText('From the tablet');

  expect(getRenderedPlaceIds()).toEqual(new Set([changed.place.id]));
});
