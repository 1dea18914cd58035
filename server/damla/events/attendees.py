"""An event's attendees as its organisation sees them."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, and_, any_, literal, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.codes import normalize_code
from damla.core.pagination import AnySelect, KeysetQuery, Page, PageParams
from damla.core.search import SearchText, normalize_search_text
from damla.events.codes import TICKET_CODE_GROUP_LENGTH
from damla.events.models import Registration, RegistrationStatus
from damla.events.queries import IS_ACTIVE_REGISTRATION, REGISTRATION_COLUMNS
from damla.events.schemas import AttendeeResponse


class AttendeeGroup(StrEnum):
    REGISTERED = "registered"
    CHECKED_IN = "checked_in"
    NOT_ARRIVED = "not_arrived"
    WAITLISTED = "waitlisted"


@dataclass(frozen=True)
class AttendeeFilters:
    group: AttendeeGroup | None = None
    q: SearchText = ""


IS_REGISTERED = Registration.status == RegistrationStatus.REGISTERED
CONDITIONS_BY_GROUP: dict[AttendeeGroup, ColumnElement[bool]] = {
    AttendeeGroup.REGISTERED: IS_REGISTERED,
    AttendeeGroup.CHECKED_IN: and_(IS_REGISTERED, Registration.checked_in_at.is_not(None)),
    AttendeeGroup.NOT_ARRIVED: and_(IS_REGISTERED, Registration.checked_in_at.is_(None)),
    AttendeeGroup.WAITLISTED: Registration.status == RegistrationStatus.WAITLISTED,
}


def select_attendees(event_id: UUID) -> AnySelect:
    return (
        select(*REGISTRATION_COLUMNS, User.display_name)
        .join_from(Registration, User)
        .where(Registration.event_id == event_id, IS_ACTIVE_REGISTRATION)
    )


def fetch_attendees(
    session: Session, event_id: UUID, filters: AttendeeFilters, page: PageParams
) -> Page[AttendeeResponse]:
    """The waitlist is in its own order, and every other group is sorted by name."""
    statement = select_attendees(event_id)
    if filters.group is not None:
        statement = statement.where(CONDITIONS_BY_GROUP[filters.group])
    if filters.q.strip():
        matching_ids = _find_matching_ids(session, statement, filters.q)
        statement = statement.where(Registration.id == any_(literal(matching_ids, ARRAY(Uuid))))
    is_waitlist = filters.group is AttendeeGroup.WAITLISTED
    sort_key = Registration.sequence_number if is_waitlist else User.display_name
    query = KeysetQuery(statement, sort_key, Registration.id)
    return query.fetch_page(session, page, AttendeeResponse.model_validate)


def _find_matching_ids(session: Session, attendees: AnySelect, search_text: str) -> list[UUID]:
    """Match the start of each word of a name, or of a ticket code.

    Names are normalised here, since users have no search column; MAX_CAPACITY bounds the work.
    """
    word_prefixes = [f" {word}" for word in normalize_search_text(search_text).split()]
    code_prefix = normalize_code(search_text)
    can_be_code = len(code_prefix) >= TICKET_CODE_GROUP_LENGTH

    def matches_name(display_name: str) -> bool:
        name = f" {normalize_search_text(display_name)}"
        return all(prefix in name for prefix in word_prefixes)

    rows = session.execute(
        attendees.with_only_columns(Registration.id, Registration.ticket_code, User.display_name)
    )
    return [
        registration_id
        for registration_id, ticket_code, display_name in rows
        if matches_name(display_name) or (can_be_code and ticket_code.startswith(code_prefix))
    ]
