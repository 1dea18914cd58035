"""Seats and the waitlist. Every change happens under the event's lock."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, literal_column, select
from sqlalchemy.orm import Session

from damla.events.errors import AlreadyCheckedInError
from damla.events.models import Event, EventStatus, Registration, RegistrationStatus
from damla.events.rules import validate_not_cancelled, validate_takes_registrations
from damla.events.service import (
    list_attendee_ids,
    lock_event,
    lock_published_event,
    publish_event_change,
)
from damla.notifications.types import NotificationType
from damla.opportunities.notifications import notify_about_opportunity

SELECT_REGISTRATION = (
    select(Registration)
    .filter_by(event_id=bindparam("event_id"), user_id=bindparam("user_id"))
    .execution_options(populate_existing=True)
)


def register_for_event(
    session: Session, event_id: UUID, user_id: UUID, now: datetime
) -> Registration:
    """Take a seat, or join the waitlist if none is free. A retry changes nothing."""
    event = lock_published_event(session, event_id)
    registration = _get_or_build_registration(session, event, user_id)
    if registration.status is not RegistrationStatus.CANCELLED:
        return registration
    validate_takes_registrations(event, now)

    _activate_registration(session, event, registration, now)
    publish_event_change(session, event, [user_id])
    return registration


def cancel_registration(session: Session, registration: Registration, now: datetime) -> None:
    event = registration.event
    lock_event(session, event)
    session.refresh(registration, with_for_update=True)
    if registration.checked_in_at is not None:
        raise AlreadyCheckedInError(
            f"Registration {registration.id} was checked in at {registration.checked_in_at}"
        )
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
        _assign_seat(event, registration)
    user_ids = [registration.user_id for registration in registrations]
    notify_about_opportunity(session, event, user_ids, NotificationType.WAITLIST_PROMOTED, now)


def register_volunteers(
    session: Session, event: Event, user_ids: Collection[UUID], now: datetime
) -> None:
    """Register `user_ids` outside the locked `event`'s capacity. Who has a seat keeps it."""
    validate_not_cancelled(event)
    for user_id in user_ids:
        registration = _get_or_build_registration(session, event, user_id)
        registration.is_volunteer = True
        if registration.status is not RegistrationStatus.REGISTERED:
            _activate_registration(session, event, registration, now)
    publish_event_change(session, event, user_ids)


def release_volunteers(
    session: Session, event: Event, user_ids: Collection[UUID], now: datetime
) -> None:
    """Reverse `register_volunteers`. Who has a seat or has checked in stays registered."""
    for user_id in user_ids:
        registration = _get_or_build_registration(session, event, user_id)
        registration.is_volunteer = False
        is_registered = registration.status is RegistrationStatus.REGISTERED
        if is_registered and not registration.holds_seat and registration.checked_in_at is None:
            release_registration(session, event, registration, now)


def _get_or_build_registration(session: Session, event: Event, user_id: UUID) -> Registration:
    """A user who never registered gets an unsaved registration, equivalent to a cancelled one."""
    keys = {"event_id": event.id, "user_id": user_id}
    registration = session.scalar(SELECT_REGISTRATION, keys)
    return registration or Registration(**keys, status=RegistrationStatus.CANCELLED)


def _activate_registration(
    session: Session, event: Event, registration: Registration, now: datetime
) -> None:
    if registration.is_volunteer:
        registration.status = RegistrationStatus.REGISTERED
    elif event.free_seat_count > 0:
        _assign_seat(event, registration)
    else:
        registration.status = RegistrationStatus.WAITLISTED
    registration.sequence_number = literal_column("DEFAULT")
    registration.created_at = now
    session.add(registration)
    session.flush()


def _assign_seat(event: Event, registration: Registration) -> None:
    event.taken_seat_count += 1
    registration.holds_seat = True
    registration.status = RegistrationStatus.REGISTERED
