"""A listing can recruit the volunteers of one of its organisation's events."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, contains_eager

from damla.core.errors import FieldReason, InvalidFieldError
from damla.events.models import Event, EventStatus
from damla.events.registrations import release_volunteers
from damla.listings.errors import ListingEventLockedError
from damla.listings.models import Application, ApplicationStatus, Listing, ListingStatus
from damla.listings.rules import SLOT_HOLDING_STATUSES
from damla.notifications.service import publish_change
from damla.organisations.members import list_member_ids

# Built once, because every check-in runs it.
LOCK_LINKED_APPLICATIONS = (
    select(Application)
    .join(Listing)
    .where(Application.user_id == bindparam("user_id"), Listing.event_id == bindparam("event_id"))
    .options(contains_eager(Application.listing))
    .with_for_update(of=Application, key_share=True)
    .execution_options(populate_existing=True)
)


def link_listing_to_event(session: Session, listing: Listing, event_id: UUID | None) -> None:
    """Set or clear the link, which is fixed while any volunteer is accepted."""
    if event_id == listing.event_id:
        return
    if listing.filled:
        raise ListingEventLockedError(f"Listing {listing.id} has {listing.filled} filled slots")
    event = session.scalar(
        select(Event).where(
            Event.id == event_id,
            Event.organisation_id == listing.organisation_id,
            Event.status != EventStatus.CANCELLED,
        )
    )
    if event_id is not None and event is None:
        raise InvalidFieldError(
            "eventId", FieldReason.NOT_FOUND, f"The organisation has no event with id {event_id}"
        )
    listing.event = event


def release_linked_registrations(
    session: Session, listing: Listing, user_ids: Collection[UUID], now: datetime
) -> None:
    """Release the registrations of `user_ids`, unless another listing of the event admits them."""
    if listing.event is None:
        return
    admitted_ids = session.scalars(
        select(Application.user_id)
        .join(Listing)
        .where(
            Listing.event_id == listing.event_id,
            Listing.status != ListingStatus.CANCELLED,
            Application.status.in_(SLOT_HOLDING_STATUSES),
        )
    )
    release_volunteers(session, listing.event, set(user_ids).difference(admitted_ids), now)


def complete_linked_applications(
    session: Session, event: Event, user_id: UUID, now: datetime
) -> None:
    """Complete the user's accepted applications on check-in, which itself grants the award."""
    for application in _lock_linked_applications(session, event, user_id):
        is_cancelled = application.listing.status is ListingStatus.CANCELLED
        if application.status is ApplicationStatus.ACCEPTED and not is_cancelled:
            application.status = ApplicationStatus.COMPLETED
            application.completed_at = now
            application.is_completed_by_checkin = True
            _publish_application_change(session, event, user_id)


def reopen_linked_applications(session: Session, event: Event, user_id: UUID) -> None:
    """Reverse `complete_linked_applications`. The organisation's own completions stay."""
    for application in _lock_linked_applications(session, event, user_id):
        if application.is_completed_by_checkin:
            application.status = ApplicationStatus.ACCEPTED
            application.completed_at = None
            application.is_completed_by_checkin = False
            _publish_application_change(session, event, user_id)


def _lock_linked_applications(
    session: Session, event: Event, user_id: UUID
) -> Sequence[Application]:
    """The caller holds a lock on `event`, which excludes every decision on its listings."""
    parameters = {"event_id": event.id, "user_id": user_id}
    return session.scalars(LOCK_LINKED_APPLICATIONS, parameters).all()


def _publish_application_change(session: Session, event: Event, user_id: UUID) -> None:
    user_ids = [user_id, *list_member_ids(session, event.organisation_id)]
    publish_change(session, user_ids, ["listings", "applications"])
