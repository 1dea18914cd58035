"""Donations, balances and payouts as a brand or an NGO sees them, without the donor."""

from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Label, func, null, select
from sqlalchemy.orm import Session

from damla.core.pagination import AnySelect, KeysetQuery, Page, PageParams
from damla.giving.donation_queries import fetch_totals
from damla.giving.manage_schemas import (
    BalanceResponse,
    ManagedDonationResponse,
    ManagedDonationTotals,
    PayoutResponse,
    StatementEntryResponse,
)
from damla.giving.models import (
    Brand,
    Donation,
    DonationStatus,
    LedgerEntry,
    LedgerEntryType,
    Payout,
)
from damla.organisations.models import Organisation, OrganisationType


def build_is_party_condition(
    model: type[Donation] | type[Payout], organisation: Organisation
) -> ColumnElement[bool]:
    """Match the rows that `organisation` pays as a brand, or receives as an NGO."""
    if organisation.type is not OrganisationType.BRAND:
        return model.ngo_id == organisation.id
    brand_id = select(Brand.id).filter_by(organisation_id=organisation.id).correlate(None)
    return model.brand_id == brand_id.scalar_subquery()


def fetch_managed_donations(
    session: Session,
    organisation: Organisation,
    status: DonationStatus | None,
    order_id: str,
    page: PageParams,
) -> Page[ManagedDonationResponse]:
    visible_order_id = _build_visible_order_id(organisation)
    statement = (
        select(
            Donation.id,
            visible_order_id,
            Brand.name.label("brand_name"),
            Organisation.name.label("ngo_name"),
            Donation.commission,
            Donation.amount,
            Donation.returned_amount,
            Donation.currency,
            Donation.status,
            Donation.reported_at,
            Donation.payout_due_at,
            Donation.payout_id,
        )
        .join(Donation.brand)
        .join(Donation.ngo)
        .where(build_is_party_condition(Donation, organisation), Donation.reported_at.is_not(None))
    )
    if status:
        statement = statement.where(Donation.status == status)
    if order_id:
        statement = statement.where(visible_order_id == order_id)
    query = KeysetQuery(statement, Donation.reported_at, Donation.id, descending=True)
    return query.fetch_page(session, page, ManagedDonationResponse.model_validate)


def fetch_managed_totals(session: Session, organisation: Organisation) -> ManagedDonationTotals:
    """`paid_out` matches the bank account: a later return lowers `confirmed` instead."""
    rows = session.execute(
        select(Payout.currency, func.sum(Payout.amount).label("amount"))
        .where(build_is_party_condition(Payout, organisation), Payout.received_at.is_not(None))
        .group_by(Payout.currency)
    )
    received_amounts = {row.currency: row.amount for row in rows}
    currency_totals = fetch_totals(session, build_is_party_condition(Donation, organisation))
    for totals in currency_totals:
        received_amount = received_amounts.get(totals.currency, Decimal(0))
        totals.confirmed += totals.paid_out - received_amount
        totals.paid_out = received_amount
    return ManagedDonationTotals(totals=currency_totals)


def fetch_balances(session: Session, brand: Brand, page: PageParams) -> Page[BalanceResponse]:
    is_payable_sale = (LedgerEntry.type == LedgerEntryType.SALE) & (
        Donation.status == DonationStatus.CONFIRMED
    )
    statement = (
        select(
            Organisation.id.label("ngo_id"),
            Organisation.name.label("ngo_name"),
            LedgerEntry.currency,
            func.sum(LedgerEntry.amount).label("amount"),
            func.sum(func.greatest(-LedgerEntry.amount, 0)).label("returned_amount"),
            func.count().filter(is_payable_sale).label("sale_count"),
            func.min(Donation.payout_due_at).filter(is_payable_sale).label("due_at"),
            func.max(LedgerEntry.id).label("last_entry_id"),
        )
        .join_from(LedgerEntry, Donation)
        .join(Donation.ngo)
        .where(LedgerEntry.brand_id == brand.id, LedgerEntry.payout_id.is_(None))
        .group_by(Organisation.id, LedgerEntry.currency)
        .having(func.sum(LedgerEntry.amount) != 0)
    )
    query = KeysetQuery(statement, Organisation.name, Organisation.id, LedgerEntry.currency)
    return query.fetch_page(session, page, BalanceResponse.model_validate)


def fetch_payouts(
    session: Session, organisation: Organisation, page: PageParams
) -> Page[PayoutResponse]:
    statement = select(Payout).where(build_is_party_condition(Payout, organisation))
    return KeysetQuery(statement, Payout.created_at, Payout.id, descending=True).fetch_page(
        session, page, lambda row: PayoutResponse.model_validate(row.Payout)
    )


def select_statement_entries(organisation: Organisation, payout: Payout) -> AnySelect:
    return (
        select(
            LedgerEntry.id,
            LedgerEntry.donation_id,
            LedgerEntry.type,
            LedgerEntry.amount,
            LedgerEntry.created_at,
            _build_visible_order_id(organisation),
        )
        .join_from(LedgerEntry, Donation)
        .where(LedgerEntry.payout_id == payout.id)
    )


def fetch_statement_entries(
    session: Session, organisation: Organisation, payout: Payout, page: PageParams
) -> Page[StatementEntryResponse]:
    query = KeysetQuery(select_statement_entries(organisation, payout), LedgerEntry.id)
    return query.fetch_page(session, page, StatementEntryResponse.model_validate)


def _build_visible_order_id(organisation: Organisation) -> Label[Any]:
    """An order id identifies a customer in the brand's shop, so an NGO receives null."""
    is_brand = organisation.type is OrganisationType.BRAND
    return (Donation.order_id if is_brand else null()).label("order_id")
