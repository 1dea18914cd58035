from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.concurrency import run_in_threadpool

from damla.accounts.dependencies import CurrentUserDep, enforce_rendering_limit
from damla.core.csv_export import CsvResponse, build_csv_response
from damla.core.dependencies import GatewaysDep, NowDep, SessionDep, SettingsDep
from damla.core.images import store_image
from damla.core.languages import Language
from damla.core.pagination import Page, PageParamsDep
from damla.core.uploads import MAX_UPLOAD_BODY_BYTES, ImageUploadDep
from damla.events import editing, staff
from damla.events.attendee_export import build_attendee_table
from damla.events.dependencies import ManagedEventDep
from damla.events.manage_queries import (
    ManagedEventFilters,
    fetch_managed_event,
    fetch_managed_events,
)
from damla.events.schemas import (
    EventCreate,
    EventStaffCreate,
    EventStaffResponse,
    EventUpdate,
    ManagedEventResponse,
)
from damla.opportunities.service import enforce_cover_limit, replace_cover
from damla.organisations.dependencies import ManagedOrganisationDep

router = APIRouter(prefix="/manage", tags=["manage", "events"])


@router.post("/organisations/{organisation_id}/events", status_code=201)
def create_event(
    organisation: ManagedOrganisationDep,
    body: EventCreate,
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> ManagedEventResponse:
    event = editing.create_event(session, organisation, user, body, now)
    return fetch_managed_event(session, settings, event.id)


@router.get("/organisations/{organisation_id}/events")
def list_managed_events(
    organisation: ManagedOrganisationDep,
    filters: Annotated[ManagedEventFilters, Depends()],
    page: PageParamsDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> Page[ManagedEventResponse]:
    return fetch_managed_events(session, settings, organisation.id, filters, page, now)


@router.get("/events/{event_id}")
def get_managed_event(
    event: ManagedEventDep, session: SessionDep, settings: SettingsDep
) -> ManagedEventResponse:
    return fetch_managed_event(session, settings, event.id)


@router.patch("/events/{event_id}")
def update_event(
    event: ManagedEventDep,
    body: EventUpdate,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> ManagedEventResponse:
    editing.update_event(session, event, body, now)
    return fetch_managed_event(session, settings, event.id)


@router.put("/events/{event_id}/cover", max_body_size=MAX_UPLOAD_BODY_BYTES)
async def upload_event_cover(
    event: ManagedEventDep,
    image: ImageUploadDep,
    session: SessionDep,
    settings: SettingsDep,
    gateways: GatewaysDep,
    now: NowDep,
) -> ManagedEventResponse:
    await run_in_threadpool(enforce_cover_limit, session, event, now)
    replace_cover(session, event, await store_image(gateways.storage, image))
    return await run_in_threadpool(fetch_managed_event, session, settings, event.id)


@router.delete("/events/{event_id}/cover", status_code=204)
def delete_event_cover(event: ManagedEventDep, session: SessionDep) -> None:
    replace_cover(session, event, None)


@router.get("/events/{event_id}/staff")
def list_event_staff(
    event: ManagedEventDep, page: PageParamsDep, session: SessionDep
) -> Page[EventStaffResponse]:
    """Members of the organisation can run the check-in without being listed here."""
    return staff.fetch_staff(session, event.id, page)


@router.post("/events/{event_id}/staff", status_code=201)
def add_event_staff(
    event: ManagedEventDep, body: EventStaffCreate, session: SessionDep, now: NowDep
) -> EventStaffResponse:
    return staff.fetch_staff_member(session, staff.add_staff(session, event, body, now).id)


@router.delete("/events/{event_id}/staff/{staff_id}", status_code=204)
def remove_event_staff(event: ManagedEventDep, staff_id: UUID, session: SessionDep) -> None:
    staff.remove_staff(session, event, staff_id)


@router.get(
    "/events/{event_id}/attendees.csv",
    response_class=CsvResponse,
    dependencies=[Depends(enforce_rendering_limit)],
)
def export_attendees(
    event: ManagedEventDep,
    user: CurrentUserDep,
    session: SessionDep,
    language: Language | None = None,
) -> CsvResponse:
    """`language` defaults to the caller's."""
    language = language or user.locale
    rows = build_attendee_table(session, event, language)
    return build_csv_response("attendees.csv", rows, language)
