from typing import Annotated

from fastapi import APIRouter, Depends

from damla.accounts.dependencies import CurrentUserDep
from damla.communities.dependencies import JoinedCommunityIdDep, ManagedCommunityDep
from damla.core.dependencies import NowDep, SessionDep
from damla.impact.community_scores import fetch_communities_leaderboard, fetch_community_totals
from damla.impact.leaderboards import fetch_user_leaderboard
from damla.impact.periods import LeaderboardPeriod, get_period_key, get_profile_date
from damla.impact.schemas import CommunityTotals, Leaderboard

router = APIRouter()


def provide_period_key(
    user: CurrentUserDep, now: NowDep, period: LeaderboardPeriod = LeaderboardPeriod.MONTH
) -> str:
    return get_period_key(period, get_profile_date(user, now))


PeriodKeyDep = Annotated[str, Depends(provide_period_key)]


@router.get("/leaderboards/city")
def get_city_leaderboard(
    period_key: PeriodKeyDep, user: CurrentUserDep, session: SessionDep
) -> Leaderboard:
    """The users of the caller's profile city."""
    return fetch_user_leaderboard(session, user, None, period_key)


@router.get("/leaderboards/communities")
def get_communities_leaderboard(
    period_key: PeriodKeyDep, user: CurrentUserDep, session: SessionDep
) -> Leaderboard:
    """The scores of communities that the caller is not in can be a minute old."""
    return fetch_communities_leaderboard(session, user.id, period_key)


@router.get("/leaderboards/communities/{community_id}")
def get_member_leaderboard(
    joined_community_id: JoinedCommunityIdDep,
    period_key: PeriodKeyDep,
    user: CurrentUserDep,
    session: SessionDep,
) -> Leaderboard:
    return fetch_user_leaderboard(session, user, joined_community_id, period_key)


@router.get("/communities/{community_id}/totals", tags=["communities"])
def get_community_totals(
    joined_community_id: JoinedCommunityIdDep,
    user: CurrentUserDep,
    session: SessionDep,
    now: NowDep,
) -> CommunityTotals:
    return fetch_community_totals(session, joined_community_id, get_profile_date(user, now))


@router.get("/manage/communities/{community_id}/totals", tags=["manage", "communities"])
def get_managed_community_totals(
    community: ManagedCommunityDep, user: CurrentUserDep, session: SessionDep, now: NowDep
) -> CommunityTotals:
    return fetch_community_totals(session, community.id, get_profile_date(user, now))
