import type {
  FriendRequestResponse,
  UserProfile,
  UserSummary,
} from '../types/api';
import {
  zFriendRequestCollection,
  zUserProfile,
  zUserProfileCollection,
} from '../types/api/zod.gen';
import type {ApiClient} from './apiClient';

export async function fetchFriendRequests(
  api: ApiClient,
): Promise<FriendRequestResponse[]> {
  const body = await api.fetchJson(zFriendRequestCollection, {
    url: '/friends/requests',
  });
  return body.items;
}

export function fetchUserProfile(
  api: ApiClient,
  userId: string,
): Promise<UserProfile> {
  return api.fetchJson(zUserProfile, {
    url: `/users/${encodeURIComponent(userId)}`,
  });
}

export async function searchUsers(
  api: ApiClient,
  text: string,
  signal: AbortSignal,
): Promise<UserProfile[]> {
  const body = await api.fetchJson(zUserProfileCollection, {
    url: '/users/search',
    params: {q: text},
    signal,
  });
  return body.items;
}

export async function sendFriendRequest(
  api: ApiClient,
  {handle}: UserSummary,
): Promise<void> {
  await api.request({method: 'POST', url: '/friends/requests', data: {handle}});
}

export async function acceptFriendRequest(
  api: ApiClient,
  {id}: UserSummary,
): Promise<void> {
  await api.request({method: 'POST', url: `/friends/requests/${id}/accept`});
}

export async function declineFriendRequest(
  api: ApiClient,
  {id}: UserSummary,
): Promise<void> {
  await api.request({method: 'POST', url: `/friends/requests/${id}/decline`});
}

export async function cancelFriendRequest(
  api: ApiClient,
  {id}: UserSummary,
): Promise<void> {
  await api.request({method: 'DELETE', url: `/friends/requests/${id}`});
}

export async function removeFriend(
  api: ApiClient,
  {id}: UserSummary,
): Promise<void> {
  await api.request({method: 'DELETE', url: `/friends/${id}`});
}
