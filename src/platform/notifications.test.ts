import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { createFakeStorage } from '../../dev/fakes/storage';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => ({
  AuthorizationStatus: {
    NOT_DETERMINED: -1,
    DENIED: 0,
    AUTHORIZED: 1,
    PROVISIONAL: 2,
  },
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
}));

const notifications = createNotifications(createFakeStorage());

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('maps the authorization status %s to %s', async (statusName, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  expect(await notifications.getPermissionStatus()).toBe(expected);
});

test('returns the response to the system prompt', async () => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  expect(await notifications.requestPermission()).toBe('denied');
});
