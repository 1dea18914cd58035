from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from damla.cities.names import localize_city_name
from damla.core.database import Base
from damla.core.languages import Language


class City(Base):
    """Reference data from data/cities.csv. `id` is a slug such as `istanbul-tr`."""

    __tablename__ = "cities"
    __table_args__ = (Index(None, "search_vector", postgresql_using="gin"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    country_code: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    time_zone: Mapped[str]
    population: Mapped[int]
    normalized_name: Mapped[str] = mapped_column(deferred=True)
    normalized_alternate_names: Mapped[list[str]] = mapped_column(ARRAY(Text), deferred=True)
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)

    def get_name(self, language: Language) -> str:
        return localize_city_name(self.name, language)

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(ZoneInfo(self.time_zone)).date()
