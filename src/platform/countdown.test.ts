import notifee, { AuthorizationStatus } from '@notifee/react-native';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { Platform } from 'react-native';
import { createCountdown } from './countdown';
import { NativeSystemSurfaces } from './specs/NativeSystemSurfaces';

jest.mock('./specs/NativeSystemSurfaces', () => ({
  NativeSystemSurfaces: {
    displayLiveActivity: jest.fn(),
    endLiveActivity: jest.fn(),
  },
}));
jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  cancelDisplayedNotification: jest.fn(),
  cancelNotification: jest.fn(),
  cancelTriggerNotification: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  isChannelBlocked: jest.fn(),
}));

const NOW = Date.parse('2037-01-01T09:00:00Z');
const countdown = {
  id: 'countdown-1',
  channelName: 'Countdowns',
  title: 'Clean-up',
  body: 'Moda Pier',
  data: { type: 'event', id: '1' },
  startAt: NOW + 60_000,
};

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
});
afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  test('a Live Activity replaces the reminder', async () => {
    await createCountdown().display(countdown);

    expect(NativeSystemSurfaces.displayLiveActivity).toHaveBeenCalledWith(
      JSON.stringify(countdown),
    );
    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(
      countdown.id,
    );
  });

  test('a rejected start keeps the delivered reminder', async () => {
    NativeSystemSurfaces.displayLiveActivity.mockRejectedValue(
      new Error('visibility'),
    );

    await expect(createCountdown().display(countdown)).rejects.toThrow();
    expect(notifee.cancelDisplayedNotification).not.toHaveBeenCalled();
  });

  test('a reminder has a valid timestamp trigger', async () => {
    const reminder = { ...countdown, channel: 'updates' };

    await createCountdown().scheduleReminder(reminder, NOW + 1000);

    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(validateTrigger(trigger).timestamp).toBe(NOW + 1000);
  });

  test('removal covers the reminder and the Live Activity', async () => {
    await createCountdown().remove('id');

    expect(notifee.cancelNotification).toHaveBeenCalledWith('id');
    expect(NativeSystemSurfaces.endLiveActivity).toHaveBeenCalledWith('id');
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('an ongoing chronometer counts down and disappears at zero', async () => {
    await createCountdown().display(countdown);

    const [{ android }] = notifee.displayNotification.mock.lastCall;
    expect(validateAndroidNotification(android)).toMatchObject({
      channelId: 'countdown',
      ongoing: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: countdown.startAt,
      timeoutAfter: 60_000,
    });
  });

  test.each([
    ['AUTHORIZED', false, true],
    ['AUTHORIZED', true, false],
    ['DENIED', false, false],
  ])(
    'with status %s and isChannelBlocked=%s, isEnabled is %s',
    async (status, isBlocked, expected) => {
      notifee.getNotificationSettings.mockResolvedValue({
        authorizationStatus: AuthorizationStatus[status],
      });
      notifee.isChannelBlocked.mockResolvedValue(isBlocked);

      expect(await createCountdown().isEnabled()).toBe(expected);
    },
  );
});
