"""What every change to an event or to its registrations needs."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, undefer

from damla.core.errors import NotFoundError
from damla.events.models import Event, Registration, RegistrationStatus
from damla.notifications.service import publish_change
from damla.organisations.models import Organisation

SELECT_PUBLISHED_EVENT = (
    select(Event)
    .join(Organisation)
    .where(Event.id == bindparam("event_id"), Event.removed_at.is_(None), Organisation.verified)
)
LOCK_PUBLISHED_EVENT = (
    SELECT_PUBLISHED_EVENT.options(undefer(Event.staff_user_ids))
    .with_for_update(key_share=True, of=Event)
    .execution_options(populate_existing=True)
)
LOCK_EVENT = (
    select(Event)
    .filter_by(id=bindparam("event_id"))
    .with_for_update()
    .execution_options(populate_existing=True)
)


def lock_published_event(session: Session, event_id: UUID) -> Event:
    """Exclude `lock_event` and other registrations, which could take the same seat.

    Check-ins are not excluded: their overlapping shared locks would starve a registration.
    """
    event = session.scalar(LOCK_PUBLISHED_EVENT, {"event_id": event_id})
    if event is None:
        raise NotFoundError(f"No published event has id {event_id}")
    return event


def lock_event(session: Session, event: Event) -> None:
    """Lock and re-read `event`. Take this lock before that of a listing or a registration.

    It excludes every other change to the event, its registrations and its check-ins, so that two
    cancellations cannot promote the same person.
    """
    session.flush()
    session.scalars(LOCK_EVENT, {"event_id": event.id}).one()


def list_attendee_ids(
    session: Session, event: Event, *statuses: RegistrationStatus
) -> Sequence[UUID]:
    return session.scalars(
        select(Registration.user_id).where(
            Registration.event_id == event.id, Registration.status.in_(statuses)
        )
    ).all()


def publish_event_change(session: Session, event: Event, attendee_ids: Collection[UUID]) -> None:
    """Refresh the open screens of `attendee_ids` and of the event's staff."""
    publish_change(session, attendee_ids, ["events", "registrations"], event.id)
    publish_change(session, event.staff_user_ids, ["events", "attendees"], event.id)
