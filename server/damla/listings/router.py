from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from damla.accounts.dependencies import CurrentUserDep, UserTransactionDep
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.pagination import Page, PageParamsDep
from damla.events.editing import register_cancellation_handler
from damla.listings import application_queries, applications, manage_router, queries, service
from damla.listings.dependencies import OwnApplicationDep
from damla.listings.editing import cancel_linked_listings
from damla.listings.feed import FeedFiltersDep, fetch_feed
from damla.listings.models import ApplicationStatus
from damla.listings.schemas import (
    ApplicationCreate,
    ApplicationResponse,
    ListingDetailResponse,
    ListingResponse,
)

register_cancellation_handler(cancel_linked_listings)

router = APIRouter()
router.include_router(manage_router.router)


@router.get("/listings", tags=["listings"])
async def list_listings(
    filters: FeedFiltersDep,
    page: PageParamsDep,
    transaction: UserTransactionDep,
    settings: SettingsDep,
    now: NowDep,
) -> Page[ListingResponse]:
    return await transaction.run(
        lambda session, user: fetch_feed(session, settings, user, filters, page, now)
    )


@router.get("/listings/{listing_id}", tags=["listings"])
async def get_listing(
    listing_id: UUID, transaction: UserTransactionDep, settings: SettingsDep, now: NowDep
) -> ListingDetailResponse:
    return await transaction.run(
        lambda session, user: queries.fetch_listing_detail(
            session, settings, listing_id, user.id, now
        )
    )


@router.post("/listings/{listing_id}/applications", status_code=201, tags=["applications"])
def apply_to_listing(
    listing_id: UUID,
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
    body: ApplicationCreate | None = None,
) -> ApplicationResponse:
    listing = service.get_published_listing(session, listing_id)
    message = body.message if body else ""
    application = applications.apply_to_listing(session, listing, user, message, now)
    return application_queries.fetch_application(session, settings, application.id)


@router.get("/applications", tags=["applications"])
def list_applications(
    page: PageParamsDep,
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    status: Annotated[list[ApplicationStatus] | None, Query()] = None,
) -> Page[ApplicationResponse]:
    return application_queries.fetch_user_applications(session, settings, user.id, status, page)


@router.get("/applications/{application_id}", tags=["applications"])
def get_application(
    application: OwnApplicationDep, session: SessionDep, settings: SettingsDep
) -> ApplicationResponse:
    return application_queries.fetch_application(session, settings, application.id)


@router.post("/applications/{application_id}/withdraw", tags=["applications"])
def withdraw_application(
    application: OwnApplicationDep, session: SessionDep, settings: SettingsDep, now: NowDep
) -> ApplicationResponse:
    applications.withdraw_application(session, application, now)
    return application_queries.fetch_application(session, settings, application.id)
