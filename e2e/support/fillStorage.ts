import type {Page} from '@playwright/test';

/** async-storage uses IndexedDB in a browser. */
export function fillStorage(page: Page) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = function (this: IDBObjectStore) {
      this.transaction.commit();
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
}
