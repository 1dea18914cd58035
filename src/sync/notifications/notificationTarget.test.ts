import { createNotification } from '../../../dev/testing/routes/notifications';
import { getNotificationTarget } from './notificationTarget';

test.each([
  ['application_accepted', 'listing', 'listing'],
  ['badge_earned', 'badge', 'badge'],
  ['blood_request_created', 'blood_request', 'blood-request'],
  ['certificate_revoked', 'certificate', 'certificate'],
  ['checkin_requested', 'event', 'staff-checkin'],
  ['donation_confirmed', 'donation', 'donation'],
  ['organisation_verified', 'organisation', 'organisation'],
  ['waitlist_promoted', 'event', 'event'],
])('%s of a %s opens %s', (type, itemType, expectedType) => {
  const notification = createNotification({ type, itemType });

  expect(getNotificationTarget(notification)).toEqual({
    type: expectedType,
    id: notification.itemId,
  });
});

test.each([
  ['application_received', 'listing'],
  ['listing_removed', 'listing'],
  ['payout_sent', 'payout'],
])('%s opens no item', (type, itemType) => {
  expect(
    getNotificationTarget(createNotification({ type, itemType })),
  ).toBeNull();
});
