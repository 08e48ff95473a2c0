import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { createNativeKeychain } from './nativeKeychain';
import { createFakeStorage } from '../../../../dev/fakes/storage';

jest.mock('react-native-keychain', () => {
  let credentials: { username: string; password: string } | false = false;
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: jest.fn(async () => credentials),
    setGenericPassword: jest.fn(async (username: string, password: string) => {
      credentials = { username, password };
    }),
    resetGenericPassword: async () => {
      credentials = false;
    },
  };
});

async function createKeychainWithToken() {
  const keychain = createNativeKeychain(createFakeStorage());
  await keychain.setToken('token');
  return keychain;
}

it('returns the stored token', async () => {
  const keychain = await createKeychainWithToken();

  expect(await keychain.getToken()).toBe('token');
});

it('stores the token on this device only, without biometrics', async () => {
  await createKeychainWithToken();

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('returns null after clearToken', async () => {
  const keychain = await createKeychainWithToken();

  await keychain.clearToken();

  expect(await keychain.getToken()).toBeNull();
});

it('returns null when the entry cannot be decrypted', async () => {
  const keychain = await createKeychainWithToken();
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));

  expect(await keychain.getToken()).toBeNull();
});

it('discards the token of an earlier installation', async () => {
  await createKeychainWithToken();

  expect(await createNativeKeychain(createFakeStorage()).getToken()).toBeNull();
  expect(await getGenericPassword()).toBe(false);
});
