import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';

import {usePlatform} from '../context/PlatformProvider';
import type {StoreTransaction} from '../platform';
import {fetchEntitlements, verifyTransaction} from '../services/entitlements';
import type {EntitlementResponse} from '../types/api';
import type {CurrentUser} from '../types/models';
import {useApi, useAuth, useCurrentUser} from './useAuth';

/** Returns the purchase behind the user's Pro plan, once it has been fetched. */
export function useActiveEntitlement(): EntitlementResponse | undefined {
  const api = useApi();
  const user = useCurrentUser();
  return useQuery({
    queryKey: ['entitlements', user.pro_source, user.pro_expires_at],
    queryFn: () => fetchEntitlements(api),
    enabled: user.tier === 'pro',
  }).data?.find(({active}) => active);
}

/**
 * Returns a function that has the server verify a transaction, and only then
 * finishes it. If it rejects, the store reports the transaction again later.
 */
export function useRedeemTransaction(): (
  transaction: StoreTransaction,
) => Promise<CurrentUser> {
  const api = useApi();
  const {updateUser} = useAuth();
  const {billing} = usePlatform();

  return useCallback(
    async transaction => {
      const user = await verifyTransaction(api, transaction);
      updateUser(user);
      // The purchase is granted. If this fails, a repeated verification changes nothing.
      await billing.finishTransaction(transaction).catch(() => {});
      return user;
    },
    [api, billing, updateUser],
  );
}
