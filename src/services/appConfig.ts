import type {AppConfigResponse} from '../types/api';
import {zAppConfigResponse} from '../types/api/zod.gen';
import type {ApiClient} from './apiClient';

export function fetchAppConfig(api: ApiClient): Promise<AppConfigResponse> {
  return api.fetchJson(zAppConfigResponse, {url: '/config'});
}
