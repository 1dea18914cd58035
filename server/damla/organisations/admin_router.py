from uuid import UUID

from fastapi import APIRouter, Depends

from damla.accounts.dependencies import require_admin
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.pagination import Page, PageParamsDep
from damla.core.search import SearchText
from damla.organisations import queries, service
from damla.organisations.schemas import AdminOrganisationResponse, OrganisationResponse

router = APIRouter(
    prefix="/admin/organisations", tags=["admin"], dependencies=[Depends(require_admin)]
)


@router.get("")
def list_all_organisations(
    page: PageParamsDep,
    session: SessionDep,
    settings: SettingsDep,
    verified: bool | None = None,
    q: SearchText = "",
) -> Page[AdminOrganisationResponse]:
    """With `verified=false`, the verification queue."""
    return queries.fetch_organisations_for_admin(session, settings, verified, q, page)


@router.post("/{organisation_id}/verify")
def verify_organisation(
    organisation_id: UUID, session: SessionDep, settings: SettingsDep, now: NowDep
) -> OrganisationResponse:
    organisation = service.get_organisation(session, organisation_id)
    service.set_verified(session, organisation, now, verified=True)
    return queries.build_organisation_response(settings, organisation)


@router.post("/{organisation_id}/unverify")
def unverify_organisation(
    organisation_id: UUID, session: SessionDep, settings: SettingsDep, now: NowDep
) -> OrganisationResponse:
    organisation = service.get_organisation(session, organisation_id)
    service.set_verified(session, organisation, now, verified=False)
    return queries.build_organisation_response(settings, organisation)
