from datetime import datetime, timedelta
from itertools import product

from damla.accounts.models import User
from damla.events.editing import create_event, update_event
from damla.events.models import Event, EventStatus, Registration, RegistrationStatus
from damla.events.schemas import EventCreate, EventUpdate
from damla.listings.event_link import link_listing_to_event
from damla.saved_items.models import SavedItemType
from damla.saved_items.service import add_saved_item
from dev.sample_data.context import DEFAULT_CITY_ID, SeedContext, build_sample_id, load_records
from dev.sample_data.listings import (
    PUBLICATION_LEAD_TIME,
    OpportunityRecord,
    ScheduleRecord,
)

EXTRA_ATTENDEE_COUNT = 100
IMMINENT_EVENT_HOURS = 3
SAVED_BY_DENIZ = ["seed_swap", "long_table"]
EVENT_KEYS_BY_LISTING_KEY = {"health_day": "health_day"}


class EventRecord(OpportunityRecord):
    # Without it, the event starts at the next full hour, so that its check-in is open.
    schedule: ScheduleRecord | None = None
    capacity: int
    # Those beyond the capacity are waitlisted.
    registration_count: int
    # Deniz's index among the registrations.
    deniz_index: int | None = None
    is_cancelled: bool = False


def load_event_records() -> dict[str, EventRecord]:
    return load_records("events.toml", EventRecord)


def seed_events(context: SeedContext) -> None:
    context.extra_attendees = _add_extra_attendees(context)
    attendees = [context.leyla, *context.other_volunteers, *context.extra_attendees]
    for key, record in load_event_records().items():
        event = context.events[key] = add_event(context, key, record)
        add_registrations(context, event, _choose_attendees(context, record, attendees))
        if record.is_cancelled:
            cancellation = EventUpdate(status=EventStatus.CANCELLED)
            update_event(context.session, event, cancellation, context.get_past_instant(3))
    for key in SAVED_BY_DENIZ:
        add_saved_item(
            context.session, context.deniz.id, SavedItemType.EVENT, context.events[key].id
        )
    for listing_key, event_key in EVENT_KEYS_BY_LISTING_KEY.items():
        link_listing_to_event(
            context.session, context.listings[listing_key], context.events[event_key].id
        )


def _add_extra_attendees(context: SeedContext) -> list[User]:
    """Recombine the volunteers' names, since the largest event outnumbers them."""
    names = [user.display_name for user in context.other_volunteers]
    combinations = {
        f"{first.split()[0]} {last.split()[-1]}" for first, last in product(names, names)
    }
    users = [
        User(display_name=name, city_id=DEFAULT_CITY_ID)
        for name in context.random.sample(
            sorted(combinations.difference(names)), EXTRA_ATTENDEE_COUNT
        )
    ]
    context.session.add_all(users)
    return users


def _get_start_at(context: SeedContext, record: EventRecord) -> datetime:
    if record.schedule is None:
        return context.now.replace(minute=0, second=0, microsecond=0) + timedelta(hours=1)
    return context.get_local_instant(
        record.city, record.schedule.day_offset, record.schedule.start_time
    )


def add_event(context: SeedContext, key: str, record: EventRecord) -> Event:
    start_at = _get_start_at(context, record)
    hours = record.schedule.hours if record.schedule else IMMINENT_EVENT_HOURS
    times = {"start_at": start_at, "end_at": start_at + timedelta(hours=hours)}
    body = EventCreate.model_validate(
        {**dict(record), **dict(record.place), **times, "id": build_sample_id(f"event/{key}")}
    )
    organisation = context.organisations[record.organisation]
    published_at = min(start_at, context.now) - PUBLICATION_LEAD_TIME
    return create_event(
        context.session, organisation, context.owners[record.organisation], body, published_at
    )


def _choose_attendees(context: SeedContext, record: EventRecord, users: list[User]) -> list[User]:
    # The named volunteers come first in `users`, so they attend the most.
    candidates = users[: max(record.registration_count, len(context.other_volunteers))]
    attendees = context.random.sample(candidates, record.registration_count)
    if record.deniz_index is not None:
        attendees[record.deniz_index] = context.deniz
    return attendees


def add_registrations(context: SeedContext, event: Event, users: list[User]) -> None:
    event.taken_seat_count = min(len(users), event.capacity)
    context.session.add_all(
        Registration(
            event=event,
            user=user,
            status=RegistrationStatus.REGISTERED
            if index < event.capacity
            else RegistrationStatus.WAITLISTED,
            holds_seat=index < event.capacity,
            created_at=event.created_at + index * PUBLICATION_LEAD_TIME / (2 * len(users)),
        )
        for index, user in enumerate(users)
    )
