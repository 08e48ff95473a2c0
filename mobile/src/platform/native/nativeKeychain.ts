import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from '../keychain';
import type { KeyValueStorage } from '../keyValueStorage';

const SERVICE = 'app.wayprint.session';

/** An iOS keychain entry outlives the app. This key does not, so it identifies a reinstall. */
const HAS_TOKEN_KEY = 'keychain.hasToken';

export function createNativeKeychain(storage: KeyValueStorage): Keychain {
  async function readToken(): Promise<string | null> {
    if ((await storage.getItem(HAS_TOKEN_KEY)) === null) {
      await resetGenericPassword({ service: SERVICE });
      return null;
    }
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  }

  return {
    getToken: () => readToken().catch(() => null),
    async setToken(token) {
      await setGenericPassword('session', token, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await storage.setItem(HAS_TOKEN_KEY, 'true');
    },
    async clearToken() {
      await storage.removeItem(HAS_TOKEN_KEY);
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
