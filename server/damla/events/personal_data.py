from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.schemas import ApiModel
from damla.events.access import select_assigned_event_ids
from damla.events.locks import lock_event
from damla.events.models import CheckinMethod, Event, EventStaff, Registration, RegistrationStatus
from damla.events.queries import IS_ACTIVE_REGISTRATION
from damla.events.registrations import release_registration

EVENT_COLUMNS = (Event.id.label("event_id"), Event.title, Event.start_at)


class ExportedEvent(ApiModel):
    event_id: UUID
    title: str
    start_at: datetime


class ExportedRegistration(ExportedEvent):
    status: RegistrationStatus
    ticket_code: str
    checked_in_at: datetime | None
    method: CheckinMethod | None
    created_at: datetime


class EventsPersonalData(ApiModel):
    registrations: list[ExportedRegistration]
    staff_assignments: list[ExportedEvent]


def erase_personal_data(session: Session, user_id: UUID, now: datetime) -> None:
    """Pass the user's seats to the waitlists, and delete the staff rows that hold their address."""
    registrations = session.scalars(
        select(Registration)
        .where(Registration.user_id == user_id, IS_ACTIVE_REGISTRATION)
        # A fixed lock order keeps two deletions from deadlocking.
        .order_by(Registration.event_id)
    ).all()
    for registration in registrations:
        event = registration.event
        lock_event(session, event)
        session.refresh(registration)
        release_registration(session, event, registration, now)
    email = select(User.email).where(User.id == user_id).scalar_subquery()
    session.execute(delete(EventStaff).where(EventStaff.email == email))


def export_personal_data(session: Session, user_id: UUID) -> EventsPersonalData:
    registrations = session.execute(
        select(
            *EVENT_COLUMNS,
            Registration.status,
            Registration.ticket_code,
            Registration.checked_in_at,
            Registration.method,
            Registration.created_at,
        )
        .join_from(Registration, Event)
        .where(Registration.user_id == user_id)
        .order_by(Event.start_at)
    )
    assignments = session.execute(
        select(*EVENT_COLUMNS)
        .where(Event.id.in_(select_assigned_event_ids(user_id)))
        .order_by(Event.start_at)
    )
    return EventsPersonalData(
        registrations=[ExportedRegistration.model_validate(row) for row in registrations],
        staff_assignments=[ExportedEvent.model_validate(row) for row in assignments],
    )
