from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    Computed,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Text,
    UniqueConstraint,
    false,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from damla.core.database import Base, CreatedAt, UuidPrimaryKey, create_enum_type
from damla.core.taxonomy import Category
from damla.organisations.models import Membership, Organisation, OrganisationType


class GrantStatus(StrEnum):
    SAVED = auto()
    DRAFTING = auto()
    SUBMITTED = auto()
    AWARDED = auto()
    DECLINED = auto()


class Grant(Base):
    __tablename__ = "grants"
    __table_args__ = (
        Index(None, "last_open_date", "id"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    id: Mapped[UuidPrimaryKey]
    # The owner of a private entry. Null for one that administrators curate.
    organisation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Organisation.id, ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    funder: Mapped[str]
    description: Mapped[str]
    url: Mapped[str | None]

    # An empty list sets no restriction.
    themes: Mapped[list[Category]] = mapped_column(ARRAY(create_enum_type(Category)))
    organisation_types: Mapped[list[OrganisationType]] = mapped_column(
        ARRAY(create_enum_type(OrganisationType))
    )
    country_codes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    eligibility: Mapped[str]

    currency: Mapped[str]
    min_amount: Mapped[Decimal | None]
    max_amount: Mapped[Decimal | None]
    min_co_funding_pct: Mapped[int | None]
    max_duration_months: Mapped[int | None]
    # Null if the funder accepts applications at any time.
    deadline: Mapped[date | None]
    last_open_date: Mapped[date] = mapped_column(
        Computed("COALESCE(deadline, '9999-12-31'::date)", persisted=True)
    )

    # A withdrawn grant leaves the directory, and stays in the trackers that hold it.
    is_withdrawn: Mapped[bool] = mapped_column(server_default=false())
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    created_at: Mapped[CreatedAt]


class TrackedGrant(Base):
    __tablename__ = "tracked_grants"

    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Organisation.id, ondelete="CASCADE"), primary_key=True
    )
    grant_id: Mapped[UUID] = mapped_column(
        ForeignKey(Grant.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    status: Mapped[GrantStatus]


class GrantReminder(Base):
    """One member's reminder. `deadline` is in the unique key, so a moved one is announced again."""

    __tablename__ = "grant_reminders"
    __table_args__ = (
        UniqueConstraint(
            "organisation_id",
            "user_id",
            "grant_id",
            "deadline",
            "lead_days",
            name="uq_grant_reminders_occurrence",
        ),
        ForeignKeyConstraint(
            ["organisation_id", "user_id"],
            [Membership.organisation_id, Membership.user_id],
            ondelete="CASCADE",
        ),
        Index("ix_grant_reminders_unsent", "deadline", postgresql_where=text("sent_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    organisation_id: Mapped[UUID]
    user_id: Mapped[UUID]
    grant_id: Mapped[UUID] = mapped_column(ForeignKey(Grant.id, ondelete="CASCADE"), index=True)
    deadline: Mapped[date]
    lead_days: Mapped[int]
    sent_at: Mapped[datetime | None]
