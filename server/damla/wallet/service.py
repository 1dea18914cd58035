from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.certificates.service import count_valid_certificates
from damla.core.formatting import (
    format_calendar_date,
    format_number,
    format_short_date,
    format_time_of_day,
)
from damla.core.languages import Language
from damla.core.translations import translate
from damla.events.errors import EventEndedError
from damla.events.models import Event, Registration, RegistrationStatus
from damla.events.rules import validate_not_cancelled
from damla.impact.service import get_impact_summary
from damla.wallet.content import Admission, PassContent, PassField, compute_version_id
from damla.wallet.errors import TicketNotActiveError


def build_ticket(registration: Registration, now: datetime) -> PassContent:
    _validate_ticket(registration, now)
    event, holder = registration.event, registration.user
    language = holder.locale
    time_zone, city_name = event.city.time_zone, event.city.get_name(language)
    event_version_id = _compute_event_version_id(event)
    return PassContent(
        serial_number=compute_version_id(
            event_version_id, registration.ticket_code, holder.display_name
        ),
        language=language,
        description=translate(language, "wallet:ticket.description", title=event.title),
        primary_field=_build_field("event", event.title, language),
        secondary_fields=[
            _build_field("start", _format_instant(event.start_at, time_zone, language), language),
            _build_field("end", _format_instant(event.end_at, time_zone, language), language),
        ],
        auxiliary_fields=[
            _build_field("holder", holder.display_name, language),
            _build_field("venue", event.address, language),
        ],
        back_fields=[
            _build_field("organiser", event.organisation.name, language),
            _build_field("address", f"{event.address} · {city_name}", language),
            _build_field("note", translate(language, "wallet:ticket.note"), language),
        ],
        admission=Admission(
            event_id=event.id,
            event_version_id=event_version_id,
            ticket_code=registration.ticket_code,
            holder_name=holder.display_name,
            address=event.address,
            city_name=event.city.name,
            coordinates=(event.lat, event.lon) if event.has_exact_location else None,
            start_at=event.start_at.astimezone(ZoneInfo(time_zone)).replace(microsecond=0),
            end_at=event.end_at.astimezone(ZoneInfo(time_zone)).replace(microsecond=0),
        ),
    )


def build_volunteer_card(session: Session, user: User, now: datetime) -> PassContent:
    """The wallet's vendor stores the card, so it holds no health data."""
    language = user.locale
    impact = get_impact_summary(session, user.id, now)
    certificate_count = count_valid_certificates(session, user.id)
    join_date = format_calendar_date(user.created_at, user.time_zone, language)
    return PassContent(
        serial_number=compute_version_id(
            user.id, user.display_name, impact.points, float(impact.hours), certificate_count
        ),
        language=language,
        description=translate(language, "wallet:card.description"),
        primary_field=_build_field("volunteer", user.display_name, language),
        secondary_fields=[
            _build_field("points", format_number(impact.points, language), language),
            _build_field("hours", format_number(impact.hours, language), language),
            _build_field("certificates", format_number(certificate_count, language), language),
        ],
        auxiliary_fields=[_build_field("memberSince", join_date, language)],
        back_fields=[_build_field("note", translate(language, "wallet:card.note"), language)],
    )


def _validate_ticket(registration: Registration, now: datetime) -> None:
    event = registration.event
    validate_not_cancelled(event)
    if event.end_at <= now:
        raise EventEndedError(f"Event {event.id} ended at {event.end_at}")
    if registration.status is not RegistrationStatus.REGISTERED:
        raise TicketNotActiveError(f"Registration {registration.id} is {registration.status}")


def _compute_event_version_id(event: Event) -> str:
    return compute_version_id(
        event.id,
        event.title,
        event.organisation.name,
        event.start_at.timestamp(),
        event.end_at.timestamp(),
        event.address,
        event.city_id,
        event.lat,
        event.lon,
    )


def _build_field(key: str, value: str, language: Language) -> PassField:
    return PassField(key, translate(language, f"wallet:fields.{key}"), value)


def _format_instant(instant: datetime, time_zone: str, language: Language) -> str:
    """The month is abbreviated, because the start and the end share one row of the pass."""
    return translate(
        language,
        "wallet:dateAndTime",
        date=format_short_date(instant, time_zone, language),
        time=format_time_of_day(instant, time_zone, language),
    )
