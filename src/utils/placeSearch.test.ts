import {createPlace} from '../../test/factories';
import {findPlaces} from './placeSearch';

test('matches the name and the city, ignoring accents', () => {
  const cafe = createPlace({name: 'Café Aalto', city: 'Helsinki'});
  const cafeInSeoul = createPlace({name: 'Café Aalto', city: 'Seoul'});

  expect(findPlaces([cafeInSeoul, cafe], 'cafe hels', null)).toEqual([cafe]);
});

test('puts the nearest first and a place without a position last', () => {
  const near = createPlace({lat: 1, lng: 1});
  const far = createPlace({lat: 2, lng: 2});
  const unpositioned = createPlace({lat: null, lng: null});

  const places = findPlaces([unpositioned, far, near], 'fazer', {
    lat: 0,
    lng: 0,
  });

  expect(places).toEqual([near, far, unpositioned]);
});
