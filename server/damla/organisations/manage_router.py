from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from damla.accounts.dependencies import CurrentUserDep
from damla.core.dependencies import GatewaysDep, NowDep, SessionDep, SettingsDep
from damla.core.images import delete_image_after_commit, store_image
from damla.core.pagination import Page, PageParamsDep
from damla.core.uploads import MAX_UPLOAD_BODY_BYTES, ImageUploadDep
from damla.organisations import queries, service
from damla.organisations.dependencies import MembershipDep, OwnedOrganisationDep
from damla.organisations.schemas import (
    ManagedOrganisationResponse,
    OrganisationCreate,
    OrganisationResponse,
    OrganisationUpdate,
)

router = APIRouter(prefix="/manage/organisations", tags=["manage"])


@router.post("", status_code=201)
def register_organisation(
    body: OrganisationCreate,
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> ManagedOrganisationResponse:
    membership = service.register_organisation(session, user, body, now)
    return queries.build_managed_organisation_response(settings, membership)


@router.get("")
def list_managed_organisations(
    user: CurrentUserDep, page: PageParamsDep, session: SessionDep, settings: SettingsDep
) -> Page[ManagedOrganisationResponse]:
    return queries.fetch_managed_organisations(session, settings, user.id, page)


@router.get("/{organisation_id}")
def get_managed_organisation(
    membership: MembershipDep, settings: SettingsDep
) -> ManagedOrganisationResponse:
    return queries.build_managed_organisation_response(settings, membership)


@router.patch("/{organisation_id}")
def update_organisation(
    organisation: OwnedOrganisationDep,
    body: OrganisationUpdate,
    session: SessionDep,
    settings: SettingsDep,
) -> OrganisationResponse:
    service.update_organisation(session, organisation, body)
    return queries.build_organisation_response(settings, organisation)


@router.put("/{organisation_id}/logo", max_body_size=MAX_UPLOAD_BODY_BYTES)
async def upload_organisation_logo(
    organisation: OwnedOrganisationDep,
    image: ImageUploadDep,
    session: SessionDep,
    settings: SettingsDep,
    gateways: GatewaysDep,
) -> OrganisationResponse:
    delete_image_after_commit(session, organisation.logo_key)
    organisation.logo_key = await store_image(gateways.storage, image)
    return await run_in_threadpool(queries.build_organisation_response, settings, organisation)


@router.delete("/{organisation_id}/logo", status_code=204)
def delete_organisation_logo(organisation: OwnedOrganisationDep, session: SessionDep) -> None:
    delete_image_after_commit(session, organisation.logo_key)
    organisation.logo_key = None
