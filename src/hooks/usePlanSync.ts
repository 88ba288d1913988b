import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {CURRENT_USER_QUERY_KEY} from '../context/AuthProvider';
import {usePlatform} from '../context/PlatformProvider';
import type {Operation} from '../sync/operation';
import {useSyncEngine} from './useAuth';
import {useRedeemTransaction} from './useEntitlements';
import {useIsOnline} from './useIsOnline';
import {useProAccess} from './useProAccess';

const TIER_REFUSAL_CODES = ['save_limit_reached', 'pro_required'];

/** True if the server refused `operation` only because the user is not Pro. */
export function isRefusedByTier({lastError}: Operation): boolean {
  return lastError !== null && TIER_REFUSAL_CODES.includes(lastError.code);
}

/** Redeems purchases that a crash or a lost connection interrupted, and late approvals. */
export function useUnfinishedTransactions(): void {
  const {billing} = usePlatform();
  const isOnline = useIsOnline();
  const redeemTransaction = useRedeemTransaction();

  useEffect(() => {
    if (isOnline) {
      // Each subscription reports every unfinished transaction, so a failure is retried.
      return billing.onEntitlement(transaction => {
        redeemTransaction(transaction).catch(() => {});
      });
    }
  }, [billing, isOnline, redeemTransaction]);
}

/** Refetches the tier after such a refusal, and applies the refused writes after an upgrade. */
export function useTierRefusals(): void {
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  const {isPro} = useProAccess();
  const refusalCount = useStore(
    engine.outbox.store,
    operations => operations.filter(isRefusedByTier).length,
  );

  useEffect(() => {
    if (refusalCount > 0) {
      void queryClient.invalidateQueries({queryKey: CURRENT_USER_QUERY_KEY});
    }
  }, [queryClient, refusalCount]);

  useEffect(() => {
    if (isPro) {
      for (const {id} of engine.outbox.operations.filter(isRefusedByTier)) {
        // After a storage failure the operation stays rejected, with its Retry button.
        engine.reapplyOperation(id).catch(() => {});
      }
    }
  }, [engine, isPro]);
}
