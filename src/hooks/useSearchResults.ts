import {useMemo, useState} from 'react';

import type {Place} from '../types/models';
import {getPlaceDistance, type Coordinates} from '../utils/distance';
import {foldText} from '../utils/textFilter';
import {useCustomPlaces} from './useCustomPlaces';
import {usePlaceSearch, type PlaceSearchState} from './usePlaceSearch';
import {useSavedPlaces} from './useSavedPlaces';
import {useOperations} from './useSyncStatus';

const MAX_LOCAL_RESULT_COUNT = 20;

/** Returns the places whose name and city contain every word of `text`, nearest first. */
function findPlaces(
  places: Place[],
  text: string,
  origin: Coordinates | null,
): Place[] {
  const words = foldText(text).split(/\s+/);
  const getDistance = (place: Place) =>
    getPlaceDistance(place, origin) ?? Number.MAX_SAFE_INTEGER;
  return places
    .filter(({name, city}) => {
      const searchableText = foldText(`${name} ${city}`);
      return words.every(word => searchableText.includes(word));
    })
    .sort((a, b) => getDistance(a) - getDistance(b))
    .slice(0, MAX_LOCAL_RESULT_COUNT);
}

function removeDuplicates(places: Place[]): Place[] {
  return [...new Map(places.map(place => [place.id, place])).values()];
}

/**
 * The server's results, after the added places that are unsent or newer than those results.
 * If the search fails, `places` holds the added and saved places that match.
 */
export function useSearchResults(
  text: string,
  origin: Coordinates | null,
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
