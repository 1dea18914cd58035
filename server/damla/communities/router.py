from uuid import UUID

from fastapi import APIRouter

from damla.accounts.dependencies import CurrentUserDep
from damla.communities import manage_router, members, queries
from damla.communities.dependencies import JoinedCommunityIdDep
from damla.communities.join_codes import WRONG_CODES_PER_USER, resolve_join_code
from damla.communities.schemas import CommunityResponse, JoinCommunityRequest
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.pagination import Page, PageParamsDep

router = APIRouter(tags=["communities"])
router.include_router(manage_router.router)


@router.get("/communities")
def list_communities(
    user: CurrentUserDep, page: PageParamsDep, session: SessionDep, settings: SettingsDep
) -> Page[CommunityResponse]:
    """The caller's communities, in the order of joining. They always fit the default page."""
    return queries.fetch_joined_communities(session, settings, user.id, page)


@router.get("/community-invites/{code}")
def get_community_invite(
    code: str, user: CurrentUserDep, session: SessionDep, settings: SettingsDep, now: NowDep
) -> CommunityResponse:
    """The community that `code` would join."""
    community = resolve_join_code(session, settings, code, WRONG_CODES_PER_USER, str(user.id), now)
    return queries.fetch_community(session, settings, community.id)


@router.post("/communities/join")
def join_community(
    body: JoinCommunityRequest,
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> CommunityResponse:
    community = resolve_join_code(
        session, settings, body.code, WRONG_CODES_PER_USER, str(user.id), now
    )
    members.add_member(session, community.id, user.id, now)
    return queries.fetch_community(session, settings, community.id)


@router.get("/communities/{community_id}")
def get_community(
    joined_community_id: JoinedCommunityIdDep, session: SessionDep, settings: SettingsDep
) -> CommunityResponse:
    return queries.fetch_community(session, settings, joined_community_id)


@router.delete("/communities/{community_id}/membership", status_code=204)
def leave_community(community_id: UUID, user: CurrentUserDep, session: SessionDep) -> None:
    members.remove_member(session, community_id, user.id)
