from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from damla.accounts.models import User
from damla.core.database import Base, CreatedAt, UuidPrimaryKey
from damla.organisations.models import Organisation


class Community(Base):
    """Users see a community only while its organisation is verified."""

    __tablename__ = "communities"

    id: Mapped[UuidPrimaryKey]
    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Organisation.id, ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    description: Mapped[str] = mapped_column(server_default="")
    join_code: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]

    organisation: Mapped[Organisation] = relationship()


class CommunityMember(Base):
    __tablename__ = "community_members"
    __table_args__ = (Index(None, "community_id", "joined_at", "user_id"),)

    community_id: Mapped[UUID] = mapped_column(
        ForeignKey(Community.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    joined_at: Mapped[datetime]
