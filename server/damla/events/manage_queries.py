"""Events as their organisation sees them."""

from dataclasses import dataclass
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import ScalarSelect, func, select
from sqlalchemy.orm import Session

from damla.core.pagination import AnyRow, Page, PageParams
from damla.core.search import (
    SearchText,
    filter_by_search_text,
)
from damla.core.settings import Settings
from damla.events.attendees import CONDITIONS_BY_GROUP, AttendeeGroup
from damla.events.models import Event, EventStatus, Registration
from damla.events.queries import SELECT_EVENTS, convert_event_row
from damla.events.schemas import ManagedEventResponse
from damla.opportunities.queries import build_schedule_query


@dataclass(frozen=True)
class ManagedEventFilters:
    status: EventStatus | None = None
    ended: bool | None = None
    q: SearchText = ""


def _select_attendee_count(group: AttendeeGroup) -> ScalarSelect[int]:
    conditions = (Registration.event_id == Event.id, CONDITIONS_BY_GROUP[group])
    return select(func.count()).where(*conditions).scalar_subquery()


SELECT_MANAGED_EVENTS = SELECT_EVENTS.add_columns(
    Event.created_at,
    _select_attendee_count(AttendeeGroup.REGISTERED).label("registered_count"),
    _select_attendee_count(AttendeeGroup.CHECKED_IN).label("checked_in_count"),
    _select_attendee_count(AttendeeGroup.WAITLISTED).label("waitlisted_count"),
)


def fetch_managed_event(
    session: Session, settings: Settings, event_id: UUID
) -> ManagedEventResponse:
    row = session.execute(SELECT_MANAGED_EVENTS.where(Event.id == event_id)).one()
    return _build_response(settings, row)


def fetch_managed_events(
    session: Session,
    settings: Settings,
    organisation_id: UUID,
    filters: ManagedEventFilters,
    page: PageParams,
    now: datetime,
) -> Page[ManagedEventResponse]:
    statement = SELECT_MANAGED_EVENTS.where(Event.organisation_id == organisation_id)
    if filters.status is not None:
        statement = statement.where(Event.status == filters.status)
    statement = filter_by_search_text(statement, Event.search_vector, filters.q)
    query = build_schedule_query(Event, statement, filters.ended, now)
    return query.fetch_page(session, page, partial(_build_response, settings))


def _build_response(settings: Settings, row: AnyRow) -> ManagedEventResponse:
    return ManagedEventResponse(**convert_event_row(settings, row))
