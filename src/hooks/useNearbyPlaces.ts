import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';

import {fetchNearbyPlaces, type NearbyQuery} from '../services/places';
import {useApi} from './useAuth';
import {cachePlaces} from './usePlace';

/** The dataset's places around a point, nearest first. Null fetches nothing. */
export function useNearbyPlaces(query: NearbyQuery | null) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['nearbyPlaces', query],
    queryFn: query
      ? async () =>
          cachePlaces(queryClient, await fetchNearbyPlaces(api, query))
      : skipToken,
  });
}
