from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from damla.accounts.models import User
from damla.core.database import Base, CreatedAt, UuidPrimaryKey, create_enum_type
from damla.core.taxonomy import Skill
from damla.events.models import Event
from damla.opportunities.models import Opportunity
from damla.saved_items.models import SavedItemType
from damla.saved_items.service import register_saved_item_type


class ListingStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    CANCELLED = "cancelled"


class ApplicationStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    COMPLETED = "completed"


class Listing(Opportunity):
    __tablename__ = "listings"
    __table_args__ = (
        CheckConstraint("filled BETWEEN 0 AND slots", name="filled_within_slots"),
        CheckConstraint("start_at < end_at", name="start_before_end"),
        # With end_at in the index, the feed skips ended listings without reading their rows.
        # Search scans it too: a GIN index would collect the matches of all cities and past dates.
        Index(
            "ix_listings_feed",
            "city_id",
            "start_at",
            "id",
            "end_at",
            postgresql_where=text("status = 'open'"),
        ),
        Index(None, "organisation_id", "start_at", "id"),
        Index(None, "lat", "lon"),
    )

    skills: Mapped[list[Skill]] = mapped_column(ARRAY(create_enum_type(Skill)), server_default="{}")
    slots: Mapped[int]
    # The number of accepted and completed applications.
    filled: Mapped[int] = mapped_column(server_default="0")
    status: Mapped[ListingStatus] = mapped_column(server_default=ListingStatus.OPEN.value)
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Event.id, ondelete="SET NULL"), index=True
    )

    event: Mapped[Event | None] = relationship()


class Application(Base):
    __tablename__ = "applications"
    __table_args__ = (
        UniqueConstraint("user_id", "listing_id"),
        Index(None, "listing_id", "applied_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    listing_id: Mapped[UUID] = mapped_column(ForeignKey(Listing.id, ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    message: Mapped[str] = mapped_column(server_default="")
    status: Mapped[ApplicationStatus] = mapped_column(
        server_default=ApplicationStatus.PENDING.value
    )

    created_at: Mapped[CreatedAt]
    # Later than created_at when the user withdrew and applied again.
    applied_at: Mapped[datetime] = mapped_column(server_default=func.now())
    accepted_at: Mapped[datetime | None]
    rejected_at: Mapped[datetime | None]
    withdrawn_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    is_completed_by_checkin: Mapped[bool] = mapped_column(server_default=false())

    listing: Mapped[Listing] = relationship()
    user: Mapped[User] = relationship()


register_saved_item_type(SavedItemType.LISTING, Listing.id)
