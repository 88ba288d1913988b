import {z, type ZodType} from 'zod';

import {parseResponse, type ApiClient} from './apiClient';

/** Fetches the user's whole set at `path`. Returns null if it still has `etag`. */
export async function fetchSnapshot<Item>(
  api: ApiClient,
  {path, itemSchema}: {path: string; itemSchema: ZodType<Item>},
  etag: string | null,
  signal?: AbortSignal,
): Promise<{items: Item[]; etag: string | null} | null> {
  const response = await api.request({
    url: path,
    headers: {'If-None-Match': etag},
    validateStatus: status => status === 200 || status === 304,
    signal,
  });
  if (response.status === 304) {
    return null;
  }
  const schema = z.object({items: z.array(itemSchema)});
  const {items} = parseResponse(schema, response);
  return {items, etag: response.headers.etag ?? null};
}
