import {useQuery, type QueryClient} from '@tanstack/react-query';

import type {ApiError} from '../services/apiError';
import {fetchPlace} from '../services/places';
import type {Place} from '../types/models';
import {useApi} from './useAuth';
import {useCustomPlace} from './useCustomPlaces';
import {useSavedPlace} from './useSavedPlaces';

interface PlaceState {
  place: Place | undefined;
  /** Set only while there is no place to show. */
  error: ApiError | null;
  refetch(): void;
}

/** A place stored under this key opens without waiting for the server. */
function getPlaceQueryKey(placeId: string): string[] {
  return ['places', placeId];
}

/** Stores each place under its own key, and returns `places`. */
export function cachePlaces(
  queryClient: QueryClient,
  places: Place[],
): Place[] {
  for (const place of places) {
    queryClient.setQueryData(getPlaceQueryKey(place.id), place);
  }
  return places;
}

/** Returns any place. One that the user saved or added needs no connection. */
export function usePlace(placeId: string): PlaceState {
  const api = useApi();
  const savedPlace = useSavedPlace(placeId);
  const storedPlace = useCustomPlace(placeId) ?? savedPlace?.place;
  const query = useQuery({
    queryKey: getPlaceQueryKey(placeId),
    queryFn: () => fetchPlace(api, placeId),
    enabled: storedPlace === undefined,
    // Keeps the place on screen, offline too, when its save is removed.
    initialData: storedPlace,
  });
  const place = storedPlace ?? query.data;
  return {
    place,
    error: place === undefined ? query.error : null,
    refetch: () => {
      void query.refetch();
    },
  };
}
