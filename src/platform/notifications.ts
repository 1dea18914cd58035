import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  DeviceNotification,
  KeyValueStorage,
  NotificationsService,
  PermissionService,
  PermissionStatus,
} from '../services';
import {
  buildNotifeeNotification,
  CHANNEL_OPTIONS,
} from './notificationOptions';
import { trackPermissionDenial } from './permissions';

function parsePermissionStatus(
  settings: NotificationSettings,
): PermissionStatus {
  switch (settings.authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    case AuthorizationStatus.AUTHORIZED:
    case AuthorizationStatus.PROVISIONAL:
      return 'granted';
  }
}

const systemPermission: PermissionService = {
  getPermissionStatus: async () =>
    parsePermissionStatus(await notifee.getNotificationSettings()),
  requestPermission: async () =>
    parsePermissionStatus(await notifee.requestPermission()),
};

async function display(notification: DeviceNotification): Promise<void> {
  if ((await systemPermission.getPermissionStatus()) !== 'granted') {
    return;
  }
  // Creating a channel again only renames it, so its name follows the app's language.
  await notifee.createChannel({
    ...CHANNEL_OPTIONS[notification.channel].android,
    id: notification.channel,
    name: notification.channelName,
  });
  await notifee.displayNotification(buildNotifeeNotification(notification));
}

async function isDisplayed(id: string): Promise<boolean> {
  const displayed = await notifee.getDisplayedNotifications();
  return displayed.some(({ notification }) => notification.id === id);
}

/** Listens at once, because the press that launches the app precedes any subscriber. */
function listenForPresses(): NotificationsService['subscribeToPresses'] {
  let listener: ((data: unknown) => void) | null = null;
  let pendingData: unknown;

  function reportPress(data: unknown): void {
    if (listener) {
      listener(data);
    } else {
      pendingData = data;
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification?.data);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the launching press as an event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => initial && reportPress(initial.notification.data));
  }

  return newListener => {
    listener = newListener;
    if (pendingData) {
      listener(pendingData);
      pendingData = undefined;
    }
    return () => {
      listener = null;
    };
  };
}

export function createNotifications(
  storage: KeyValueStorage,
): NotificationsService {
  return {
    ...trackPermissionDenial(
      systemPermission,
      storage,
      'permission.notifications',
    ),
    display,
    isDisplayed,
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToPresses: listenForPresses(),
  };
}
