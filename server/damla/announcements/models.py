from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from damla.core.database import Base, CreatedAt, UuidPrimaryKey, create_enum_type
from damla.events.models import Event
from damla.listings.models import Listing


class RecipientGroup(StrEnum):
    """The first four are a listing's applicants, and the rest an event's attendees."""

    PENDING = auto()
    ACCEPTED = auto()
    COMPLETED = auto()
    REJECTED = auto()
    NOT_ARRIVED = auto()
    CHECKED_IN = auto()
    WAITLISTED = auto()


class Announcement(Base):
    """The organisation's copy of a message. Each recipient's copy is a notification."""

    __tablename__ = "announcements"
    __table_args__ = (
        CheckConstraint("(listing_id IS NULL) <> (event_id IS NULL)", name="listing_or_event"),
        Index(None, "listing_id", "created_at", "id"),
        Index(None, "event_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    listing_id: Mapped[UUID | None] = mapped_column(ForeignKey(Listing.id, ondelete="CASCADE"))
    event_id: Mapped[UUID | None] = mapped_column(ForeignKey(Event.id, ondelete="CASCADE"))
    body: Mapped[str]
    groups: Mapped[list[RecipientGroup]] = mapped_column(ARRAY(create_enum_type(RecipientGroup)))
    recipient_count: Mapped[int]
    created_at: Mapped[CreatedAt]
