import type {
  ListRecommendationsData,
  RecommendationCollection,
} from '../types/api';
import {zRecommendationCollection} from '../types/api/zod.gen';
import type {ApiClient} from './apiClient';

export type RecommendationQuery = ListRecommendationsData['query'];

export function fetchRecommendations(
  api: ApiClient,
  query: RecommendationQuery,
  signal: AbortSignal,
): Promise<RecommendationCollection> {
  return api.fetchJson(zRecommendationCollection, {
    url: '/recommendations',
    params: query,
    signal,
  });
}
