"""Check-in by hand, and an attendee's request for it."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.checkin.awards import reward_checkins
from damla.checkin.errors import UnknownTicketError
from damla.checkin.rules import get_checkin_time, validate_checkin
from damla.checkin.service import mark_checked_in, publish_checkin_change
from damla.core.rate_limits import RateLimit, enforce_rate_limit
from damla.events.locks import share_lock_event
from damla.events.models import CheckinMethod, Registration
from damla.notifications.types import NotificationType
from damla.opportunities.notifications import notify_about_opportunity

# Each request notifies all staff, and can be repeated after they decline it.
REQUESTS_PER_REGISTRATION = RateLimit("checkin_requests", max_count=3, window=timedelta(days=1))


def check_in_manually(session: Session, registration: Registration, now: datetime) -> None:
    """Check in the locked `registration`."""
    event = registration.event
    checked_in_at = get_checkin_time(event, CheckinMethod.MANUAL, now)
    validate_checkin(registration, event, checked_in_at, now)
    mark_checked_in(registration, CheckinMethod.MANUAL, checked_in_at)
    reward_checkins(session, event, [registration], now)
    notify_attendee(session, registration, NotificationType.CHECKIN_CONFIRMED, now)


def request_confirmation(
    session: Session, user_id: UUID, ticket_code: str, now: datetime
) -> Registration:
    """Ask staff to confirm, since a ticket code proves no presence. A retry changes nothing."""
    registration = session.scalar(
        select(Registration).filter_by(user_id=user_id, ticket_code=ticket_code)
    )
    if registration is None:
        raise UnknownTicketError(f"ticketCode matches no registration of user {user_id}")
    event = share_lock_event(session, registration.event_id)
    session.refresh(registration, with_for_update={"key_share": True})
    validate_checkin(registration, event, get_checkin_time(event, CheckinMethod.MANUAL, now), now)
    if registration.checkin_requested_at is None:
        enforce_rate_limit(session, REQUESTS_PER_REGISTRATION, str(registration.id), now)
        registration.checkin_requested_at = now
        notify_about_opportunity(
            session, event, event.staff_user_ids, NotificationType.CHECKIN_REQUESTED, now
        )
        publish_checkin_change(session, event, [user_id])
    return registration


def decline_confirmation(session: Session, registration: Registration, now: datetime) -> None:
    if registration.checkin_requested_at is not None:
        registration.checkin_requested_at = None
        notify_attendee(session, registration, NotificationType.CHECKIN_DECLINED, now)


def notify_attendee(
    session: Session, registration: Registration, notification_type: NotificationType, now: datetime
) -> None:
    notify_about_opportunity(
        session, registration.event, [registration.user_id], notification_type, now
    )
    publish_checkin_change(session, registration.event, [registration.user_id])
