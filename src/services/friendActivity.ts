import type {
  ActivityPage,
  FriendContext,
  FriendPlace,
  FriendRating,
  FriendSavedPlace,
} from '../types/api';
import {
  zActivityPage,
  zFriendContextCollection,
  zFriendPlaceCollection,
  zFriendRatingCollection,
  zFriendSavedPlaceCollection,
} from '../types/api/zod.gen';
import type {ApiClient} from './apiClient';

/** `east` is less than `west` where the area crosses the antimeridian. */
export type AreaBounds = Record<'south' | 'west' | 'north' | 'east', number>;

export function fetchActivityPage(
  api: ApiClient,
  cursor: string | null,
): Promise<ActivityPage> {
  return api.fetchJson(zActivityPage, {url: '/activity', params: {cursor}});
}

export async function fetchFriendSavedPlaces(
  api: ApiClient,
  friendId: string,
): Promise<FriendSavedPlace[]> {
  const body = await api.fetchJson(zFriendSavedPlaceCollection, {
    url: `/friends/${encodeURIComponent(friendId)}/saved-places`,
  });
  return body.items;
}

export async function fetchFriendRatings(
  api: ApiClient,
  placeId: string,
): Promise<FriendRating[]> {
  const body = await api.fetchJson(zFriendRatingCollection, {
    url: '/friends/ratings',
    params: {place_id: placeId},
  });
  return body.items;
}

export async function fetchFriendContexts(
  api: ApiClient,
  placeIds: string[],
): Promise<FriendContext[]> {
  const body = await api.fetchJson(zFriendContextCollection, {
    url: '/friends/context',
    params: {place_ids: placeIds},
  });
  return body.items;
}

export async function fetchFriendPlaces(
  api: ApiClient,
  bounds: AreaBounds,
): Promise<FriendPlace[]> {
  const body = await api.fetchJson(zFriendPlaceCollection, {
    url: '/friends/places',
    params: bounds,
  });
  return body.items;
}
