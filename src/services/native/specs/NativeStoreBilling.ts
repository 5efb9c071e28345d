import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type StoreProduct = {
  productId: string;
  displayPrice: string;
  priceMicros: number;
  /** ISO 8601 period such as P2W, or null when the user is not eligible. */
  trialPeriod: string | null;
};

export type StorePurchase = {
  /** One of purchased, pending and cancelled. */
  status: string;
  proof: string | null;
};

export interface Spec extends TurboModule {
  getProducts(productIds: Array<string>): Promise<Array<StoreProduct>>;
  purchase(productId: string): Promise<StorePurchase>;
  /** Resolves with the proof of the store account's current subscription. */
  getCurrentProof(): Promise<string | null>;
  /** Like getCurrentProof, after a refresh from the store. */
  restoreProof(): Promise<string | null>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
