"""Blood requests as one user sees them. Statements take `user_id` and `now` as parameters."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, Uuid, and_, bindparam, case, or_, select
from sqlalchemy.orm import Session, selectinload

from damla.accounts.blocks import build_is_blocked_condition
from damla.accounts.models import User
from damla.blood.compatibility import is_compatible, list_donor_types, list_recipient_types
from damla.blood.models import BloodRequest, BloodRequestStatus, BloodResponse
from damla.blood.rules import build_is_open_condition, get_current_status
from damla.blood.schemas import BloodRequestDetail, BloodRequestSummary
from damla.cities.schemas import CityResponse
from damla.core.errors import NotFoundError
from damla.core.pagination import AnyRow, KeysetQuery, Page, PageParams
from damla.core.settings import Settings
from damla.core.share_urls import build_share_url


@dataclass(frozen=True)
class Viewer:
    """What the representation of a request depends on, besides its row."""

    user: User
    settings: Settings
    now: datetime


USER_ID = bindparam("user_id", type_=Uuid[UUID]())
IS_OPEN = build_is_open_condition(bindparam("now", type_=DateTime(timezone=True)))
IS_OWN = BloodRequest.creator_id == USER_ID
HAS_RESPONDED = BloodResponse.id.is_not(None)

SELECT_VISIBLE_REQUESTS = (
    select(BloodRequest, HAS_RESPONDED.label("has_responded"))
    .outerjoin(
        BloodResponse,
        and_(
            BloodResponse.request_id == BloodRequest.id,
            BloodResponse.user_id == USER_ID,
            BloodResponse.withdrawn_at.is_(None),
        ),
    )
    .where(
        or_(BloodRequest.removed_at.is_(None), IS_OWN),
        ~build_is_blocked_condition(USER_ID, BloodRequest.creator_id),
    )
    # A join would read the city of every open request before the feed's sort discards most.
    .options(selectinload(BloodRequest.city))
)
SELECT_VISIBLE_REQUEST = SELECT_VISIBLE_REQUESTS.where(BloodRequest.id == bindparam("request_id"))
SELECT_OPEN_REQUESTS = SELECT_VISIBLE_REQUESTS.where(IS_OPEN)

IS_MATCH = BloodRequest.blood_type.in_(bindparam("recipient_types", expanding=True))
FEED_SORT_KEYS = (
    case((IS_MATCH, 0), else_=1),
    case((BloodRequest.city_id == bindparam("city_id"), 0), else_=1),
    BloodRequest.needed_by,
    BloodRequest.id,
)
# In descending order: open requests first, then the newest.
HISTORY_SORT_KEYS = (case((IS_OPEN, 1), else_=0), BloodRequest.created_at, BloodRequest.id)

FEED_QUERY = KeysetQuery(SELECT_OPEN_REQUESTS, *FEED_SORT_KEYS)
OWN_REQUESTS_QUERY = KeysetQuery(
    SELECT_VISIBLE_REQUESTS.where(IS_OWN), *HISTORY_SORT_KEYS, descending=True
)
ANSWERED_REQUESTS_QUERY = KeysetQuery(
    SELECT_VISIBLE_REQUESTS.where(HAS_RESPONDED), *HISTORY_SORT_KEYS, descending=True
)


def fetch_requests(
    session: Session,
    viewer: Viewer,
    query: KeysetQuery,
    page: PageParams,
    filters: Mapping[str, object] | None = None,
) -> Page[BloodRequestSummary]:
    parameters = {
        "user_id": viewer.user.id,
        "city_id": viewer.user.city_id,
        "recipient_types": list_recipient_types(viewer.user.blood_type),
        "now": viewer.now,
        **(filters or {}),
    }
    return query.fetch_page(session, page, lambda row: _convert_row(viewer, row), parameters)


def fetch_request_detail(session: Session, viewer: Viewer, request_id: UUID) -> BloodRequestDetail:
    """The only reader of `contact_phone` for a user other than the creator."""
    row = fetch_visible_row(session, viewer.user.id, request_id)
    summary = _convert_row(viewer, row)
    is_phone_visible = summary.is_own or (
        summary.has_responded and summary.status is BloodRequestStatus.OPEN
    )
    return BloodRequestDetail(
        **dict(summary), contact_phone=row.BloodRequest.contact_phone if is_phone_visible else None
    )


def fetch_visible_row(session: Session, user_id: UUID, request_id: UUID) -> AnyRow:
    parameters = {"user_id": user_id, "request_id": request_id}
    row = session.execute(SELECT_VISIBLE_REQUEST, parameters).one_or_none()
    if row is None:
        raise NotFoundError(f"No visible blood request has id {request_id}")
    return row


def _convert_row(viewer: Viewer, row: AnyRow) -> BloodRequestSummary:
    request: BloodRequest = row.BloodRequest
    return BloodRequestSummary(
        id=request.id,
        creator_id=request.creator_id,
        blood_type=request.blood_type,
        donor_types=list_donor_types(request.blood_type),
        units=request.units,
        hospital_name=request.hospital_name,
        address=request.address,
        city=request.city.id,
        city_details=CityResponse.model_validate(request.city),
        lat=request.city.lat,
        lon=request.city.lon,
        note=request.note,
        needed_by=request.needed_by,
        status=get_current_status(request, viewer.now),
        responder_count=request.responder_count,
        created_at=request.created_at,
        share_url=build_share_url(viewer.settings, "blood-request", request.id),
        is_removed=request.removed_at is not None,
        is_own=request.creator_id == viewer.user.id,
        is_match=is_compatible(viewer.user.blood_type, request.blood_type),
        has_responded=row.has_responded,
    )
