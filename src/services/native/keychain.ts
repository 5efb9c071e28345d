import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {KeychainService} from 'services/keychain';

const service = 'com.twodown.app.device-token';

export const nativeKeychainService: KeychainService = {
  async getToken() {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    // Neither option prompts, and a sync can finish after the phone locks.
    const result = await setGenericPassword('device', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`keychain did not store the item for service ${service}`);
    }
  },

  async clearToken() {
    await resetGenericPassword({service});
  },
};
