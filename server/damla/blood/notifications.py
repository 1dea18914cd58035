"""Notifications to a request's creator and responders. Alerts to donors are in alerts/."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.blood.models import BloodRequest, BloodResponse
from damla.notifications.service import notify_users, publish_change
from damla.notifications.types import NotificationType

BLOOD_TAG = "blood"

# The creator did not cause these, so is notified along with the responders.
TYPES_THAT_INCLUDE_CREATOR = {
    NotificationType.BLOOD_REQUEST_EXPIRED,
    NotificationType.BLOOD_REQUEST_REMOVED,
}


def notify_creator(
    session: Session, request: BloodRequest, notification_type: NotificationType, now: datetime
) -> None:
    _notify_about_request(session, request, _list_creator_ids(request), notification_type, now)


def notify_participants(
    session: Session, request: BloodRequest, notification_type: NotificationType, now: datetime
) -> None:
    """Announce a change of `request` itself, and refresh the participants' screens."""
    user_ids = _list_responder_ids(session, request)
    if notification_type in TYPES_THAT_INCLUDE_CREATOR:
        user_ids += _list_creator_ids(request)
    _notify_about_request(session, request, user_ids, notification_type, now)
    publish_request_change(session, request)


def publish_request_change(
    session: Session, request: BloodRequest, other_user_ids: Collection[UUID] = ()
) -> None:
    """Make the clients of the creator, the responders and `other_user_ids` refetch."""
    user_ids = _list_creator_ids(request) + _list_responder_ids(session, request)
    publish_change(session, [*user_ids, *other_user_ids], [BLOOD_TAG], request.id)


def _list_creator_ids(request: BloodRequest) -> list[UUID]:
    return [request.creator_id] if request.creator_id else []


def _list_responder_ids(session: Session, request: BloodRequest) -> list[UUID]:
    statement = select(BloodResponse.user_id).filter_by(request_id=request.id, withdrawn_at=None)
    return list(session.scalars(statement))


def _notify_about_request(
    session: Session,
    request: BloodRequest,
    user_ids: Collection[UUID],
    notification_type: NotificationType,
    now: datetime,
) -> None:
    notify_users(
        session,
        user_ids,
        notification_type,
        request.id,
        now,
        title=request.hospital_name,
        code=request.blood_type,
    )
