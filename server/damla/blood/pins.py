"""Sharing a request with a community, by pinning it in that community's feed."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.blood.models import BloodRequest, BloodRequestPin
from damla.blood.queries import (
    FEED_SORT_KEYS,
    SELECT_OPEN_REQUESTS,
    USER_ID,
    Viewer,
    fetch_requests,
)
from damla.blood.rules import validate_is_open
from damla.blood.schemas import BloodRequestSummary, CommunityPinState
from damla.communities.members import select_community_ids, validate_membership
from damla.communities.models import Community
from damla.core.pagination import KeysetQuery, Page, PageParams

IS_PINNED_IN_COMMUNITY = exists().where(
    BloodRequestPin.community_id == bindparam("community_id"),
    BloodRequestPin.request_id == BloodRequest.id,
)
IS_PINNED_BY_USER = exists().where(
    BloodRequestPin.community_id == Community.id,
    BloodRequestPin.request_id == bindparam("request_id"),
    BloodRequestPin.user_id == USER_ID,
)
SELECT_PIN_STATES = select(
    Community.id.label("community_id"),
    Community.name.label("community_name"),
    IS_PINNED_BY_USER.label("is_pinned"),
).where(Community.id.in_(select_community_ids(USER_ID)))

PINNED_REQUESTS_QUERY = KeysetQuery(
    SELECT_OPEN_REQUESTS.where(IS_PINNED_IN_COMMUNITY), *FEED_SORT_KEYS
)
PIN_STATES_QUERY = KeysetQuery(SELECT_PIN_STATES, Community.name, Community.id)


def pin_request(
    session: Session, request: BloodRequest, community_id: UUID, user_id: UUID, now: datetime
) -> None:
    validate_is_open(request, now)
    session.execute(
        insert(BloodRequestPin)
        .values(community_id=community_id, request_id=request.id, user_id=user_id)
        .on_conflict_do_nothing()
    )


def unpin_request(
    session: Session, request: BloodRequest, community_id: UUID, user_id: UUID
) -> None:
    session.execute(
        delete(BloodRequestPin).filter_by(
            community_id=community_id, request_id=request.id, user_id=user_id
        )
    )


def fetch_pinned_requests(
    session: Session, viewer: Viewer, community_id: UUID, page: PageParams
) -> Page[BloodRequestSummary]:
    validate_membership(session, community_id, viewer.user.id)
    return fetch_requests(
        session, viewer, PINNED_REQUESTS_QUERY, page, {"community_id": community_id}
    )


def fetch_pin_states(
    session: Session, request_id: UUID, user_id: UUID, page: PageParams
) -> Page[CommunityPinState]:
    parameters = {"request_id": request_id, "user_id": user_id}
    return PIN_STATES_QUERY.fetch_page(session, page, CommunityPinState.model_validate, parameters)
