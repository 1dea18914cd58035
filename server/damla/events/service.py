"""What every change to an event or to its registrations needs."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from damla.events.models import Event, Registration, RegistrationStatus
from damla.notifications.service import publish_change
from damla.organisations.models import Organisation

SELECT_PUBLISHED_EVENT = (
    select(Event)
    .join(Organisation)
    .where(Event.id == bindparam("event_id"), Event.removed_at.is_(None), Organisation.verified)
)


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
