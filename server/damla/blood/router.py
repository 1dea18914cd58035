from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from damla.accounts.dependencies import CurrentUserDep, UserTransactionDep
from damla.blood import pins, queries, responses, service
from damla.blood.compatibility import KNOWN_BLOOD_TYPES, list_recipient_types
from damla.blood.dependencies import OwnRequestDep, ViewerDep, VisibleRequestDep
from damla.blood.notifications import BLOOD_TAG
from damla.blood.schemas import (
    BloodCompatibility,
    BloodRequestCreate,
    BloodRequestDetail,
    BloodRequestSummary,
    BloodRequestUpdate,
    BloodResponseDetail,
    CommunityPinState,
)
from damla.communities.dependencies import JoinedCommunityIdDep
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.pagination import Page, PageParamsDep

router = APIRouter(prefix="/blood-requests", tags=[BLOOD_TAG])


@router.get("")
def list_blood_requests(
    page: PageParamsDep,
    viewer: ViewerDep,
    session: SessionDep,
    community_id: Annotated[
        UUID | None, Query(alias="communityId", description="Only the requests pinned there.")
    ] = None,
) -> Page[BloodRequestSummary]:
    """Open requests: compatible first, then the caller's city, then the earliest deadline."""
    if community_id:
        return pins.fetch_pinned_requests(session, viewer, community_id, page)
    return queries.fetch_requests(session, viewer, queries.FEED_QUERY, page)


@router.post("", status_code=201)
def create_blood_request(
    body: BloodRequestCreate, viewer: ViewerDep, session: SessionDep
) -> BloodRequestDetail:
    request = service.create_blood_request(session, viewer.user, body, viewer.now)
    return queries.fetch_request_detail(session, viewer, request.id)


@router.get("/own")
def list_own_blood_requests(
    page: PageParamsDep, viewer: ViewerDep, session: SessionDep
) -> Page[BloodRequestSummary]:
    """The caller's requests: open ones first, then the newest."""
    return queries.fetch_requests(session, viewer, queries.OWN_REQUESTS_QUERY, page)


@router.get("/answered")
def list_answered_blood_requests(
    page: PageParamsDep, viewer: ViewerDep, session: SessionDep
) -> Page[BloodRequestSummary]:
    """The requests that the caller responded to: open ones first, then the newest."""
    return queries.fetch_requests(session, viewer, queries.ANSWERED_REQUESTS_QUERY, page)


@router.get("/compatibility")
async def get_blood_compatibility() -> BloodCompatibility:
    table = {donor_type: list_recipient_types(donor_type) for donor_type in KNOWN_BLOOD_TYPES}
    return BloodCompatibility(recipient_types_by_donor=table)


@router.get("/{request_id}")
async def get_blood_request(
    request_id: UUID, transaction: UserTransactionDep, settings: SettingsDep, now: NowDep
) -> BloodRequestDetail:
    return await transaction.run(
        lambda session, user: queries.fetch_request_detail(
            session, queries.Viewer(user, settings, now), request_id
        )
    )


@router.patch("/{request_id}")
def update_blood_request(
    request: OwnRequestDep, body: BloodRequestUpdate, viewer: ViewerDep, session: SessionDep
) -> BloodRequestDetail:
    service.update_blood_request(session, request, body, viewer.now)
    return queries.fetch_request_detail(session, viewer, request.id)


@router.get("/{request_id}/responses")
def list_blood_responses(
    request: OwnRequestDep, page: PageParamsDep, session: SessionDep
) -> Page[BloodResponseDetail]:
    return responses.fetch_responses(session, request.id, page)


@router.post(
    "/{request_id}/responses",
    status_code=201,
    responses={200: {"model": BloodResponseDetail, "description": "Already responded"}},
)
def respond_to_blood_request(
    request: VisibleRequestDep,
    http_response: Response,
    user: CurrentUserDep,
    session: SessionDep,
    now: NowDep,
) -> BloodResponseDetail:
    is_new_offer = responses.offer_help(session, request, user.id, now)
    http_response.status_code = 201 if is_new_offer else 200
    return responses.fetch_response(session, request.id, user.id)


@router.delete("/{request_id}/responses/me", status_code=204)
def withdraw_blood_response(
    request: VisibleRequestDep, user: CurrentUserDep, session: SessionDep, now: NowDep
) -> None:
    responses.withdraw_response(session, request, user.id, now)


@router.get("/{request_id}/pins")
def list_blood_request_pins(
    request: VisibleRequestDep, page: PageParamsDep, user: CurrentUserDep, session: SessionDep
) -> Page[CommunityPinState]:
    return pins.fetch_pin_states(session, request.id, user.id, page)


@router.put("/{request_id}/pins/{community_id}", status_code=204)
def pin_blood_request(
    request: VisibleRequestDep,
    joined_community_id: JoinedCommunityIdDep,
    user: CurrentUserDep,
    session: SessionDep,
    now: NowDep,
) -> None:
    pins.pin_request(session, request, joined_community_id, user.id, now)


@router.delete("/{request_id}/pins/{community_id}", status_code=204)
def unpin_blood_request(
    request: VisibleRequestDep, community_id: UUID, user: CurrentUserDep, session: SessionDep
) -> None:
    pins.unpin_request(session, request, community_id, user.id)
