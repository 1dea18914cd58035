from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from damla.accounts.dependencies import CurrentUserDep
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.pagination import Page, PageParamsDep
from damla.core.search import SearchText
from damla.giving import (
    brand_router,
    catalogue_queries,
    donation_queries,
    import_router,
    ngos,
    payout_router,
)
from damla.giving.brands import get_visible_brand
from damla.giving.clicks import build_tracked_url, record_click
from damla.giving.dependencies import ReportingBrandDep
from damla.giving.models import BrandCategory
from damla.giving.products import get_brand_product
from damla.giving.reports import submit_report
from damla.giving.schemas import (
    BrandResponse,
    ClickRequest,
    ClickResponse,
    DonationDetailResponse,
    DonationResponse,
    DonationStage,
    GivingSummaryResponse,
    NgoChoiceRequest,
    ProductResponse,
    SaleReport,
    SaleReportResponse,
)
from damla.organisations.schemas import OrganisationResponse

router = APIRouter()
router.include_router(brand_router.router)
router.include_router(import_router.router)
router.include_router(payout_router.router)


@router.get("/ngos", tags=["organisations"])
def list_ngos(
    _user: CurrentUserDep,
    page: PageParamsDep,
    session: SessionDep,
    settings: SettingsDep,
    q: SearchText = "",
) -> Page[OrganisationResponse]:
    return ngos.fetch_ngos(session, settings, q, page)


@router.put("/me/ngo", status_code=204, tags=["me"])
def choose_ngo(body: NgoChoiceRequest, user: CurrentUserDep, session: SessionDep) -> None:
    ngos.choose_ngo(session, user.id, body.ngo_id)


@router.get("/brands", tags=["brands"])
def list_brands(
    _user: CurrentUserDep,
    page: PageParamsDep,
    session: SessionDep,
    settings: SettingsDep,
    q: SearchText = "",
    category: BrandCategory | None = None,
) -> Page[BrandResponse]:
    """Sorted by `maxDonationRatePct`, highest first."""
    return catalogue_queries.fetch_brands(session, settings, q, category, page)


@router.post("/brands/report", tags=["brands"])
def report_sale(
    brand: ReportingBrandDep, body: SaleReport, session: SessionDep, now: NowDep
) -> SaleReportResponse:
    """Called by a brand's server with its API key. Idempotent per brand and `orderId`."""
    return SaleReportResponse.model_validate(submit_report(session, brand, body, now))


@router.get("/brands/{brand_id}", tags=["brands"])
def get_brand(
    brand_id: UUID, _user: CurrentUserDep, session: SessionDep, settings: SettingsDep
) -> BrandResponse:
    return catalogue_queries.fetch_brand(session, settings, get_visible_brand(session, brand_id))


@router.post("/brands/{brand_id}/clicks", status_code=201, tags=["donations"])
def create_click(
    brand_id: UUID,
    user: CurrentUserDep,
    session: SessionDep,
    now: NowDep,
    body: ClickRequest | None = None,
) -> ClickResponse:
    brand = get_visible_brand(session, brand_id)
    product_id = body.product_id if body else None
    product = get_brand_product(session, brand, product_id) if product_id else None
    click_id = record_click(session, user.id, brand, now).click_id
    return ClickResponse(click_id=click_id, url=build_tracked_url(brand, click_id, product))


@router.get("/products", tags=["products"])
def list_products(
    _user: CurrentUserDep,
    page: PageParamsDep,
    session: SessionDep,
    settings: SettingsDep,
    q: SearchText = "",
    brand_id: Annotated[UUID | None, Query(alias="brandId")] = None,
) -> Page[ProductResponse]:
    """Sorted by `donationRatePct`, highest first."""
    return catalogue_queries.fetch_products(session, settings, q, brand_id, page)


@router.get("/donations", tags=["donations"])
def list_donations(
    user: CurrentUserDep,
    page: PageParamsDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
    stage: Annotated[list[DonationStage] | None, Query()] = None,
) -> Page[DonationResponse]:
    return donation_queries.fetch_donations(session, settings, user.id, stage, page, now)


@router.get("/donations/summary", tags=["donations"])
def get_giving_summary(
    user: CurrentUserDep, session: SessionDep, settings: SettingsDep, now: NowDep
) -> GivingSummaryResponse:
    return donation_queries.fetch_giving_summary(session, settings, user.id, now)


@router.get("/donations/{donation_id}", tags=["donations"])
def get_donation(
    donation_id: UUID, user: CurrentUserDep, session: SessionDep, settings: SettingsDep, now: NowDep
) -> DonationDetailResponse:
    return donation_queries.fetch_donation(session, settings, user.id, donation_id, now)
