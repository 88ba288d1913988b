import {createPlace, createSavedPlace} from '../../test/factories';
import {sortSavedPlaces} from './sorting';

function createSave(placeFields) {
  return createSavedPlace({place: createPlace(placeFields)});
}

test('names sort regardless of case and accents', () => {
  const savedPlaces = ['Zetor', 'éclair', 'Fazer', 'Amélie'].map(name =>
    createSave({name}),
  );

  expect(
    sortSavedPlaces(savedPlaces, 'name').map(({place}) => place.name),
  ).toEqual(['Amélie', 'éclair', 'Fazer', 'Zetor']);
});

test('the newest save comes first, whatever its timestamp’s format', () => {
  const older = createSavedPlace({created_at: '2025-01-01T12:00:00Z'});
  const newer = createSavedPlace({created_at: '2025-01-01T12:00:00.5+00:00'});

  expect(sortSavedPlaces([older, newer], 'dateAdded')).toEqual([newer, older]);
});

test('the nearest place comes first, and one without a position last', () => {
  const unknown = createSave({lat: null, lng: null});
  const far = createSave({lat: 10, lng: 10});
  const near = createSave({lat: 1, lng: 1});

  expect(
    sortSavedPlaces([unknown, far, near], 'distance', {lat: 0, lng: 0}),
  ).toEqual([near, far, unknown]);
});
