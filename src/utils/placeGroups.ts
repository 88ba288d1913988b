import type {CityReference} from '../types/filters';
import type {Category, Place, SavedPlace} from '../types/models';
import {sortByKey} from './sorting';

export interface PlaceGroup<Value> {
  value: Value;
  savedPlaces: SavedPlace[];
}

/** Includes the country, so that London, Ontario is not London, England. */
export function getCityKey({name, country_code}: CityReference): string {
  return name === '' ? '' : `${name}|${country_code}`;
}

/** The name is empty for a place with no city. */
export function getPlaceCity({city, country_code}: Place): CityReference {
  return {name: city, country_code};
}

/** Adds the country code if another of `cities` has the same name. */
export function getCityLabel(
  city: CityReference,
  cities: readonly CityReference[],
): string {
  const isAmbiguous = cities.some(
    other =>
      other.name === city.name && other.country_code !== city.country_code,
  );
  return isAmbiguous ? `${city.name}, ${city.country_code}` : city.name;
}

/** Groups are in the order of their first place, and keep the order of their places. */
function groupPlaces<Value>(
  savedPlaces: readonly SavedPlace[],
  getValue: (place: Place) => Value,
  getKey: (value: Value) => string,
): PlaceGroup<Value>[] {
  const groups = new Map<string, PlaceGroup<Value>>();
  for (const savedPlace of savedPlaces) {
    const value = getValue(savedPlace.place);
    const key = getKey(value);
    const group = groups.get(key);
    if (group) {
      group.savedPlaces.push(savedPlace);
    } else {
      groups.set(key, {value, savedPlaces: [savedPlace]});
    }
  }
  return [...groups.values()];
}

function sortLargestFirst<Value>(
  groups: readonly PlaceGroup<Value>[],
): PlaceGroup<Value>[] {
  return sortByKey(groups, group => -group.savedPlaces.length);
}

/** The places with no city form the last group. */
export function groupByCity(
  savedPlaces: readonly SavedPlace[],
  groupOrder: 'largestFirst' | 'firstPlace' = 'largestFirst',
): PlaceGroup<CityReference>[] {
  const groups = groupPlaces(savedPlaces, getPlaceCity, getCityKey);
  return sortByKey(
    groupOrder === 'largestFirst' ? sortLargestFirst(groups) : groups,
    group => Number(group.value.name === ''),
  );
}

/** Returns the cities of `savedPlaces`, most frequent first. */
export function listCities(
  savedPlaces: readonly SavedPlace[],
): CityReference[] {
  return groupByCity(savedPlaces)
    .map(group => group.value)
    .filter(city => city.name !== '');
}

/** Returns the categories of `savedPlaces`, most frequent first. */
export function listCategories(savedPlaces: readonly SavedPlace[]): Category[] {
  const groups = groupPlaces(savedPlaces, place => place.category, String);
  return sortLargestFirst(groups).map(group => group.value);
}
