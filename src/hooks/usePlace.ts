import {useQuery} from '@tanstack/react-query';

import type {ApiError} from '../services/apiError';
import {fetchPlace} from '../services/places';
import type {Place} from '../types/models';
import {useApi} from './useAuth';
import {useSavedPlace} from './useSavedPlaces';

export interface PlaceState {
  place: Place | undefined;
  isLoading: boolean;
  /** Set only while there is no place to show. */
  error: ApiError | null;
  refetch(): void;
}

/** A place stored under this key opens without waiting for the server. */
export function getPlaceQueryKey(placeId: string): string[] {
  return ['places', placeId];
}

/** Returns any place, saved or not. A saved one needs no connection. */
export function usePlace(placeId: string): PlaceState {
  const api = useApi();
  const savedPlace = useSavedPlace(placeId);
  const query = useQuery({
    queryKey: getPlaceQueryKey(placeId),
    queryFn: () => fetchPlace(api, placeId),
    enabled: savedPlace === undefined,
    // Keeps the place on screen, offline too, when its save is removed.
    initialData: savedPlace?.place,
  });
  const place = savedPlace?.place ?? query.data;
  return {
    place,
    isLoading: place === undefined && query.isPending,
    error: place === undefined ? query.error : null,
    refetch: () => {
      void query.refetch();
    },
  };
}
