"""The list that staff keep on their device: whole at first, and then as deltas."""

from datetime import datetime, timedelta

from pydantic import TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.checkin.schemas import AttendeeList, CheckinAttendee, CheckinEvent
from damla.events.models import Event, Registration
from damla.events.rules import CHECKIN_OPENS_BEFORE_START

# `updated_at` is the start of its transaction, which can commit after a later synchronisation.
DELTA_OVERLAP = timedelta(minutes=1)
REGISTRATION_COLUMNS = (
    Registration.id,
    Registration.ticket_code,
    Registration.status,
    Registration.sequence_number,
    Registration.checked_in_at,
    Registration.method,
    Registration.checkin_requested_at,
)
# For a join, PostgreSQL would cache each user's row, although none is read twice.
DISPLAY_NAME = (
    select(User.display_name).where(User.id == Registration.user_id).label("display_name")
)
ATTENDEE_LIST_ADAPTER = TypeAdapter(list[CheckinAttendee])


def build_attendee(registration: Registration) -> CheckinAttendee:
    values = {column.key: getattr(registration, column.key) for column in REGISTRATION_COLUMNS}
    return CheckinAttendee(**values, display_name=registration.user.display_name)


def fetch_attendee_list(session: Session, event: Event, since: datetime | None) -> AttendeeList:
    # `synced_at` uses the database's clock, as `updated_at` does.
    total_count, synced_at = session.execute(
        select(func.count(), func.now()).where(Registration.event_id == event.id)
    ).one()
    statement = select(*REGISTRATION_COLUMNS, DISPLAY_NAME).where(Registration.event_id == event.id)
    if since is not None:
        statement = statement.where(Registration.updated_at >= since - DELTA_OVERLAP)
    result = session.connection().execute(statement)
    # Over thousands of rows, `Row._asdict` would take a third of the request's time.
    column_names = tuple(result.keys())
    rows = [dict(zip(column_names, row, strict=True)) for row in result.all()]
    return AttendeeList(
        event=CheckinEvent(
            id=event.id,
            title=event.title,
            status=event.status,
            checkin_opens_at=event.start_at - CHECKIN_OPENS_BEFORE_START,
            end_at=event.end_at,
            time_zone=event.city.time_zone,
        ),
        items=ATTENDEE_LIST_ADAPTER.validate_python(rows),
        total_count=total_count,
        synced_at=synced_at,
    )
