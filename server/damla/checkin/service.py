"""Checking in. The registration's row lock makes concurrent attempts succeed exactly once."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, joinedload

from damla.certificates.models import CertificateSourceType
from damla.checkin.errors import NotRegisteredError
from damla.checkin.nonces import consume_nonce
from damla.checkin.rules import validate_checkin, validate_scanned_after_undo
from damla.checkin.schemas import CheckinCreate, CheckinResponse
from damla.checkin.tokens import decode_token
from damla.core.errors import NotFoundError
from damla.core.settings import Settings
from damla.events.access import list_staff_user_ids
from damla.events.models import CheckinMethod, Event, Registration
from damla.events.queries import fetch_registration
from damla.impact.models import ActivityType
from damla.listings.event_link import complete_linked_applications
from damla.notifications.service import publish_change
from damla.opportunities.awards import AwardSource, grant_award

LOCK_REGISTRATIONS = (
    select(Registration)
    # Each award locks its user's totals; a fixed order keeps two batches from deadlocking.
    .order_by(Registration.user_id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
LOCK_USER_REGISTRATION = LOCK_REGISTRATIONS.filter_by(
    event_id=bindparam("event_id"), user_id=bindparam("user_id")
)
SHARE_LOCK_EVENT = (
    select(Event)
    .filter_by(id=bindparam("event_id"))
    .options(joinedload(Event.organisation), joinedload(Event.city))
    .with_for_update(read=True, of=Event)
    .execution_options(populate_existing=True)
)


def check_in_with_token(
    session: Session, settings: Settings, user_id: UUID, body: CheckinCreate, now: datetime
) -> CheckinResponse:
    token = decode_token(body.payload, settings, now)
    event = share_lock_event(session, token.event_id)
    registration = session.scalar(
        LOCK_USER_REGISTRATION, {"event_id": event.id, "user_id": user_id}
    )
    if registration is None:
        raise NotRegisteredError(f"User {user_id} has no registration for event {event.id}")
    validate_checkin(registration, event, arrived_at=now, now=now)
    validate_scanned_after_undo(registration, now - timedelta(seconds=body.scan_age_seconds))
    consume_nonce(session, token)

    awarded_points = record_checkin(session, event, registration, body.method, now)
    publish_checkin_change(session, event, [user_id])
    response = fetch_registration(session, settings, registration)
    return CheckinResponse(**dict(response), awarded_points=awarded_points)


def share_lock_event(session: Session, event_id: UUID) -> Event:
    """Exclude a cancellation or a listing decision, but no other check-in. Take this lock first."""
    event = session.scalar(SHARE_LOCK_EVENT, {"event_id": event_id})
    if event is None:
        raise NotFoundError(f"No event has id {event_id}")
    return event


def record_checkin(
    session: Session,
    event: Event,
    registration: Registration,
    method: CheckinMethod,
    checked_in_at: datetime,
) -> int:
    """Check in the locked and validated `registration`, and return the points that it earned."""
    registration.checked_in_at = checked_in_at
    registration.method = method
    registration.checkin_requested_at = None
    complete_linked_applications(session, event, registration.user_id, checked_in_at)
    source = AwardSource(ActivityType.CHECK_IN, CertificateSourceType.EVENT, event.id)
    is_awarded = grant_award(session, event, registration.user, source, checked_in_at)
    return event.points if is_awarded else 0


def publish_checkin_change(session: Session, event: Event, attendee_ids: Collection[UUID]) -> None:
    """Staff get only the `attendees` tag, so an arrival costs each of them one small delta."""
    if attendee_ids:
        publish_change(session, attendee_ids, ["events", "registrations"], event.id)
        publish_change(session, list_staff_user_ids(session, event), ["attendees"], event.id)
