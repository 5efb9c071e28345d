const WRITE_RETRY_DELAY_MS = 5_000;

/** The part of async-storage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Writes all of `entries` in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface BufferedStorage {
  getItem(key: string): Promise<string | null>;
  /** Values that are set in the same task reach the disk together or not at all. */
  setItem(key: string, value: string): Promise<void>;
  /** Takes effect on disk only after every earlier write. */
  removeItem(key: string): Promise<void>;
  /** Refuses writes to `key`, whose value could be neither read nor set aside. */
  protectKey(key: string): void;
  /** Resolves to whether every value written so far is on disk. */
  flush(): Promise<boolean>;
  /** Removes every stored and buffered value. */
  clear(): Promise<void>;
  stop(): void;
}

/**
 * Wraps `storage` so that writes land in order and a failed write is not lost:
 * its value stays buffered, and is retried until the phone has room.
 */
export function createBufferedStorage(
  storage: KeyValueStorage,
  onFailureChange: (hasFailed: boolean) => void,
): BufferedStorage {
  const unsavedValues = new Map<string, string>();
  const keysToRemove = new Set<string>();
  const protectedKeys = new Set<string>();
  let lastTask: Promise<unknown> = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let hasFailed = false;
  let isStopped = false;

  function runInOrder<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  /** Resolves to whether every buffered change was applied. */
  async function applyChanges(): Promise<boolean> {
    const entries = [...unsavedValues].filter(
      ([key]) => !protectedKeys.has(key),
    );
    const isComplete = entries.length === unsavedValues.size;
    const removedKeys = isComplete ? [...keysToRemove] : [];
    if (entries.length > 0) {
      await storage.setMany(Object.fromEntries(entries));
    }
    for (const [key, value] of entries) {
      if (unsavedValues.get(key) === value) {
        unsavedValues.delete(key);
      }
    }
    for (const key of removedKeys) {
      await storage.removeItem(key);
      keysToRemove.delete(key);
    }
    return isComplete;
  }

  async function saveChanges(): Promise<boolean> {
    const isSaved = !isStopped && (await applyChanges().catch(() => false));
    clearTimeout(retryTimer);
    if (isStopped) {
      return isSaved;
    }
    if (!isSaved) {
      retryTimer = setTimeout(flush, WRITE_RETRY_DELAY_MS);
    }
    if (hasFailed === isSaved) {
      hasFailed = !isSaved;
      onFailureChange(hasFailed);
    }
    return isSaved;
  }

  function flush() {
    return runInOrder(saveChanges);
  }

  return {
    getItem: async key =>
      keysToRemove.has(key)
        ? null
        : (unsavedValues.get(key) ?? storage.getItem(key)),
    async setItem(key, value) {
      keysToRemove.delete(key);
      unsavedValues.set(key, value);
      await flush();
    },
    async removeItem(key) {
      unsavedValues.delete(key);
      keysToRemove.add(key);
      await flush();
    },
    protectKey(key) {
      protectedKeys.add(key);
    },
    flush,
    clear() {
      unsavedValues.clear();
      protectedKeys.clear();
      return runInOrder(async () => {
        for (const key of await storage.getAllKeys()) {
          await storage.removeItem(key);
        }
      });
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
