from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from damla.accounts.models import User
from damla.core.database import Base, CreatedAt, UuidPrimaryKey

IS_OPEN = text("status = 'open'")


class ReportedItemType(StrEnum):
    LISTING = auto()
    EVENT = auto()
    BLOOD_REQUEST = auto()


class ReportReason(StrEnum):
    MISLEADING = auto()
    ASKS_FOR_MONEY = auto()
    OFFENSIVE = auto()
    SPAM = auto()
    OTHER = auto()


class ContentReportStatus(StrEnum):
    OPEN = auto()
    DISMISSED = auto()
    REMOVED = auto()


class ContentReport(Base):
    __tablename__ = "content_reports"
    __table_args__ = (
        Index(None, "item_id", "item_type", "reporter_id", unique=True, postgresql_where=IS_OPEN),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    # Null once the reporter has deleted their account; the item still needs a decision.
    reporter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    item_type: Mapped[ReportedItemType]
    item_id: Mapped[UUID]
    reason: Mapped[ReportReason]
    details: Mapped[str] = mapped_column(server_default="")
    status: Mapped[ContentReportStatus] = mapped_column(
        server_default=ContentReportStatus.OPEN.value
    )
    created_at: Mapped[CreatedAt]
    resolved_at: Mapped[datetime | None]
