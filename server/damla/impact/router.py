from typing import Annotated

from fastapi import APIRouter, Path, Query

from damla.accounts.dependencies import CurrentUserDep
from damla.cities.schemas import CityId
from damla.core.dependencies import NowDep, SessionDep
from damla.core.pagination import Page, PageParamsDep
from damla.impact import awards, badges, leaderboard_router, recaps
from damla.impact.models import BadgeCode
from damla.impact.overview import MONDAY, SUNDAY, fetch_overview
from damla.impact.recap_periods import RECAP_PERIOD_PATTERN
from damla.impact.schemas import (
    AwardResponse,
    BadgeResponse,
    ImpactCity,
    ImpactOverview,
    ImpactPlace,
    RecapResponse,
    RecapSummary,
)

router = APIRouter(tags=["impact"])
router.include_router(leaderboard_router.router)


@router.get("/impact")
def get_impact_overview(
    user: CurrentUserDep,
    session: SessionDep,
    now: NowDep,
    first_weekday: Annotated[
        int, Query(alias="firstWeekday", ge=MONDAY, le=SUNDAY, description="1 is Monday")
    ] = MONDAY,
) -> ImpactOverview:
    return fetch_overview(session, user, now, first_weekday)


@router.get("/impact/awards")
def list_awards(
    user: CurrentUserDep, page: PageParamsDep, session: SessionDep
) -> Page[AwardResponse]:
    """The points history, newest first."""
    return awards.fetch_award_history(session, user.id, page)


@router.get("/impact/cities")
def list_impact_cities(user: CurrentUserDep, session: SessionDep) -> Page[ImpactCity]:
    """Every city of completed work, most hours first, in one page."""
    return Page(items=awards.list_cities(session, user.id), next_cursor=None)


@router.get("/impact/places")
def list_impact_places(
    user: CurrentUserDep, page: PageParamsDep, session: SessionDep, city: CityId | None = None
) -> Page[ImpactPlace]:
    """The addresses of completed work, most recent first."""
    return awards.fetch_places(session, user.id, city, page)


@router.get("/badges", tags=["badges"])
def list_badges(user: CurrentUserDep, session: SessionDep) -> Page[BadgeResponse]:
    """Every badge, earned or locked, in one page."""
    return Page(items=badges.list_badges(session, user.id), next_cursor=None)


@router.post("/badges/{code}/celebration", status_code=204)
def mark_badge_celebrated(
    code: BadgeCode, user: CurrentUserDep, session: SessionDep, now: NowDep
) -> None:
    badges.mark_badge_celebrated(session, user.id, code, now)


@router.get("/recaps")
def list_recaps(user: CurrentUserDep, session: SessionDep) -> Page[RecapSummary]:
    """Each year with activity, newest first and followed by its months, in one page."""
    return Page(items=recaps.list_recap_summaries(session, user.id), next_cursor=None)


@router.get("/recaps/{period}")
def get_recap(
    period: Annotated[str, Path(pattern=RECAP_PERIOD_PATTERN)],
    user: CurrentUserDep,
    session: SessionDep,
) -> RecapResponse:
    return recaps.fetch_recap(session, user, period)
