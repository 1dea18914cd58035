import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createFakeStorage } from '../../dev/fakes/storage';
import { createSecureStorage } from './secureStorage';

const mockKeychain = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  setGenericPassword: jest.fn(async (username, password, { service }) =>
    mockKeychain.set(service, { username, password }),
  ),
  getGenericPassword: jest.fn(
    async ({ service }) => mockKeychain.get(service) ?? false,
  ),
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
}));

async function createStorageWithToken() {
  const secureStorage = createSecureStorage(createFakeStorage());
  await secureStorage.setItem('sessionToken', 'secret');
  return secureStorage;
}

test('returns a stored item', async () => {
  const secureStorage = await createStorageWithToken();

  expect(await secureStorage.getItem('sessionToken')).toBe('secret');
});

test('stores items so that background tasks can read them', async () => {
  await createStorageWithToken();

  expect(setGenericPassword).toHaveBeenLastCalledWith(
    'sessionToken',
    'secret',
    expect.objectContaining({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
  );
});

test('removes an item from the keychain', async () => {
  const secureStorage = await createStorageWithToken();

  await secureStorage.removeItem('sessionToken');

  expect(mockKeychain.size).toBe(0);
});

test('deletes an item that survived an uninstall', async () => {
  await createStorageWithToken();
  const reinstalledStorage = createSecureStorage(createFakeStorage());

  expect(await reinstalledStorage.getItem('sessionToken')).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('treats an item that cannot be decrypted as absent', async () => {
  const secureStorage = await createStorageWithToken();
  getGenericPassword.mockRejectedValueOnce(new Error('Decryption failed'));

  expect(await secureStorage.getItem('sessionToken')).toBeNull();
});
