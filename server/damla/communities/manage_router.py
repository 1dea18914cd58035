from uuid import UUID

from fastapi import APIRouter

from damla.communities import members, queries, service
from damla.communities.dependencies import ManagedCommunityDep
from damla.communities.schemas import (
    CommunityCreate,
    CommunityMemberResponse,
    CommunityResponse,
    CommunityUpdate,
)
from damla.core.dependencies import SessionDep, SettingsDep
from damla.core.pagination import Page, PageParamsDep
from damla.organisations.dependencies import ManagedOrganisationDep

router = APIRouter(prefix="/manage", tags=["manage"])


@router.post("/organisations/{organisation_id}/communities", status_code=201)
def create_community(
    organisation: ManagedOrganisationDep,
    body: CommunityCreate,
    session: SessionDep,
    settings: SettingsDep,
) -> CommunityResponse:
    community = service.create_community(session, organisation, body)
    return queries.fetch_community(session, settings, community.id)


@router.get("/organisations/{organisation_id}/communities")
def list_managed_communities(
    organisation: ManagedOrganisationDep,
    page: PageParamsDep,
    session: SessionDep,
    settings: SettingsDep,
) -> Page[CommunityResponse]:
    return queries.fetch_organisation_communities(session, settings, organisation.id, page)


@router.get("/communities/{community_id}")
def get_managed_community(
    community: ManagedCommunityDep, session: SessionDep, settings: SettingsDep
) -> CommunityResponse:
    return queries.fetch_community(session, settings, community.id)


@router.patch("/communities/{community_id}")
def update_community(
    community: ManagedCommunityDep,
    body: CommunityUpdate,
    session: SessionDep,
    settings: SettingsDep,
) -> CommunityResponse:
    service.update_community(session, community, body)
    return queries.fetch_community(session, settings, community.id)


@router.delete("/communities/{community_id}", status_code=204)
def delete_community(community: ManagedCommunityDep, session: SessionDep) -> None:
    service.delete_community(session, community)


@router.post("/communities/{community_id}/join-code")
def rotate_join_code(
    community: ManagedCommunityDep, session: SessionDep, settings: SettingsDep
) -> CommunityResponse:
    service.rotate_join_code(session, community)
    return queries.fetch_community(session, settings, community.id)


@router.get("/communities/{community_id}/members")
def list_community_members(
    community: ManagedCommunityDep, page: PageParamsDep, session: SessionDep
) -> Page[CommunityMemberResponse]:
    """Newest first."""
    return queries.fetch_members(session, community.id, page)


@router.delete("/communities/{community_id}/members/{user_id}", status_code=204)
def remove_community_member(
    community: ManagedCommunityDep, user_id: UUID, session: SessionDep
) -> None:
    """The user can join again until the code is rotated."""
    members.remove_member(session, community.id, user_id)
