import {useQuery} from '@tanstack/react-query';

import {
  fetchRecommendations,
  type RecommendationQuery,
} from '../services/recommendations';
import {FRIEND_ACTIVITY_QUERY_KEY} from '../sync/social/queryKeys';
import {useApi} from './useAuth';

export function useRecommendations(query: RecommendationQuery) {
  const api = useApi();
  return useQuery({
    queryKey: [...FRIEND_ACTIVITY_QUERY_KEY, 'recommendations', query],
    queryFn: ({signal}) => fetchRecommendations(api, query, signal),
    // The user's own saves count too, and no socket event announces those.
    staleTime: 0,
  });
}
