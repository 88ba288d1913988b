import type {SavedPlace} from '../types/models';
import {sortSavedPlaces} from './sorting';

interface RankedPlace {
  savedPlace: SavedPlace;
  /** Starts at 1; null for an unrated place. */
  rank: number | null;
}

/** Ranks the visited places by current rating, with unrated places last. */
export function rankPlaces(savedPlaces: readonly SavedPlace[]): RankedPlace[] {
  const visitedPlaces = savedPlaces.filter(({status}) => status === 'visited');
  return sortSavedPlaces(visitedPlaces, 'rating').map((savedPlace, index) => ({
    savedPlace,
    rank: savedPlace.current_rating === null ? null : index + 1,
  }));
}
