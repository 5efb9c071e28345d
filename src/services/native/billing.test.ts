import {Platform} from 'react-native';

import {createNativeBillingService} from './billing';
import NativeStoreBilling, {
  type StoreProduct,
} from './specs/NativeStoreBilling';

jest.mock('./specs/NativeStoreBilling', () => ({
  getProducts: jest.fn(),
  purchase: jest.fn(),
  getCurrentProof: jest.fn(),
  restoreProof: jest.fn(),
  onPurchasesChanged: jest.fn(),
}));

const nativeModule = jest.mocked(NativeStoreBilling);
const billing = createNativeBillingService();

function buildProduct(overrides: Partial<StoreProduct> = {}): StoreProduct {
  return {
    productId: 'two_down_live_monthly',
    displayPrice: '4,99 €',
    priceMicros: 4_990_000,
    trialPeriod: null,
    ...overrides,
  };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'apple'],
  ['android', 'google'],
] as const)('names the store of %s as %s', (platform, expectedStore) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeBillingService().store).toBe(expectedStore);
});

it('lists the monthly plan first, whatever the order of the products', async () => {
  nativeModule.getProducts.mockResolvedValue([
    buildProduct({productId: 'two_down_live_yearly'}),
    buildProduct(),
  ]);

  const plans = await billing.getPlans();

  expect(plans.map(plan => plan.id)).toEqual(['monthly', 'yearly']);
});

it.each([
  ['P2W', 14],
  ['P14D', 14],
  ['P1W3D', 10],
  ['P1M', 30],
  [null, null],
])('reads trialPeriod %s as %s days', async (trialPeriod, expectedDays) => {
  nativeModule.getProducts.mockResolvedValue([buildProduct({trialPeriod})]);

  const [plan] = await billing.getPlans();

  expect(plan?.trialDays).toBe(expectedDays);
});

it('purchases the product of the plan and returns its proof', async () => {
  nativeModule.purchase.mockResolvedValue({status: 'purchased', proof: 'jws'});

  const result = await billing.purchase('yearly');

  expect(nativeModule.purchase).toHaveBeenCalledWith('two_down_live_yearly');
  expect(result).toEqual({
    status: 'purchased',
    entitlement: {store: 'apple', proof: 'jws'},
  });
});

it.each(['pending', 'cancelled'])(
  'returns no entitlement for a %s purchase',
  async status => {
    nativeModule.purchase.mockResolvedValue({status, proof: 'token'});

    expect(await billing.purchase('yearly')).toEqual({status});
  },
);

it('rejects a completed purchase with no proof', async () => {
  nativeModule.purchase.mockResolvedValue({status: 'purchased', proof: null});

  await expect(billing.purchase('yearly')).rejects.toThrow('has no proof');
});

it('returns no entitlement when the store account has no subscription', async () => {
  nativeModule.getCurrentProof.mockResolvedValue(null);

  expect(await billing.getEntitlement()).toBeNull();
});

it('returns the restored proof', async () => {
  nativeModule.restoreProof.mockResolvedValue('jws');

  expect(await billing.restore()).toEqual({store: 'apple', proof: 'jws'});
});

it('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  nativeModule.onPurchasesChanged.mockReturnValue({remove} as never);

  billing.onEntitlementChange(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
