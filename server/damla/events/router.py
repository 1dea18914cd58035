from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body

from damla.accounts.dependencies import CurrentUserDep, UserTransactionDep
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.pagination import Page, PageParamsDep
from damla.events import manage_router, queries, registering, registrations, search
from damla.events.dependencies import OwnRegistrationDep
from damla.events.queries import EventRelation
from damla.events.schemas import (
    EventPinList,
    EventResponse,
    EventSearch,
    NearbyEventPage,
    RegistrationResponse,
)

EventSearchBody = Annotated[EventSearch, Body(default_factory=EventSearch)]

router = APIRouter()
router.include_router(manage_router.router)


@router.post("/events/search", tags=["events"])
async def search_events(
    body: EventSearchBody,
    page: PageParamsDep,
    transaction: UserTransactionDep,
    settings: SettingsDep,
    now: NowDep,
) -> NearbyEventPage:
    """A read. It uses POST so that the coordinates appear in no URL."""
    return await transaction.run(
        lambda session, user: search.fetch_nearby_events(
            session, settings, user.id, search.resolve_search_area(user, body), page, now
        )
    )


@router.post("/events/pins", tags=["events"])
def search_event_pins(
    body: EventSearchBody, user: CurrentUserDep, session: SessionDep, now: NowDep
) -> EventPinList:
    """The map's pins for the same search."""
    area = search.resolve_search_area(user, body)
    return EventPinList(items=search.fetch_pins(session, area, now))


@router.get("/events", tags=["events"])
def list_events(
    relation: EventRelation,
    page: PageParamsDep,
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> Page[EventResponse]:
    """The caller's saved or staffed events that have not ended, earliest start first."""
    return queries.fetch_related_events(session, settings, user.id, relation, page, now)


@router.get("/events/{event_id}", tags=["events"])
async def get_event(
    event_id: UUID, transaction: UserTransactionDep, settings: SettingsDep
) -> EventResponse:
    return await transaction.run(
        lambda session, user: queries.fetch_event(session, settings, event_id, user.id)
    )


@router.post("/events/{event_id}/registrations", status_code=201, tags=["registrations"])
async def register_for_event(
    event_id: UUID, transaction: UserTransactionDep, settings: SettingsDep, now: NowDep
) -> RegistrationResponse:
    return await transaction.run(
        lambda session, user: registering.register_for_event(
            session, settings, event_id, user.id, now
        )
    )


@router.get("/registrations", tags=["registrations"])
async def list_registrations(
    page: PageParamsDep,
    transaction: UserTransactionDep,
    settings: SettingsDep,
    now: NowDep,
    ended: bool | None = None,
) -> Page[RegistrationResponse]:
    return await transaction.run(
        lambda session, user: queries.fetch_user_registrations(
            session, settings, user.id, ended, page, now
        )
    )


@router.delete("/registrations/{registration_id}", tags=["registrations"])
def cancel_registration(
    registration: OwnRegistrationDep, session: SessionDep, settings: SettingsDep, now: NowDep
) -> RegistrationResponse:
    registrations.cancel_registration(session, registration, now)
    return queries.fetch_registration(session, settings, registration)
