import type {ApiClient, WriteContext} from './apiClient';
import {ignoreNotFound} from './apiError';

export async function dismissReplacedText(
  api: ApiClient,
  replacedTextId: string,
  context: WriteContext,
): Promise<undefined> {
  const config = {method: 'DELETE', url: `/replaced-texts/${replacedTextId}`};
  await api.requestWrite(config, context).catch(ignoreNotFound);
}
