from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Numeric, event, false, inspect
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from damla.cities.models import City
from damla.core.database import Base, CreatedAt, UuidPrimaryKey
from damla.core.languages import Language
from damla.core.search import build_search_vector
from damla.core.taxonomy import Category
from damla.organisations.models import Organisation

SEARCHABLE_COLUMN_NAMES = ("title", "description", "address")


class Opportunity(Base):
    """The columns that the listing and event tables have in common."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey]
    organisation_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    title: Mapped[str]
    description: Mapped[str]
    category: Mapped[Category]
    language: Mapped[Language]
    cover_key: Mapped[str | None]

    city_id: Mapped[str] = mapped_column(ForeignKey(City.id))
    address: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    # False when lat and lon are the city centre.
    has_exact_location: Mapped[bool] = mapped_column(server_default=false())

    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    hours: Mapped[Decimal] = mapped_column(Numeric(6, 2))
    points: Mapped[int]

    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    created_at: Mapped[CreatedAt]
    # Set when an administrator removes it, which also cancels it.
    removed_at: Mapped[datetime | None]

    @declared_attr
    @classmethod
    def organisation(cls) -> Mapped[Organisation]:
        return relationship(Organisation)

    @declared_attr
    @classmethod
    def city(cls) -> Mapped[City]:
        return relationship(City)


@event.listens_for(Opportunity, "before_insert", propagate=True)
@event.listens_for(Opportunity, "before_update", propagate=True)
def _update_search_vector(_mapper: object, _connection: object, opportunity: Opportunity) -> None:
    attributes = [inspect(opportunity).attrs[name] for name in SEARCHABLE_COLUMN_NAMES]
    if any(attribute.history.has_changes() for attribute in attributes):
        opportunity.search_vector = build_search_vector(*(item.value for item in attributes))
