from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from damla.accounts.models import User
from damla.cities.models import City
from damla.communities.models import Community
from damla.core.database import Base, UuidPrimaryKey
from damla.core.taxonomy import Category
from damla.organisations.models import Organisation


class ActivityType(StrEnum):
    APPLICATION = "application"
    CHECK_IN = "check_in"
    COMPLETION = "completion"
    BLOOD_RESPONSE = "blood_response"
    SHOP = "shop"


class BadgeCode(StrEnum):
    FIRST_STEP = auto()
    HELPING_HAND = auto()
    LIFELINE = auto()
    KIND_SHOPPER = auto()
    ON_A_ROLL = auto()
    REGULAR = auto()
    TIME_GIVER = auto()
    ALL_ROUNDER = auto()
    EXPLORER = auto()
    UNSTOPPABLE = auto()
    DEVOTED = auto()
    CHANGEMAKER = auto()


class Activity(Base):
    """One action of a user: the source of points, streaks, badges, recaps and leaderboards."""

    __tablename__ = "activities"
    __table_args__ = (
        UniqueConstraint("user_id", "type", "source_id"),
        # One award per user and source, whether a check-in or a completion comes first.
        Index(None, "user_id", "source_id", unique=True, postgresql_where=text("points > 0")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    type: Mapped[ActivityType]
    # The listing, event, blood request or donation that `type` refers to.
    source_id: Mapped[UUID]
    occurred_at: Mapped[datetime]
    # The calendar day of `occurred_at` in the profile city that the user had at that time.
    local_date: Mapped[date]

    # The award: zero or null unless the activity completed a listing or an event.
    points: Mapped[int] = mapped_column(server_default="0")
    hours: Mapped[Decimal] = mapped_column(server_default="0")
    title: Mapped[str | None]
    category: Mapped[Category | None]
    city_id: Mapped[str | None] = mapped_column(ForeignKey(City.id))
    address: Mapped[str | None]
    organisation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Organisation.id, ondelete="SET NULL"), index=True
    )


class ImpactTotals(Base):
    """A user's activities in aggregate, so that a profile reads one row."""

    __tablename__ = "impact_totals"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    points: Mapped[int]
    hours: Mapped[Decimal]
    # The length of the streak that ends on `last_active_date`, even if it has lapsed since.
    latest_streak_days: Mapped[int]
    best_streak_days: Mapped[int]
    last_active_date: Mapped[date | None]


class Badge(Base):
    __tablename__ = "badges"
    __table_args__ = (UniqueConstraint("user_id", "code"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    code: Mapped[BadgeCode]
    earned_at: Mapped[datetime]
    celebrated_at: Mapped[datetime | None]


class UserScore(Base):
    """A user's awards in one period. There is no row for a period without points."""

    __tablename__ = "user_scores"
    __table_args__ = (Index(None, "city_id", "period_key", "points", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    # `all_time`, or a month such as `2027-03`.
    period_key: Mapped[str] = mapped_column(primary_key=True)
    # A copy of the profile city, so that a rank is one index range. Null hides the user.
    city_id: Mapped[str | None]
    points: Mapped[int]
    hours: Mapped[Decimal]


class CommunityScore(Base):
    """The sum of the members' points when `refresh_community_scores` last ran."""

    __tablename__ = "community_scores"

    community_id: Mapped[UUID] = mapped_column(
        ForeignKey(Community.id, ondelete="CASCADE"), primary_key=True
    )
    period_key: Mapped[str] = mapped_column(primary_key=True)
    points: Mapped[int]
