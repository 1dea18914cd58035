"""Registering for an event.

One event's registrations run one at a time, from its lock to their commit. The response's event
is therefore read before the lock, and one statement does all the writing.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, case, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, aliased

from damla.core.pagination import AnySelect
from damla.core.settings import Settings
from damla.events.locks import lock_published_event
from damla.events.models import Event, Registration, RegistrationStatus
from damla.events.queries import fetch_event, list_registration_columns
from damla.events.rules import validate_takes_registrations
from damla.events.schemas import EventResponse, RegistrationResponse, RegistrationSummary
from damla.events.service import publish_event_change


def _build_registration_upsert() -> AnySelect:
    """Insert a registration or renew a cancelled one, and count its seat. Skip an active one."""
    statement = insert(Registration).values(
        event_id=bindparam("event_id"),
        user_id=bindparam("user_id"),
        status=bindparam("new_status"),
        holds_seat=bindparam("has_free_seat"),
        created_at=bindparam("now"),
    )
    new = statement.excluded
    statement = statement.on_conflict_do_update(
        index_elements=[Registration.user_id, Registration.event_id],
        where=Registration.status == RegistrationStatus.CANCELLED,
        set_={
            # An accepted volunteer who cancelled their ticket returns outside the capacity.
            "status": case(
                (Registration.is_volunteer, RegistrationStatus.REGISTERED.value), else_=new.status
            ),
            "holds_seat": new.holds_seat & ~Registration.is_volunteer,
            "sequence_number": new.sequence_number,
            "created_at": new.created_at,
            "updated_at": new.updated_at,
        },
    )
    saved = aliased(Registration, statement.returning(Registration).cte("saved"))
    count_seat = (
        update(Event)
        .where(Event.id == saved.event_id, saved.holds_seat)
        .values(taken_seat_count=Event.taken_seat_count + 1)
    )
    return select(*list_registration_columns(saved), saved.holds_seat).add_cte(count_seat.cte())


UPSERT_REGISTRATION = _build_registration_upsert()


def register_for_event(
    session: Session, settings: Settings, event_id: UUID, user_id: UUID, now: datetime
) -> RegistrationResponse:
    """Take a seat, or join the waitlist if none is free. A retry changes nothing."""
    event_response = fetch_event(session, settings, event_id, user_id)
    if event_response.registration is not None:
        return _build_response(event_response, event_response.registration, user_id)

    event = lock_published_event(session, event_id)
    validate_takes_registrations(event, now)
    has_free_seat = event.free_seat_count > 0
    status = RegistrationStatus.REGISTERED if has_free_seat else RegistrationStatus.WAITLISTED
    parameters = {
        "event_id": event_id,
        "user_id": user_id,
        "new_status": status,
        "has_free_seat": has_free_seat,
        "now": now,
    }
    row = session.connection().execute(UPSERT_REGISTRATION, parameters).one_or_none()
    if row is None:
        # A parallel request of this user registered first, which makes this one a retry.
        return register_for_event(session, settings, event_id, user_id, now)

    publish_event_change(session, event, [user_id])
    event_response.free_seat_count = event.free_seat_count - int(row.holds_seat)
    event_response.registration = RegistrationSummary(**row._asdict())
    return _build_response(event_response, event_response.registration, user_id)


def _build_response(
    event: EventResponse, registration: RegistrationSummary, user_id: UUID
) -> RegistrationResponse:
    return RegistrationResponse(
        **dict(registration), event_id=event.id, user_id=user_id, event=event
    )
