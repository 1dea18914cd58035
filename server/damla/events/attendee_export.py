from collections.abc import Iterator
from datetime import datetime

from sqlalchemy import ColumnElement, SQLColumnExpression, case, func, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.csv_export import CsvRow
from damla.core.languages import Language
from damla.core.translations import translate
from damla.events.attendees import IS_REGISTERED
from damla.events.codes import format_ticket_code
from damla.events.models import CheckinMethod, Event, Registration
from damla.events.queries import IS_ACTIVE_REGISTRATION

COLUMN_KEYS = ("name", "ticketCode", "status", "role", "registeredAt", "checkedInAt", "method")


def build_attendee_table(session: Session, event: Event, language: Language) -> Iterator[CsvRow]:
    """Yield a header, the attendees by name, then the waitlist in order. Times are the city's."""

    def get_label(key: str) -> str:
        return translate(language, f"events:export.{key}")

    def format_time(instant: SQLColumnExpression[datetime | None]) -> ColumnElement[str]:
        return func.to_char(func.timezone(event.city.time_zone, instant), "YYYY-MM-DD HH24:MI")

    method_labels = {method.value: get_label(f"methods.{method}") for method in CheckinMethod}
    # PostgreSQL formats thousands of rows faster than Python can parse them.
    statement = (
        select(
            User.display_name,
            Registration.ticket_code,
            case(
                (Registration.checked_in_at.is_not(None), get_label("checkedIn")),
                (IS_REGISTERED, get_label("registered")),
                else_=get_label("waitlisted"),
            ),
            case((Registration.is_volunteer, get_label("volunteer")), else_=get_label("attendee")),
            format_time(Registration.created_at),
            format_time(Registration.checked_in_at),
            case(method_labels, value=Registration.method),
        )
        .join_from(Registration, User)
        .where(Registration.event_id == event.id, IS_ACTIVE_REGISTRATION)
        .order_by(
            case((IS_REGISTERED, User.display_name)).nulls_last(), Registration.sequence_number
        )
    )
    yield [get_label(f"columns.{key}") for key in COLUMN_KEYS]
    for name, ticket_code, *other_cells in session.connection().execute(statement).all():
        yield (name, format_ticket_code(ticket_code), *other_cells)
