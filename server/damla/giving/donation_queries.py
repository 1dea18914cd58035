"""Donations as their donor sees them."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Text, case, cast, func, select
from sqlalchemy.orm import Session, joinedload

from damla.core.errors import NotFoundError
from damla.core.pagination import AnyRow, AnySelect, KeysetQuery, Page, PageParams
from damla.core.settings import Settings
from damla.giving.catalogue_queries import build_brand_party
from damla.giving.models import Brand, Donation, DonationStatus
from damla.giving.ngos import build_ngo_party, find_chosen_ngo
from damla.giving.schemas import (
    DonationDetailResponse,
    DonationResponse,
    DonationStage,
    DonationTotals,
    GivingSummaryResponse,
    LedgerEntryResponse,
)

REPORT_PERIOD = timedelta(days=30)


def fetch_donations(
    session: Session,
    settings: Settings,
    user_id: UUID,
    stages: Sequence[DonationStage] | None,
    page: PageParams,
    now: datetime,
) -> Page[DonationResponse]:
    statement = _select_donations(user_id, now)
    if stages:
        statement = statement.where(_build_stage(now).in_(stages))
    query = KeysetQuery(statement, Donation.created_at, Donation.id, descending=True)
    return query.fetch_page(session, page, lambda row: _convert_donation_row(settings, row))


def fetch_donation(
    session: Session, settings: Settings, user_id: UUID, donation_id: UUID, now: datetime
) -> DonationDetailResponse:
    row = session.execute(_select_donations(user_id, now).where(Donation.id == donation_id)).first()
    if row is None:
        raise NotFoundError(f"User {user_id} has no donation with id {donation_id}")
    donation: Donation = row.Donation
    return DonationDetailResponse(
        **dict(_convert_donation_row(settings, row)),
        commission=donation.commission,
        share_pct=donation.share_pct,
        report_due_at=donation.created_at + REPORT_PERIOD,
        entries=[LedgerEntryResponse.model_validate(entry) for entry in donation.entries],
    )


def fetch_giving_summary(
    session: Session, settings: Settings, user_id: UUID, now: datetime
) -> GivingSummaryResponse:
    ngo = find_chosen_ngo(session, user_id)
    is_own = Donation.user_id == user_id
    pending_count = session.execute(
        select(func.count()).where(is_own, _build_stage(now) == DonationStage.PENDING)
    ).scalar_one()
    return GivingSummaryResponse(
        ngo=build_ngo_party(settings, ngo) if ngo else None,
        pending_count=pending_count,
        totals=fetch_totals(session, is_own),
    )


def fetch_totals(session: Session, condition: ColumnElement[bool]) -> list[DonationTotals]:
    """Sum the reported donations that match `condition`, with the most used currency first."""
    rows = session.execute(
        select(
            Donation.currency,
            _sum_amounts(DonationStatus.CONFIRMED).label("confirmed"),
            _sum_amounts(DonationStatus.PAID_OUT).label("paid_out"),
            func.sum(Donation.returned_amount).label("returned"),
        )
        .where(condition, Donation.reported_at.is_not(None))
        .group_by(Donation.currency)
        .order_by(func.count().desc(), Donation.currency)
    )
    return [DonationTotals.model_validate(row) for row in rows]


def _sum_amounts(status: DonationStatus) -> ColumnElement[Decimal]:
    return func.coalesce(func.sum(Donation.amount).filter(Donation.status == status), Decimal(0))


def _build_stage(now: datetime) -> ColumnElement[str]:
    is_unreported = Donation.reported_at.is_(None) & (Donation.created_at <= now - REPORT_PERIOD)
    return case((is_unreported, DonationStage.UNREPORTED.value), else_=cast(Donation.status, Text))


def _select_donations(user_id: UUID, now: datetime) -> AnySelect:
    return (
        select(Donation, _build_stage(now).label("stage"))
        .where(Donation.user_id == user_id)
        .options(
            joinedload(Donation.brand).joinedload(Brand.organisation),
            joinedload(Donation.ngo),
            joinedload(Donation.payout),
        )
    )


def _convert_donation_row(settings: Settings, row: AnyRow) -> DonationResponse:
    donation: Donation = row.Donation
    payout = donation.payout
    return DonationResponse(
        id=donation.id,
        user_id=donation.user_id,
        brand_id=donation.brand_id,
        ngo_id=donation.ngo_id,
        brand=build_brand_party(settings, donation.brand),
        ngo=build_ngo_party(settings, donation.ngo),
        amount=donation.amount,
        returned_amount=donation.returned_amount,
        currency=donation.currency,
        status=donation.status,
        stage=row.stage,
        created_at=donation.created_at,
        payout_due_at=donation.payout_due_at,
        payout_sent_at=payout.created_at if payout else None,
        paid_out_at=payout.received_at if payout else None,
    )
