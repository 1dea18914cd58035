from collections.abc import Collection
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid, any_, insert, literal, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.jobs import enqueue_job, get_session_gateways
from damla.core.transactions import run_after_commit
from damla.notifications.jobs import send_notification
from damla.notifications.models import Notification
from damla.notifications.schemas import ChangeMessage
from damla.notifications.types import NotificationType


def notify_users(
    session: Session,
    user_ids: Collection[UUID],
    notification_type: NotificationType,
    item_id: UUID,
    now: datetime,
    *,
    title: str | None = None,
    organisation_name: str | None = None,
    body: str | None = None,
    code: str | None = None,
    count: int | None = None,
) -> None:
    """Store a notification in each user's inbox, and push it after `session` commits.

    The keyword arguments fill the client's sentence. They must not hold another user's personal
    data, because deleting that user's account does not erase them.
    """
    if not user_ids:
        return
    notification_id = uuid4()
    values = {
        Notification.id: notification_id,
        Notification.type: notification_type,
        Notification.item_id: item_id,
        Notification.title: title,
        Notification.organisation_name: organisation_name,
        Notification.body: body,
        Notification.code: code,
        Notification.count: count,
        Notification.created_at: now,
    }
    rows = (
        select(User.id, *(literal(value, column.type) for column, value in values.items()))
        .where(User.id == any_(literal(list(user_ids), ARRAY(Uuid))))
        # The lock skips an account that is being deleted, instead of violating the foreign key.
        .with_for_update(read=True, key_share=True)
    )
    session.execute(insert(Notification).from_select([Notification.user_id, *values], rows))
    enqueue_job(session, send_notification, notification_id)


def publish_change(
    session: Session, user_ids: Collection[UUID], tags: Collection[str], item_id: UUID | None = None
) -> None:
    """After `session` commits, make the users' connected clients refetch the routes with `tags`.

    Nothing is stored or retried: a client refetches by itself whenever it may have missed a change.
    """
    if not user_ids:
        return
    push = get_session_gateways(session).push
    unique_user_ids = list(dict.fromkeys(user_ids))
    message = ChangeMessage(tags=list(tags), item_id=item_id)
    run_after_commit(session, lambda: push.send_batch(unique_user_ids, message))
