import type { KeyValueStorage } from '../services';

const USER_KEY_PREFIX = 'users/';

/** One user's part of the key-value storage. */
export interface UserStorage extends Omit<KeyValueStorage, 'getAllKeys'> {
  /** Ignore later writes, so that a delayed save cannot restore erased data. */
  close(): void;
}

function getKeyPrefix(userId: string): string {
  return `${USER_KEY_PREFIX}${userId}/`;
}

export function openUserStorage(
  storage: KeyValueStorage,
  userId: string,
): UserStorage {
  const prefix = getKeyPrefix(userId);
  let isOpen = true;

  return {
    getItem: key => storage.getItem(prefix + key),
    removeItem: key => storage.removeItem(prefix + key),
    async setItem(key, value) {
      if (isOpen) {
        await storage.setItem(prefix + key, value);
      }
    },
    close() {
      isOpen = false;
    },
  };
}

/** Remove the stored data of every user except `retainedUserId`. */
export async function eraseUserData(
  storage: KeyValueStorage,
  retainedUserId?: string,
): Promise<void> {
  const keys = await storage.getAllKeys();
  const erasedKeys = keys
    .filter(key => key.startsWith(USER_KEY_PREFIX))
    .filter(
      key => !retainedUserId || !key.startsWith(getKeyPrefix(retainedUserId)),
    );
  await Promise.all(erasedKeys.map(key => storage.removeItem(key)));
}
