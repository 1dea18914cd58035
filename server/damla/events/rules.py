"""Rules that need no database."""

from datetime import datetime, timedelta
from enum import StrEnum

from damla.core.errors import ConflictError
from damla.events.errors import (
    AlreadyCheckedInError,
    EventCancelledError,
    EventClosedError,
    EventEndedError,
)
from damla.events.models import Event, EventStatus, Registration, RegistrationStatus

CHECKIN_OPENS_BEFORE_START = timedelta(hours=2)
ACTIVE_STATUSES = (RegistrationStatus.REGISTERED, RegistrationStatus.WAITLISTED)


class RegistrationRefusal(StrEnum):
    """Why an event takes no registration. Each value is also the error code of the attempt."""

    CANCELLED = "event_cancelled"
    ENDED = "event_ended"
    CLOSED = "event_closed"


ERRORS_BY_REFUSAL: dict[RegistrationRefusal, type[ConflictError]] = {
    RegistrationRefusal.CANCELLED: EventCancelledError,
    RegistrationRefusal.ENDED: EventEndedError,
    RegistrationRefusal.CLOSED: EventClosedError,
}


def get_registration_refusal(event: Event, now: datetime) -> RegistrationRefusal | None:
    if event.status is EventStatus.CANCELLED:
        return RegistrationRefusal.CANCELLED
    if event.end_at <= now:
        return RegistrationRefusal.ENDED
    if event.status is EventStatus.CLOSED:
        return RegistrationRefusal.CLOSED
    return None


def validate_takes_registrations(event: Event, now: datetime) -> None:
    if refusal := get_registration_refusal(event, now):
        raise ERRORS_BY_REFUSAL[refusal](f"Event {event.id} takes no registration: {refusal}")


def validate_not_cancelled(event: Event) -> None:
    if event.status is EventStatus.CANCELLED:
        raise EventCancelledError(f"Event {event.id} is cancelled")


def validate_not_checked_in(registration: Registration) -> None:
    if registration.checked_in_at is not None:
        raise AlreadyCheckedInError(
            f"Registration {registration.id} was checked in at {registration.checked_in_at}"
        )
