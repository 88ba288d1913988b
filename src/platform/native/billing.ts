import {AppState, Platform} from 'react-native';

import type {
  Billing,
  ProductId,
  StoreProduct,
  StoreTransaction,
} from '../billing';
import StoreBilling, {type NativeTransaction} from './specs/NativeStoreBilling';

const PRODUCT_IDS: ProductId[] = ['monthly', 'yearly', 'lifetime'];

/** The product's id in App Store Connect and in the Play Console. */
function getStoreProductId(id: ProductId): string {
  return `app.forkmark.pro.${id}`;
}

function isSubscription(id: ProductId): boolean {
  return id !== 'lifetime';
}

async function getProduct(id: ProductId): Promise<StoreProduct | null> {
  const product = await StoreBilling.getProduct(
    getStoreProductId(id),
    isSubscription(id),
  );
  return product ? {id, ...product} : null;
}

function toStoreTransaction(
  {id, productId, token}: NativeTransaction,
  product: ProductId,
): StoreTransaction {
  if (Platform.OS === 'ios') {
    return {id, product, store: 'app_store', receipt: token};
  }
  // The Play Developer API needs the product id beside the token.
  const receipt = JSON.stringify({
    product_id: productId,
    purchase_token: token,
  });
  return {id, product, store: 'play_store', receipt};
}

/** Omits products that this version of the app does not sell. */
function toKnownTransactions(
  transactions: NativeTransaction[],
): StoreTransaction[] {
  return transactions.flatMap(transaction => {
    const product = PRODUCT_IDS.find(
      id => getStoreProductId(id) === transaction.productId,
    );
    return product ? [toStoreTransaction(transaction, product)] : [];
  });
}

export const nativeBilling: Billing = {
  async getProducts() {
    const products = await Promise.all(PRODUCT_IDS.map(getProduct));
    return products.filter(product => product !== null);
  },
  async purchase(id, userId) {
    const {status, transaction} = await StoreBilling.purchase(
      getStoreProductId(id),
      isSubscription(id),
      userId,
    );
    if (transaction) {
      return {
        status: 'purchased',
        transaction: toStoreTransaction(transaction, id),
      };
    }
    return {status: status === 'pending' ? 'pending' : 'cancelled'};
  },
  restore: async () => toKnownTransactions(await StoreBilling.restore()),
  onEntitlement(listener) {
    let isSubscribed = true;

    function reportTransactions(transactions: NativeTransaction[]): void {
      if (isSubscribed) {
        toKnownTransactions(transactions).forEach(item => listener(item));
      }
    }

    function reportUnfinishedTransactions(): void {
      StoreBilling.getUnfinishedTransactions().then(reportTransactions, error =>
        // The store keeps the transactions, and the next foregrounding asks again.
        console.warn('getUnfinishedTransactions failed.', error),
      );
    }

    const subscriptions = [
      StoreBilling.onTransaction(transaction =>
        reportTransactions([transaction]),
      ),
      AppState.addEventListener('change', state => {
        if (state === 'active') {
          reportUnfinishedTransactions();
        }
      }),
    ];
    reportUnfinishedTransactions();

    return () => {
      isSubscribed = false;
      subscriptions.forEach(subscription => subscription.remove());
    };
  },
  finishTransaction: ({id}) => StoreBilling.finishTransaction(id),
};
