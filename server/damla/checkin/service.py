"""Checking in. The registration's row lock makes concurrent attempts succeed exactly once."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, joinedload, undefer

from damla.checkin.awards import reward_checkins
from damla.checkin.errors import NotRegisteredError
from damla.checkin.nonces import consume_nonce
from damla.checkin.rules import validate_checkin, validate_scanned_after_undo
from damla.checkin.schemas import CheckinCreate, CheckinResponse
from damla.checkin.tokens import decode_token
from damla.cities.models import City
from damla.core.settings import Settings
from damla.events.locks import acquire_shared_event_lock
from damla.events.models import CheckinMethod, Event, Registration
from damla.events.queries import fetch_registration
from damla.notifications.service import publish_change
from damla.organisations.models import Organisation

LOCK_REGISTRATIONS = (
    select(Registration)
    # A fixed lock order keeps two batches from deadlocking.
    .order_by(Registration.user_id)
    .with_for_update(key_share=True, of=Registration)
    .execution_options(populate_existing=True)
)
LOCK_USER_REGISTRATION = LOCK_REGISTRATIONS.filter_by(
    event_id=bindparam("event_id"), user_id=bindparam("user_id")
).options(
    joinedload(Registration.event).options(
        joinedload(Event.organisation).load_only(Organisation.name, Organisation.verified),
        joinedload(Event.city).load_only(City.time_zone),
        undefer(Event.staff_user_ids),
    )
)


def check_in_with_token(
    session: Session, settings: Settings, user_id: UUID, body: CheckinCreate, now: datetime
) -> CheckinResponse:
    token = decode_token(body.payload, settings, now)
    acquire_shared_event_lock(session, token.event_id)
    registration = session.scalar(
        LOCK_USER_REGISTRATION, {"event_id": token.event_id, "user_id": user_id}
    )
    if registration is None:
        raise NotRegisteredError(f"User {user_id} has no registration for event {token.event_id}")
    event = registration.event
    validate_checkin(registration, event, arrived_at=now, now=now)
    validate_scanned_after_undo(registration, now - timedelta(seconds=body.scan_age_seconds))
    consume_nonce(session, token)

    mark_checked_in(registration, body.method, now)
    awarded_user_ids = reward_checkins(session, event, [registration], now)
    awarded_points = event.points if user_id in awarded_user_ids else 0
    publish_checkin_change(session, event, [user_id])
    response = fetch_registration(session, settings, registration)
    return CheckinResponse(**dict(response), awarded_points=awarded_points)


def mark_checked_in(
    registration: Registration, method: CheckinMethod, checked_in_at: datetime
) -> None:
    """Check in the locked and validated `registration`. Pass it to `reward_checkins` next."""
    registration.checked_in_at = checked_in_at
    registration.method = method
    registration.checkin_requested_at = None


def publish_checkin_change(session: Session, event: Event, attendee_ids: Collection[UUID]) -> None:
    """Staff get only the `attendees` tag, so an arrival costs each of them one small delta."""
    if attendee_ids:
        publish_change(session, attendee_ids, ["events", "registrations"], event.id)
        publish_change(session, event.staff_user_ids, ["attendees"], event.id)
