from enum import StrEnum, auto


class NotificationItemType(StrEnum):
    """The kind of row that a notification's `item_id` identifies, and that a tap opens."""

    LISTING = auto()
    EVENT = auto()
    CERTIFICATE = auto()
    BLOOD_REQUEST = auto()
    DONATION = auto()
    PAYOUT = auto()
    BADGE = auto()
    ORGANISATION = auto()
    GRANT = auto()


class NotificationType(StrEnum):
    APPLICATION_RECEIVED = auto()
    APPLICATION_ACCEPTED = auto()
    APPLICATION_REJECTED = auto()
    APPLICATION_WITHDRAWN = auto()
    APPLICATION_COMPLETED = auto()
    LISTING_CHANGED = auto()
    LISTING_CANCELLED = auto()
    LISTING_REMOVED = auto()
    LISTING_ANNOUNCEMENT = auto()

    EVENT_CHANGED = auto()
    EVENT_CANCELLED = auto()
    EVENT_REMOVED = auto()
    EVENT_REMINDER = auto()
    EVENT_ANNOUNCEMENT = auto()
    EVENT_STAFF_ASSIGNED = auto()
    WAITLIST_PROMOTED = auto()
    CHECKIN_REQUESTED = auto()
    CHECKIN_CONFIRMED = auto()
    CHECKIN_DECLINED = auto()
    CHECKIN_UNDONE = auto()

    CERTIFICATE_REVOKED = auto()

    BLOOD_REQUEST_CREATED = auto()
    BLOOD_REQUEST_CHANGED = auto()
    BLOOD_REQUEST_FULFILLED = auto()
    BLOOD_REQUEST_CANCELLED = auto()
    BLOOD_REQUEST_EXPIRED = auto()
    BLOOD_REQUEST_REMOVED = auto()
    BLOOD_RESPONSE_RECEIVED = auto()
    BLOOD_RESPONSE_WITHDRAWN = auto()

    DONATION_CONFIRMED = auto()
    DONATION_ADJUSTED = auto()
    DONATION_REJECTED = auto()
    DONATION_PAID_OUT = auto()
    PAYOUT_SENT = auto()
    PAYOUT_RECEIVED = auto()

    BADGE_EARNED = auto()

    ORGANISATION_VERIFIED = auto()
    ORGANISATION_UNVERIFIED = auto()
    ORGANISATION_OWNERSHIP_TRANSFERRED = auto()

    GRANT_DEADLINE_REMINDER = auto()


ITEM_TYPES_BY_PREFIX = {
    "application": NotificationItemType.LISTING,
    "listing": NotificationItemType.LISTING,
    "event": NotificationItemType.EVENT,
    "waitlist": NotificationItemType.EVENT,
    "checkin": NotificationItemType.EVENT,
    "certificate": NotificationItemType.CERTIFICATE,
    "blood": NotificationItemType.BLOOD_REQUEST,
    "donation": NotificationItemType.DONATION,
    "payout": NotificationItemType.PAYOUT,
    "badge": NotificationItemType.BADGE,
    "organisation": NotificationItemType.ORGANISATION,
    "grant": NotificationItemType.GRANT,
}


def get_item_type(notification_type: NotificationType) -> NotificationItemType:
    """Look up the item type by the first word of `notification_type`."""
    return ITEM_TYPES_BY_PREFIX[notification_type.partition("_")[0]]
