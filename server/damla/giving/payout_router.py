"""Donations, payouts and statements, for the brand that pays and the NGO that receives."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from damla.accounts.dependencies import CurrentUserDep, enforce_rendering_limit
from damla.core.csv_export import CsvResponse, build_csv_response
from damla.core.dependencies import NowDep, SessionDep
from damla.core.pagination import Page, PageParamsDep
from damla.core.schemas import SingleLineText
from damla.giving import manage_queries, payouts
from damla.giving.dependencies import ManagedBrandDep, ManagedPayoutDep
from damla.giving.manage_schemas import (
    BalanceResponse,
    ManagedDonationResponse,
    ManagedDonationTotals,
    PayoutCreate,
    PayoutResponse,
    StatementEntryResponse,
)
from damla.giving.models import DonationStatus
from damla.giving.statements import build_statement_table
from damla.organisations.dependencies import ManagedOrganisationDep

router = APIRouter(prefix="/manage/organisations/{organisation_id}", tags=["manage"])


@router.get("/donations", tags=["donations"])
def list_managed_donations(
    organisation: ManagedOrganisationDep,
    page: PageParamsDep,
    session: SessionDep,
    status: DonationStatus | None = None,
    order_id: Annotated[SingleLineText, Query(alias="orderId")] = "",
) -> Page[ManagedDonationResponse]:
    """Reported orders, newest first."""
    return manage_queries.fetch_managed_donations(session, organisation, status, order_id, page)


@router.get("/donations/totals", tags=["donations"])
def get_managed_donation_totals(
    organisation: ManagedOrganisationDep, session: SessionDep
) -> ManagedDonationTotals:
    return manage_queries.fetch_managed_totals(session, organisation)


@router.get("/balances", tags=["payouts"])
def list_balances(
    brand: ManagedBrandDep, page: PageParamsDep, session: SessionDep
) -> Page[BalanceResponse]:
    return manage_queries.fetch_balances(session, brand, page)


@router.get("/payouts", tags=["payouts"])
def list_payouts(
    organisation: ManagedOrganisationDep, page: PageParamsDep, session: SessionDep
) -> Page[PayoutResponse]:
    return manage_queries.fetch_payouts(session, organisation, page)


@router.post("/payouts", status_code=201, tags=["payouts"])
def create_payout(
    brand: ManagedBrandDep, body: PayoutCreate, session: SessionDep, now: NowDep
) -> PayoutResponse:
    return PayoutResponse.model_validate(payouts.create_payout(session, brand, body, now))


@router.get("/payouts/{payout_id}", tags=["payouts"])
def get_payout(payout: ManagedPayoutDep) -> PayoutResponse:
    return PayoutResponse.model_validate(payout)


@router.delete("/payouts/{payout_id}", status_code=204, tags=["payouts"])
def cancel_payout(payout_id: UUID, brand: ManagedBrandDep, session: SessionDep) -> None:
    payouts.cancel_payout(session, brand, payout_id)


@router.post("/payouts/{payout_id}/confirm", tags=["payouts"])
def confirm_payout(
    payout_id: UUID, organisation: ManagedOrganisationDep, session: SessionDep, now: NowDep
) -> PayoutResponse:
    payout = payouts.confirm_payout(session, organisation, payout_id, now)
    return PayoutResponse.model_validate(payout)


@router.get("/payouts/{payout_id}/entries", tags=["payouts"])
def list_statement_entries(
    payout: ManagedPayoutDep,
    organisation: ManagedOrganisationDep,
    page: PageParamsDep,
    session: SessionDep,
) -> Page[StatementEntryResponse]:
    return manage_queries.fetch_statement_entries(session, organisation, payout, page)


@router.get(
    "/payouts/{payout_id}/statement.csv",
    response_class=CsvResponse,
    dependencies=[Depends(enforce_rendering_limit)],
)
def export_statement(
    payout: ManagedPayoutDep,
    organisation: ManagedOrganisationDep,
    user: CurrentUserDep,
    session: SessionDep,
) -> CsvResponse:
    rows = build_statement_table(session, organisation, payout, user.locale)
    return build_csv_response(f"statement-{payout.created_at:%Y-%m-%d}.csv", rows, user.locale)
