import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { CountdownService, DeviceNotification } from '../services';
import { buildNotifeeNotification } from './notificationOptions';
import { NativeSystemSurfaces } from './specs/NativeSystemSurfaces';

const MAX_LIVE_ACTIVITY_DURATION_MS = 8 * 60 * 60 * 1000;
const CHANNEL_ID = 'countdown';

async function scheduleReminder(
  reminder: DeviceNotification,
  timestamp: number,
): Promise<void> {
  await notifee.createTriggerNotification(buildNotifeeNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp,
  });
}

const liveActivityCountdown: CountdownService = {
  maxDurationMs: MAX_LIVE_ACTIVITY_DURATION_MS,
  scheduleReminder,
  isEnabled: () => NativeSystemSurfaces.areLiveActivitiesEnabled(),

  async display(countdown) {
    await notifee.cancelTriggerNotification(countdown.id);
    await NativeSystemSurfaces.displayLiveActivity(JSON.stringify(countdown));
    // After a rejected start, a delivered reminder stays for the user to press.
    await notifee.cancelDisplayedNotification(countdown.id);
  },

  async remove(id) {
    await notifee.cancelNotification(id);
    await NativeSystemSurfaces.endLiveActivity(id);
  },
};

const chronometerCountdown: CountdownService = {
  maxDurationMs: Infinity,
  scheduleReminder,
  remove: id => notifee.cancelNotification(id),

  async isEnabled() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return (
      authorizationStatus === AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(CHANNEL_ID))
    );
  },

  async display(countdown) {
    // The lock screen can hide a channel of low importance. This one has no sound instead.
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: countdown.channelName,
      importance: AndroidImportance.DEFAULT,
      vibration: false,
      badge: false,
    });
    const notification = buildNotifeeNotification({
      ...countdown,
      channel: 'updates',
    });
    await notifee.displayNotification({
      ...notification,
      android: {
        ...notification.android,
        channelId: CHANNEL_ID,
        category: AndroidCategory.EVENT,
        visibility: AndroidVisibility.PUBLIC,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: countdown.startAt,
        // Without it, the chronometer continues below zero.
        timeoutAfter: countdown.startAt - Date.now(),
      },
    });
  },
};

export function createCountdown(): CountdownService {
  return Platform.OS === 'ios' ? liveActivityCountdown : chronometerCountdown;
}
