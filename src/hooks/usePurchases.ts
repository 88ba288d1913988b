import {useMutation, useQuery} from '@tanstack/react-query';

import {usePlatform} from '../context/PlatformProvider';
import type {ProductId, StoreTransaction} from '../platform';
import {toApiError} from '../services/apiError';
import {useCurrentUser} from './useAuth';
import {useRedeemTransaction} from './useEntitlements';

/** How the last purchase or restore ended. */
export type PurchaseOutcome =
  | {
      type:
        | 'granted'
        | 'cancelled'
        | 'pending'
        | 'purchaseFailed'
        | 'restoreFailed'
        | 'nothingToRestore';
    }
  | {type: 'refused'; message: string}
  /** The store has charged the user, but the server has not answered. */
  | {type: 'unconfirmed'; transactions: StoreTransaction[]};

type PurchaseStep = 'purchase' | 'restore' | 'confirm';

interface Purchases {
  outcome: PurchaseOutcome | undefined;
  runningStep: PurchaseStep | undefined;
  purchaseProduct(productId: ProductId): void;
  restorePurchases(): void;
  /** Verifies the transactions of an `unconfirmed` outcome again. */
  confirmTransactions(transactions: StoreTransaction[]): void;
}

export function useStoreProducts() {
  const {billing} = usePlatform();
  const {data, isFetching, refetch} = useQuery({
    queryKey: ['storeProducts'],
    queryFn: () => billing.getProducts(),
  });
  const products = data ?? [];
  return {products, isLoading: isFetching && products.length === 0, refetch};
}

function describeFailure(
  cause: unknown,
  transactions: StoreTransaction[],
): PurchaseOutcome {
  const {code, isRefusal, message} = toApiError(cause);
  if (code === 'purchase_pending') {
    return {type: 'pending'};
  }
  return isRefusal
    ? {type: 'refused', message}
    : {type: 'unconfirmed', transactions};
}

export function usePurchases(): Purchases {
  const {billing} = usePlatform();
  const userId = useCurrentUser().id;
  const redeemTransaction = useRedeemTransaction();
  const {data, isPending, variables, mutate} = useMutation({
    mutationFn: ({
      run,
    }: {
      step: PurchaseStep;
      run(): Promise<PurchaseOutcome>;
    }) => run(),
  });

  /** One transaction's failure does not stop the others. */
  async function redeemTransactions(
    transactions: StoreTransaction[],
  ): Promise<PurchaseOutcome> {
    let isPro = false;
    let failure: PurchaseOutcome | undefined;
    for (const transaction of transactions) {
      try {
        isPro = (await redeemTransaction(transaction)).tier === 'pro';
      } catch (error) {
        failure = describeFailure(error, transactions);
      }
    }
    return isPro ? {type: 'granted'} : (failure ?? {type: 'nothingToRestore'});
  }

  async function runPurchase(productId: ProductId): Promise<PurchaseOutcome> {
    const result = await billing.purchase(productId, userId).catch(() => null);
    if (result === null) {
      return {type: 'purchaseFailed'};
    }
    return result.status === 'purchased'
      ? redeemTransactions([result.transaction])
      : {type: result.status};
  }

  async function runRestore(): Promise<PurchaseOutcome> {
    const transactions = await billing.restore().catch(() => null);
    return transactions
      ? redeemTransactions(transactions)
      : {type: 'restoreFailed'};
  }

  return {
    outcome: data,
    runningStep: isPending ? variables.step : undefined,
    purchaseProduct: productId =>
      mutate({step: 'purchase', run: () => runPurchase(productId)}),
    restorePurchases: () => mutate({step: 'restore', run: runRestore}),
    confirmTransactions: transactions =>
      mutate({step: 'confirm', run: () => redeemTransactions(transactions)}),
  };
}
