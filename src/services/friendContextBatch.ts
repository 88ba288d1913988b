import type {FriendContext} from '../types/api';
import type {ApiClient} from './apiClient';
import {fetchFriendContexts} from './friendActivity';

const BATCH_WINDOW_MS = 60;
const MAX_BATCH_SIZE = 100;

interface Batch {
  placeIds: string[];
  contexts: Promise<FriendContext[]>;
}

const openBatches = new WeakMap<ApiClient, Batch>();

function openBatch(api: ApiClient): Batch {
  const placeIds: string[] = [];
  const contexts = new Promise<void>(resolve =>
    setTimeout(resolve, BATCH_WINDOW_MS),
  ).then(() => {
    if (openBatches.get(api) === batch) {
      openBatches.delete(api);
    }
    return fetchFriendContexts(api, placeIds);
  });
  const batch: Batch = {placeIds, contexts};
  openBatches.set(api, batch);
  return batch;
}

/** Loads one place's context. The rows that appear together share one request. */
export async function loadFriendContext(
  api: ApiClient,
  placeId: string,
): Promise<FriendContext | null> {
  const current = openBatches.get(api);
  const batch =
    current && current.placeIds.length < MAX_BATCH_SIZE
      ? current
      : openBatch(api);
  batch.placeIds.push(placeId);
  const contexts = await batch.contexts;
  return contexts.find(context => context.place_id === placeId) ?? null;
}
