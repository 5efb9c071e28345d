const WRITE_RETRY_DELAY_MS = 5_000;

/** The part of async-storage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface BufferedStorage extends KeyValueStorage {
  /** Refuses writes to `key`, whose value could be neither read nor set aside. */
  protectKey(key: string): void;
  /** Resolves to whether every value written so far is on disk. */
  flush(): Promise<boolean>;
  /** Resolves once every value written so far is on disk, after any number of retries. */
  waitUntilSaved(): Promise<void>;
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
  const protectedKeys = new Set<string>();
  const saveListeners: (() => void)[] = [];
  let lastTask: Promise<unknown> = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let hasFailed = false;
  let isStopped = false;

  function runInOrder<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  async function writeValue(key: string, value: string): Promise<boolean> {
    if (isStopped || protectedKeys.has(key)) {
      return false;
    }
    try {
      await storage.setItem(key, value);
    } catch {
      return false;
    }
    if (unsavedValues.get(key) === value) {
      unsavedValues.delete(key);
    }
    return true;
  }

  async function writeUnsavedValues(): Promise<boolean> {
    let isSaved = true;
    for (const [key, value] of [...unsavedValues]) {
      isSaved = (await writeValue(key, value)) && isSaved;
    }
    clearTimeout(retryTimer);
    if (isStopped) {
      return isSaved;
    }
    if (isSaved) {
      saveListeners.splice(0).forEach(listener => listener());
    } else {
      retryTimer = setTimeout(flush, WRITE_RETRY_DELAY_MS);
    }
    if (hasFailed === isSaved) {
      hasFailed = !isSaved;
      onFailureChange(hasFailed);
    }
    return isSaved;
  }

  function flush() {
    return runInOrder(writeUnsavedValues);
  }

  return {
    getItem: async key => unsavedValues.get(key) ?? storage.getItem(key),
    async setItem(key, value) {
      unsavedValues.set(key, value);
      await flush();
    },
    removeItem(key) {
      unsavedValues.delete(key);
      return runInOrder(() => storage.removeItem(key));
    },
    getAllKeys: () => storage.getAllKeys(),
    protectKey(key) {
      protectedKeys.add(key);
    },
    flush,
    async waitUntilSaved() {
      if (!(await flush())) {
        await new Promise<void>(resolve => saveListeners.push(resolve));
      }
    },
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
