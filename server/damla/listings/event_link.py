"""A listing can recruit the volunteers of one of its organisation's events."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from damla.core.errors import FieldReason, InvalidFieldError
from damla.events.models import Event, EventStatus
from damla.events.registrations import release_volunteers
from damla.listings.errors import ListingEventLockedError
from damla.listings.models import Application, ApplicationStatus, Listing, ListingStatus
from damla.listings.rules import SLOT_HOLDING_STATUSES
from damla.notifications.service import publish_change
from damla.organisations.members import list_member_ids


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
    _update_linked_applications(
        session,
        event,
        user_id,
        Application.status == ApplicationStatus.ACCEPTED,
        {
            "status": ApplicationStatus.COMPLETED,
            "completed_at": now,
            "is_completed_by_checkin": True,
        },
    )


def reopen_linked_applications(session: Session, event: Event, user_id: UUID) -> None:
    """Reverse `complete_linked_applications`. The organisation's own completions stay."""
    _update_linked_applications(
        session,
        event,
        user_id,
        Application.is_completed_by_checkin.is_(True),
        {
            "status": ApplicationStatus.ACCEPTED,
            "completed_at": None,
            "is_completed_by_checkin": False,
        },
    )


def _update_linked_applications(
    session: Session,
    event: Event,
    user_id: UUID,
    condition: ColumnElement[bool],
    values: dict[str, object],
) -> None:
    """The caller holds a lock on `event`, which excludes every decision on its listings."""
    listing_ids = select(Listing.id).where(
        Listing.event_id == event.id, Listing.status != ListingStatus.CANCELLED
    )
    changed_listing_ids = session.scalars(
        update(Application)
        .where(Application.user_id == user_id, Application.listing_id.in_(listing_ids), condition)
        .values(values)
        .returning(Application.listing_id)
    ).all()
    if changed_listing_ids:
        user_ids = [user_id, *list_member_ids(session, event.organisation_id)]
        publish_change(session, user_ids, ["listings", "applications"])
