import type {Hono} from 'hono';

import {NO_ENTITLEMENT, type Entitlement} from 'data/redux/entitlementSlice';
import {readFakeProof} from 'test/fakeBilling';

import {requireDevice} from './access';
import {readBody} from './body';
import {HttpError} from './errors';
import type {Device, State} from './state';

const MAX_DEVICE_COUNT = 5;

/** The devices that each proof serves, the most recently linked last. */
const devicesByProof = new Map<string, Device[]>();

function getEntitlement(device: Device): Entitlement {
  const entitlements = [...devicesByProof]
    .filter(([, devices]) => devices.includes(device))
    .map(([proof]) => readFakeProof(proof))
    .sort((a, b) => String(b.expiresAt).localeCompare(String(a.expiresAt)));
  return entitlements[0] ?? NO_ENTITLEMENT;
}

export function requireEntitlement(device: Device): void {
  if (!getEntitlement(device).active) {
    throw new HttpError(402, 'subscription_required', 'This device has no active subscription');
  }
}

function verifyProof(proof: string): void {
  try {
    readFakeProof(proof);
  } catch {
    throw new HttpError(422, 'invalid_purchase', 'proof is not a fake store purchase');
  }
}

export function addBillingRoutes(app: Hono, state: State): void {
  app.get('/billing/stores', context => context.json({stores: ['apple']}));

  app.get('/billing/entitlement', context =>
    context.json(getEntitlement(requireDevice(state, context))),
  );

  app.post('/billing/purchases', async context => {
    const device = requireDevice(state, context);
    const {store, proof} = await readBody(context, 'PurchaseCreate');
    if (store !== 'apple') {
      throw new HttpError(409, 'store_not_configured', `store ${store} has no verifier`);
    }
    verifyProof(proof);
    const otherDevices = (devicesByProof.get(proof) ?? []).filter(other => other !== device);
    devicesByProof.set(proof, [...otherDevices, device].slice(-MAX_DEVICE_COUNT));
    return context.json(getEntitlement(device));
  });
}
