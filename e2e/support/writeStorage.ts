import type {Page} from '@playwright/test';

export type StorageEntry = [key: string, value: string];

/** Runs in the page. async-storage keeps its values in this IndexedDB store in a browser. */
export function putStorageEntries(entries: StorageEntry[]): Promise<void> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('twodown', 1);
    request.onupgradeneeded = () => request.result.createObjectStore('entries');
    request.onerror = () => reject(request.error);
    request.onsuccess = () => {
      const transaction = request.result.transaction('entries', 'readwrite');
      const store = transaction.objectStore('entries');
      entries.forEach(([key, value]) => store.put(value, key));
      transaction.oncomplete = () => resolve();
      transaction.onerror = () => reject(transaction.error);
    };
  });
}

/** Writes to the storage of the phone that `page` is, through a page without the app. */
export async function writeStorage(
  page: Page,
  entries: StorageEntry[],
): Promise<void> {
  await page.route('/blank', route =>
    route.fulfill({contentType: 'text/html'}),
  );
  await page.goto('/blank');
  await page.unroute('/blank');
  await page.evaluate(putStorageEntries, entries);
}
