"""Creating, editing and cancelling listings."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.errors import FieldReason, InvalidFieldError
from damla.core.idempotency import find_previously_created
from damla.events.models import Event
from damla.listings.event_link import link_listing_to_event, release_linked_registrations
from damla.listings.models import Application, Listing, ListingStatus
from damla.listings.rules import ACTIVE_STATUSES, validate_not_cancelled
from damla.listings.schemas import ListingCreate, ListingUpdate
from damla.listings.service import lock_listing, publish_listing_change
from damla.notifications.types import NotificationType
from damla.opportunities.notifications import notify_about_opportunity
from damla.opportunities.service import build_opportunity_columns, replace_cover, update_opportunity
from damla.organisations.members import list_member_ids
from damla.organisations.models import Organisation


def create_listing(
    session: Session, organisation: Organisation, author: User, body: ListingCreate, now: datetime
) -> Listing:
    is_own_listing = Listing.organisation_id == organisation.id
    if existing := find_previously_created(session, Listing, body.id, is_own_listing):
        return existing

    listing = Listing(
        **build_opportunity_columns(session, author, body, now),
        organisation=organisation,
        skills=body.skills,
        slots=body.slots,
    )
    session.add(listing)
    session.flush()
    lock_listing(session, listing, body.event_id)
    link_listing_to_event(session, listing, body.event_id)
    publish_listing_change(session, listing, applicant_ids=[])
    return listing


def update_listing(session: Session, listing: Listing, body: ListingUpdate, now: datetime) -> None:
    """Edit, close, reopen or cancel `listing`. Cancelling is final, and can be repeated."""
    lock_listing(session, listing, body.event_id)
    if body.model_dump(exclude_unset=True) == {"status": listing.status}:
        return
    validate_not_cancelled(listing)
    if body.slots is not None and body.slots < listing.filled:
        raise InvalidFieldError(
            "slots", FieldReason.TOO_SMALL, f"slots {body.slots} is below filled {listing.filled}"
        )

    if "event_id" in body.model_fields_set:
        link_listing_to_event(session, listing, body.event_id)
    has_time_or_location_changed = update_opportunity(session, listing, body, now)
    changes = body.model_dump(include={"skills", "slots", "status"}, exclude_unset=True)
    for name, value in changes.items():
        setattr(listing, name, value)

    applicant_ids = _list_active_applicant_ids(session, listing)
    if listing.status is ListingStatus.CANCELLED:
        release_linked_registrations(session, listing, applicant_ids)
        notify_about_opportunity(
            session, listing, applicant_ids, NotificationType.LISTING_CANCELLED, now
        )
    elif has_time_or_location_changed:
        notify_about_opportunity(
            session, listing, applicant_ids, NotificationType.LISTING_CHANGED, now
        )
    publish_listing_change(session, listing, applicant_ids)


def remove_listing(session: Session, listing: Listing, now: datetime) -> None:
    """Cancel and hide `listing` on an administrator's decision."""
    lock_listing(session, listing)
    listing.status = ListingStatus.CANCELLED
    listing.removed_at = now
    replace_cover(session, listing, None)
    applicant_ids = _list_active_applicant_ids(session, listing)
    release_linked_registrations(session, listing, applicant_ids)
    user_ids = [*applicant_ids, *list_member_ids(session, listing.organisation_id)]
    notify_about_opportunity(session, listing, user_ids, NotificationType.LISTING_REMOVED, now)
    publish_listing_change(session, listing, applicant_ids)


def cancel_linked_listings(session: Session, event: Event, now: datetime) -> None:
    """A listing that has started is closed instead, so that its work can still be completed."""
    listings = session.scalars(select(Listing).filter_by(event_id=event.id).order_by(Listing.id))
    for listing in listings.all():
        if listing.status is not ListingStatus.CANCELLED:
            status = ListingStatus.CANCELLED if now < listing.start_at else ListingStatus.CLOSED
            update_listing(session, listing, ListingUpdate(status=status), now)


def _list_active_applicant_ids(session: Session, listing: Listing) -> Collection[UUID]:
    return session.scalars(
        select(Application.user_id).where(
            Application.listing_id == listing.id, Application.status.in_(ACTIVE_STATUSES)
        )
    ).all()
