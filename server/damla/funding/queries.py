from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import Session

from damla.core.errors import NotFoundError
from damla.core.pagination import AnyRow, AnySelect, KeysetQuery, Page, PageParams
from damla.core.search import filter_by_search_text
from damla.core.taxonomy import Category
from damla.funding.matching import ApplicantProfile, fetch_applicant_profile
from damla.funding.models import Grant, GrantStatus, TrackedGrant
from damla.funding.schemas import (
    GrantMatch,
    GrantResponse,
    GrantScope,
    OrganisationGrantResponse,
    SharedTheme,
)
from damla.organisations.models import Organisation


@dataclass(frozen=True)
class GrantFilters:
    scope: GrantScope
    search_text: str
    theme: Category | None
    status: GrantStatus | None
    closing_within_days: int | None


def build_is_visible_condition(organisation_id: UUID) -> ColumnElement[bool]:
    return or_(Grant.organisation_id.is_(None), Grant.organisation_id == organisation_id)


def fetch_grant(
    session: Session, organisation: Organisation, grant_id: UUID, now: datetime
) -> OrganisationGrantResponse:
    profile = fetch_applicant_profile(session, organisation, now)
    row = session.execute(_select_grants(profile).where(Grant.id == grant_id)).one_or_none()
    if row is None:
        raise NotFoundError(f"Organisation {organisation.id} sees no grant with id {grant_id}")
    return _build_response(profile, row)


def fetch_grants(
    session: Session,
    organisation: Organisation,
    filters: GrantFilters,
    page: PageParams,
    now: datetime,
) -> Page[OrganisationGrantResponse]:
    profile = fetch_applicant_profile(session, organisation, now)
    conditions_by_scope = {
        GrantScope.OPEN: profile.is_open,
        GrantScope.MATCHING: profile.is_match,
        GrantScope.PRIVATE: Grant.organisation_id == organisation.id,
        GrantScope.TRACKED: TrackedGrant.status.is_not(None),
    }
    statement = _select_grants(profile).where(conditions_by_scope[filters.scope])
    if filters.theme:
        statement = statement.where(or_(Grant.themes == [], Grant.themes.contains([filters.theme])))
    if filters.status:
        statement = statement.where(TrackedGrant.status == filters.status)
    if filters.closing_within_days:
        last_date = profile.today + timedelta(days=filters.closing_within_days)
        statement = statement.where(Grant.last_open_date.between(profile.today, last_date))
    statement = filter_by_search_text(statement, Grant.search_vector, filters.search_text)
    query = KeysetQuery(statement, Grant.last_open_date, Grant.id)
    return query.fetch_page(session, page, partial(_build_response, profile))


def fetch_curated_grants(
    session: Session, search_text: str, page: PageParams
) -> Page[GrantResponse]:
    statement = select(Grant).filter_by(organisation_id=None)
    statement = filter_by_search_text(statement, Grant.search_vector, search_text)
    query = KeysetQuery(statement, Grant.last_open_date, Grant.id, descending=True)
    return query.fetch_page(session, page, lambda row: GrantResponse.model_validate(row.Grant))


def _select_grants(profile: ApplicantProfile) -> AnySelect:
    organisation_id = profile.organisation.id
    is_own_tracking = and_(
        TrackedGrant.grant_id == Grant.id, TrackedGrant.organisation_id == organisation_id
    )
    return (
        select(
            Grant,
            TrackedGrant.status,
            profile.is_match.label("is_match"),
            profile.is_open.label("is_open"),
            profile.is_type_eligible.label("is_type_eligible"),
            profile.is_country_eligible.label("is_country_eligible"),
        )
        .outerjoin_from(Grant, TrackedGrant, is_own_tracking)
        .where(build_is_visible_condition(organisation_id))
    )


def _build_response(profile: ApplicantProfile, row: AnyRow) -> OrganisationGrantResponse:
    grant: Grant = row.Grant
    shared_themes = [
        SharedTheme(theme=theme, opportunity_count=opportunity_count)
        for theme, opportunity_count in profile.opportunity_counts.most_common()
        if theme in grant.themes
    ]
    return OrganisationGrantResponse(
        **dict(GrantResponse.model_validate(grant)),
        is_private=grant.organisation_id is not None,
        status=row.status,
        match=GrantMatch(
            is_match=row.is_match,
            is_open=row.is_open,
            is_type_eligible=row.is_type_eligible,
            is_country_eligible=row.is_country_eligible,
            shared_themes=shared_themes,
        ),
    )
