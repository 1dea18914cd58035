from uuid import UUID

from fastapi import APIRouter

from damla.accounts.dependencies import CurrentUserDep
from damla.core.dependencies import SessionDep, SettingsDep
from damla.organisations import admin_router, manage_router, queries, service, team_router
from damla.organisations.schemas import OrganisationResponse

router = APIRouter(tags=["organisations"])
router.include_router(manage_router.router)
router.include_router(team_router.router)
router.include_router(admin_router.router)


@router.get("/organisations/{organisation_id}")
def get_organisation(
    organisation_id: UUID, _user: CurrentUserDep, session: SessionDep, settings: SettingsDep
) -> OrganisationResponse:
    organisation = service.get_verified_organisation(session, organisation_id)
    return queries.build_organisation_response(settings, organisation)
