"""What every change to a listing or to its applications needs."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from damla.core.errors import NotFoundError
from damla.events.service import lock_event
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


def lock_listing(session: Session, listing: Listing) -> None:
    """Lock and re-read `listing`. Every change to it or to its applications starts with this.

    The lock prevents two acceptances from taking the last slot, and two decisions on one
    application from both reading its old status. A linked event is locked first, as in a check-in.
    """
    if listing.event is not None:
        lock_event(session, listing.event)
    session.flush()
    session.refresh(listing, with_for_update={"key_share": True})


def publish_listing_change(
    session: Session, listing: Listing, applicant_ids: Collection[UUID]
) -> None:
    """Refresh the open screens of `applicant_ids` and of the organisation's members."""
    user_ids = [*applicant_ids, *list_member_ids(session, listing.organisation_id)]
    publish_change(session, user_ids, ["listings", "applications"], listing.id)
