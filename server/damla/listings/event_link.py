"""A listing can recruit the volunteers of one of its organisation's events."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Update, and_, any_, bindparam, select, update
from sqlalchemy.orm import Session

from damla.core.errors import FieldReason, InvalidFieldError
from damla.events.models import Event, EventStatus, Registration
from damla.events.registrations import release_volunteers
from damla.impact.metrics import USER_IDS
from damla.listings.errors import ListingEventLockedError
from damla.listings.models import Application, ApplicationStatus, Listing, ListingStatus
from damla.listings.rules import SLOT_HOLDING_STATUSES
from damla.notifications.service import publish_change

IS_LINKED_APPLICATION = and_(
    Application.user_id == any_(USER_IDS),
    Application.listing_id == Listing.id,
    Listing.event_id == bindparam("linked_event_id"),
)
COMPLETE_APPLICATIONS = (
    update(Application)
    .where(
        IS_LINKED_APPLICATION,
        Application.status == ApplicationStatus.ACCEPTED,
        Listing.status != ListingStatus.CANCELLED,
        Registration.event_id == Listing.event_id,
        Registration.user_id == Application.user_id,
    )
    .values(
        status=ApplicationStatus.COMPLETED,
        completed_at=Registration.checked_in_at,
        is_completed_by_checkin=True,
    )
    .returning(Application.user_id)
)
REOPEN_APPLICATIONS = (
    update(Application)
    .where(IS_LINKED_APPLICATION, Application.is_completed_by_checkin)
    .values(status=ApplicationStatus.ACCEPTED, completed_at=None, is_completed_by_checkin=False)
    .returning(Application.user_id)
)
SELECT_ORGANISATION_COMPLETIONS = (
    select(Application)
    .filter_by(status=ApplicationStatus.COMPLETED, is_completed_by_checkin=False)
    .where(IS_LINKED_APPLICATION)
    .order_by(Application.completed_at)
)


def link_listing_to_event(session: Session, listing: Listing, event_id: UUID | None) -> None:
    """Set or clear the link, which is fixed while any volunteer is accepted.

    Requires `lock_listing` with `event_id`, so that the event cannot be cancelled meanwhile.
    """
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
    session: Session, listing: Listing, user_ids: Collection[UUID]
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
    release_volunteers(session, listing.event, set(user_ids).difference(admitted_ids))


def complete_linked_applications(
    session: Session, event: Event, registrations: Sequence[Registration]
) -> None:
    """Complete the accepted applications of those who checked in, without a second award."""
    if user_ids := [item.user_id for item in registrations if item.is_volunteer]:
        _update_linked_applications(session, COMPLETE_APPLICATIONS, event, user_ids)


def reopen_linked_applications(session: Session, event: Event, user_ids: Collection[UUID]) -> None:
    """Reverse `complete_linked_applications`. The organisation's own completions stay."""
    _update_linked_applications(session, REOPEN_APPLICATIONS, event, user_ids)


def list_organisation_completions(
    session: Session, event: Event, user_ids: Collection[UUID]
) -> Sequence[Application]:
    """Return the linked applications that the organisation itself completed, earliest first."""
    parameters = {"linked_event_id": event.id, "user_ids": list(user_ids)}
    return session.scalars(SELECT_ORGANISATION_COMPLETIONS, parameters).all()


def _update_linked_applications(
    session: Session, statement: Update, event: Event, user_ids: Collection[UUID]
) -> None:
    """Requires a lock on `event`, which excludes every decision on its listings."""
    session.flush()
    parameters = {"linked_event_id": event.id, "user_ids": list(user_ids)}
    if applicant_ids := session.connection().scalars(statement, parameters).all():
        # These are the recipients of the check-in's own two messages, with which these merge.
        for recipient_ids in (applicant_ids, event.staff_user_ids):
            publish_change(session, recipient_ids, ["listings", "applications"])
