from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from damla.core.dependencies import NowDep, SessionDep
from damla.core.pagination import Page, PageParamsDep
from damla.core.search import SearchText
from damla.core.taxonomy import Category
from damla.funding import queries, service
from damla.funding.models import GrantStatus
from damla.funding.schemas import (
    GrantCreate,
    GrantFields,
    GrantResponse,
    GrantScope,
    GrantTrackingUpdate,
    OrganisationGrantResponse,
)
from damla.organisations.dependencies import ManagedOrganisationDep

MAX_CLOSING_WITHIN_DAYS = 366

ClosingWithinDays = Annotated[
    int | None, Query(alias="closingWithinDays", ge=1, le=MAX_CLOSING_WITHIN_DAYS)
]

router = APIRouter(prefix="/manage/organisations/{organisation_id}/grants", tags=["manage"])


@router.get("")
def list_grants(
    organisation: ManagedOrganisationDep,
    page: PageParamsDep,
    session: SessionDep,
    now: NowDep,
    scope: GrantScope = GrantScope.OPEN,
    q: SearchText = "",
    theme: Category | None = None,
    status: GrantStatus | None = None,
    closing_within_days: ClosingWithinDays = None,
) -> Page[OrganisationGrantResponse]:
    """Earliest deadline first."""
    filters = queries.GrantFilters(scope, q, theme, status, closing_within_days)
    return queries.fetch_grants(session, organisation, filters, page, now)


@router.post("", status_code=201)
def create_private_grant(
    organisation: ManagedOrganisationDep, body: GrantCreate, session: SessionDep
) -> GrantResponse:
    return GrantResponse.model_validate(service.create_grant(session, organisation.id, body))


@router.get("/{grant_id}")
def get_grant(
    organisation: ManagedOrganisationDep, grant_id: UUID, session: SessionDep, now: NowDep
) -> OrganisationGrantResponse:
    return queries.fetch_grant(session, organisation, grant_id, now)


@router.put("/{grant_id}")
def update_private_grant(
    organisation: ManagedOrganisationDep, grant_id: UUID, body: GrantFields, session: SessionDep
) -> GrantResponse:
    grant = service.get_owned_grant(session, organisation.id, grant_id)
    service.update_grant(session, grant, body)
    return GrantResponse.model_validate(grant)


@router.delete("/{grant_id}", status_code=204)
def delete_private_grant(
    organisation: ManagedOrganisationDep, grant_id: UUID, session: SessionDep
) -> None:
    """Its proposals remain, without a grant."""
    service.delete_grant(session, service.get_owned_grant(session, organisation.id, grant_id))


@router.put("/{grant_id}/tracking", status_code=204)
def track_grant(
    organisation: ManagedOrganisationDep,
    grant_id: UUID,
    body: GrantTrackingUpdate,
    session: SessionDep,
) -> None:
    grant = service.get_visible_grant(session, organisation.id, grant_id)
    service.track_grant(session, organisation.id, grant, body.status)


@router.delete("/{grant_id}/tracking", status_code=204)
def untrack_grant(
    organisation: ManagedOrganisationDep, grant_id: UUID, session: SessionDep
) -> None:
    grant = service.get_visible_grant(session, organisation.id, grant_id)
    service.untrack_grant(session, organisation.id, grant)
