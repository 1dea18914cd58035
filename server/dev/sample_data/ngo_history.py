"""A year of work for the NGO test login, so that its charts have a bar in every month."""

from datetime import time

from damla.core.months import add_months
from dev.sample_data.applications import complete_listing
from dev.sample_data.checkins import check_in_attendees
from dev.sample_data.context import SeedContext
from dev.sample_data.events import add_event, add_registrations, load_event_records
from dev.sample_data.listings import ScheduleRecord, add_listing, load_listing_records

MID_MONTH_DAY = 15
# (shore, volunteer count, attendee count), from last month backwards.
MONTHS = [
    ("Caddebostan", 15, 38),
    ("Maltepe", 22, 47),
    ("Büyükada", 24, 41),
    ("Florya", 18, 35),
    ("Kınalıada", 6, 19),
    ("Bostancı", 9, 24),
    ("Yeşilköy", 11, 30),
    ("Kartal", 7, 22),
    ("Heybeliada", 8, 16),
    ("Pendik", 5, 14),
    ("Samatya", 4, 10),
]


def seed_ngo_history(context: SeedContext) -> None:
    """Only `context.extra_attendees` take part, so the test logins' own figures stay the same."""
    listing_record = load_listing_records()["past_shore"]
    event_record = load_event_records()["sea_film_night"]
    for months_ago, (shore, volunteer_count, attendee_count) in enumerate(MONTHS, start=1):
        schedule = _build_schedule(context, months_ago)

        changes = {"title": f"{shore} shore clean-up", "schedule": schedule}
        listing = add_listing(context, shore, listing_record.model_copy(update=changes))
        listing.address = f"{shore} shore"
        complete_listing(
            context, listing, context.random.sample(context.extra_attendees, volunteer_count)
        )

        changes = {"title": f"Film day: the sea off {shore}", "schedule": schedule}
        event = add_event(context, shore, event_record.model_copy(update=changes))
        add_registrations(
            context, event, context.random.sample(context.extra_attendees, attendee_count)
        )
        check_in_attendees(context, event)


def _build_schedule(context: SeedContext, months_ago: int) -> ScheduleRecord:
    today = context.now.date()
    day = add_months(today, -months_ago).replace(day=MID_MONTH_DAY)
    return ScheduleRecord(day_offset=(day - today).days, start_time=time(11), hours=3)
