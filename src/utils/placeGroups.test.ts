import {createPlace, createSavedPlace} from '../../test/factories';
import {getCityLabel, groupByCity, listCities} from './placeGroups';

function createSaves(...cities) {
  return cities.map(([city, countryCode = 'FI']) =>
    createSavedPlace({place: createPlace({city, country_code: countryCode})}),
  );
}

const getNames = groups => groups.map(group => group.value.name);

test('the city with most places comes first', () => {
  const saves = createSaves(['Turku'], ['Oulu'], ['Oulu']);

  expect(getNames(groupByCity(saves))).toEqual(['Oulu', 'Turku']);
});

test('groups can follow the order of their first place', () => {
  const saves = createSaves(['Turku'], ['Oulu'], ['Oulu']);

  expect(getNames(groupByCity(saves, 'firstPlace'))).toEqual(['Turku', 'Oulu']);
});

test('places with no city form one last group', () => {
  const saves = createSaves(['', 'FI'], ['', ''], ['Oulu']);

  expect(getNames(groupByCity(saves))).toEqual(['Oulu', '']);
});

test('two cities of one name are told apart by country', () => {
  const cities = listCities(
    createSaves(['London', 'GB'], ['London', 'CA'], ['Oulu']),
  );

  expect(cities.map(city => getCityLabel(city, cities))).toEqual([
    'London, GB',
    'London, CA',
    'Oulu',
  ]);
});
