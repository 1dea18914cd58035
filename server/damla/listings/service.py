"""What every change to a listing or to its applications needs."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from damla.core.errors import NotFoundError
from damla.events.locks import lock_events
from damla.events.models import Event
from damla.listings.models import Listing
from damla.notifications.service import publish_change
from damla.organisations.members import list_member_ids
from damla.organisations.models import Organisation

SELECT_PUBLISHED_LISTING = (
    select(Listing)
    .join(Organisation)
    .where(
        Listing.id == bindparam("listing_id"), Listing.removed_at.is_(None), Organisation.verified
    )
)


def get_published_listing(session: Session, listing_id: UUID) -> Listing:
    listing = session.scalar(SELECT_PUBLISHED_LISTING, {"listing_id": listing_id})
    if listing is None:
        raise NotFoundError(f"No published listing has id {listing_id}")
    return listing


def lock_listing(session: Session, listing: Listing, new_event_id: UUID | None = None) -> None:
    """Lock and re-read `listing`. Every change to it or to its applications starts with this.

    The lock prevents two acceptances from taking the last slot, and two decisions on one
    application from both reading its old status. As in a check-in, events are locked first: the
    linked one, and `new_event_id` if the caller is about to link to it.
    """
    is_own_event = Event.organisation_id == listing.organisation_id
    while True:
        with session.begin_nested() as savepoint:
            linked_event_id = listing.event_id
            lock_events(session, is_own_event & Event.id.in_([linked_event_id, new_event_id]))
            session.refresh(listing, with_for_update={"key_share": True})
            if listing.event_id == linked_event_id:
                return
            # Another transaction changed the link. Release the locks, to retake them in order.
            savepoint.rollback()


def publish_listing_change(
    session: Session, listing: Listing, applicant_ids: Collection[UUID]
) -> None:
    """Refresh the open screens of `applicant_ids` and of the organisation's members."""
    user_ids = [*applicant_ids, *list_member_ids(session, listing.organisation_id)]
    publish_change(session, user_ids, ["listings", "applications"], listing.id)
