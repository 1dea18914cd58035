"""Assigning staff to an event."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.accounts.users import FIRST_NAME
from damla.core.errors import FieldReason, InvalidFieldError
from damla.core.pagination import KeysetQuery, Page, PageParams
from damla.core.rate_limits import RateLimit, enforce_rate_limit
from damla.events.errors import StaffLimitReachedError
from damla.events.locks import lock_event
from damla.events.models import Event, EventStaff
from damla.events.schemas import MAX_STAFF_COUNT, EventStaffCreate, EventStaffResponse
from damla.events.service import publish_event_change
from damla.notifications.types import NotificationType
from damla.opportunities.notifications import notify_about_opportunity

ASSIGNMENTS_PER_ORGANISATION = RateLimit("staff_assignments", 500, timedelta(days=1))

SELECT_STAFF = select(
    EventStaff.id, EventStaff.user_id, EventStaff.email, FIRST_NAME.label("display_name")
).outerjoin_from(EventStaff, User)


def add_staff(session: Session, event: Event, body: EventStaffCreate, now: datetime) -> EventStaff:
    """Assign a user or an address. The result is the same whether or not the address is in use."""
    if (body.user_id is None) == (body.email is None):
        raise InvalidFieldError("email", FieldReason.REQUIRED, "Give either userId or email")
    if body.user_id is not None:
        _validate_users_exist(session, {body.user_id}, "userId")
    lock_event(session, event)
    existing = session.scalar(
        select(EventStaff).filter_by(event_id=event.id, user_id=body.user_id, email=body.email)
    )
    return existing or _insert_staff(session, event, body, now)


def remove_staff(session: Session, event: Event, staff_id: UUID) -> None:
    if staff := session.scalar(select(EventStaff).filter_by(event_id=event.id, id=staff_id)):
        publish_event_change(session, event, attendee_ids=[])
        session.delete(staff)


def replace_staff_users(session: Session, event: Event, user_ids: set[UUID], now: datetime) -> None:
    """Make `user_ids` the event's `staffIds`. Staff who were added by address stay."""
    _validate_users_exist(session, user_ids, "staffIds")
    current_staff = session.scalars(
        select(EventStaff).filter_by(event_id=event.id, email=None)
    ).all()
    for staff in current_staff:
        if staff.user_id not in user_ids:
            remove_staff(session, event, staff.id)
    for user_id in user_ids - {staff.user_id for staff in current_staff}:
        _insert_staff(session, event, EventStaffCreate(user_id=user_id), now)


def fetch_staff_member(session: Session, staff_id: UUID) -> EventStaffResponse:
    row = session.execute(SELECT_STAFF.where(EventStaff.id == staff_id)).one()
    return EventStaffResponse.model_validate(row)


def fetch_staff(session: Session, event_id: UUID, page: PageParams) -> Page[EventStaffResponse]:
    statement = SELECT_STAFF.where(EventStaff.event_id == event_id)
    query = KeysetQuery(statement, EventStaff.created_at, EventStaff.id)
    return query.fetch_page(session, page, EventStaffResponse.model_validate)


def _validate_users_exist(session: Session, user_ids: set[UUID], field_name: str) -> None:
    existing_ids = session.scalars(select(User.id).where(User.id.in_(user_ids)))
    if missing_ids := user_ids.difference(existing_ids):
        raise InvalidFieldError(
            field_name, FieldReason.NOT_FOUND, f"No user has id {min(missing_ids)}"
        )


def _insert_staff(
    session: Session, event: Event, body: EventStaffCreate, now: datetime
) -> EventStaff:
    staff_count = session.execute(
        select(func.count()).where(EventStaff.event_id == event.id)
    ).scalar_one()
    if staff_count >= MAX_STAFF_COUNT:
        raise StaffLimitReachedError(f"Event {event.id} already has {MAX_STAFF_COUNT} staff")
    enforce_rate_limit(session, ASSIGNMENTS_PER_ORGANISATION, str(event.organisation_id), now)
    staff = EventStaff(event_id=event.id, user_id=body.user_id, email=body.email, created_at=now)
    session.add(staff)
    session.flush()
    session.expire(event, ["staff_user_ids"])

    # An unverified organisation must not be able to put its text in a stranger's inbox.
    if event.organisation.verified:
        is_assignee = User.email == body.email if body.email else User.id == body.user_id
        user_ids = session.scalars(select(User.id).where(is_assignee)).all()
        notify_about_opportunity(
            session, event, user_ids, NotificationType.EVENT_STAFF_ASSIGNED, now
        )
    return staff
