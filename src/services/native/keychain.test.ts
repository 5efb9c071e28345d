import * as Keychain from 'react-native-keychain';

import {nativeKeychainService as keychain} from './keychain';

type Options = {service: string};

jest.mock('react-native-keychain', () => {
  const passwords = new Map<string, string>();
  return {
    ...jest.requireActual('react-native-keychain/src/enums'),
    getGenericPassword: async ({service}: Options) =>
      passwords.has(service) && {password: passwords.get(service)},
    setGenericPassword: jest.fn(
      async (_username: string, password: string, {service}: Options) => {
        passwords.set(service, password);
        return {service};
      },
    ),
    resetGenericPassword: async ({service}: Options) =>
      passwords.delete(service),
  };
});

it('returns the stored token', async () => {
  await keychain.setToken('secret');

  expect(await keychain.getToken()).toBe('secret');
});

it('returns null after the token is cleared', async () => {
  await keychain.setToken('secret');
  await keychain.clearToken();

  expect(await keychain.getToken()).toBeNull();
});

it('rejects when the keychain does not store the token', async () => {
  jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);

  await expect(keychain.setToken('secret')).rejects.toThrow('did not store');
});
