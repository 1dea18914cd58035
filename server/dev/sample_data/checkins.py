from datetime import timedelta

from sqlalchemy import select

from damla.checkin.awards import reward_checkins
from damla.checkin.service import mark_checked_in
from damla.events.models import CheckinMethod, Event, EventStatus, Registration, RegistrationStatus
from damla.events.rules import CHECKIN_OPENS_BEFORE_START
from dev.sample_data.context import SeedContext

ARRIVAL_PERIOD = timedelta(minutes=45)
ARRIVED_SHARE = 0.72
REQUEST_COUNT = 2
METHODS = [CheckinMethod.QR] * 5 + [CheckinMethod.TICKET] * 3 + list(CheckinMethod)


def seed_checkins(context: SeedContext) -> None:
    for event in context.events.values():
        has_opened = event.start_at - CHECKIN_OPENS_BEFORE_START <= context.now
        if has_opened and event.status is not EventStatus.CANCELLED:
            check_in_attendees(context, event)


def check_in_attendees(context: SeedContext, event: Event) -> None:
    """Everyone attended a past event. Where check-in is open, Deniz is not checked in yet."""
    registrations = _list_registrations(context, event)
    if context.now < event.end_at:
        others = [item for item in registrations if item.user_id != context.deniz.id]
        registrations = others[: round(len(others) * ARRIVED_SHARE)]
        for index, registration in enumerate(others[len(registrations) :][:REQUEST_COUNT]):
            registration.checkin_requested_at = context.now - timedelta(minutes=index + 2)
    for registration in registrations:
        _check_in(context, event, registration)
    reward_checkins(context.session, event, registrations, min(event.start_at, context.now))


def _list_registrations(context: SeedContext, event: Event) -> list[Registration]:
    statement = select(Registration).filter_by(
        event_id=event.id, status=RegistrationStatus.REGISTERED
    )
    return list(context.session.scalars(statement.order_by(Registration.sequence_number)))


def _check_in(context: SeedContext, event: Event, registration: Registration) -> None:
    lead_time = ARRIVAL_PERIOD * context.random.triangular(0, 1, 0.1)
    arrived_at = min(event.start_at, context.now) - lead_time
    mark_checked_in(registration, context.random.choice(METHODS), arrived_at)
