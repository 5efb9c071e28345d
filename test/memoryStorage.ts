import type {KeyValueStorage} from 'data/redux/storage';
import type {KeychainService} from 'services/keychain';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** While true, every write fails. */
  isFull: boolean;
}

export function createMemoryStorage(
  initialValues: Record<string, string> = {},
): MemoryStorage {
  const values = new Map(Object.entries(initialValues));
  const storage: MemoryStorage = {
    values,
    isFull: false,
    getItem: async key => values.get(key) ?? null,
    async setMany(entries) {
      if (storage.isFull) {
        throw new Error('database or disk is full');
      }
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}

export function createMemoryKeychain(
  initialToken: string | null = null,
): KeychainService {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}
