import { Platform } from 'react-native';
import type { KeyValueStorage, PermissionService } from '../services';

/**
 * Android reports only whether a permission is granted. Storing a denial under
 * `storageKey` distinguishes `denied` from `undetermined`, as iOS does itself.
 */
export function trackPermissionDenial(
  permission: PermissionService,
  storage: KeyValueStorage,
  storageKey: string,
): PermissionService {
  if (Platform.OS === 'ios') {
    return permission;
  }

  return {
    async getPermissionStatus() {
      if ((await permission.getPermissionStatus()) === 'granted') {
        await storage.removeItem(storageKey);
        return 'granted';
      }
      return (await storage.getItem(storageKey)) === 'denied'
        ? 'denied'
        : 'undetermined';
    },

    async requestPermission() {
      const status = await permission.requestPermission();
      await storage.setItem(storageKey, status);
      return status;
    },
  };
}
