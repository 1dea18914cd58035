from datetime import time, timedelta

from pydantic import BaseModel

from damla.core.languages import Language
from damla.core.taxonomy import Category, Skill
from damla.listings.editing import create_listing
from damla.listings.models import Listing
from damla.listings.schemas import ListingCreate
from damla.saved_items.models import SavedItemType
from damla.saved_items.service import add_saved_item
from dev.sample_data.context import DEFAULT_CITY_ID, SeedContext, build_sample_id, load_records

PUBLICATION_LEAD_TIME = timedelta(days=14)
SAVED_BY_DENIZ = ["seagrass", "oral_history", "trail_repair"]


class PlaceRecord(BaseModel):
    address: str
    lat: float
    lon: float


class ScheduleRecord(BaseModel):
    day_offset: int
    start_time: time
    hours: float


class OpportunityRecord(BaseModel):
    organisation: str
    title: str
    description: str
    language: Language = Language.EN
    city: str = DEFAULT_CITY_ID
    category: Category
    place: PlaceRecord
    points: int


class ListingRecord(OpportunityRecord):
    skills: list[Skill]
    schedule: ScheduleRecord
    slots: int
    # How many of the other volunteers hold a slot, in addition to Deniz and Leyla.
    accepted_count: int


def load_listing_records() -> dict[str, ListingRecord]:
    return load_records("listings_*.toml", ListingRecord)


def seed_listings(context: SeedContext) -> None:
    for key, record in load_listing_records().items():
        context.listings[key] = add_listing(context, key, record)
    for key in SAVED_BY_DENIZ:
        listing_id = context.listings[key].id
        add_saved_item(context.session, context.deniz.id, SavedItemType.LISTING, listing_id)


def add_listing(context: SeedContext, key: str, record: ListingRecord) -> Listing:
    schedule = record.schedule
    start_at = context.get_local_instant(record.city, schedule.day_offset, schedule.start_time)
    body = ListingCreate.model_validate(
        {
            **dict(record),
            **dict(record.place),
            "id": build_sample_id(key),
            "start_at": start_at,
            "end_at": start_at + timedelta(hours=schedule.hours),
        }
    )
    return create_listing(
        context.session,
        organisation=context.organisations[record.organisation],
        author=context.owners[record.organisation],
        body=body,
        now=min(start_at, context.now) - PUBLICATION_LEAD_TIME,
    )
