import {setTimeout as delay} from 'node:timers/promises';

import type {KeyValueStorage} from 'data/redux/storage';
import {createMemoryStorage} from 'test/memoryStorage';

/** A phone's storage. Each write is atomic, and takes `writeDelayMs`. */
export function createDisk() {
  const storage = createMemoryStorage();
  const writtenValues: string[] = [];

  const disk = {
    writeDelayMs: 0,
    /** Returns whether any completed write contained `text`. */
    hasWritten: (text: string) =>
      writtenValues.some(value => value.includes(text)),
    /** Opens the storage for one process. `signal` discards its unfinished write. */
    openStorage: (signal: AbortSignal): KeyValueStorage => ({
      ...storage,
      async setMany(entries) {
        await delay(disk.writeDelayMs, undefined, {signal});
        await storage.setMany(entries);
        writtenValues.push(...Object.values(entries));
      },
    }),
  };
  return disk;
}
