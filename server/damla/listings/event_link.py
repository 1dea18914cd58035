"""A listing can recruit the volunteers of one of its organisation's events."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import SQLColumnExpression, select
from sqlalchemy.orm import Session

from damla.core.errors import FieldReason, InvalidFieldError
from damla.events.models import Event, EventStatus, Registration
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
    checkin_times = {
        item.user_id: item.checked_in_at for item in registrations if item.is_volunteer
    }
    if not checkin_times:
        return
    is_accepted = Application.status == ApplicationStatus.ACCEPTED
    applications = _lock_linked_applications(
        session, event, checkin_times, is_accepted & (Listing.status != ListingStatus.CANCELLED)
    )
    for application in applications:
        application.status = ApplicationStatus.COMPLETED
        application.completed_at = checkin_times[application.user_id]
        application.is_completed_by_checkin = True
    _publish_application_change(session, event, applications)


def reopen_linked_applications(session: Session, event: Event, user_ids: Collection[UUID]) -> None:
    """Reverse `complete_linked_applications`. The organisation's own completions stay."""
    applications = _lock_linked_applications(
        session, event, user_ids, Application.is_completed_by_checkin
    )
    for application in applications:
        application.status = ApplicationStatus.ACCEPTED
        application.completed_at = None
        application.is_completed_by_checkin = False
    _publish_application_change(session, event, applications)


def list_organisation_completions(
    session: Session, event: Event, user_ids: Collection[UUID]
) -> Sequence[Application]:
    """Return the linked applications that the organisation itself completed, earliest first."""
    is_completed = Application.status == ApplicationStatus.COMPLETED
    return _lock_linked_applications(
        session, event, user_ids, is_completed & ~Application.is_completed_by_checkin
    )


def _lock_linked_applications(
    session: Session, event: Event, user_ids: Collection[UUID], condition: SQLColumnExpression[bool]
) -> Sequence[Application]:
    """The caller holds a lock on `event`, which excludes every decision on its listings."""
    return session.scalars(
        select(Application)
        .join(Listing)
        .where(Listing.event_id == event.id, Application.user_id.in_(user_ids), condition)
        .order_by(Application.completed_at)
        .with_for_update(of=Application, key_share=True)
        .execution_options(populate_existing=True)
    ).all()


def _publish_application_change(
    session: Session, event: Event, applications: Sequence[Application]
) -> None:
    if applications:
        user_ids = [application.user_id for application in applications]
        member_ids = list_member_ids(session, event.organisation_id)
        publish_change(session, [*user_ids, *member_ids], ["listings", "applications"])
