import { Platform } from 'react-native';
import { createFakeStorage } from '../../dev/fakes/storage';
import { trackPermissionDenial } from './permissions';

function createAndroidPermission() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const systemPermission = {
    getPermissionStatus: jest.fn().mockResolvedValue('denied'),
    requestPermission: jest.fn().mockResolvedValue('denied'),
  };
  const permission = trackPermissionDenial(
    systemPermission,
    createFakeStorage(),
    'permission.test',
  );
  return { permission, systemPermission };
}

test('is undetermined before the first request', async () => {
  const { permission } = createAndroidPermission();

  expect(await permission.getPermissionStatus()).toBe('undetermined');
});

test('is denied after a denied request', async () => {
  const { permission } = createAndroidPermission();

  await permission.requestPermission();

  expect(await permission.getPermissionStatus()).toBe('denied');
});

test('is granted after the system settings override a denial', async () => {
  const { permission, systemPermission } = createAndroidPermission();
  await permission.requestPermission();

  systemPermission.getPermissionStatus.mockResolvedValue('granted');

  expect(await permission.getPermissionStatus()).toBe('granted');
});

test('is undetermined after a one-time grant expires', async () => {
  const { permission, systemPermission } = createAndroidPermission();
  systemPermission.requestPermission.mockResolvedValue('granted');

  await permission.requestPermission();

  expect(await permission.getPermissionStatus()).toBe('undetermined');
});
