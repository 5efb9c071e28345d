import {Platform} from 'react-native';

import type {
  BillingService,
  Plan,
  PlanId,
  StoreEntitlement,
} from 'services/billing';

import NativeStoreBilling from './specs/NativeStoreBilling';

/** The same in App Store Connect, Play Console and server/twodown/billing. */
const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'two_down_live_monthly',
  yearly: 'two_down_live_yearly',
};
const PLAN_IDS: PlanId[] = ['monthly', 'yearly'];

const PERIOD_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;
const DAYS_PER_PERIOD_UNIT = [365, 30, 7, 1];

function parsePeriodDays(period: string | null): number | null {
  const unitCounts = period?.match(PERIOD_PATTERN)?.slice(1);
  if (!unitCounts) {
    return null;
  }
  return DAYS_PER_PERIOD_UNIT.reduce(
    (total, days, index) => total + days * Number(unitCounts[index] ?? 0),
    0,
  );
}

export function createNativeBillingService(): BillingService {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';

  function toEntitlement(proof: string | null): StoreEntitlement | null {
    return proof ? {store, proof} : null;
  }

  return {
    store,

    async getPlans() {
      const products = await NativeStoreBilling.getProducts(
        Object.values(PRODUCT_IDS),
      );
      return PLAN_IDS.flatMap((id): Plan[] =>
        products
          .filter(product => product.productId === PRODUCT_IDS[id])
          .map(({displayPrice, priceMicros, trialPeriod}) => ({
            id,
            displayPrice,
            priceMicros,
            trialDays: parsePeriodDays(trialPeriod),
          })),
      );
    },

    async purchase(planId) {
      const {status, proof} = await NativeStoreBilling.purchase(
        PRODUCT_IDS[planId],
      );
      if (status === 'pending' || status === 'cancelled') {
        return {status};
      }
      const entitlement = toEntitlement(proof);
      if (!entitlement) {
        throw new Error(`purchase with status ${status} has no proof`);
      }
      return {status: 'purchased', entitlement};
    },

    async restore() {
      return toEntitlement(await NativeStoreBilling.restoreProof());
    },

    async getEntitlement() {
      return toEntitlement(await NativeStoreBilling.getCurrentProof());
    },

    onEntitlementChange(listener) {
      const subscription = NativeStoreBilling.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
  };
}
