from fastapi import APIRouter

from damla.announcements.schemas import AnnouncementCreate, AnnouncementResponse
from damla.announcements.service import fetch_announcements, send_announcement
from damla.core.dependencies import NowDep, SessionDep
from damla.core.pagination import Page, PageParamsDep
from damla.events.dependencies import ManagedEventDep
from damla.listings.dependencies import ManagedListingDep

router = APIRouter(prefix="/manage", tags=["manage", "announcements"])


@router.post("/listings/{listing_id}/announcements", status_code=201)
def send_listing_announcement(
    listing: ManagedListingDep, body: AnnouncementCreate, session: SessionDep, now: NowDep
) -> AnnouncementResponse:
    return AnnouncementResponse.model_validate(send_announcement(session, listing, body, now))


@router.get("/listings/{listing_id}/announcements")
def list_listing_announcements(
    listing: ManagedListingDep, page: PageParamsDep, session: SessionDep
) -> Page[AnnouncementResponse]:
    return fetch_announcements(session, listing, page)


@router.post("/events/{event_id}/announcements", status_code=201)
def send_event_announcement(
    event: ManagedEventDep, body: AnnouncementCreate, session: SessionDep, now: NowDep
) -> AnnouncementResponse:
    return AnnouncementResponse.model_validate(send_announcement(session, event, body, now))


@router.get("/events/{event_id}/announcements")
def list_event_announcements(
    event: ManagedEventDep, page: PageParamsDep, session: SessionDep
) -> Page[AnnouncementResponse]:
    return fetch_announcements(session, event, page)
