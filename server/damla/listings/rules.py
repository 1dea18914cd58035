"""Rules that need no database."""

from datetime import datetime
from enum import StrEnum

from damla.core.errors import ConflictError
from damla.listings.errors import (
    InvalidApplicationTransitionError,
    ListingCancelledError,
    ListingClosedError,
    ListingEndedError,
    ListingFullError,
)
from damla.listings.models import ApplicationStatus, Listing, ListingStatus


class ApplyRefusal(StrEnum):
    """Why a listing takes no application. Each value is also the error code of the attempt."""

    CANCELLED = "listing_cancelled"
    ENDED = "listing_ended"
    CLOSED = "listing_closed"
    FULL = "listing_full"


ERRORS_BY_REFUSAL: dict[ApplyRefusal, type[ConflictError]] = {
    ApplyRefusal.CANCELLED: ListingCancelledError,
    ApplyRefusal.ENDED: ListingEndedError,
    ApplyRefusal.CLOSED: ListingClosedError,
    ApplyRefusal.FULL: ListingFullError,
}

ALLOWED_TRANSITIONS: dict[ApplicationStatus, set[ApplicationStatus]] = {
    ApplicationStatus.PENDING: {
        ApplicationStatus.ACCEPTED,
        ApplicationStatus.REJECTED,
        ApplicationStatus.WITHDRAWN,
    },
    ApplicationStatus.ACCEPTED: {
        ApplicationStatus.COMPLETED,
        ApplicationStatus.REJECTED,
        ApplicationStatus.WITHDRAWN,
    },
    ApplicationStatus.WITHDRAWN: {ApplicationStatus.PENDING},
    ApplicationStatus.REJECTED: set(),
    ApplicationStatus.COMPLETED: set(),
}

ACTIVE_STATUSES = (ApplicationStatus.PENDING, ApplicationStatus.ACCEPTED)
SLOT_HOLDING_STATUSES = (ApplicationStatus.ACCEPTED, ApplicationStatus.COMPLETED)


def get_apply_refusal(
    status: ListingStatus, end_at: datetime, free_slot_count: int, now: datetime
) -> ApplyRefusal | None:
    if status is ListingStatus.CANCELLED:
        return ApplyRefusal.CANCELLED
    if end_at <= now:
        return ApplyRefusal.ENDED
    if status is ListingStatus.CLOSED:
        return ApplyRefusal.CLOSED
    if free_slot_count == 0:
        return ApplyRefusal.FULL
    return None


def validate_takes_applications(listing: Listing, now: datetime) -> None:
    refusal = get_apply_refusal(listing.status, listing.end_at, listing.slots - listing.filled, now)
    if refusal is not None:
        raise ERRORS_BY_REFUSAL[refusal](f"Listing {listing.id} takes no application: {refusal}")


def validate_not_cancelled(listing: Listing) -> None:
    if listing.status is ListingStatus.CANCELLED:
        raise ListingCancelledError(f"Listing {listing.id} is cancelled")


def validate_transition(old_status: ApplicationStatus, new_status: ApplicationStatus) -> None:
    if new_status not in ALLOWED_TRANSITIONS[old_status]:
        raise InvalidApplicationTransitionError(
            f"Application status cannot change from {old_status} to {new_status}"
        )
