import {useMemo} from 'react';
import type {Position} from '../platform';

import type {SavedPlace} from '../types/models';
import {getToday} from '../utils/calendarDate';
import {filterPlaces, type PlaceFilter} from '../utils/placeFilter';

export function useFilteredPlaces(
  savedPlaces: readonly SavedPlace[],
  filter: PlaceFilter,
  position: Position | null = null,
): SavedPlace[] {
  const today = getToday();
  return useMemo(
    () => filterPlaces(savedPlaces, filter, {today, position}),
    [savedPlaces, filter, today, position],
  );
}
