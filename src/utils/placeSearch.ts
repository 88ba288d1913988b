import type {Position} from '../platform';
import type {Place} from '../types/models';
import {getPlaceDistance} from './distance';
import {sortByKey} from './sorting';
import {foldText} from './textFilter';

const MAX_RESULT_COUNT = 20;

/** Returns `places` nearest first, and those without a position last. */
export function sortByDistance(
  places: readonly Place[],
  origin: Position | null,
): Place[] {
  return sortByKey(
    places,
    place => getPlaceDistance(place, origin) ?? Infinity,
  );
}

/** Returns the nearest places whose name and city contain every word of `text`. */
export function findPlaces(
  places: readonly Place[],
  text: string,
  origin: Position | null,
): Place[] {
  const words = foldText(text).split(/\s+/);
  const matches = places.filter(({name, city}) => {
    const searchableText = foldText(`${name} ${city}`);
    return words.every(word => searchableText.includes(word));
  });
  return sortByDistance(matches, origin).slice(0, MAX_RESULT_COUNT);
}
