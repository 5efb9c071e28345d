import type {Page} from '@playwright/test';

/** Writes to the storage of the phone that `page` is, through a page without the app. */
export async function writeStorage(
  page: Page,
  entries: [string, string][],
): Promise<void> {
  await page.route('/blank', route =>
    route.fulfill({contentType: 'text/html'}),
  );
  await page.goto('/blank');
  await page.unroute('/blank');
  // async-storage keeps its values in this IndexedDB store in a browser.
  await page.evaluate(
    values =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open('twodown', 1);
        request.onupgradeneeded = () =>
          request.result.createObjectStore('entries');
        request.onerror = () => reject(request.error);
        request.onsuccess = () => {
          const transaction = request.result.transaction(
            'entries',
            'readwrite',
          );
          const store = transaction.objectStore('entries');
          values.forEach(([key, value]) => store.put(value, key));
          transaction.oncomplete = () => resolve(null);
          transaction.onerror = () => reject(transaction.error);
        };
      }),
    entries,
  );
}
