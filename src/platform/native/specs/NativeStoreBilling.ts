// The codegen spec of our Turbo Module. It is implemented in ios/Forkmark/Billing and
// android/app/src/main/java/app/forkmark/billing.
import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type NativeProduct = {
  displayPrice: string;
  price: number;
  currencyCode: string;
};

export type NativeTransaction = {
  id: string;
  productId: string;
  /** The signed transaction (JWS) on iOS, and the purchase token on Android. */
  token: string;
};

export type NativePurchaseResult = {
  /** `purchased`, `pending` or `cancelled`. Only `purchased` has a transaction. */
  status: string;
  transaction?: NativeTransaction;
};

export interface Spec extends TurboModule {
  /** Resolves to null when the store does not offer the product. */
  getProduct(
    productId: string,
    isSubscription: boolean,
  ): Promise<NativeProduct | null>;
  purchase(
    productId: string,
    isSubscription: boolean,
    userId: string,
  ): Promise<NativePurchaseResult>;
  restore(): Promise<NativeTransaction[]>;
  /** The first call also starts `onTransaction`. */
  getUnfinishedTransactions(): Promise<NativeTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** A transaction that completed outside `purchase`. */
  readonly onTransaction: CodegenTypes.EventEmitter<NativeTransaction>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
