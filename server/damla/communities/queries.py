"""Reads that produce response bodies."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, contains_eager

from damla.accounts.models import User
from damla.communities.models import Community, CommunityMember
from damla.communities.schemas import CommunityMemberResponse, CommunityResponse
from damla.core.pagination import AnyRow, KeysetQuery, Page, PageParams
from damla.core.settings import Settings
from damla.core.share_urls import build_share_url
from damla.organisations.models import Organisation
from damla.organisations.queries import build_organisation_summary

MEMBER_COUNT = (
    select(func.count())
    .where(CommunityMember.community_id == Community.id)
    .correlate(Community)
    .label("member_count")
)
SELECT_COMMUNITIES = (
    select(Community, MEMBER_COUNT)
    .join(Community.organisation)
    .options(contains_eager(Community.organisation))
)


def fetch_community(session: Session, settings: Settings, community_id: UUID) -> CommunityResponse:
    row = session.execute(SELECT_COMMUNITIES.where(Community.id == community_id)).one()
    return _convert_row(settings, row)


def fetch_joined_communities(
    session: Session, settings: Settings, user_id: UUID, page: PageParams
) -> Page[CommunityResponse]:
    statement = SELECT_COMMUNITIES.join(CommunityMember).where(
        CommunityMember.user_id == user_id, Organisation.verified
    )
    return KeysetQuery(statement, CommunityMember.joined_at, Community.id).fetch_page(
        session, page, lambda row: _convert_row(settings, row)
    )


def fetch_organisation_communities(
    session: Session, settings: Settings, organisation_id: UUID, page: PageParams
) -> Page[CommunityResponse]:
    statement = SELECT_COMMUNITIES.where(Community.organisation_id == organisation_id)
    return KeysetQuery(statement, Community.name, Community.id).fetch_page(
        session, page, lambda row: _convert_row(settings, row)
    )


def fetch_members(
    session: Session, community_id: UUID, page: PageParams
) -> Page[CommunityMemberResponse]:
    statement = (
        select(CommunityMember.user_id, User.display_name, CommunityMember.joined_at)
        .join_from(CommunityMember, User)
        .where(CommunityMember.community_id == community_id)
    )
    return KeysetQuery(
        statement, CommunityMember.joined_at, CommunityMember.user_id, descending=True
    ).fetch_page(session, page, CommunityMemberResponse.model_validate)


def _convert_row(settings: Settings, row: AnyRow) -> CommunityResponse:
    community: Community = row.Community
    return CommunityResponse(
        id=community.id,
        name=community.name,
        description=community.description,
        organisation=build_organisation_summary(settings, community.organisation),
        member_count=row.member_count,
        join_code=community.join_code,
        invite_url=build_share_url(settings, "invite", community.join_code),
        created_at=community.created_at,
    )
