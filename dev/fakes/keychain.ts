import type { Keychain } from '../../mobile/src/platform/keychain';
import { createFakeStorage } from './storage';

const TOKEN_KEY = 'token';

export function createFakeKeychain(storage = createFakeStorage()): Keychain {
  return {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: token => storage.setItem(TOKEN_KEY, token),
    clearToken: () => storage.removeItem(TOKEN_KEY),
  };
}
