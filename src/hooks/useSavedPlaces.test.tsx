import {act, waitFor} from '@testing-library/react-native';

import {createPlace, createSavedPlace} from '../../test/factories';
import {renderDataHook} from '../../test/renderDataHook';
import {InMemoryServer} from '../../test/server';
import {useSavedPlace, useSavedPlaces} from './useSavedPlaces';
import {useEditSavedPlace, useSavePlace} from './useSavedPlaceWrites';

function useSubject() {
  return {
    ...useSavedPlaces(),
    savePlace: useSavePlace(),
    editSavedPlace: useEditSavedPlace(),
  };
}

test('a place saved offline is listed at once', async () => {
  const place = createPlace();
  const {result, setOnline} = await renderDataHook(useSubject);
  await setOnline(false);

  await act(() => result.current.savePlace({place, status: 'wishlist'}));

  expect(result.current.savedPlaces).toMatchObject([{place}]);
});

test('a cold start with no connection lists the cached places', async () => {
  const savedPlaces = [createSavedPlace({note: 'Cinnamon bun'})];
  const app = await renderDataHook(useSubject, {savedPlaces});
  await app.setOnline(false);

  await app.restartApp();

  await waitFor(() =>
    expect(app.result.current).toMatchObject({savedPlaces, error: null}),
  );
});

test('a failed first download is reported while nothing is cached', async () => {
  const server = new InMemoryServer();
  server.refuseNext('GET /saved-places', 503, 'unavailable', 'Try later.');

  const {result} = await renderDataHook(useSubject, {server});

  await waitFor(() => expect(result.current.error?.message).toBe('Try later.'));
});

test('an edit keeps the identity of other rows, pending ones included', async () => {
  const [edited, confirmed] = [createSavedPlace(), createSavedPlace()];
  const {result, setOnline} = await renderDataHook(useSubject, {
    savedPlaces: [edited, confirmed],
  });
  await setOnline(false);
  await act(() =>
    result.current.savePlace({place: createPlace(), status: 'wishlist'}),
  );
  const previousRows = result.current.savedPlaces;

  await act(() => result.current.editSavedPlace(edited, {note: 'New'}));

  expect(
    result.current.savedPlaces.filter(row => !previousRows.includes(row)),
  ).toMatchObject([{id: edited.id, note: 'New'}]);
});

test('useSavedPlace applies the pending operations of its own place', async () => {
  const [place, otherPlace] = [createPlace(), createPlace()];
  const {result, setOnline} = await renderDataHook(() => ({
    savedPlace: useSavedPlace(place.id),
    savePlace: useSavePlace(),
  }));
  await setOnline(false);

  await act(async () => {
    await result.current.savePlace({place, status: 'visited'});
    await result.current.savePlace({place: otherPlace, status: 'wishlist'});
  });

  expect(result.current.savedPlace).toMatchObject({place, status: 'visited'});
});
