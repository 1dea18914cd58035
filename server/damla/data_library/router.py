from fastapi import APIRouter, Depends

from damla.accounts.dependencies import enforce_rendering_limit
from damla.core.csv_export import CsvResponse, build_csv_response
from damla.core.dependencies import NowDep, SessionDep
from damla.core.languages import DEFAULT_LANGUAGE, Language
from damla.core.pagination import Page, PageParamsDep
from damla.data_library import item_router, platform_totals
from damla.data_library.csv_rows import build_figure_rows, build_platform_total_rows
from damla.data_library.figures import fetch_figures
from damla.data_library.models import PlatformDimension
from damla.data_library.schemas import FiguresResponse, FigureYear, PlatformTotalResponse
from damla.organisations.dependencies import ManagedOrganisationDep, provide_membership

router = APIRouter(
    prefix="/manage/organisations/{organisation_id}",
    tags=["manage"],
    dependencies=[Depends(provide_membership)],
)
router.include_router(item_router.router)


@router.get("/figures", tags=["certificates", "donations"])
def get_figures(
    organisation: ManagedOrganisationDep,
    session: SessionDep,
    now: NowDep,
    year: FigureYear | None = None,
) -> FiguresResponse:
    """Without `year`, the last twelve months."""
    return fetch_figures(session, organisation, year, now)


@router.get(
    "/figures.csv", response_class=CsvResponse, dependencies=[Depends(enforce_rendering_limit)]
)
def export_figures(
    organisation: ManagedOrganisationDep,
    session: SessionDep,
    now: NowDep,
    year: FigureYear | None = None,
    locale: Language = DEFAULT_LANGUAGE,
) -> CsvResponse:
    rows = build_figure_rows(fetch_figures(session, organisation, year, now), locale)
    return build_csv_response("figures.csv", rows, locale)


@router.get("/platform-totals")
def list_platform_totals(
    page: PageParamsDep, session: SessionDep, dimension: PlatformDimension = PlatformDimension.CITY
) -> Page[PlatformTotalResponse]:
    """Most volunteers first. Groups of fewer than 10 people are left out."""
    return platform_totals.fetch_platform_totals(session, dimension, page)


@router.get(
    "/platform-totals.csv",
    response_class=CsvResponse,
    dependencies=[Depends(enforce_rendering_limit)],
)
def export_platform_totals(
    session: SessionDep,
    dimension: PlatformDimension = PlatformDimension.CITY,
    locale: Language = DEFAULT_LANGUAGE,
) -> CsvResponse:
    totals = platform_totals.list_platform_totals(session, dimension)
    rows = build_platform_total_rows(dimension, totals, locale)
    return build_csv_response(f"totals-by-{dimension}.csv", rows, locale)
