import {
  zCurrentUserResponse,
  zHandleAvailabilityResponse,
} from '../types/api/zod.gen';
import type {CurrentUser} from '../types/models';
import type {ApiClient} from './apiClient';

export function fetchCurrentUser(api: ApiClient): Promise<CurrentUser> {
  return api.fetchJson(zCurrentUserResponse, {url: '/me'});
}

export function setHandle(
  api: ApiClient,
  handle: string,
): Promise<CurrentUser> {
  return api.fetchJson(zCurrentUserResponse, {
    method: 'PUT',
    url: '/handle',
    data: {handle},
  });
}

export async function setDisplayName(
  api: ApiClient,
  displayName: string,
): Promise<void> {
  await api.request({
    method: 'PATCH',
    url: '/me',
    data: {display_name: displayName},
  });
}

export async function checkHandleAvailability(
  api: ApiClient,
  handle: string,
): Promise<boolean> {
  const body = await api.fetchJson(zHandleAvailabilityResponse, {
    url: '/handle/availability',
    params: {handle},
  });
  return body.is_available;
}

export async function deleteAccount(
  api: ApiClient,
  handle: string,
): Promise<void> {
  await api.request({method: 'DELETE', url: '/me', params: {handle}});
}
