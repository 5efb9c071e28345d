import {createFakeBilling, type FakeBilling} from 'test/fakeBilling';

/** Exposes the fake store as `window.fakeBilling`, for the console and browser tests. */
export function createPreviewBilling(): FakeBilling {
  const fakeBilling = createFakeBilling();
  Object.assign(window, {fakeBilling});
  return fakeBilling;
}
