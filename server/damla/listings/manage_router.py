from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.concurrency import run_in_threadpool

from damla.accounts.dependencies import CurrentUserDep
from damla.core.dependencies import GatewaysDep, NowDep, SessionDep, SettingsDep
from damla.core.images import store_image
from damla.core.pagination import Page, PageParamsDep
from damla.core.uploads import MAX_UPLOAD_BODY_BYTES, ImageUploadDep
from damla.listings import editing, manage_queries
from damla.listings.applications import decide_applications
from damla.listings.dependencies import ManagedApplicationDep, ManagedListingDep
from damla.listings.manage_queries import ManagedApplicationFilters, ManagedListingFilters
from damla.listings.schemas import (
    ApplicationBulkUpdate,
    ApplicationUpdate,
    ListingCreate,
    ListingUpdate,
    ManagedApplicationResponse,
    ManagedListingResponse,
)
from damla.opportunities.service import enforce_cover_limit, replace_cover
from damla.organisations.dependencies import ManagedOrganisationDep

router = APIRouter(prefix="/manage", tags=["manage"])


@router.post("/organisations/{organisation_id}/listings", status_code=201, tags=["listings"])
def create_listing(
    organisation: ManagedOrganisationDep,
    body: ListingCreate,
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> ManagedListingResponse:
    listing = editing.create_listing(session, organisation, user, body, now)
    return manage_queries.fetch_managed_listing(session, settings, listing.id)


@router.get("/organisations/{organisation_id}/listings", tags=["listings"])
def list_managed_listings(
    organisation: ManagedOrganisationDep,
    filters: Annotated[ManagedListingFilters, Depends()],
    page: PageParamsDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> Page[ManagedListingResponse]:
    return manage_queries.fetch_managed_listings(
        session, settings, organisation.id, filters, page, now
    )


@router.get("/listings/{listing_id}", tags=["listings"])
def get_managed_listing(
    listing: ManagedListingDep, session: SessionDep, settings: SettingsDep
) -> ManagedListingResponse:
    return manage_queries.fetch_managed_listing(session, settings, listing.id)


@router.patch("/listings/{listing_id}", tags=["listings"])
def update_listing(
    listing: ManagedListingDep,
    body: ListingUpdate,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> ManagedListingResponse:
    editing.update_listing(session, listing, body, now)
    return manage_queries.fetch_managed_listing(session, settings, listing.id)


@router.put("/listings/{listing_id}/cover", tags=["listings"], max_body_size=MAX_UPLOAD_BODY_BYTES)
async def upload_listing_cover(
    listing: ManagedListingDep,
    image: ImageUploadDep,
    session: SessionDep,
    settings: SettingsDep,
    gateways: GatewaysDep,
    now: NowDep,
) -> ManagedListingResponse:
    await run_in_threadpool(enforce_cover_limit, session, listing, now)
    replace_cover(session, listing, await store_image(gateways.storage, image))
    return await run_in_threadpool(
        manage_queries.fetch_managed_listing, session, settings, listing.id
    )


@router.delete("/listings/{listing_id}/cover", status_code=204, tags=["listings"])
def delete_listing_cover(listing: ManagedListingDep, session: SessionDep) -> None:
    replace_cover(session, listing, None)


@router.get("/organisations/{organisation_id}/applications", tags=["applications"])
def list_managed_applications(
    organisation: ManagedOrganisationDep,
    filters: Annotated[ManagedApplicationFilters, Depends()],
    page: PageParamsDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> Page[ManagedApplicationResponse]:
    return manage_queries.fetch_managed_applications(
        session, settings, organisation.id, filters, page, now
    )


@router.patch("/applications/{application_id}", tags=["applications"])
def update_application(
    application: ManagedApplicationDep,
    body: ApplicationUpdate,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> ManagedApplicationResponse:
    decide_applications(session, application.listing, {application.id}, body.status, now)
    return manage_queries.fetch_managed_application(session, settings, application.id)


@router.patch("/listings/{listing_id}/applications", status_code=204, tags=["applications"])
def update_applications(
    listing: ManagedListingDep, body: ApplicationBulkUpdate, session: SessionDep, now: NowDep
) -> None:
    """If one application is refused, none changes."""
    decide_applications(session, listing, body.application_ids, body.status, now)
