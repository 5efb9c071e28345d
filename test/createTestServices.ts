import type {Services} from 'services';

import {createFakeBilling} from './fakeBilling';

export function createTestServices(
  overrides: Partial<Services> = {},
): Services {
  let storedToken: string | null = null;
  return {
    serverUrl: 'https://twodown.test',
    billing: createFakeBilling(),
    crashReporter: {recordError: jest.fn()},
    device: {getUniqueId: async () => 'test-unique-id'},
    keychain: {
      getToken: async () => storedToken,
      setToken: async token => {
        storedToken = token;
      },
      clearToken: async () => {
        storedToken = null;
      },
    },
    ...overrides,
  };
}
