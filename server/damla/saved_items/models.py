from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from damla.accounts.models import User
from damla.core.database import Base, CreatedAt


class SavedItemType(StrEnum):
    LISTING = "listing"
    EVENT = "event"


class SavedItem(Base):
    __tablename__ = "saved_items"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    item_type: Mapped[SavedItemType] = mapped_column(primary_key=True)
    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]
