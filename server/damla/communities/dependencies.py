"""Each dependency reads the path parameter `community_id`, and answers 404 to an outsider."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import select

from damla.accounts.dependencies import CurrentUserDep
from damla.communities.members import validate_membership
from damla.communities.models import Community
from damla.core.dependencies import SessionDep
from damla.core.errors import NotFoundError
from damla.organisations.members import build_is_member_condition


def provide_joined_community_id(
    community_id: UUID, user: CurrentUserDep, session: SessionDep
) -> UUID:
    validate_membership(session, community_id, user.id)
    return community_id


def provide_managed_community(
    community_id: UUID, user: CurrentUserDep, session: SessionDep
) -> Community:
    is_manager = build_is_member_condition(user.id, Community.organisation_id)
    community = session.scalar(select(Community).where(Community.id == community_id, is_manager))
    if community is None:
        raise NotFoundError(f"User {user.id} manages no community with id {community_id}")
    return community


JoinedCommunityIdDep = Annotated[UUID, Depends(provide_joined_community_id)]
ManagedCommunityDep = Annotated[Community, Depends(provide_managed_community)]
