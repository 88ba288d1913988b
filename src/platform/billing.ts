import type {Unsubscribe} from './common';

export type ProductId = 'monthly' | 'yearly' | 'lifetime';

export interface StoreProduct {
  id: ProductId;
  /** The price as the store formats it for the user's region. */
  displayPrice: string;
  price: number;
  currencyCode: string;
}

export interface StoreTransaction {
  id: string;
  product: ProductId;
  /** `store` and `receipt` are the body of `POST /entitlements/verify`. */
  store: 'app_store' | 'play_store';
  receipt: string;
}

export type PurchaseResult =
  | {status: 'purchased'; transaction: StoreTransaction}
  | {status: 'pending'}
  | {status: 'cancelled'};

/** In-app purchases. Each promise rejects when the store is unavailable or reports an error. */
export interface Billing {
  getProducts(): Promise<StoreProduct[]>;
  /** The store records `userId`, a UUID, in the transaction. */
  purchase(id: ProductId, userId: string): Promise<PurchaseResult>;
  /** Resolves to the store account's current purchases. */
  restore(): Promise<StoreTransaction[]>;
  /**
   * Reports each unfinished transaction on subscription, then those that complete outside
   * `purchase`, such as an approved pending purchase. A transaction may be reported twice.
   */
  onEntitlement(listener: (transaction: StoreTransaction) => void): Unsubscribe;
  /** Stops redelivery. Call it only after the server has verified `transaction`. */
  finishTransaction(transaction: StoreTransaction): Promise<void>;
}
