import {useMemo, useState} from 'react';
import type {Position} from '../platform';

import type {Place} from '../types/models';
import {findPlaces} from '../utils/placeSearch';
import {useCustomPlaces} from './useCustomPlaces';
import {usePlaceSearch, type PlaceSearchState} from './usePlaceSearch';
import {useSavedPlaces} from './useSavedPlaces';
import {useOperations} from './useSyncStatus';

function removeDuplicates(places: Place[]): Place[] {
  return [...new Map(places.map(place => [place.id, place])).values()];
}

/**
 * The server's results, after the added places that are unsent or newer than those results.
 * If the search fails, `places` holds the added and saved places that match.
 */
export function useSearchResults(
  text: string,
  origin: Position | null,
): PlaceSearchState {
  const search = usePlaceSearch(text, origin);
  const customPlaces = useCustomPlaces();
  const {savedPlaces} = useSavedPlaces();
  const operations = useOperations();
  const [initialCustomPlaces] = useState(() => new Set(customPlaces));
  const {places: serverPlaces, error} = search;

  const places = useMemo(() => {
    if (error) {
      const saved = savedPlaces.map(({place}) => place);
      const storedPlaces = removeDuplicates([...saved, ...customPlaces]);
      return findPlaces(storedPlaces, text, origin);
    }
    const pendingIds = new Set(operations.flatMap(({entityIds}) => entityIds));
    const recentPlaces = customPlaces.filter(
      place => pendingIds.has(place.id) || !initialCustomPlaces.has(place),
    );
    const customPlacesById = new Map(
      customPlaces.map(place => [place.id, place]),
    );
    return removeDuplicates([
      ...findPlaces(recentPlaces, text, origin),
      ...serverPlaces.map(place => customPlacesById.get(place.id) ?? place),
    ]);
  }, [
    customPlaces,
    error,
    initialCustomPlaces,
    operations,
    origin,
    savedPlaces,
    serverPlaces,
    text,
  ]);

  return {...search, places};
}
