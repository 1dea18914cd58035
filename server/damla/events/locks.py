"""The locks of an event. Take one before the lock of a listing or a registration.

Check-ins share an advisory lock, because PostgreSQL grants those in order of arrival. Shared row
locks bypass a waiting writer, so overlapping check-ins would starve it.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.orm import Session, undefer

from damla.core.errors import NotFoundError
from damla.events.models import Event
from damla.events.service import SELECT_PUBLISHED_EVENT

LOCK_KEY = func.hashtextextended(
    func.concat("event:", bindparam("event_id", type_=Event.id.type)), 0
)
ACQUIRE_EXCLUSIVE_LOCK = select(func.pg_advisory_xact_lock(LOCK_KEY))
ACQUIRE_SHARED_LOCK = select(func.pg_advisory_xact_lock_shared(LOCK_KEY))
LOCK_PUBLISHED_EVENT = (
    SELECT_PUBLISHED_EVENT.options(undefer(Event.staff_user_ids))
    .with_for_update(key_share=True, of=Event)
    .execution_options(populate_existing=True)
)


def lock_event(session: Session, event: Event) -> None:
    """Exclude every other change to `event`, its registrations and check-ins, and re-read it."""
    session.flush()
    session.connection().execute(ACQUIRE_EXCLUSIVE_LOCK, {"event_id": event.id})
    session.refresh(event, with_for_update={"key_share": True})


def lock_events(session: Session, condition: ColumnElement[bool]) -> None:
    """A fixed order keeps two transactions that need the same events from deadlocking."""
    for event in session.scalars(select(Event).where(condition).order_by(Event.id)).all():
        lock_event(session, event)


def acquire_shared_event_lock(session: Session, event_id: UUID) -> None:
    """Exclude `lock_event`, but no other check-in and no registration."""
    session.connection().execute(ACQUIRE_SHARED_LOCK, {"event_id": event_id})


def share_lock_event(session: Session, event_id: UUID) -> Event:
    """Read in a second statement, whose snapshot includes the change that the first waited for."""
    acquire_shared_event_lock(session, event_id)
    return session.get_one(Event, event_id, populate_existing=True)


def lock_published_event(session: Session, event_id: UUID) -> Event:
    """Exclude `lock_event` and other registrations, which could take the same seat."""
    event = session.scalar(LOCK_PUBLISHED_EVENT, {"event_id": event_id})
    if event is None:
        raise NotFoundError(f"No published event has id {event_id}")
    return event
