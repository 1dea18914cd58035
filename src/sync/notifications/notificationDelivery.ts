import { focusManager, noop } from '@tanstack/react-query';
import {
  listUnreadNotifications,
  type NotificationResponse,
  type PushMessage,
} from '../../api/generated';
import type { Cleanup } from '../../auth/sessionTasks';
import type { UserStorage } from '../../auth/userStorage';
import type { AppRuntime } from '../../runtime';
import { createMutex } from '../../utils/mutex';
import { itemReferenceSchema } from '../parseLink';
import {
  loadHistory,
  recordDisplay,
  saveHistory,
  wasDisplayed,
} from './displayHistory';
import { displayNotification } from './displayNotification';

/** Displays each of the signed-in user's notifications once, however often it arrives. */
export interface NotificationDelivery {
  start(runtime: AppRuntime, storage: UserStorage): Promise<Cleanup>;
  /** Display the unread notifications that the socket missed. Never rejects. */
  catchUp(): Promise<void>;
}

async function openReceiver(runtime: AppRuntime, storage: UserStorage) {
  const history = await loadHistory(storage);
  // The socket and a catch-up can deliver the same notification at once.
  const runExclusive = createMutex();
  let isOpen = true;

  async function displayOnce(
    notification: NotificationResponse,
  ): Promise<void> {
    if (!isOpen || wasDisplayed(history, notification)) {
      return;
    }
    // The open app celebrates a badge with its own card.
    if (notification.type !== 'badge_earned' || !focusManager.isFocused()) {
      await displayNotification(runtime, notification, history);
    }
    recordDisplay(history, notification);
    await saveHistory(storage, history);
  }

  function receive(notification: NotificationResponse): Promise<void> {
    return runExclusive(() => displayOnce(notification)).catch(error =>
      console.error(
        `Displaying notification ${notification.id} failed.`,
        error,
      ),
    );
  }

  async function receiveUnread(): Promise<void> {
    const { data } = await listUnreadNotifications();
    const missedItems = data.items.filter(
      item => Date.parse(item.createdAt) >= history.startTime,
    );
    // The first item matters most, and the notification displayed last is on top.
    await Promise.all(missedItems.reverse().map(receive));
  }

  function close(): Promise<void> {
    isOpen = false;
    return runExclusive(runtime.services.notifications.cancelAll);
  }

  return { receive, receiveUnread, close };
}

function openPressedItem({ incomingLinks }: AppRuntime, data: unknown): void {
  const { data: item } = itemReferenceSchema.safeParse(data);
  if (item) {
    incomingLinks.openItem(item.type, item.id);
  }
}

export function createNotificationDelivery(): NotificationDelivery {
  let receiver: Awaited<ReturnType<typeof openReceiver>> | null = null;

  async function catchUp(): Promise<void> {
    // After a failure, the next reconnection, foreground or background fetch tries again.
    await receiver?.receiveUnread().catch(noop);
  }

  function handleMessage(message: PushMessage): void {
    if (message.type === 'ready') {
      catchUp();
    } else if ('id' in message) {
      receiver?.receive(message);
    }
  }

  async function start(
    runtime: AppRuntime,
    storage: UserStorage,
  ): Promise<Cleanup> {
    receiver = await openReceiver(runtime, storage);
    const unsubscribeFunctions = [
      runtime.pushGateway.onReceive(handleMessage),
      focusManager.subscribe(isFocused => isFocused && catchUp()),
      runtime.services.notifications.subscribeToPresses(data =>
        openPressedItem(runtime, data),
      ),
    ];
    // The socket's first `ready` message may have arrived while the history was loading.
    catchUp();

    return async () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      await receiver?.close();
      receiver = null;
    };
  }

  return { start, catchUp };
}
