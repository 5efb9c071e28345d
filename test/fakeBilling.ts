import {v4 as uuidv4} from 'uuid';
import {z} from 'zod';

import type {Entitlement} from 'data/redux/entitlementSlice';
import type {
  BillingService,
  Plan,
  PlanId,
  StoreEntitlement,
} from 'services/billing';
import {createEmitter} from 'utils/createEmitter';

/** `expired` is a store account that has used its trial. */
export type FakeEntitlementState = 'none' | 'trial' | 'active' | 'expired';

export type FakeBillingOptions = {
  entitlement: FakeEntitlementState;
  /** Hides the entitlement until restore(), like a phone signed out of the store. */
  requiresRestore: boolean;
  purchaseOutcome: 'purchased' | 'pending' | 'cancelled' | 'failed';
  availability: 'available' | 'unavailable' | 'unresponsive';
};

export type FakeBilling = BillingService & {
  configure(changes: Partial<FakeBillingOptions>): void;
  approvePendingPurchase(): void;
};

/** The content of a fake proof. server/dev/billing.py reads the same fields. */
const fakePurchaseSchema = z.object({
  purchaseId: z.uuid(),
  plan: z.enum(['monthly', 'yearly']),
  isTrial: z.boolean(),
  expiresAt: z.iso.datetime({offset: true}),
});

const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_DAYS = 14;
const PERIOD_DAYS: Record<PlanId, number> = {monthly: 30, yearly: 365};
const PRICES: Omit<Plan, 'trialDays'>[] = [
  {id: 'monthly', displayPrice: '$4.99', priceMicros: 4_990_000},
  {id: 'yearly', displayPrice: '$29.99', priceMicros: 29_990_000},
];

/** Builds a proof that only the development and in-memory servers accept. */
export function createFakeEntitlement(
  state: Exclude<FakeEntitlementState, 'none'>,
  plan: PlanId = 'yearly',
): StoreEntitlement {
  const remainingDays = {
    trial: TRIAL_DAYS,
    active: PERIOD_DAYS[plan],
    expired: -1,
  }[state];
  const purchase: z.infer<typeof fakePurchaseSchema> = {
    purchaseId: uuidv4(),
    plan,
    isTrial: state === 'trial',
    expiresAt: new Date(Date.now() + remainingDays * DAY_MS).toISOString(),
  };
  return {store: 'apple', proof: JSON.stringify(purchase)};
}

/** The entitlement that a server derives from a fake proof. Throws on any other proof. */
export function readFakeProof(proof: string): Entitlement {
  const {plan, isTrial, expiresAt} = fakePurchaseSchema.parse(
    JSON.parse(proof),
  );
  return {
    active: Date.now() < Date.parse(expiresAt),
    trial: isTrial,
    expiresAt,
    plan,
    store: 'apple',
    willRenew: true,
  };
}

export function createFakeBilling(
  initialOptions: Partial<FakeBillingOptions> = {},
): FakeBilling {
  const options: FakeBillingOptions = {
    entitlement: 'none',
    requiresRestore: false,
    purchaseOutcome: 'purchased',
    availability: 'available',
  };
  const entitlementChanges = createEmitter<void>();
  let entitlement: StoreEntitlement | null = null;
  let pendingPlanId: PlanId | null = null;

  function configure(changes: Partial<FakeBillingOptions>) {
    Object.assign(options, changes);
    if (changes.entitlement) {
      entitlement =
        changes.entitlement === 'none'
          ? null
          : createFakeEntitlement(changes.entitlement);
      entitlementChanges.emit();
    }
  }

  async function connectToStore() {
    if (options.availability === 'unavailable') {
      throw new Error('fake store is configured as unavailable');
    }
    if (options.availability === 'unresponsive') {
      await new Promise(() => {});
    }
  }

  function completePurchase(planId: PlanId): StoreEntitlement {
    entitlement = createFakeEntitlement(
      entitlement ? 'active' : 'trial',
      planId,
    );
    return entitlement;
  }

  configure(initialOptions);

  return {
    store: 'apple',
    configure,

    async getPlans() {
      await connectToStore();
      const trialDays = entitlement ? null : TRIAL_DAYS;
      return PRICES.map(price => ({...price, trialDays}));
    },

    async purchase(planId) {
      await connectToStore();
      switch (options.purchaseOutcome) {
        case 'purchased':
          return {status: 'purchased', entitlement: completePurchase(planId)};
        case 'pending':
          pendingPlanId = planId;
          return {status: 'pending'};
        case 'cancelled':
          return {status: 'cancelled'};
        case 'failed':
          throw new Error(`fake store is configured to fail plan ${planId}`);
      }
    },

    approvePendingPurchase() {
      if (!pendingPlanId) {
        throw new Error('no purchase is pending');
      }
      completePurchase(pendingPlanId);
      pendingPlanId = null;
      entitlementChanges.emit();
    },

    async restore() {
      await connectToStore();
      options.requiresRestore = false;
      return entitlement;
    },

    async getEntitlement() {
      await connectToStore();
      return options.requiresRestore ? null : entitlement;
    },

    onEntitlementChange: entitlementChanges.subscribe,
  };
}
