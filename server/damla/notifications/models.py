from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from damla.accounts.models import User
from damla.core.database import Base
from damla.notifications.types import NotificationType


class Notification(Base):
    """One row for each recipient. The recipients share `id`, so one push batch serves them all."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unsent", "created_at", postgresql_where=text("sent_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    type: Mapped[NotificationType]
    item_id: Mapped[UUID]
    title: Mapped[str | None]
    organisation_name: Mapped[str | None]
    body: Mapped[str | None]
    code: Mapped[str | None]
    count: Mapped[int | None]
    created_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
