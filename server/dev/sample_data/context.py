import tomllib
from dataclasses import dataclass, field
from datetime import UTC, datetime, time, timedelta
from pathlib import Path
from random import Random
from typing import TypeVar
from uuid import NAMESPACE_URL, UUID, uuid5
from zoneinfo import ZoneInfo

from pydantic import BaseModel
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.cities.service import get_city
from damla.events.models import Event
from damla.listings.models import Listing
from damla.organisations.models import Organisation

DATA_DIRECTORY = Path(__file__).parent / "data"
DEFAULT_CITY_ID = "istanbul-tr"
RANDOM_SEED = 1

RecordT = TypeVar("RecordT", bound=BaseModel)


@dataclass
class SeedContext:
    """The rows seeded so far. Dictionaries use the table names of the files in data/ as keys."""

    session: Session
    now: datetime
    random: Random = field(default_factory=lambda: Random(RANDOM_SEED))
    deniz: User = field(init=False)
    leyla: User = field(init=False)
    other_volunteers: list[User] = field(default_factory=list)
    extra_attendees: list[User] = field(default_factory=list)
    organisations: dict[str, Organisation] = field(default_factory=dict)
    owners: dict[str, User] = field(default_factory=dict)
    listings: dict[str, Listing] = field(default_factory=dict)
    events: dict[str, Event] = field(default_factory=dict)

    def get_past_instant(self, days_ago: float) -> datetime:
        return self.now - timedelta(days=days_ago)

    def get_local_instant(self, city_id: str, day_offset: int, local_time: time) -> datetime:
        """Return `local_time` in the city, `day_offset` days after its current date."""
        time_zone = ZoneInfo(get_city(self.session, city_id).time_zone)
        local_date = self.now.astimezone(time_zone).date() + timedelta(days=day_offset)
        return datetime.combine(local_date, local_time, time_zone).astimezone(UTC)


def load_records(file_pattern: str, record_class: type[RecordT]) -> dict[str, RecordT]:
    """Read every top-level table of the TOML files in data/ that match `file_pattern`."""
    return {
        key: record_class.model_validate(values)
        for path in sorted(DATA_DIRECTORY.glob(file_pattern))
        for key, values in tomllib.loads(path.read_text(encoding="utf-8")).items()
    }


def build_sample_id(key: str) -> UUID:
    """Return the same id in every database, so that a link survives a reset."""
    return uuid5(NAMESPACE_URL, f"damla://sample/{key}")
