import type {Position} from '../platform';
import type {SavedPlace} from '../types/models';
import {getPlaceDistance} from './distance';
import {getTenPointRating} from './ratings';
import {foldText} from './textFilter';

export type SortOrder = 'rating' | 'dateAdded' | 'name' | 'distance';

/** Sorts ascending and stably, calling `getKey` once per item. */
export function sortByKey<Item, Key extends number | string>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Item[] {
  return items
    .map(item => ({item, key: getKey(item)}))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(entry => entry.item);
}

function sortByRating(savedPlaces: readonly SavedPlace[]): SavedPlace[] {
  return savedPlaces
    .map(savedPlace => {
      const latestVisit = savedPlace.visits.at(0);
      return {
        savedPlace,
        rating: getTenPointRating(savedPlace) ?? 0,
        visitedOn: latestVisit ? Date.parse(latestVisit.visited_on) : 0,
        createdAt: Date.parse((latestVisit ?? savedPlace).created_at),
      };
    })
    .sort(
      (a, b) =>
        b.rating - a.rating ||
        b.visitedOn - a.visitedOn ||
        b.createdAt - a.createdAt,
    )
    .map(entry => entry.savedPlace);
}

/**
 * Returns a sorted copy. Equal ratings order by most recent visit. Places with
 * no rating or no distance from `position` come last in those orders.
 */
export function sortSavedPlaces(
  savedPlaces: readonly SavedPlace[],
  order: SortOrder,
  position: Position | null = null,
): SavedPlace[] {
  switch (order) {
    case 'rating':
      return sortByRating(savedPlaces);
    case 'dateAdded':
      return sortByKey(savedPlaces, saved => -Date.parse(saved.created_at));
    case 'name':
      return sortByKey(savedPlaces, saved => foldText(saved.place.name));
    case 'distance':
      return sortByKey(
        savedPlaces,
        saved => getPlaceDistance(saved.place, position) ?? Infinity,
      );
  }
}
