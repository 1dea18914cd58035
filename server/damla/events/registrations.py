"""Seats and the waitlist. Every change happens under the event's lock."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import case, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.events.attendees import IS_REGISTERED
from damla.events.locks import lock_event
from damla.events.models import Event, EventStatus, Registration, RegistrationStatus
from damla.events.rules import validate_not_cancelled, validate_not_checked_in
from damla.events.service import list_attendee_ids, publish_event_change
from damla.notifications.types import NotificationType
from damla.opportunities.notifications import notify_about_opportunity

_NEW = insert(Registration).excluded
UPSERT_VOLUNTEER = (
    insert(Registration)
    .values(status=RegistrationStatus.REGISTERED, is_volunteer=True)
    .on_conflict_do_update(
        index_elements=[Registration.user_id, Registration.event_id],
        set_={
            "status": _NEW.status,
            "is_volunteer": True,
            "created_at": case((IS_REGISTERED, Registration.created_at), else_=_NEW.created_at),
            "updated_at": _NEW.updated_at,
        },
    )
)


def cancel_registration(session: Session, registration: Registration, now: datetime) -> None:
    event = registration.event
    lock_event(session, event)
    session.refresh(registration, with_for_update=True)
    validate_not_checked_in(registration)
    release_registration(session, event, registration, now)


def release_registration(
    session: Session, event: Event, registration: Registration, now: datetime
) -> None:
    """Cancel `registration` of the locked `event`, and pass its seat to the waitlist."""
    if registration.holds_seat:
        event.taken_seat_count -= 1
    registration.holds_seat = False
    registration.status = RegistrationStatus.CANCELLED
    registration.checkin_requested_at = None
    waitlisted_ids = list_attendee_ids(session, event, RegistrationStatus.WAITLISTED)
    promote_waitlisted(session, event, now)
    publish_event_change(session, event, [registration.user_id, *waitlisted_ids])


def promote_waitlisted(session: Session, event: Event, now: datetime) -> None:
    """Give each free seat of the locked `event` to the next waitlisted user, and notify them."""
    if event.status is EventStatus.CANCELLED or event.end_at <= now:
        return
    registrations = session.scalars(
        select(Registration)
        .filter_by(event_id=event.id, status=RegistrationStatus.WAITLISTED)
        .order_by(Registration.sequence_number)
        .limit(event.free_seat_count)
    ).all()
    for registration in registrations:
        registration.status = RegistrationStatus.REGISTERED
        registration.holds_seat = True
    event.taken_seat_count += len(registrations)
    user_ids = [registration.user_id for registration in registrations]
    notify_about_opportunity(session, event, user_ids, NotificationType.WAITLIST_PROMOTED, now)


def register_volunteers(
    session: Session, event: Event, user_ids: Collection[UUID], now: datetime
) -> None:
    """Register `user_ids` outside the locked `event`'s capacity. Who has a seat keeps it."""
    validate_not_cancelled(event)
    rows = [{"event_id": event.id, "user_id": user_id, "created_at": now} for user_id in user_ids]
    session.connection().execute(UPSERT_VOLUNTEER, rows)
    publish_event_change(session, event, user_ids)


def release_volunteers(session: Session, event: Event, user_ids: Collection[UUID]) -> None:
    """Reverse `register_volunteers`. Who has a seat or has checked in stays registered."""
    statement = update(Registration).where(
        Registration.event_id == event.id,
        Registration.user_id.in_(user_ids),
        Registration.is_volunteer,
    )
    session.execute(
        statement.filter_by(holds_seat=False, checked_in_at=None).values(
            status=RegistrationStatus.CANCELLED, checkin_requested_at=None
        )
    )
    session.execute(statement.values(is_volunteer=False))
    publish_event_change(session, event, user_ids)
