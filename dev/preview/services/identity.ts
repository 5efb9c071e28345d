import type {DeviceService} from 'services/device';
import type {KeychainService} from 'services/keychain';

const TOKEN_KEY = 'preview.token';
const UNIQUE_ID_KEY = 'preview.uniqueId';

export const previewKeychain: KeychainService = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export const previewDevice: DeviceService = {
  async getUniqueId() {
    const uniqueId = localStorage.getItem(UNIQUE_ID_KEY) ?? crypto.randomUUID();
    localStorage.setItem(UNIQUE_ID_KEY, uniqueId);
    return uniqueId;
  },
};
