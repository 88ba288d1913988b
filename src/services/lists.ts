import type {ListCreate, ListPatch} from '../types/api';
import {zListPreviewCollection, zListResponse} from '../types/api/zod.gen';
import type {ListPreview, PlaceList} from '../types/lists';
import type {ApiClient, WriteContext, WriteResult} from './apiClient';
import {ignoreNotFound} from './apiError';

export function fetchList(api: ApiClient, listId: string): Promise<PlaceList> {
  return api.fetchJson(zListResponse, {url: `/lists/${listId}`});
}

export async function fetchFriendLists(
  api: ApiClient,
  userId: string,
): Promise<ListPreview[]> {
  const config = {url: `/friends/${userId}/lists`};
  return (await api.fetchJson(zListPreviewCollection, config)).items;
}

/** Gives the user read access to the list behind `token`. */
export function openShareLink(
  api: ApiClient,
  token: string,
): Promise<PlaceList> {
  const config = {method: 'POST', url: '/list-links/open', data: {token}};
  return api.fetchJson(zListResponse, config);
}

export function createList(
  api: ApiClient,
  data: ListCreate,
  context: WriteContext,
): Promise<WriteResult<PlaceList>> {
  const config = {method: 'POST', url: '/lists', data};
  return api.writeJson(zListResponse, config, context);
}

export function updateList(
  api: ApiClient,
  listId: string,
  data: ListPatch,
  context: WriteContext,
): Promise<WriteResult<PlaceList>> {
  const config = {method: 'PATCH', url: `/lists/${listId}`, data};
  return api.writeJson(zListResponse, config, context);
}

export async function deleteList(
  api: ApiClient,
  listId: string,
  context: WriteContext,
): Promise<undefined> {
  const config = {method: 'DELETE', url: `/lists/${listId}`};
  await api.requestWrite(config, context).catch(ignoreNotFound);
}

export function addListItem(
  api: ApiClient,
  listId: string,
  placeId: string,
  context: WriteContext,
): Promise<WriteResult<PlaceList>> {
  const url = `/lists/${listId}/items`;
  const config = {method: 'POST', url, data: {place_id: placeId}};
  return api.writeJson(zListResponse, config, context);
}

/** Resolves with undefined if the list is gone. */
export function removeListItem(
  api: ApiClient,
  listId: string,
  placeId: string,
  context: WriteContext,
): Promise<WriteResult<PlaceList | undefined>> {
  const config = {method: 'DELETE', url: `/lists/${listId}/items/${placeId}`};
  return api.writeJson(zListResponse, config, context).catch(ignoreNotFound);
}

/** Resolves with undefined if the list is gone. */
export function moveListItem(
  api: ApiClient,
  listId: string,
  placeId: string,
  predecessorIds: string[],
  context: WriteContext,
): Promise<WriteResult<PlaceList | undefined>> {
  const url = `/lists/${listId}/items/${placeId}/position`;
  const config = {method: 'PUT', url, data: {predecessor_ids: predecessorIds}};
  return api.writeJson(zListResponse, config, context).catch(ignoreNotFound);
}

export function inviteListMembers(
  api: ApiClient,
  listId: string,
  userIds: string[],
  context: WriteContext,
): Promise<WriteResult<PlaceList>> {
  const url = `/lists/${listId}/members`;
  const config = {method: 'POST', url, data: {user_ids: userIds}};
  return api.writeJson(zListResponse, config, context);
}

export async function removeListMember(
  api: ApiClient,
  listId: string,
  userId: string,
  context: WriteContext,
): Promise<undefined> {
  const config = {method: 'DELETE', url: `/lists/${listId}/members/${userId}`};
  await api.requestWrite(config, context).catch(ignoreNotFound);
}

export function acceptListInvitation(
  api: ApiClient,
  listId: string,
  context: WriteContext,
): Promise<WriteResult<PlaceList>> {
  const config = {method: 'POST', url: `/lists/${listId}/invitation/accept`};
  return api.writeJson(zListResponse, config, context);
}

export async function declineListInvitation(
  api: ApiClient,
  listId: string,
  context: WriteContext,
): Promise<undefined> {
  const config = {method: 'POST', url: `/lists/${listId}/invitation/decline`};
  await api.requestWrite(config, context).catch(ignoreNotFound);
}
