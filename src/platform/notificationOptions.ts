import { palette } from '@damla/common/palette';
import {
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  type Notification,
  type NotificationIOS,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { DeviceNotification, NotificationChannel } from '../services';

interface ChannelOptions {
  android: Omit<AndroidChannel, 'id' | 'name'>;
  ios: NotificationIOS;
}

export const CHANNEL_OPTIONS: Record<NotificationChannel, ChannelOptions> = {
  urgent: {
    android: { importance: AndroidImportance.HIGH, sound: 'default' },
    ios: { interruptionLevel: 'timeSensitive', sound: 'default' },
  },
  updates: {
    android: { importance: AndroidImportance.DEFAULT, sound: 'default' },
    ios: { interruptionLevel: 'active', sound: 'default' },
  },
  otherCities: {
    android: { importance: AndroidImportance.LOW, vibration: false },
    ios: {
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { banner: false, sound: false },
    },
  },
};

/** The press action `default` launches the app. */
export const BASE_ANDROID_OPTIONS = {
  smallIcon: 'ic_notification',
  color: palette.light.tones.brand.fill,
  pressAction: { id: 'default' },
};

/** On Android, notifee parses titles and bodies as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('\n', '<br>')
    : text;
}

export function buildNotifeeNotification(
  notification: DeviceNotification,
): Notification {
  const { id, channel, data } = notification;
  const body = escapeText(notification.body);

  return {
    id,
    title: escapeText(notification.title),
    body,
    data,
    android: {
      ...BASE_ANDROID_OPTIONS,
      channelId: channel,
      showTimestamp: true,
      // Wear OS receives a notification that is neither local-only nor ongoing.
      localOnly: false,
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: { ...CHANNEL_OPTIONS[channel].ios, threadId: channel },
  };
}
