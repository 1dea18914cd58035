import type {
  NotificationResponse,
  NotificationType,
} from '../../api/generated';
import { type ItemReference, itemReferenceSchema } from '../parseLink';

/** Staff act on these in the web panel. */
const PANEL_TYPES: NotificationType[] = [
  'application_received',
  'application_withdrawn',
  'grant_deadline_reminder',
  'organisation_ownership_transferred',
  'organisation_unverified',
  'payout_received',
  'payout_sent',
];

const REMOVAL_TYPES: NotificationType[] = [
  'blood_request_removed',
  'event_removed',
  'listing_removed',
];

export function isPanelNotification({ type }: NotificationResponse): boolean {
  return PANEL_TYPES.includes(type);
}

/** Return the item that `notification` opens, or null if the app cannot display it. */
export function getNotificationTarget(
  notification: NotificationResponse,
): ItemReference | null {
  if (
    isPanelNotification(notification) ||
    REMOVAL_TYPES.includes(notification.type)
  ) {
    return null;
  }
  if (notification.type === 'checkin_requested') {
    return { type: 'staff-checkin', id: notification.itemId };
  }
  const { data: item } = itemReferenceSchema.safeParse({
    // The app's item types are spelled as in links.
    type: notification.itemType.replaceAll('_', '-'),
    id: notification.itemId,
  });
  return item ?? null;
}
