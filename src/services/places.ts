import {z} from 'zod';

import {zPlaceResponse} from '../types/api/zod.gen';
import type {Place} from '../types/models';
import type {Coordinates} from '../utils/distance';
import type {ApiClient} from './apiClient';

const zPlaces = z.object({items: z.array(zPlaceResponse)});

export function fetchPlace(api: ApiClient, placeId: string): Promise<Place> {
  return api.fetchJson(zPlaceResponse, {
    url: `/places/${encodeURIComponent(placeId)}`,
  });
}

export async function searchPlaces(
  api: ApiClient,
  text: string,
  position: Coordinates | null,
  signal: AbortSignal,
): Promise<Place[]> {
  const body = await api.fetchJson(zPlaces, {
    url: '/places/search',
    params: {q: text, ...position},
    signal,
  });
  return body.items;
}
