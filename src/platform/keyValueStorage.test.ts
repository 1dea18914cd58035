import { keyValueStorage, platformStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test("the app's storage excludes the adapters' keys", async () => {
  await keyValueStorage.setItem('language', 'tr');
  await platformStorage.setItem('restartDirection', 'rtl');

  expect(await keyValueStorage.getAllKeys()).toEqual(['language']);
});
