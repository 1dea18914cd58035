import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateIOSNotification from '@notifee/react-native/dist/validators/validateIOSNotification';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakeStorage } from '../../dev/fakes/storage';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  cancelAllNotifications: jest.fn(),
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getDisplayedNotifications: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));

const data = { type: 'listing', id: 'listing-id' };
const createAdapter = () => createNotifications(createFakeStorage());

function setAuthorizationStatus(statusName) {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });
}

/** Return what notifee received. */
async function displayNotification(overrides) {
  await createAdapter().display({
    id: 'id',
    channel: 'urgent',
    channelName: 'Acil',
    title: 'Title',
    body: 'Body',
    data,
    ...overrides,
  });
  return {
    channel: notifee.createChannel.mock.lastCall?.[0],
    ...notifee.displayNotification.mock.lastCall?.[0],
  };
}

function emitEvent(registration, type) {
  return notifee[registration].mock.lastCall[0]({
    type,
    detail: { notification: { data } },
  });
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  setAuthorizationStatus('AUTHORIZED');
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('maps the authorization status %s to %s', async (statusName, expected) => {
  setAuthorizationStatus(statusName);

  expect(await createAdapter().getPermissionStatus()).toBe(expected);
});

test('returns the response to the system prompt', async () => {
  notifee.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  expect(await createAdapter().requestPermission()).toBe('denied');
});

test('an urgent notification interrupts with a sound', async () => {
  expect(await displayNotification({ channel: 'urgent' })).toMatchObject({
    channel: {
      id: 'urgent',
      name: 'Acil',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    android: { channelId: 'urgent' },
    ios: { interruptionLevel: 'timeSensitive', sound: 'default' },
  });
});

test('a notification of other cities is silent', async () => {
  const { channel, ios } = await displayNotification({
    channel: 'otherCities',
  });

  expect(channel.importance).toBe(AndroidImportance.LOW);
  expect(validateIOSNotification(ios)).not.toHaveProperty('sound');
});

test.each(['Body', ''])(
  'with body "%s", notifee accepts options that reach a watch',
  async body => {
    const { android } = await displayNotification({ body });

    expect(validateAndroidNotification(android)).toMatchObject({
      localOnly: false,
      ongoing: false,
    });
  },
);

test.each([
  ['android', '&lt;b>A &amp; B<br>C'],
  ['ios', '<b>A & B\nC'],
])('user text stays text on %s', async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);

  const { body } = await displayNotification({ body: '<b>A & B\nC' });

  expect(body).toBe(expectedBody);
});

test('displays nothing without the permission', async () => {
  setAuthorizationStatus('DENIED');

  await displayNotification();

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('finds a displayed notification by id', async () => {
  notifee.getDisplayedNotifications.mockResolvedValue([
    { notification: { id: 'first' } },
  ]);
  const { isDisplayed } = createAdapter();

  expect([await isDisplayed('first'), await isDisplayed('second')]).toEqual([
    true,
    false,
  ]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  '%s reports a press and ignores a dismissal',
  async registration => {
    const listener = jest.fn();
    createAdapter().subscribeToPresses(listener);

    await emitEvent(registration, EventType.DISMISSED);
    await emitEvent(registration, EventType.PRESS);

    expect(listener.mock.calls).toEqual([[data]]);
  },
);

test('a press before any subscription reaches only the first subscriber', async () => {
  const adapter = createAdapter();
  const listener = jest.fn();
  await emitEvent('onForegroundEvent', EventType.PRESS);

  adapter.subscribeToPresses(listener)();
  adapter.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[data]]);
});

test('reports the notification that launched the Android app', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue({ notification: { data } });
  const listener = jest.fn();

  createAdapter().subscribeToPresses(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(data));
});
