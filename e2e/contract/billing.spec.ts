import {unwrapResponse} from 'data/api/client';
import {NO_ENTITLEMENT} from 'data/redux/entitlementSlice';
import {createFakeEntitlement, readFakeProof} from 'test/fakeBilling';

import type {ApiDevice} from '../support/api';
import {subscribeDevice} from '../support/billing';
import {expect, expectRefusal, test} from './fixtures';

function getEntitlement({client}: ApiDevice) {
  return unwrapResponse(client.GET('/billing/entitlement'));
}

test('the fake store is the only store', async ({createDevice}) => {
  const {client} = await createDevice();

  expect(await unwrapResponse(client.GET('/billing/stores'))).toEqual({
    stores: ['apple'],
  });
});

test('a new device has no entitlement', async ({createDevice}) => {
  expect(await getEntitlement(await createDevice())).toEqual(NO_ENTITLEMENT);
});

for (const state of ['trial', 'active', 'expired'] as const) {
  test(`a purchase in state ${state} is stored for its device`, async ({
    createDevice,
  }) => {
    const device = await createDevice();
    const purchase = createFakeEntitlement(state);

    await subscribeDevice(device, purchase);

    expect(await getEntitlement(device)).toEqual({
      active: state !== 'expired',
      trial: state === 'trial',
      expiresAt: readFakeProof(purchase.proof).expiresAt,
      plan: 'yearly',
      store: 'apple',
      willRenew: true,
    });
  });
}

test('an expired purchase does not hide an active one', async ({
  createDevice,
}) => {
  const device = await createDevice();
  await subscribeDevice(device);

  const {active} = await subscribeDevice(
    device,
    createFakeEntitlement('expired'),
  );

  expect(active).toBe(true);
});

test('a purchase serves its five most recent devices', async ({
  createDevice,
}) => {
  const purchase = createFakeEntitlement('active');
  const devices = await Promise.all(Array.from({length: 6}, createDevice));

  for (const device of devices) {
    await subscribeDevice(device, purchase);
  }

  const entitlements = await Promise.all(devices.map(getEntitlement));
  expect(entitlements.map(({active}) => active)).toEqual([
    false,
    true,
    true,
    true,
    true,
    true,
  ]);
});

test('an invalid proof is refused', async ({createDevice}) => {
  const request = subscribeDevice(await createDevice(), {
    store: 'apple',
    proof: 'invalid',
  });

  await expectRefusal(request, 422, 'invalid_purchase');
});

test('a store with no verifier is refused', async ({createDevice}) => {
  const request = subscribeDevice(await createDevice(), {
    store: 'google',
    proof: 'token',
  });

  await expectRefusal(request, 409, 'store_not_configured');
});
