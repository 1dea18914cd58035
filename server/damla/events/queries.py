"""Events and registrations as a volunteer sees them, with `user_id` as a statement parameter."""

from datetime import datetime
from enum import StrEnum
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    case,
    exists,
    func,
    or_,
    select,
)
from sqlalchemy.orm import Bundle, Session, aliased

from damla.certificates.models import Certificate
from damla.core.errors import NotFoundError
from damla.core.pagination import AnyRow, Page, PageParams
from damla.core.settings import Settings
from damla.core.share_urls import build_share_url
from damla.events.access import build_is_staff_condition, select_staffed_event_ids
from damla.events.models import Event, EventStaff, Registration, RegistrationStatus
from damla.events.rules import ACTIVE_STATUSES, CHECKIN_OPENS_BEFORE_START
from damla.events.schemas import EventResponse, RegistrationResponse
from damla.opportunities.queries import (
    build_schedule_query,
    convert_opportunity_row,
    select_opportunities,
)
from damla.organisations.models import Organisation
from damla.saved_items.models import SavedItemType
from damla.saved_items.service import build_is_saved_condition


class EventRelation(StrEnum):
    SAVED = "saved"
    STAFFED = "staffed"


def list_registration_columns(registration: type[Registration]) -> list[SQLColumnExpression[Any]]:
    """Return what RegistrationResponse needs from `registration`, which can be an alias."""
    other = aliased(Registration)
    position = select(func.count() + 1).where(
        other.event_id == registration.event_id,
        other.status == RegistrationStatus.WAITLISTED,
        other.sequence_number < registration.sequence_number,
    )
    is_waitlisted = registration.status == RegistrationStatus.WAITLISTED
    return [
        registration.id,
        registration.event_id,
        registration.user_id,
        registration.status,
        registration.ticket_code,
        registration.is_volunteer,
        registration.checked_in_at,
        registration.method,
        registration.checkin_requested_at,
        registration.created_at,
        case((is_waitlisted, position.scalar_subquery())).label("waitlist_position"),
    ]


USER_ID = bindparam("user_id", type_=Uuid[UUID]())
IS_SAVED = build_is_saved_condition(USER_ID, SavedItemType.EVENT, Event.id)
IS_ACTIVE_REGISTRATION = Registration.status != RegistrationStatus.CANCELLED
IS_STAFF = build_is_staff_condition(USER_ID)
# Staff keep running an event whose organisation lost its verification. One that never had an
# attendee stays hidden, or an unverified organisation could show its text to anyone it assigns.
WAS_PUBLISHED = or_(
    Organisation.verified, exists().where(Registration.event_id == Event.id).correlate(Event)
)
CONDITIONS_BY_RELATION: dict[EventRelation, ColumnElement[bool]] = {
    EventRelation.SAVED: IS_SAVED & Organisation.verified,
    EventRelation.STAFFED: Event.id.in_(select_staffed_event_ids(USER_ID)) & WAS_PUBLISHED,
}

_STAFF_IDS = select(EventStaff.user_id).where(
    EventStaff.event_id == Event.id, EventStaff.user_id.is_not(None)
)
SELECT_EVENTS = select_opportunities(Event).add_columns(
    Event.status,
    Event.capacity,
    (Event.capacity - Event.taken_seat_count).label("free_seat_count"),
    func.array(_STAFF_IDS.scalar_subquery()).label("staff_ids"),
)
SELECT_USER_EVENTS = (
    SELECT_EVENTS.add_columns(
        IS_SAVED.label("is_saved"),
        IS_STAFF.label("is_staff"),
        Certificate.id.label("certificate_id"),
        Bundle("registration", *list_registration_columns(Registration)),
    )
    .outerjoin(
        Registration, and_(Registration.event_id == Event.id, Registration.user_id == USER_ID)
    )
    .outerjoin(Certificate, and_(Certificate.source_id == Event.id, Certificate.user_id == USER_ID))
    .where(Event.removed_at.is_(None))
)
SELECT_VISIBLE_EVENT = SELECT_USER_EVENTS.where(
    # A ticket stays readable when its organisation loses its verification.
    Event.id == bindparam("event_id"),
    or_(Organisation.verified, IS_ACTIVE_REGISTRATION, IS_STAFF & WAS_PUBLISHED),
)
SELECT_REGISTRATION = SELECT_USER_EVENTS.where(Registration.id == bindparam("registration_id"))


def convert_event_row(settings: Settings, row: AnyRow) -> dict[str, Any]:
    """Return the fields of BaseEventResponse for a row of SELECT_EVENTS."""
    return convert_opportunity_row(settings, row) | {
        "checkin_opens_at": row.start_at - CHECKIN_OPENS_BEFORE_START,
        "share_url": build_share_url(settings, "event", row.id),
    }


def convert_user_event_row(settings: Settings, row: AnyRow) -> dict[str, Any]:
    """Return the fields of EventResponse for a row of SELECT_USER_EVENTS."""
    is_active = row.registration.status in ACTIVE_STATUSES
    return convert_event_row(settings, row) | {
        "registration": row.registration._asdict() if is_active else None,
        # A public user id would link a staff member to their blood requests.
        "staff_ids": row.staff_ids if row.is_staff else [],
    }


def fetch_event(
    session: Session, settings: Settings, event_id: UUID, user_id: UUID
) -> EventResponse:
    parameters = {"event_id": event_id, "user_id": user_id}
    row = session.execute(SELECT_VISIBLE_EVENT, parameters).one_or_none()
    if row is None:
        raise NotFoundError(f"No published event has id {event_id}")
    return _build_event_response(settings, row)


def fetch_related_events(
    session: Session,
    settings: Settings,
    user_id: UUID,
    relation: EventRelation,
    page: PageParams,
    now: datetime,
) -> Page[EventResponse]:
    statement = SELECT_USER_EVENTS.where(CONDITIONS_BY_RELATION[relation])
    return build_schedule_query(Event, statement, ended=False, now=now).fetch_page(
        session, page, partial(_build_event_response, settings), {"user_id": user_id}
    )


def fetch_registration(
    session: Session, settings: Settings, registration: Registration
) -> RegistrationResponse:
    parameters = {"registration_id": registration.id, "user_id": registration.user_id}
    row = session.execute(SELECT_REGISTRATION, parameters).one_or_none()
    if row is None:
        raise NotFoundError(f"Event {registration.event_id} was removed")
    return _build_registration_response(settings, row)


def fetch_user_registrations(
    session: Session,
    settings: Settings,
    user_id: UUID,
    ended: bool | None,
    page: PageParams,
    now: datetime,
) -> Page[RegistrationResponse]:
    query = build_schedule_query(
        Event, SELECT_USER_EVENTS.where(IS_ACTIVE_REGISTRATION), ended, now
    )
    return query.fetch_page(
        session, page, partial(_build_registration_response, settings), {"user_id": user_id}
    )


def _build_event_response(settings: Settings, row: AnyRow) -> EventResponse:
    return EventResponse(**convert_user_event_row(settings, row))


def _build_registration_response(settings: Settings, row: AnyRow) -> RegistrationResponse:
    return RegistrationResponse(
        **row.registration._asdict(), event=_build_event_response(settings, row)
    )
