"""The lifecycle of a blood request: publishing, editing and closing."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.blood.alerts.service import publish_blood_alert, publish_relocation_alert
from damla.blood.errors import DailyRequestLimitReachedError, OpenRequestLimitReachedError
from damla.blood.models import BloodRequest, BloodRequestStatus
from damla.blood.notifications import notify_participants, publish_request_change
from damla.blood.rules import (
    build_is_open_condition,
    parse_contact_phone,
    validate_is_open,
    validate_needed_by,
)
from damla.blood.schemas import BloodRequestCreate, BloodRequestUpdate
from damla.cities.service import get_city
from damla.core.errors import FieldReason, InvalidFieldError, require_field
from damla.core.idempotency import find_previously_created
from damla.core.rate_limits import RateLimit, enforce_rate_limit
from damla.core.transactions import acquire_transaction_lock
from damla.notifications.types import NotificationType

MAX_OPEN_REQUESTS = 3
MAX_DAILY_REQUESTS = 5
DAILY_LIMIT_WINDOW = timedelta(hours=24)
# Each edit notifies the responders with a sound.
EDIT_LIMIT = RateLimit("edits per blood request", max_count=20, window=DAILY_LIMIT_WINDOW)

NOTIFICATION_TYPES_BY_STATUS = {
    BloodRequestStatus.FULFILLED: NotificationType.BLOOD_REQUEST_FULFILLED,
    BloodRequestStatus.CANCELLED: NotificationType.BLOOD_REQUEST_CANCELLED,
    BloodRequestStatus.EXPIRED: NotificationType.BLOOD_REQUEST_EXPIRED,
}


def create_blood_request(
    session: Session, creator: User, body: BloodRequestCreate, now: datetime
) -> BloodRequest:
    """Publish a request. A retry with the same `body.id` returns the first attempt's row."""
    is_own_row = BloodRequest.creator_id == creator.id
    if previous_request := find_previously_created(session, BloodRequest, body.id, is_own_row):
        return previous_request

    city = get_city(session, require_field(body.city or creator.city_id, "city"))
    contact_phone = parse_contact_phone(body.contact_phone, city.country_code)
    validate_needed_by(body.needed_by, now)
    _validate_request_limits(session, creator.id, now)

    request = BloodRequest(
        **body.model_dump(exclude={"city", "contact_phone"}, exclude_none=True),
        creator_id=creator.id,
        city=city,
        contact_phone=contact_phone,
        created_at=now,
    )
    session.add(request)
    session.flush()
    publish_blood_alert(session, request)
    publish_request_change(session, request)
    return request


def update_blood_request(
    session: Session, request: BloodRequest, body: BloodRequestUpdate, now: datetime
) -> None:
    """Edit or close an open request. Closing it again with the same status changes nothing."""
    lock_blood_request(session, request)
    if body.status is request.status:
        return
    validate_is_open(request, now)

    previous_city_id = request.city_id
    changes = _parse_changes(session, request, body, now)
    for name, value in changes.items():
        setattr(request, name, value)
    if body.status:
        close_blood_request(session, request, body.status, now)
    elif changes:
        enforce_rate_limit(session, EDIT_LIMIT, str(request.id), now)
        notify_participants(session, request, NotificationType.BLOOD_REQUEST_CHANGED, now)
        if "city" in changes:
            publish_relocation_alert(session, request, previous_city_id, now)


def close_blood_request(
    session: Session, request: BloodRequest, status: BloodRequestStatus, now: datetime
) -> None:
    """The caller holds the row lock of `request`."""
    _set_closed(request, status, now)
    notify_participants(session, request, NOTIFICATION_TYPES_BY_STATUS[status], now)


def remove_blood_request(session: Session, request: BloodRequest, now: datetime) -> None:
    """Hide `request` from everyone but its creator, on an administrator's decision."""
    lock_blood_request(session, request)
    if request.removed_at:
        return
    request.removed_at = now
    if request.status is BloodRequestStatus.OPEN:
        _set_closed(request, BloodRequestStatus.CANCELLED, now)
    notify_participants(session, request, NotificationType.BLOOD_REQUEST_REMOVED, now)


def remove_open_requests(session: Session, creator_id: UUID, now: datetime) -> None:
    """For a suspended creator, who can no longer close their requests."""
    open_requests = session.scalars(
        select(BloodRequest)
        .where(BloodRequest.creator_id == creator_id, build_is_open_condition(now))
        .order_by(BloodRequest.id)
    ).all()
    for request in open_requests:
        remove_blood_request(session, request, now)


def lock_blood_request(session: Session, request: BloodRequest) -> None:
    """Lock and re-read the row, so that a response cannot race with closing or another response."""
    session.refresh(request, with_for_update={"key_share": True})


def _set_closed(request: BloodRequest, status: BloodRequestStatus, now: datetime) -> None:
    request.status = status
    request.closed_at = min(now, request.needed_by)


def _validate_request_limits(session: Session, creator_id: UUID, now: datetime) -> None:
    # Without the lock, parallel creates would each count the rows from before all of them.
    acquire_transaction_lock(session, f"blood-requests:{creator_id}")
    open_count, daily_count = session.execute(
        select(
            func.count().filter(build_is_open_condition(now)),
            func.count().filter(BloodRequest.created_at > now - DAILY_LIMIT_WINDOW),
        ).where(BloodRequest.creator_id == creator_id)
    ).one()
    if open_count >= MAX_OPEN_REQUESTS:
        raise OpenRequestLimitReachedError(f"User {creator_id} has {open_count} open requests")
    if daily_count >= MAX_DAILY_REQUESTS:
        raise DailyRequestLimitReachedError(
            f"User {creator_id} created {daily_count} requests in the last 24 hours"
        )


def _parse_changes(
    session: Session, request: BloodRequest, body: BloodRequestUpdate, now: datetime
) -> dict[str, object]:
    """Return the attributes of `request` that `body` changes, with their validated values."""
    if body.blood_type not in (None, request.blood_type):
        message = f"bloodType cannot change from {request.blood_type} to {body.blood_type}"
        raise InvalidFieldError("bloodType", FieldReason.INVALID, message)
    city = get_city(session, body.city or request.city_id)
    values = body.model_dump(exclude_unset=True, exclude={"status"}) | {"city": city}
    if body.contact_phone:
        values["contact_phone"] = parse_contact_phone(body.contact_phone, city.country_code)
    if body.needed_by:
        validate_needed_by(body.needed_by, now)
    return {name: value for name, value in values.items() if value != getattr(request, name)}
