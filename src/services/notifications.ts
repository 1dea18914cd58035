import type { PermissionService } from './permissions';

/** `urgent` interrupts with a sound, `updates` is ordinary, and `otherCities` is silent. */
export type NotificationChannel = 'urgent' | 'updates' | 'otherCities';

export interface DeviceNotification {
  /** Displaying an id again replaces the earlier notification. */
  id: string;
  channel: NotificationChannel;
  /** The channel's translated name in Android's settings. */
  channelName: string;
  title: string;
  body: string;
  /** Passed to the press listener. */
  data: Record<string, string>;
}

export interface NotificationsService extends PermissionService {
  /** Does nothing without the permission. */
  display(notification: DeviceNotification): Promise<void>;
  /** False once the user has pressed or dismissed it. */
  isDisplayed(id: string): Promise<boolean>;
  cancel(id: string): Promise<void>;
  /** Removes displayed and scheduled notifications. */
  cancelAll(): Promise<void>;
  /**
   * Reports the `data` of each pressed notification, including the one that
   * launched the app. Returns the function that unsubscribes.
   */
  subscribeToPresses(listener: (data: unknown) => void): () => void;
}
