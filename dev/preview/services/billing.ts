import {
  createFakeBilling,
  type FakeBilling,
  type FakeBillingOptions,
} from 'test/fakeBilling';

declare global {
  interface Window {
    /** Read once at start-up. Browser tests set it in an init script. */
    fakeBillingOptions?: Partial<FakeBillingOptions>;
    /** Drives the fake store from the browser console or a test. */
    fakeBilling: FakeBilling;
  }
}

export function createPreviewBilling(): FakeBilling {
  window.fakeBilling = createFakeBilling(window.fakeBillingOptions);
  return window.fakeBilling;
}
