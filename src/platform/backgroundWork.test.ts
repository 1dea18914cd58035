import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { createBackgroundWork, registerHeadlessTasks } from './backgroundWork';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  createChannel: async channel => channel.id,
  displayNotification: jest.fn(),
  registerForegroundService: jest.fn(),
  stopForegroundService: jest.fn(),
}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

async function startForegroundService(appState) {
  AppState.currentState = appState;
  await createBackgroundWork().foregroundService.start({
    channelName: 'Channel',
    title: 'Title',
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('the periodic task survives closing the app and a reboot', async () => {
  await createBackgroundWork().schedulePeriodicTask(jest.fn());

  expect(BackgroundFetch.configure.mock.lastCall[0]).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('finishes a task that fails', async () => {
  await createBackgroundWork().schedulePeriodicTask(() =>
    Promise.reject(new Error('Failed')),
  );
  const [, handleEvent] = BackgroundFetch.configure.mock.lastCall;

  await expect(handleEvent('task-id')).rejects.toThrow('Failed');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-id');
});

test('scheduling only warns while Background App Refresh is off', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  BackgroundFetch.configure.mockRejectedValueOnce(new Error('Denied'));

  await createBackgroundWork().schedulePeriodicTask(jest.fn());

  expect(warn).toHaveBeenCalledTimes(1);
});

test.each([
  [false, 1],
  [true, 0],
])(
  'a headless event with timeout %s runs the task %i times and finishes',
  async (timeout, count) => {
    const task = jest.fn();
    registerHeadlessTasks(task);

    await BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({
      taskId: 'task-id',
      timeout,
    });

    expect(task).toHaveBeenCalledTimes(count);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-id');
  },
);

test('the foreground service has the special-use type', async () => {
  await startForegroundService('active');

  const [{ android }] = notifee.displayNotification.mock.lastCall;
  expect(validateAndroidNotification(android)).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
    ],
  });
});

test('the foreground service does not start from the background', async () => {
  await startForegroundService('background');

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('stopping the service ends its headless task', async () => {
  registerHeadlessTasks(jest.fn());
  const headlessTask = notifee.registerForegroundService.mock.lastCall[0]();

  await createBackgroundWork().foregroundService.stop();

  await expect(headlessTask).resolves.toBeUndefined();
  expect(notifee.stopForegroundService).toHaveBeenCalled();
});

test('iOS has no foreground service', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(createBackgroundWork().foregroundService).toBeNull();
});
