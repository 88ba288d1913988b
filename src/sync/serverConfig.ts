import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {queryOptions} from '@tanstack/react-query';
import {z} from 'zod';

import type {ApiClient} from '../services/apiClient';
import {fetchAppConfig} from '../services/appConfig';
import {readCachedValue} from './storage';

const STORAGE_KEY = 'serverConfig';

export const SERVER_CONFIG_QUERY_KEY = ['serverConfig'];

const zServerConfig = z.object({
  minSupportedVersion: z.string(),
  /** The server's clock minus the device's. */
  clockOffsetMs: z.number(),
});

export type ServerConfig = z.infer<typeof zServerConfig>;

/** Returns the last configuration received, or null if there is none. */
export function readServerConfig(
  storage: AsyncStorage,
): Promise<ServerConfig | null> {
  return readCachedValue(storage, STORAGE_KEY, zServerConfig);
}

export async function fetchServerConfig(
  api: ApiClient,
  storage: AsyncStorage,
): Promise<ServerConfig> {
  const body = await fetchAppConfig(api);
  const config = {
    minSupportedVersion: body.min_supported_version,
    // Low by the response's transit time, so a write is never dated in the future.
    clockOffsetMs: Date.parse(body.server_time) - Date.now(),
  };
  // A full disk must not keep the configuration from taking effect.
  await storage.setItem(STORAGE_KEY, JSON.stringify(config)).catch(() => {});
  return config;
}

export function getServerConfigQueryOptions(
  api: ApiClient,
  storage: AsyncStorage,
) {
  return queryOptions({
    queryKey: SERVER_CONFIG_QUERY_KEY,
    queryFn: () => fetchServerConfig(api, storage),
    gcTime: Infinity,
  });
}

export function getServerTime(config: ServerConfig | undefined): number {
  return Date.now() + (config?.clockOffsetMs ?? 0);
}
