import type { Language, TextDirection } from '@damla/common/languages';
import type { DeviceNotification } from './notifications';

export interface Countdown extends Omit<DeviceNotification, 'channel'> {
  /** In epoch milliseconds. */
  startAt: number;
  /** Replaces the timer at `startAt`. */
  startedLabel: string;
  url: string;
  language: Language;
  direction: TextDirection;
}

export interface CountdownService {
  /** How long the system keeps a countdown on screen. */
  maxDurationMs: number;
  /** False while the system's settings forbid it. */
  isEnabled(): Promise<boolean>;
  /**
   * Starts or updates `countdown`, and cancels the reminder with its id.
   * iOS rejects a start, but not an update, in the background.
   */
  display(countdown: Countdown): Promise<void>;
  /** `timestamp` is in epoch milliseconds. */
  scheduleReminder(
    reminder: DeviceNotification,
    timestamp: number,
  ): Promise<void>;
  /** Removes the countdown and the reminder that have `id`. */
  remove(id: string): Promise<void>;
}
