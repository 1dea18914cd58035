"""Authorisation for /manage routes. To a non-member, an organisation's data does not exist."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy.orm import joinedload

from damla.accounts.dependencies import CurrentUserDep
from damla.core.dependencies import SessionDep
from damla.core.errors import NotFoundError
from damla.organisations.members import validate_owner_role
from damla.organisations.models import Membership, Organisation


def provide_membership(
    organisation_id: UUID, user: CurrentUserDep, session: SessionDep
) -> Membership:
    membership = session.get(
        Membership, (organisation_id, user.id), options=[joinedload(Membership.organisation)]
    )
    if membership is None:
        raise NotFoundError(f"User {user.id} manages no organisation with id {organisation_id}")
    return membership


MembershipDep = Annotated[Membership, Depends(provide_membership)]


async def provide_managed_organisation(membership: MembershipDep) -> Organisation:
    return membership.organisation


async def provide_owned_organisation(membership: MembershipDep) -> Organisation:
    validate_owner_role(membership)
    return membership.organisation


# Each reads the path parameter `organisation_id`.
ManagedOrganisationDep = Annotated[Organisation, Depends(provide_managed_organisation)]
OwnedOrganisationDep = Annotated[Organisation, Depends(provide_owned_organisation)]
