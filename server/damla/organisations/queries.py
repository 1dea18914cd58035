"""Reads that produce response bodies."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session, joinedload

from damla.accounts.models import User
from damla.core.images import build_image_url
from damla.core.pagination import KeysetQuery, Page, PageParams
from damla.core.search import filter_by_search_text
from damla.core.settings import Settings
from damla.organisations.models import Invitation, MemberRole, Membership, Organisation
from damla.organisations.schemas import (
    AdminOrganisationResponse,
    InvitationResponse,
    ManagedOrganisationResponse,
    MemberResponse,
    OrganisationResponse,
    OrganisationSummary,
)


def build_organisation_summary(
    settings: Settings, organisation: Organisation
) -> OrganisationSummary:
    return OrganisationSummary(
        id=organisation.id,
        name=organisation.name,
        type=organisation.type,
        logo_url=build_image_url(settings, organisation.logo_key),
        verified=organisation.verified,
    )


def build_organisation_response(
    settings: Settings, organisation: Organisation
) -> OrganisationResponse:
    return OrganisationResponse(
        **dict(build_organisation_summary(settings, organisation)),
        description=organisation.description,
        website_url=organisation.website_url,
        city=organisation.city.id,
        city_name=organisation.city.name,
        created_at=organisation.created_at,
    )


def build_managed_organisation_response(
    settings: Settings, membership: Membership
) -> ManagedOrganisationResponse:
    response = build_organisation_response(settings, membership.organisation)
    return ManagedOrganisationResponse(
        **dict(response), role=membership.role, time_zone=membership.organisation.city.time_zone
    )


def build_member_response(membership: Membership) -> MemberResponse:
    return MemberResponse(
        user_id=membership.user_id,
        display_name=membership.user.display_name,
        email=membership.user.email,
        role=membership.role,
        created_at=membership.created_at,
    )


def build_invitation_response(invitation: Invitation) -> InvitationResponse:
    return InvitationResponse(
        id=invitation.id,
        org_id=invitation.organisation_id,
        organisation_name=invitation.organisation.name,
        email=invitation.email,
        role=invitation.role,
        expires_at=invitation.expires_at,
    )


def fetch_managed_organisations(
    session: Session, settings: Settings, user_id: UUID, page: PageParams
) -> Page[ManagedOrganisationResponse]:
    statement = (
        select(Membership)
        .where(Membership.user_id == user_id)
        .options(joinedload(Membership.organisation).joinedload(Organisation.city))
    )
    return KeysetQuery(statement, Membership.created_at, Membership.organisation_id).fetch_page(
        session, page, lambda row: build_managed_organisation_response(settings, row.Membership)
    )


def fetch_organisations_for_admin(
    session: Session, settings: Settings, verified: bool | None, search_text: str, page: PageParams
) -> Page[AdminOrganisationResponse]:
    """Oldest first, which is the order of the verification queue."""
    owner_emails = (
        select(User.email)
        .join(Membership)
        .where(
            Membership.organisation_id == Organisation.id,
            Membership.role == MemberRole.OWNER,
            User.email.is_not(None),
        )
        .scalar_subquery()
    )
    statement = select(Organisation, func.array(owner_emails).label("owner_emails")).options(
        joinedload(Organisation.city)
    )
    if verified is not None:
        statement = statement.where(Organisation.verified == verified)
    statement = filter_by_search_text(statement, Organisation.search_vector, search_text)
    return KeysetQuery(statement, Organisation.created_at, Organisation.id).fetch_page(
        session,
        page,
        lambda row: AdminOrganisationResponse(
            **dict(build_organisation_response(settings, row.Organisation)),
            owner_emails=row.owner_emails,
        ),
    )


def fetch_members(
    session: Session, organisation_id: UUID, page: PageParams
) -> Page[MemberResponse]:
    statement = (
        select(Membership)
        .where(Membership.organisation_id == organisation_id)
        .options(joinedload(Membership.user))
    )
    return KeysetQuery(statement, Membership.created_at, Membership.user_id).fetch_page(
        session, page, lambda row: build_member_response(row.Membership)
    )


def fetch_sent_invitations(
    session: Session, organisation_id: UUID, page: PageParams
) -> Page[InvitationResponse]:
    """Expired invitations are included, so that an owner can send them again."""
    return _fetch_invitations(session, page, Invitation.organisation_id == organisation_id)


def fetch_received_invitations(
    session: Session, user: User, page: PageParams, now: datetime
) -> Page[InvitationResponse]:
    return _fetch_invitations(
        session, page, Invitation.email == user.email, Invitation.expires_at > now
    )


def _fetch_invitations(
    session: Session, page: PageParams, *conditions: ColumnElement[bool]
) -> Page[InvitationResponse]:
    statement = select(Invitation).where(*conditions).options(joinedload(Invitation.organisation))
    return KeysetQuery(statement, Invitation.created_at, Invitation.id, descending=True).fetch_page(
        session, page, lambda row: build_invitation_response(row.Invitation)
    )
