import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {Position} from '../platform';

import type {ApiError} from '../services/apiError';
import {searchPlaces} from '../services/places';
import type {Place} from '../types/models';
import {useApi} from './useAuth';
import {useDebouncedValue} from './useDebouncedValue';
import {cachePlaces} from './usePlace';

const DEBOUNCE_MS = 150;
const NO_PLACES: Place[] = [];

export interface PlaceSearchState {
  /** The previous text's results stay until the new ones arrive. */
  places: Place[];
  /** True while a search is due or running and there is no result to show. */
  isLoading: boolean;
  error: ApiError | null;
  refetch(): void;
}

/** Each text has its own query, so a slow response never replaces a newer one. */
export function usePlaceSearch(
  text: string,
  position: Position | null,
): PlaceSearchState {
  const api = useApi();
  const queryClient = useQueryClient();
  const searchText = text.trim();
  const isSettled = useDebouncedValue(searchText, DEBOUNCE_MS) === searchText;
  const query = useQuery({
    queryKey: ['placeSearch', searchText, position],
    queryFn: async ({signal}) =>
      cachePlaces(
        queryClient,
        await searchPlaces(api, searchText, position, signal),
      ),
    enabled: searchText !== '' && isSettled,
    placeholderData: keepPreviousData,
  });

  const hasText = searchText !== '';
  const places = (hasText && query.data) || NO_PLACES;
  const isAwaitingResults = query.isPending || query.isPlaceholderData;
  return {
    places,
    isLoading: hasText && isAwaitingResults && places.length === 0,
    error: places.length === 0 ? query.error : null,
    refetch: () => {
      void query.refetch();
    },
  };
}
