export type Store = 'apple' | 'google';

export type PlanId = 'monthly' | 'yearly';

export type Plan = {
  id: PlanId;
  /** The price as the store formats it for the user's storefront. */
  displayPrice: string;
  /** The price in millionths of the currency unit. */
  priceMicros: number;
  /** The length of the free trial, or null when the user is not eligible. */
  trialDays: number | null;
};

/**
 * The store's evidence of a subscription: an App Store signed transaction or a
 * Google Play purchase token. It grants nothing until the server verifies it.
 */
export type StoreEntitlement = {store: Store; proof: string};

export type PurchaseResult =
  | {status: 'purchased'; entitlement: StoreEntitlement}
  | {status: 'pending'}
  | {status: 'cancelled'};

/** The app store's billing. Every promise rejects when the store fails. */
export interface BillingService {
  readonly store: Store;
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Like getEntitlement after a refresh from the store, which may ask for a sign-in. */
  restore(): Promise<StoreEntitlement | null>;
  /** The subscription of the phone's store account. Shows no prompt. */
  getEntitlement(): Promise<StoreEntitlement | null>;
  /** Reports renewals and approved pending purchases. Returns an unsubscribe function. */
  onEntitlementChange(listener: () => void): () => void;
}
