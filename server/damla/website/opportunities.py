from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.images import build_image_url
from damla.events.rules import get_registration_refusal
from damla.events.service import SELECT_PUBLISHED_EVENT
from damla.listings.rules import get_apply_refusal
from damla.listings.service import SELECT_PUBLISHED_LISTING
from damla.website.pages import render_not_found_page, render_page

router = APIRouter(include_in_schema=False)


@router.api_route("/share/listing/{listing_id:uuid}", methods=["GET", "HEAD"])
def show_listing_page(
    request: Request, session: SessionDep, settings: SettingsDep, now: NowDep, listing_id: UUID
) -> HTMLResponse:
    listing = session.scalar(SELECT_PUBLISHED_LISTING, {"listing_id": listing_id})
    if listing is None:
        return render_not_found_page(request)
    free_slot_count = listing.slots - listing.filled
    return render_page(
        request,
        "listing",
        opportunity=listing,
        cover_url=build_image_url(settings, listing.cover_key),
        free_slot_count=free_slot_count,
        refusal=get_apply_refusal(listing.status, listing.end_at, free_slot_count, now),
    )


@router.api_route("/share/event/{event_id:uuid}", methods=["GET", "HEAD"])
def show_event_page(
    request: Request, session: SessionDep, settings: SettingsDep, now: NowDep, event_id: UUID
) -> HTMLResponse:
    event = session.scalar(SELECT_PUBLISHED_EVENT, {"event_id": event_id})
    if event is None:
        return render_not_found_page(request)
    return render_page(
        request,
        "event",
        opportunity=event,
        cover_url=build_image_url(settings, event.cover_key),
        refusal=get_registration_refusal(event, now),
    )
