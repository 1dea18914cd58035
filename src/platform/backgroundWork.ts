import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type {
  BackgroundTask,
  BackgroundWorkService,
  ForegroundService,
} from '../services';
import { BASE_ANDROID_OPTIONS } from './notificationOptions';

const FETCH_INTERVAL_MINUTES = 15;
const FOREGROUND_SERVICE_ID = 'connection';

let finishForegroundTask: (() => void) | undefined;

/** The system penalises an app that does not finish a task, whatever its outcome. */
async function runFetchTask(
  taskId: string,
  task: BackgroundTask,
): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

async function schedulePeriodicTask(task: BackgroundTask): Promise<void> {
  try {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      taskId => runFetchTask(taskId, task),
      BackgroundFetch.finish,
    );
  } catch (error) {
    // iOS rejects while the user has Background App Refresh turned off.
    console.warn('Background fetch is unavailable.', error);
  }
}

const foregroundService: ForegroundService = {
  async start({ channelName, title }) {
    // Android 12 and later refuse a start from the background.
    if (AppState.currentState !== 'active') {
      return;
    }
    const channelId = await notifee.createChannel({
      id: FOREGROUND_SERVICE_ID,
      name: channelName,
      importance: AndroidImportance.LOW,
      badge: false,
    });
    await notifee.displayNotification({
      id: FOREGROUND_SERVICE_ID,
      title,
      android: {
        ...BASE_ANDROID_OPTIONS,
        channelId,
        ongoing: true,
        autoCancel: false,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
        ],
      },
    });
  },

  async stop() {
    finishForegroundTask?.();
    await notifee.stopForegroundService();
  },
};

export function createBackgroundWork(): BackgroundWorkService {
  return {
    schedulePeriodicTask,
    foregroundService: Platform.OS === 'android' ? foregroundService : null,
  };
}

/** Android starts these without an activity, so the entry point must register them synchronously. */
export function registerHeadlessTasks(periodicTask: BackgroundTask): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout
      ? BackgroundFetch.finish(taskId)
      : runFetchTask(taskId, periodicTask),
  );
  // JavaScript timers, which reconnect the socket, keep running while this promise is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishForegroundTask = resolve;
      }),
  );
}
