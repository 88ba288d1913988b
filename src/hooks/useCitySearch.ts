import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';

import {searchCities} from '../services/places';
import {useApi} from './useAuth';
import {useDebouncedValue} from './useDebouncedValue';

const DEBOUNCE_MS = 150;

/** The cities whose name starts with `text`. Blank text fetches nothing. */
export function useCitySearch(text: string) {
  const api = useApi();
  const searchText = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  return useQuery({
    queryKey: ['citySearch', searchText],
    queryFn: searchText
      ? ({signal}) => searchCities(api, searchText, signal)
      : skipToken,
    placeholderData: keepPreviousData,
  });
}
