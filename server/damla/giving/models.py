from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from damla.accounts.models import User
from damla.core.database import Base, CreatedAt, UuidPrimaryKey
from damla.organisations.models import Organisation


class BrandCategory(StrEnum):
    BOOKS = auto()
    CLOTHING = auto()
    ELECTRONICS = auto()
    GROCERIES = auto()
    HOME = auto()
    OUTDOOR = auto()
    TRAVEL = auto()
    OTHER = auto()


class DonationStatus(StrEnum):
    PENDING = auto()
    CONFIRMED = auto()
    REJECTED = auto()
    PAID_OUT = auto()


class LedgerEntryType(StrEnum):
    SALE = auto()
    PARTIAL_RETURN = auto()
    RETURN = auto()


class NgoChoice(Base):
    __tablename__ = "ngo_choices"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    ngo_id: Mapped[UUID] = mapped_column(
        ForeignKey(Organisation.id, ondelete="CASCADE"), index=True
    )


class Brand(Base):
    __tablename__ = "brands"

    id: Mapped[UuidPrimaryKey]
    organisation_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id), unique=True)
    name: Mapped[str]
    category: Mapped[BrandCategory]
    tracking_base_url: Mapped[str]
    currency: Mapped[str]
    commission_rate_pct: Mapped[Decimal]
    share_pct: Mapped[Decimal]
    # The brand undertakes to pay a donation this many days after reporting the sale.
    payout_term_days: Mapped[int]
    api_key_hash: Mapped[str | None] = mapped_column(unique=True)
    api_key_created_at: Mapped[datetime | None]
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)

    organisation: Mapped[Organisation] = relationship()


class Product(Base):
    __tablename__ = "products"
    __table_args__ = (
        UniqueConstraint("brand_id", "import_key"),
        Index(None, "donation_rate_pct", "id"),
        Index(None, "brand_id", "donation_rate_pct", "id"),
        Index(None, "brand_id", "name", "id"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    id: Mapped[UuidPrimaryKey]
    brand_id: Mapped[UUID] = mapped_column(ForeignKey(Brand.id, ondelete="CASCADE"))
    sku: Mapped[str | None]
    name: Mapped[str]
    import_key: Mapped[str] = mapped_column(Computed("coalesce(sku, name)", persisted=True))
    price: Mapped[Decimal]
    # Null when the brand's rate applies.
    commission_rate_pct: Mapped[Decimal | None]
    # Derived from the commission rate and the brand's share, and stored for the index.
    donation_rate_pct: Mapped[Decimal]
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)

    brand: Mapped[Brand] = relationship()


class Payout(Base):
    """A brand's bank transfer to an NGO. `amount` is the sum of its ledger entries."""

    __tablename__ = "payouts"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount_positive"),
        Index(None, "brand_id", "created_at", "id"),
        Index(None, "ngo_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    brand_id: Mapped[UUID] = mapped_column(ForeignKey(Brand.id))
    ngo_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    # Snapshots, so that a rename does not change a past statement.
    brand_name: Mapped[str]
    ngo_name: Mapped[str]
    amount: Mapped[Decimal]
    currency: Mapped[str]
    bank_reference: Mapped[str]
    created_at: Mapped[CreatedAt]
    received_at: Mapped[datetime | None]

    brand: Mapped[Brand] = relationship()


class Donation(Base):
    """A click creates it as pending. Each further order on that click is another row."""

    __tablename__ = "donations"
    __table_args__ = (
        UniqueConstraint("brand_id", "order_id"),
        CheckConstraint("amount >= 0", name="amount_not_negative"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "brand_id", "reported_at", "id"),
        Index(None, "ngo_id", "reported_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    click_id: Mapped[UUID] = mapped_column(index=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    brand_id: Mapped[UUID] = mapped_column(ForeignKey(Brand.id))
    ngo_id: Mapped[UUID] = mapped_column(ForeignKey(Organisation.id))
    share_pct: Mapped[Decimal]
    currency: Mapped[str]
    status: Mapped[DonationStatus]
    # The sum of its ledger entries.
    amount: Mapped[Decimal]
    returned_amount: Mapped[Decimal] = mapped_column(default=Decimal(0))
    created_at: Mapped[datetime]

    # Null while pending.
    order_id: Mapped[str | None]
    commission: Mapped[Decimal | None]
    reported_at: Mapped[datetime | None]
    payout_due_at: Mapped[datetime | None]
    payout_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Payout.id, ondelete="SET NULL"), index=True
    )

    brand: Mapped[Brand] = relationship(viewonly=True)
    ngo: Mapped[Organisation] = relationship(viewonly=True)
    payout: Mapped[Payout | None] = relationship(viewonly=True)
    entries: Mapped[list["LedgerEntry"]] = relationship(viewonly=True, order_by="LedgerEntry.id")


class LedgerEntry(Base):
    """One immutable change of a donation's amount. Entries without a payout are what is owed."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        Index(None, "payout_id", "id"),
        Index(None, "brand_id", "ngo_id", postgresql_where=text("payout_id IS NULL")),
    )

    # Assigned under the brand's lock, so a brand's entries commit in the order of their ids.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    donation_id: Mapped[UUID] = mapped_column(ForeignKey(Donation.id), index=True)
    brand_id: Mapped[UUID]
    ngo_id: Mapped[UUID]
    currency: Mapped[str]
    type: Mapped[LedgerEntryType]
    amount: Mapped[Decimal]
    created_at: Mapped[datetime]
    payout_id: Mapped[UUID | None] = mapped_column(ForeignKey(Payout.id, ondelete="SET NULL"))
