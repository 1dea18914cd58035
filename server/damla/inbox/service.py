"""The inbox: a user's stored notifications, merged with the open blood requests that alert them."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import (
    DateTime,
    Uuid,
    and_,
    bindparam,
    false,
    func,
    select,
    true,
    union_all,
    update,
)
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.blood.alerts.message import build_alert_notification
from damla.blood.alerts.models import Relocation
from damla.blood.alerts.recipients import ALERT_ID, ALERTED_AT, IS_OWN_CITY, select_alerts
from damla.blood.models import BloodRequest
from damla.cities.models import City
from damla.core.pagination import AnyRow, KeysetQuery, Page, PageParams
from damla.inbox.schemas import MAX_UNREAD_COUNT, InboxItem
from damla.notifications.models import Notification
from damla.notifications.schemas import NotificationResponse
from damla.notifications.service import publish_change

NEVER_READ = datetime.min.replace(tzinfo=UTC)

_USER_ID = bindparam("user_id", type_=Uuid[UUID]())
_NOW = bindparam("now", type_=DateTime(timezone=True))

_ENTRIES = union_all(
    select(Notification.id, Notification.created_at, true().label("has_priority")).where(
        Notification.user_id == _USER_ID
    ),
    select_alerts(_NOW, ALERT_ID, ALERTED_AT, func.coalesce(IS_OWN_CITY, false())).where(
        User.id == _USER_ID
    ),
).subquery()
_IS_UNREAD = _ENTRIES.c.created_at > bindparam("read_at")

_SELECT_ITEMS = (
    select(Notification, BloodRequest, City, Relocation, _IS_UNREAD.label("is_unread"))
    .select_from(_ENTRIES)
    .outerjoin(
        Notification, and_(Notification.id == _ENTRIES.c.id, Notification.user_id == _USER_ID)
    )
    .outerjoin(Relocation, Relocation.id == _ENTRIES.c.id)
    .outerjoin(BloodRequest, BloodRequest.id == func.coalesce(Relocation.request_id, _ENTRIES.c.id))
    .outerjoin(City, City.id == BloodRequest.city_id)
)
_INBOX_QUERY = KeysetQuery(_SELECT_ITEMS, _ENTRIES.c.created_at, _ENTRIES.c.id, descending=True)
_UNREAD_QUERY = KeysetQuery(
    _SELECT_ITEMS.where(_IS_UNREAD),
    _ENTRIES.c.has_priority,
    _ENTRIES.c.created_at,
    _ENTRIES.c.id,
    descending=True,
)
_COUNT_UNREAD = select(func.count()).select_from(
    select(_ENTRIES.c.id).where(_IS_UNREAD).limit(MAX_UNREAD_COUNT).subquery()
)


def fetch_inbox_page(
    session: Session, user: User, page: PageParams, now: datetime
) -> Page[InboxItem]:
    return _INBOX_QUERY.fetch_page(session, page, _convert_row, _build_parameters(user, now))


def fetch_unread_page(
    session: Session, user: User, page: PageParams, now: datetime
) -> Page[InboxItem]:
    return _UNREAD_QUERY.fetch_page(session, page, _convert_row, _build_parameters(user, now))


def count_unread_items(session: Session, user: User, now: datetime) -> int:
    return session.execute(_COUNT_UNREAD, _build_parameters(user, now)).scalar_one()


def mark_inbox_read(session: Session, user: User, read_until: datetime, now: datetime) -> None:
    """The read position moves neither backwards nor past `now`."""
    read_at = func.greatest(User.inbox_read_at, min(read_until, now))
    session.execute(update(User).filter_by(id=user.id).values(inbox_read_at=read_at))
    publish_change(session, [user.id], ["notifications"])


def _build_parameters(user: User, now: datetime) -> dict[str, object]:
    return {"user_id": user.id, "read_at": user.inbox_read_at or NEVER_READ, "now": now}


def _convert_row(row: AnyRow) -> InboxItem:
    notification = (
        NotificationResponse.model_validate(row.Notification)
        if row.Notification
        else build_alert_notification(row.BloodRequest, row.City, row.Relocation)
    )
    return InboxItem(**dict(notification), is_read=not row.is_unread)
