"""Rules that need no database."""

from datetime import datetime, timedelta

from damla.checkin.errors import CheckinUndoneError, NotRegisteredError, OutsideCheckinWindowError
from damla.events.models import CheckinMethod, Event, Registration, RegistrationStatus
from damla.events.rules import (
    CHECKIN_OPENS_BEFORE_START,
    validate_not_cancelled,
    validate_not_checked_in,
)

# For this long after the end, staff can upload scans and confirm attendees by hand.
CORRECTION_PERIOD = timedelta(days=7)


def get_checkin_time(event: Event, method: CheckinMethod, acted_at: datetime) -> datetime:
    """Staff can confirm someone by hand after the event, which dates the check-in to its end."""
    return min(acted_at, event.end_at) if method is CheckinMethod.MANUAL else acted_at


def validate_checkin(
    registration: Registration, event: Event, arrived_at: datetime, now: datetime
) -> None:
    """Check, in this order: registration, already checked in, window."""
    if registration.status is not RegistrationStatus.REGISTERED:
        raise NotRegisteredError(f"Registration {registration.id} is {registration.status}")
    validate_not_checked_in(registration)
    validate_not_cancelled(event)
    opens_at = event.start_at - CHECKIN_OPENS_BEFORE_START
    if not opens_at <= arrived_at <= event.end_at:
        raise OutsideCheckinWindowError(
            f"{arrived_at} is not between {opens_at} and {event.end_at}"
        )
    if now > event.end_at + CORRECTION_PERIOD:
        raise OutsideCheckinWindowError(f"Event {event.id} ended over {CORRECTION_PERIOD} ago")


def validate_scanned_after_undo(registration: Registration, scanned_at: datetime) -> None:
    undone_at = registration.checkin_undone_at
    if undone_at is not None and scanned_at < undone_at:
        raise CheckinUndoneError(f"The scan at {scanned_at} precedes the undo at {undone_at}")
