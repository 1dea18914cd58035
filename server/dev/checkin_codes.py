"""Codes for the preview's fake camera and NFC reader."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.checkin.tokens import CheckinToken, create_token, encode_token
from damla.core.schemas import ApiModel
from damla.core.settings import Settings
from damla.events.models import Event, EventStatus, Registration, RegistrationStatus
from damla.events.rules import CHECKIN_OPENS_BEFORE_START

EVENT_COUNT = 2
TICKETS_PER_EVENT = 3


class SampleCode(ApiModel):
    label: str
    value: str


def list_sample_codes(session: Session, settings: Settings, now: datetime) -> list[SampleCode]:
    """Return tokens and unused tickets of the largest events whose check-in is open."""
    events = session.scalars(
        select(Event)
        .where(
            Event.status != EventStatus.CANCELLED,
            Event.start_at <= now + CHECKIN_OPENS_BEFORE_START,
            Event.end_at > now,
        )
        .order_by(Event.taken_seat_count.desc())
        .limit(EVENT_COUNT)
    ).all()
    codes = []
    for event in events:
        payload = encode_token(create_token(event, now), settings)
        codes.append(SampleCode(label=f"Code: {event.title}", value=payload))
        codes.extend(_list_unused_tickets(session, event))
    if events:
        expired_token = CheckinToken(events[0].id, "expired", now - timedelta(minutes=1))
        codes.append(SampleCode(label="Expired code", value=encode_token(expired_token, settings)))
    return [*codes, SampleCode(label="Unrelated QR code", value="https://example.org/menu")]


def _list_unused_tickets(session: Session, event: Event) -> list[SampleCode]:
    registrations = session.scalars(
        select(Registration)
        .filter_by(event_id=event.id, status=RegistrationStatus.REGISTERED, checked_in_at=None)
        .order_by(Registration.sequence_number)
        .limit(TICKETS_PER_EVENT)
    )
    return [
        SampleCode(
            label=f"Ticket: {registration.user.display_name}", value=registration.ticket_code
        )
        for registration in registrations
    ]
