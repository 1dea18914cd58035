from datetime import timedelta
from decimal import Decimal

from damla.core.languages import Language
from damla.core.taxonomy import Category
from damla.events.models import Event, EventStaff, Registration, RegistrationStatus
from tests.accounts.factories import create_user
from tests.listings.factories import get_relative_time
from tests.organisations.factories import create_organisation


def create_event(session, organisation=None, start_at=None, **overrides):
    start_at = start_at or get_relative_time(days=7)
    defaults = {
        "organisation": organisation or create_organisation(session),
        "title": "Moda shore clean-up",
        "description": "We bring the gloves and the tea.",
        "category": Category.ENVIRONMENT,
        "language": Language.EN,
        "city_id": "istanbul-tr",
        "address": "Moda Pier, Kadıköy",
        "lat": 40.979,
        "lon": 29.025,
        "has_exact_location": True,
        "start_at": start_at,
        "end_at": start_at + timedelta(hours=3),
        "hours": Decimal(3),
        "capacity": 100,
        "points": 50,
    }
    event = Event(**defaults | overrides)
    session.add(event)
    session.commit()
    return event


def create_registration(
    session, event, user=None, status=RegistrationStatus.REGISTERED, **overrides
):
    holds_seat = status is RegistrationStatus.REGISTERED and not overrides.get("is_volunteer")
    registration = Registration(
        event=event,
        user=user or create_user(session),
        status=status,
        holds_seat=holds_seat,
        **overrides,
    )
    session.add(registration)
    if holds_seat:
        event.taken_seat_count += 1
    session.commit()
    return registration


def create_staff_user(session, event, **user_overrides):
    """Return a new user who is staff of `event`, and no member of its organisation."""
    user = create_user(session, **user_overrides)
    session.add(EventStaff(event_id=event.id, user_id=user.id))
    session.commit()
    return user


def build_event_body(**overrides):
    """Return a create request that has only the required fields."""
    start_at = get_relative_time(days=7)
    return {
        "title": "First aid in two hours",
        "city": "istanbul-tr",
        "address": "Üsküdar Youth Centre",
        "startAt": start_at.isoformat(),
        "endAt": (start_at + timedelta(hours=2)).isoformat(),
        "capacity": 30,
        "points": 30,
    } | overrides
