import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, SecureStorage } from '../services';

/** Background tasks read the session token while the phone is locked. */
const ACCESS_OPTIONS = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

function getServiceName(key: string): string {
  return `keychain.${key}`;
}

/**
 * The iOS keychain survives an uninstall and `markerStorage` does not, so an
 * item without a marker belongs to a previous installation and is deleted.
 */
export function createSecureStorage(
  markerStorage: KeyValueStorage,
): SecureStorage {
  return {
    async getItem(key) {
      const service = getServiceName(key);
      if ((await markerStorage.getItem(service)) === null) {
        await resetGenericPassword({ service });
        return null;
      }
      // Android can invalidate a Keystore key; a rejection here would fail every launch.
      const credentials = await getGenericPassword({ service }).catch(
        () => null,
      );
      return credentials ? credentials.password : null;
    },

    async setItem(key, value) {
      const service = getServiceName(key);
      await setGenericPassword(key, value, { service, ...ACCESS_OPTIONS });
      await markerStorage.setItem(service, 'true');
    },

    async removeItem(key) {
      const service = getServiceName(key);
      await markerStorage.removeItem(service);
      await resetGenericPassword({ service });
    },
  };
}
