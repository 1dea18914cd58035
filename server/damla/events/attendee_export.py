from datetime import datetime
from functools import cache
from zoneinfo import ZoneInfo

from sqlalchemy import case, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.csv_export import CsvRow
from damla.core.languages import Language
from damla.core.translations import translate
from damla.events.attendees import IS_REGISTERED
from damla.events.codes import format_ticket_code
from damla.events.models import Event, Registration
from damla.events.queries import IS_ACTIVE_REGISTRATION

COLUMN_KEYS = ("name", "ticketCode", "status", "role", "registeredAt", "checkedInAt", "method")


def build_attendee_table(session: Session, event: Event, language: Language) -> list[CsvRow]:
    """Return a header, the attendees by name, then the waitlist in order. Times are the city's."""
    time_zone = ZoneInfo(event.city.time_zone)

    @cache
    def get_label(key: str) -> str:
        return translate(language, f"events:export.{key}")

    def localize_time(instant: datetime | None) -> datetime | None:
        return instant.astimezone(time_zone) if instant else None

    attendees = session.execute(
        select(
            User.display_name,
            Registration.ticket_code,
            Registration.status,
            Registration.is_volunteer,
            Registration.created_at,
            Registration.checked_in_at,
            Registration.method,
        )
        .join_from(Registration, User)
        .where(Registration.event_id == event.id, IS_ACTIVE_REGISTRATION)
        .order_by(
            case((IS_REGISTERED, User.display_name)).nulls_last(), Registration.sequence_number
        )
    ).all()
    rows: list[CsvRow] = [
        (
            name,
            format_ticket_code(ticket_code),
            get_label("checkedIn" if checked_in_at else status),
            get_label("volunteer" if is_volunteer else "attendee"),
            localize_time(created_at),
            localize_time(checked_in_at),
            get_label(f"methods.{method}") if method else None,
        )
        for name, ticket_code, status, is_volunteer, created_at, checked_in_at, method in attendees
    ]
    return [[get_label(f"columns.{key}") for key in COLUMN_KEYS], *rows]
