from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from damla.accounts.models import User
from damla.cities.models import City
from damla.core.database import Base, CreatedAt, UuidPrimaryKey
from damla.core.languages import Language
from damla.core.search import build_search_vector


class OrganisationType(StrEnum):
    NGO = "ngo"
    CLUB = "club"
    BRAND = "brand"


class MemberRole(StrEnum):
    OWNER = "owner"
    COORDINATOR = "coordinator"


class Organisation(Base):
    """Volunteers see an organisation, and what it publishes, only while it is `verified`."""

    __tablename__ = "organisations"
    __table_args__ = (
        Index(None, "verified", "created_at", "id"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    type: Mapped[OrganisationType]
    city_id: Mapped[str] = mapped_column(ForeignKey(City.id))
    description: Mapped[str] = mapped_column(server_default="")
    website_url: Mapped[str | None]
    logo_key: Mapped[str | None]
    verified: Mapped[bool] = mapped_column(server_default=false())
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    created_at: Mapped[CreatedAt]

    city: Mapped[City] = relationship()

    @validates("name")
    def _update_search_vector(self, _key: str, name: str) -> str:
        self.search_vector = build_search_vector(name)
        return name


class Membership(Base):
    __tablename__ = "memberships"

    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey(Organisation.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[MemberRole]
    created_at: Mapped[CreatedAt]

    organisation: Mapped[Organisation] = relationship()
    user: Mapped[User] = relationship()


class Invitation(Base):
    """Holds no token: signing in with `email` is what proves that the invitation is the user's."""

    __tablename__ = "invitations"
    __table_args__ = (
        UniqueConstraint("organisation_id", "email"),
        Index("ix_invitations_unsent", "created_at", postgresql_where=text("sent_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    organisation_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id, ondelete="CASCADE"))
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[MemberRole]
    language: Mapped[Language]
    expires_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    organisation: Mapped[Organisation] = relationship()
