import type {
  SavedPlaceCreate,
  SavedPlacePatch,
  VisitCreate,
  VisitPatch,
} from '../types/api';
import {zSavedPlaceResponse} from '../types/api/zod.gen';
import type {SavedPlace} from '../types/models';
import type {ApiClient, WriteContext, WriteResult} from './apiClient';
import {ignoreNotFound} from './apiError';

export function savePlace(
  api: ApiClient,
  data: SavedPlaceCreate,
  context: WriteContext,
): Promise<WriteResult<SavedPlace>> {
  const config = {method: 'POST', url: '/saved-places', data};
  return api.writeJson(zSavedPlaceResponse, config, context);
}

export function updateSavedPlace(
  api: ApiClient,
  placeId: string,
  data: SavedPlacePatch,
  context: WriteContext,
): Promise<WriteResult<SavedPlace>> {
  const config = {method: 'PATCH', url: `/saved-places/${placeId}`, data};
  return api.writeJson(zSavedPlaceResponse, config, context);
}

export async function removeSavedPlace(
  api: ApiClient,
  placeId: string,
  context: WriteContext,
): Promise<undefined> {
  const config = {method: 'DELETE', url: `/saved-places/${placeId}`};
  await api.requestWrite(config, context).catch(ignoreNotFound);
}

export function logVisit(
  api: ApiClient,
  data: VisitCreate,
  context: WriteContext,
): Promise<WriteResult<SavedPlace>> {
  const config = {method: 'POST', url: '/visits', data};
  return api.writeJson(zSavedPlaceResponse, config, context);
}

export function updateVisit(
  api: ApiClient,
  visitId: string,
  data: VisitPatch,
  context: WriteContext,
): Promise<WriteResult<SavedPlace>> {
  const config = {method: 'PATCH', url: `/visits/${visitId}`, data};
  return api.writeJson(zSavedPlaceResponse, config, context);
}

/** Resolves with undefined if the visit was already gone. */
export function deleteVisit(
  api: ApiClient,
  visitId: string,
  context: WriteContext,
): Promise<WriteResult<SavedPlace | undefined>> {
  const config = {method: 'DELETE', url: `/visits/${visitId}`};
  return api
    .writeJson(zSavedPlaceResponse, config, context)
    .catch(ignoreNotFound);
}
