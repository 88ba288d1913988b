import {createStore, type StoreApi} from 'zustand';

import type {
  Billing,
  ProductId,
  StoreProduct,
  StoreTransaction,
} from '../../src/platform';
import {createEmitter} from '../../src/platform/emitter';

const PRODUCTS: StoreProduct[] = [
  {id: 'monthly', displayPrice: '€2.99', price: 2.99, currencyCode: 'EUR'},
  {id: 'yearly', displayPrice: '€19.99', price: 19.99, currencyCode: 'EUR'},
  {id: 'lifetime', displayPrice: '€49.99', price: 49.99, currencyCode: 'EUR'},
];

/** `failed` rejects purchases only; `unavailable` rejects every store request. */
export type BillingOutcome =
  'purchased' | 'cancelled' | 'pending' | 'failed' | 'unavailable';

export interface BillingState {
  outcome: BillingOutcome;
  pendingProduct: ProductId | null;
  transactions: StoreTransaction[];
  finishedIds: string[];
}

export interface BillingStandIn extends Billing {
  state: StoreApi<BillingState>;
  setOutcome(outcome: BillingOutcome): void;
  /** Completes the pending purchase and reports it through `onEntitlement`. */
  approvePendingPurchase(): void;
  /** Records an unfinished transaction, as if the app had crashed right after a purchase. */
  addTransaction(product: ProductId): StoreTransaction;
}

export function createBillingStandIn(): BillingStandIn {
  const entitlements = createEmitter<StoreTransaction>();
  const state = createStore<BillingState>(() => ({
    outcome: 'purchased',
    pendingProduct: null,
    transactions: [],
    finishedIds: [],
  }));

  function requireStore(): void {
    if (state.getState().outcome === 'unavailable') {
      throw new Error('The billing stand-in is set to "unavailable".');
    }
  }

  function addTransaction(product: ProductId): StoreTransaction {
    const id = Math.random().toString(36).slice(2);
    const receipt = JSON.stringify({product, transaction_id: id});
    const transaction = {id, product, receipt, store: 'app_store' as const};
    state.setState(({transactions}) => ({
      transactions: [...transactions, transaction],
    }));
    return transaction;
  }

  return {
    state,
    addTransaction,
    setOutcome: outcome => state.setState({outcome}),
    approvePendingPurchase() {
      const {pendingProduct} = state.getState();
      if (pendingProduct !== null) {
        state.setState({pendingProduct: null});
        entitlements.emit(addTransaction(pendingProduct));
      }
    },
    async getProducts() {
      requireStore();
      return PRODUCTS;
    },
    async purchase(id) {
      const {outcome} = state.getState();
      switch (outcome) {
        case 'purchased':
          return {status: 'purchased', transaction: addTransaction(id)};
        case 'pending':
          state.setState({pendingProduct: id});
          return {status: 'pending'};
        case 'cancelled':
          return {status: 'cancelled'};
        default:
          throw new Error(`The billing stand-in is set to "${outcome}".`);
      }
    },
    async restore() {
      requireStore();
      return state.getState().transactions;
    },
    onEntitlement(listener) {
      const {transactions, finishedIds} = state.getState();
      transactions
        .filter(({id}) => !finishedIds.includes(id))
        .forEach(transaction => listener(transaction));
      return entitlements.subscribe(listener);
    },
    async finishTransaction({id}) {
      state.setState(({finishedIds}) => ({finishedIds: [...finishedIds, id]}));
    },
  };
}
