from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from damla.core.database import Base, CreatedAt, UuidPrimaryKey
from damla.organisations.models import Organisation


class PlatformDimension(StrEnum):
    CITY = auto()
    CATEGORY = auto()


class PlatformTotal(Base):
    """The completed volunteering of one city or category, when the refresh job last ran."""

    __tablename__ = "platform_totals"

    dimension: Mapped[PlatformDimension] = mapped_column(primary_key=True)
    # A city id or a category.
    key: Mapped[str] = mapped_column(primary_key=True)
    city_name: Mapped[str | None]
    volunteer_count: Mapped[int]
    hours: Mapped[Decimal]
    computed_at: Mapped[datetime]


class LibraryItem(Base):
    """An uploaded document or a link."""

    __tablename__ = "library_items"
    __table_args__ = (
        CheckConstraint("(url IS NULL) <> (file_name IS NULL)", name="is_link_or_file"),
        Index(None, "organisation_id", "created_at", "id"),
        Index("ix_library_items_shared", "created_at", "id", postgresql_where=text("is_shared")),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    id: Mapped[UuidPrimaryKey]
    organisation_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    title: Mapped[str]
    source: Mapped[str]
    year: Mapped[int | None]
    licence: Mapped[str]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    is_shared: Mapped[bool]
    url: Mapped[str | None]
    file_name: Mapped[str | None]
    file_size: Mapped[int | None]
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    created_at: Mapped[CreatedAt]

    organisation: Mapped[Organisation] = relationship()

    @property
    def organisation_name(self) -> str:
        return self.organisation.name

    @property
    def file_key(self) -> str:
        # A client chooses `id` and can reuse it, so a pending deletion needs `created_at` too.
        return f"library/{self.id}-{self.created_at.timestamp():.6f}"
