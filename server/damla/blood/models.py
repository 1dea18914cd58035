from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from damla.accounts.models import BloodType, User
from damla.cities.models import City
from damla.communities.models import Community
from damla.core.database import Base, CreatedAt, UuidPrimaryKey


class BloodRequestStatus(StrEnum):
    OPEN = "open"
    FULFILLED = "fulfilled"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class BloodRequest(Base):
    __tablename__ = "blood_requests"
    __table_args__ = (
        CheckConstraint("blood_type <> 'unknown'", name="blood_type_known"),
        CheckConstraint("responder_count >= 0", name="responder_count_not_negative"),
        Index(None, "creator_id", "created_at"),
        Index(None, "needed_by", "id", postgresql_where=text("status = 'open'")),
        Index(None, "city_id", "needed_by", "id", postgresql_where=text("status = 'open'")),
        Index(None, "closed_at", postgresql_where=text("contact_phone IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    # Null once the creator has deleted their account; responders still see how the request ended.
    creator_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    blood_type: Mapped[BloodType]
    units: Mapped[int]
    hospital_name: Mapped[str]
    address: Mapped[str]
    city_id: Mapped[str] = mapped_column(ForeignKey(City.id))
    # E.164. Null once erased, together with `note`.
    contact_phone: Mapped[str | None]
    note: Mapped[str] = mapped_column(server_default="")
    needed_by: Mapped[datetime]

    # Stays `open` after `needed_by` until the expiry job runs: read it through rules.py.
    status: Mapped[BloodRequestStatus] = mapped_column(server_default=BloodRequestStatus.OPEN.value)
    # The number of responses that are not withdrawn.
    responder_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[CreatedAt]
    closed_at: Mapped[datetime | None]
    # Set by an administrator. Only the creator can still read the request.
    removed_at: Mapped[datetime | None]

    city: Mapped[City] = relationship()


class BloodResponse(Base):
    __tablename__ = "blood_responses"
    __table_args__ = (
        UniqueConstraint("user_id", "request_id"),
        Index(None, "request_id", "offered_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    request_id: Mapped[UUID] = mapped_column(ForeignKey(BloodRequest.id, ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    created_at: Mapped[CreatedAt]
    # Both advance each time that the user offers again after withdrawing.
    offered_at: Mapped[datetime] = mapped_column(server_default=func.now())
    offer_count: Mapped[int] = mapped_column(server_default="1")
    withdrawn_at: Mapped[datetime | None]


class BloodRequestPin(Base):
    """A community's feed shows a request for as long as any member's pin of it remains."""

    __tablename__ = "blood_request_pins"

    community_id: Mapped[UUID] = mapped_column(
        ForeignKey(Community.id, ondelete="CASCADE"), primary_key=True
    )
    request_id: Mapped[UUID] = mapped_column(
        ForeignKey(BloodRequest.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
