from uuid import UUID

from fastapi import APIRouter

from damla.accounts.dependencies import CurrentUserDep
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.pagination import Page, PageParamsDep
from damla.organisations import invitations, members, queries
from damla.organisations.dependencies import (
    ManagedOrganisationDep,
    MembershipDep,
    OwnedOrganisationDep,
)
from damla.organisations.schemas import (
    InvitationCreate,
    InvitationResponse,
    ManagedOrganisationResponse,
    MemberResponse,
    MemberUpdate,
)

router = APIRouter(prefix="/manage", tags=["manage"])


@router.get("/organisations/{organisation_id}/members")
def list_members(
    organisation: ManagedOrganisationDep, page: PageParamsDep, session: SessionDep
) -> Page[MemberResponse]:
    return queries.fetch_members(session, organisation.id, page)


@router.patch("/organisations/{organisation_id}/members/{user_id}")
def update_member(
    organisation: OwnedOrganisationDep, user_id: UUID, body: MemberUpdate, session: SessionDep
) -> MemberResponse:
    membership = members.change_member_role(session, organisation.id, user_id, body.role)
    return queries.build_member_response(membership)


@router.delete("/organisations/{organisation_id}/members/{user_id}", status_code=204)
def remove_member(membership: MembershipDep, user_id: UUID, session: SessionDep) -> None:
    """Remove a member, or leave the organisation if `user_id` is the caller's."""
    members.remove_member(session, membership, user_id)


@router.get("/organisations/{organisation_id}/invitations")
def list_sent_invitations(
    organisation: ManagedOrganisationDep, page: PageParamsDep, session: SessionDep
) -> Page[InvitationResponse]:
    return queries.fetch_sent_invitations(session, organisation.id, page)


@router.post("/organisations/{organisation_id}/invitations", status_code=201)
def invite_member(
    organisation: OwnedOrganisationDep,
    body: InvitationCreate,
    user: CurrentUserDep,
    session: SessionDep,
    now: NowDep,
) -> InvitationResponse:
    invitation = invitations.invite_member(session, organisation, user, body, now)
    return queries.build_invitation_response(invitation)


@router.delete("/organisations/{organisation_id}/invitations/{invitation_id}", status_code=204)
def revoke_invitation(
    organisation: OwnedOrganisationDep, invitation_id: UUID, session: SessionDep
) -> None:
    invitations.revoke_invitation(session, organisation.id, invitation_id)


@router.get("/invitations")
def list_received_invitations(
    user: CurrentUserDep, page: PageParamsDep, session: SessionDep, now: NowDep
) -> Page[InvitationResponse]:
    return queries.fetch_received_invitations(session, user, page, now)


@router.post("/invitations/{invitation_id}/accept")
def accept_invitation(
    invitation_id: UUID,
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> ManagedOrganisationResponse:
    membership = invitations.accept_invitation(session, user, invitation_id, now)
    return queries.build_managed_organisation_response(settings, membership)


@router.post("/invitations/{invitation_id}/decline", status_code=204)
def decline_invitation(
    invitation_id: UUID, user: CurrentUserDep, session: SessionDep, now: NowDep
) -> None:
    invitations.decline_invitation(session, user, invitation_id, now)
