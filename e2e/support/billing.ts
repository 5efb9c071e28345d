import {expect, type Page} from '@playwright/test';

import {unwrapResponse} from 'data/api/client';
import type {StoreEntitlement} from 'services/billing';
import {
  createFakeEntitlement,
  type FakeBilling,
  type FakeBillingOptions,
} from 'test/fakeBilling';

import type {ApiDevice} from './api';

declare global {
  interface Window {
    fakeBilling: FakeBilling;
  }
}

export function configureStore(
  page: Page,
  options: Partial<FakeBillingOptions>,
): Promise<void> {
  return page.evaluate(
    changes => window.fakeBilling.configure(changes),
    options,
  );
}

/** Gives an open phone a store subscription, and waits until the server has verified it. */
export async function startSubscribed(
  page: Page,
  entitlement: 'trial' | 'active' | 'expired' = 'active',
): Promise<void> {
  const responsePromise = page.waitForResponse(
    response =>
      response.url().endsWith('/billing/purchases') &&
      response.request().method() === 'POST',
  );
  await configureStore(page, {entitlement});
  const response = await responsePromise;
  await response.finished();
  expect(response.status()).toBe(200);
}

/** Sends a purchase for a device that works over HTTP. By default it is an active one. */
export function subscribeDevice(
  {client}: ApiDevice,
  body: StoreEntitlement = createFakeEntitlement('active'),
) {
  return unwrapResponse(client.POST('/billing/purchases', {body}));
}
