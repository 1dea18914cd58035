import { createNotification } from '../../../dev/testing/routes/notifications';
import {
  MAX_HISTORY_LENGTH,
  recordDisplay,
  wasDisplayed,
} from './displayHistory';

function createNotificationAtMinute(minute) {
  return createNotification({
    createdAt: new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString(),
  });
}

function createOverflowedHistory() {
  const history = { startTime: 0, entries: [], collapsedCount: 0 };
  const notifications = Array.from(
    { length: MAX_HISTORY_LENGTH + 1 },
    (_, minute) => createNotificationAtMinute(minute),
  );
  notifications.forEach(notification => recordDisplay(history, notification));
  return { history, evictedNotification: notifications[0] };
}

test('an evicted notification still counts as displayed', () => {
  const { history, evictedNotification } = createOverflowedHistory();

  expect(history.entries).toHaveLength(MAX_HISTORY_LENGTH);
  expect(wasDisplayed(history, evictedNotification)).toBe(true);
});

test('a notification that arrives after newer ones is not taken for a duplicate', () => {
  const { history } = createOverflowedHistory();

  expect(wasDisplayed(history, createNotificationAtMinute(100))).toBe(false);
});
