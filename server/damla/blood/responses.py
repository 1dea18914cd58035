"""Donors' offers to help. A user has at most one row for a request, which a new offer reuses."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.blood.errors import DailyResponseLimitReachedError, OwnRequestError
from damla.blood.models import BloodRequest, BloodResponse
from damla.blood.notifications import notify_creator, publish_request_change
from damla.blood.rules import build_is_open_condition, validate_is_open
from damla.blood.schemas import BloodResponseDetail
from damla.blood.service import DAILY_LIMIT_WINDOW, lock_blood_request
from damla.core.pagination import KeysetQuery, Page, PageParams
from damla.core.transactions import acquire_transaction_lock
from damla.impact.models import ActivityType
from damla.impact.service import record_activity
from damla.notifications.types import NotificationType

MAX_DAILY_RESPONSES = 10
# A user who keeps withdrawing and offering must not flood the creator with notifications.
MAX_NOTIFIED_OFFERS = 3

SELECT_RESPONSES = (
    select(*BloodResponse.__table__.columns, User.display_name)
    .join(User, User.id == BloodResponse.user_id)
    .where(
        BloodResponse.request_id == bindparam("request_id"), BloodResponse.withdrawn_at.is_(None)
    )
)
RESPONSES_QUERY = KeysetQuery(
    SELECT_RESPONSES, BloodResponse.offered_at, BloodResponse.id, descending=True
)


def offer_help(session: Session, request: BloodRequest, user_id: UUID, now: datetime) -> bool:
    """Create a response or renew a withdrawn one. Returns False if the user is already coming."""
    if request.creator_id == user_id:
        raise OwnRequestError(f"User {user_id} created blood request {request.id}")
    # Parallel responses to different requests would otherwise pass the daily limit together.
    acquire_transaction_lock(session, f"blood-responses:{user_id}")
    lock_blood_request(session, request)
    validate_is_open(request, now)
    response = _find_response(session, request, user_id)
    if response and response.withdrawn_at is None:
        return False
    _validate_daily_limit(session, request, user_id, now)

    response = response or BloodResponse(
        request_id=request.id, user_id=user_id, created_at=now, offer_count=0
    )
    response.offered_at = now
    response.offer_count += 1
    response.withdrawn_at = None
    request.responder_count += 1
    session.add(response)

    record_activity(session, user_id, ActivityType.BLOOD_RESPONSE, request.id, now)
    _announce_response(session, request, response, NotificationType.BLOOD_RESPONSE_RECEIVED, now)
    return True


def withdraw_response(
    session: Session, request: BloodRequest, user_id: UUID, now: datetime
) -> None:
    """Does nothing if the user has no current response."""
    lock_blood_request(session, request)
    response = _find_response(session, request, user_id)
    if response is None or response.withdrawn_at:
        return
    validate_is_open(request, now)
    response.withdrawn_at = now
    request.responder_count -= 1
    _announce_response(session, request, response, NotificationType.BLOOD_RESPONSE_WITHDRAWN, now)


def withdraw_open_responses(
    session: Session, user_id: UUID, now: datetime, creator_id: UUID | None = None
) -> None:
    """Withdraw the user's responses to every open request, or only to those of `creator_id`."""
    statement = (
        select(BloodRequest)
        .join(BloodResponse)
        .where(BloodResponse.user_id == user_id, build_is_open_condition(now))
        .order_by(BloodRequest.id)
        # The lock skips a request that is being closed, for which a withdrawal would be refused.
        .with_for_update(key_share=True, of=BloodRequest)
    )
    if creator_id:
        statement = statement.where(BloodRequest.creator_id == creator_id)
    for request in session.scalars(statement).all():
        withdraw_response(session, request, user_id, now)


def fetch_responses(
    session: Session, request_id: UUID, page: PageParams
) -> Page[BloodResponseDetail]:
    """Return the responses that are not withdrawn, newest first."""
    return RESPONSES_QUERY.fetch_page(
        session, page, BloodResponseDetail.model_validate, {"request_id": request_id}
    )


def fetch_response(session: Session, request_id: UUID, user_id: UUID) -> BloodResponseDetail:
    statement = SELECT_RESPONSES.where(BloodResponse.user_id == user_id)
    row = session.execute(statement, {"request_id": request_id}).one()
    return BloodResponseDetail.model_validate(row)


def _find_response(session: Session, request: BloodRequest, user_id: UUID) -> BloodResponse | None:
    return session.scalar(select(BloodResponse).filter_by(request_id=request.id, user_id=user_id))


def _validate_daily_limit(
    session: Session, request: BloodRequest, user_id: UUID, now: datetime
) -> None:
    response_count = session.execute(
        select(func.count()).where(
            BloodResponse.user_id == user_id,
            BloodResponse.request_id != request.id,
            BloodResponse.offered_at > now - DAILY_LIMIT_WINDOW,
        )
    ).scalar_one()
    if response_count >= MAX_DAILY_RESPONSES:
        raise DailyResponseLimitReachedError(
            f"User {user_id} responded to {response_count} requests in the last 24 hours"
        )


def _announce_response(
    session: Session,
    request: BloodRequest,
    response: BloodResponse,
    notification_type: NotificationType,
    now: datetime,
) -> None:
    if response.offer_count <= MAX_NOTIFIED_OFFERS:
        notify_creator(session, request, notification_type, now)
    publish_request_change(session, request, [response.user_id])
