import type {StoreTransaction} from '../platform';
import type {EntitlementResponse} from '../types/api';
import {
  zCurrentUserResponse,
  zEntitlementCollection,
} from '../types/api/zod.gen';
import type {CurrentUser} from '../types/models';
import type {ApiClient} from './apiClient';

/** The entitlement that decides the user's plan comes first. */
export async function fetchEntitlements(
  api: ApiClient,
): Promise<EntitlementResponse[]> {
  const body = await api.fetchJson(zEntitlementCollection, {
    url: '/entitlements',
  });
  return body.items;
}

/** Also resolves for a genuine purchase that has ended; the user's `tier` tells which. */
export function verifyTransaction(
  api: ApiClient,
  {store, receipt}: StoreTransaction,
): Promise<CurrentUser> {
  return api.fetchJson(zCurrentUserResponse, {
    method: 'POST',
    url: '/entitlements/verify',
    data: {store, receipt},
  });
}
