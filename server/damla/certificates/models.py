from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from damla.accounts.models import User
from damla.core.database import Base, UuidPrimaryKey
from damla.core.languages import DEFAULT_LANGUAGE, Language
from damla.organisations.models import Organisation


class CertificateSourceType(StrEnum):
    LISTING = "listing"
    EVENT = "event"


class Certificate(Base):
    __tablename__ = "certificates"
    __table_args__ = (
        UniqueConstraint("user_id", "source_id"),
        Index(
            None,
            "organisation_id",
            "issued_at",
            "id",
            # An organisation's totals read these from the index, instead of from scattered rows.
            postgresql_include=["user_id", "start_at", "hours", "revoked"],
        ),
        Index(
            "ix_certificates_unrendered", "issued_at", postgresql_where=text("rendered_at IS NULL")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    # Deleting a user requires `erase_user_certificates` first; a cascade would lose the codes.
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="RESTRICT"))
    organisation_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    source_type: Mapped[CertificateSourceType]
    source_id: Mapped[UUID]
    verify_code: Mapped[str] = mapped_column(unique=True)
    issued_at: Mapped[datetime]
    revoked: Mapped[bool] = mapped_column(server_default=false())
    # When the job stored the PDF, which is in `language`.
    rendered_at: Mapped[datetime | None]

    # A snapshot at `issued_at`: later edits of the profile or the source do not change it.
    holder_name: Mapped[str]
    language: Mapped[Language] = mapped_column(server_default=DEFAULT_LANGUAGE.value)
    issuer_name: Mapped[str]
    title: Mapped[str]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    time_zone: Mapped[str]
    hours: Mapped[Decimal]
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True, server_default="")


class CertificateTombstone(Base):
    """The code of an erased certificate, kept so that its link verifies as revoked."""

    __tablename__ = "certificate_tombstones"

    verify_code: Mapped[str] = mapped_column(primary_key=True)
