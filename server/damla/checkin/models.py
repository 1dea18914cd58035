from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from damla.core.database import Base, CreatedAt, UuidPrimaryKey
from damla.events.models import Event


class UsedNonce(Base):
    """The nonce of a rotating token that checked someone in. Issuing a token stores nothing."""

    __tablename__ = "used_checkin_nonces"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey(Event.id, ondelete="CASCADE"), primary_key=True
    )
    nonce: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class StaticToken(Base):
    """The token on an NFC tag or a poster, which every attendee can use until it is revoked."""

    __tablename__ = "static_checkin_tokens"
    __table_args__ = (UniqueConstraint("event_id", "nonce"),)

    id: Mapped[UuidPrimaryKey]
    event_id: Mapped[UUID] = mapped_column(ForeignKey(Event.id, ondelete="CASCADE"))
    nonce: Mapped[str]
    expires_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]
    revoked_at: Mapped[datetime | None]
