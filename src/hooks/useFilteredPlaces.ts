import {useMemo} from 'react';

import type {SavedPlace} from '../types/models';
import {getToday} from '../utils/calendarDate';
import type {Coordinates} from '../utils/distance';
import {filterPlaces, type PlaceFilter} from '../utils/placeFilter';

export function useFilteredPlaces(
  savedPlaces: readonly SavedPlace[],
  filter: PlaceFilter,
  position: Coordinates | null = null,
): SavedPlace[] {
  const today = getToday();
  return useMemo(
    () => filterPlaces(savedPlaces, filter, {today, position}),
    [savedPlaces, filter, today, position],
  );
}
