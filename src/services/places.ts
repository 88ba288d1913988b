import type {Position} from '../platform';
import type {
  AreaResponse,
  CityMatch,
  PlaceCreate,
  PlacePatch,
} from '../types/api';
import {
  zAreaResponse,
  zCityCollection,
  zPlaceCollection,
  zPlaceResponse,
} from '../types/api/zod.gen';
import type {Place} from '../types/models';
import type {ApiClient, WriteContext, WriteResult} from './apiClient';

export interface NearbyQuery {
  center: Position;
  radiusMeters: number;
  limit: number;
}

export function fetchPlace(api: ApiClient, placeId: string): Promise<Place> {
  return api.fetchJson(zPlaceResponse, {
    url: `/places/${encodeURIComponent(placeId)}`,
  });
}

export async function searchPlaces(
  api: ApiClient,
  text: string,
  position: Position | null,
  signal: AbortSignal,
): Promise<Place[]> {
  const body = await api.fetchJson(zPlaceCollection, {
    url: '/places/search',
    params: {q: text, ...position},
    signal,
  });
  return body.items;
}

/** Returns the nearest places first. */
export async function fetchNearbyPlaces(
  api: ApiClient,
  {center, radiusMeters, limit}: NearbyQuery,
): Promise<Place[]> {
  const body = await api.fetchJson(zPlaceCollection, {
    url: '/places/nearby',
    params: {...center, radius_m: Math.ceil(radiusMeters), limit},
  });
  return body.items;
}

export function fetchArea(
  api: ApiClient,
  position: Position,
): Promise<AreaResponse> {
  return api.fetchJson(zAreaResponse, {url: '/places/area', params: position});
}

export async function searchCities(
  api: ApiClient,
  text: string,
  signal: AbortSignal,
): Promise<CityMatch[]> {
  const body = await api.fetchJson(zCityCollection, {
    url: '/places/cities',
    params: {q: text},
    signal,
  });
  return body.items;
}

export function createPlace(
  api: ApiClient,
  data: PlaceCreate,
  context: WriteContext,
): Promise<WriteResult<Place>> {
  const config = {method: 'POST', url: '/places', data};
  return api.writeJson(zPlaceResponse, config, context);
}

export function updatePlace(
  api: ApiClient,
  placeId: string,
  data: PlacePatch,
  context: WriteContext,
): Promise<WriteResult<Place>> {
  const config = {method: 'PATCH', url: `/places/${placeId}`, data};
  return api.writeJson(zPlaceResponse, config, context);
}
