import type {TagCreate, TagPatch} from '../types/api';
import {zTagResponse} from '../types/api/zod.gen';
import type {Tag} from '../types/filters';
import type {ApiClient, WriteContext, WriteResult} from './apiClient';
import {ignoreNotFound} from './apiError';

/** If the name is taken, resolves with the tag that has it, and `data.id` becomes its alias. */
export function createTag(
  api: ApiClient,
  data: TagCreate,
  context: WriteContext,
): Promise<WriteResult<Tag>> {
  const config = {method: 'POST', url: '/tags', data};
  return api.writeJson(zTagResponse, config, context);
}

export function updateTag(
  api: ApiClient,
  tagId: string,
  data: TagPatch,
  context: WriteContext,
): Promise<WriteResult<Tag>> {
  const config = {method: 'PATCH', url: `/tags/${tagId}`, data};
  return api.writeJson(zTagResponse, config, context);
}

export async function deleteTag(
  api: ApiClient,
  tagId: string,
  context: WriteContext,
): Promise<undefined> {
  const config = {method: 'DELETE', url: `/tags/${tagId}`};
  await api.requestWrite(config, context).catch(ignoreNotFound);
}
