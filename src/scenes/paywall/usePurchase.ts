import {useState} from 'react';

import {isEntitled} from 'data/redux/entitlementSlice';
import {useSubmitEntitlement} from 'features/subscription';
import {useServices} from 'services';
import type {PlanId, StoreEntitlement} from 'services/billing';

export type Outcome =
  | {kind: 'pending' | 'cancelled' | 'failed'}
  | {kind: 'nothingToRestore' | 'restoreFailed'}
  /** The store took the payment and the server has not verified it. */
  | {kind: 'unconfirmed'; entitlement: StoreEntitlement};

type Action = 'purchase' | 'restore';

/** Runs the store's flows. Success has no outcome: the cached entitlement turns active. */
export function usePurchase() {
  const {billing, crashReporter} = useServices();
  const submitEntitlement = useSubmitEntitlement();
  const [runningAction, setRunningAction] = useState<Action | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  async function runAction(action: Action, run: () => Promise<Outcome | null>) {
    setRunningAction(action);
    setOutcome(await run());
    setRunningAction(null);
  }

  async function confirmEntitlement(
    entitlement: StoreEntitlement,
  ): Promise<Outcome | null> {
    const verified = await submitEntitlement(entitlement).catch(() => null);
    return verified && isEntitled(verified)
      ? null
      : {kind: 'unconfirmed', entitlement};
  }

  async function purchasePlan(planId: PlanId): Promise<Outcome | null> {
    try {
      const result = await billing.purchase(planId);
      return result.status === 'purchased'
        ? await confirmEntitlement(result.entitlement)
        : {kind: result.status};
    } catch (error) {
      crashReporter.recordError(error);
      return {kind: 'failed'};
    }
  }

  async function restorePurchase(): Promise<Outcome | null> {
    try {
      const verified = await submitEntitlement(await billing.restore());
      return isEntitled(verified) ? null : {kind: 'nothingToRestore'};
    } catch {
      return {kind: 'restoreFailed'};
    }
  }

  return {
    runningAction,
    outcome,
    purchase: (planId: PlanId) =>
      runAction('purchase', () =>
        outcome?.kind === 'unconfirmed'
          ? confirmEntitlement(outcome.entitlement)
          : purchasePlan(planId),
      ),
    restore: () => runAction('restore', restorePurchase),
  };
}
