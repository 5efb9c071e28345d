import {
  entitlementReceived,
  NO_ENTITLEMENT,
  type Entitlement,
} from 'data/redux/entitlementSlice';

import type {TestDataLayer} from './createTestDataLayer';
import type {FakeApi} from './fakeApi';
import {readFakeProof} from './fakeBilling';

export function buildEntitlement(
  overrides: Partial<Entitlement> = {},
): Entitlement {
  return {
    active: true,
    trial: false,
    expiresAt: '2099-03-15T12:00:00.000Z',
    plan: 'yearly',
    store: 'apple',
    willRenew: true,
    ...overrides,
  };
}

/** A `prepare` step for a phone that has cached a subscription. */
export function cacheEntitlement(
  {dispatch}: Pick<TestDataLayer, 'dispatch'>,
  overrides?: Partial<Entitlement>,
): void {
  dispatch(entitlementReceived(buildEntitlement(overrides)));
}

/** Scripts a server that verifies the fake store's proofs. */
export function scriptBillingApi({fakeApi}: {fakeApi: FakeApi}): void {
  let entitlement: Entitlement = NO_ENTITLEMENT;
  fakeApi.on('GET /billing/stores', () => ({stores: ['apple']}));
  fakeApi.on('GET /billing/entitlement', () => entitlement);
  fakeApi.on('POST /billing/purchases', ({body}) => {
    entitlement = readFakeProof((body as {proof: string}).proof);
    return entitlement;
  });
}
