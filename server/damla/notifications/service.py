from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid, any_, bindparam, insert, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.jobs import enqueue_job, get_session_gateways
from damla.core.transactions import run_batch_after_commit
from damla.gateways.push import PushRequest
from damla.notifications.jobs import send_notification
from damla.notifications.models import Notification
from damla.notifications.schemas import ChangeMessage, NotificationResponse
from damla.notifications.types import NotificationType

_CONTENT_COLUMNS = [
    column for column in Notification.__table__.columns if column.name not in ("user_id", "sent_at")
]
_INSERT_NOTIFICATION = insert(Notification)
_INSERT_NOTIFICATIONS = (
    insert(Notification)
    .from_select(
        [Notification.user_id, *_CONTENT_COLUMNS],
        select(User.id, *(bindparam(column.name, type_=column.type) for column in _CONTENT_COLUMNS))
        .where(User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid))))
        # The lock skips an account that is being deleted, instead of violating the foreign key.
        .with_for_update(read=True, key_share=True),
    )
    # Otherwise the ORM reads the parameters as one row of a bulk insert.
    .execution_options(dml_strategy="raw")
)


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
    parameters = {
        "user_ids": list(user_ids),
        "id": notification_id,
        "type": notification_type,
        "item_id": item_id,
        "title": title,
        "organisation_name": organisation_name,
        "body": body,
        "code": code,
        "count": count,
        "created_at": now,
    }
    session.execute(_INSERT_NOTIFICATIONS, parameters)
    enqueue_job(session, send_notification, notification_id)


def notify_without_retry(
    session: Session, notifications: Sequence[tuple[UUID, NotificationResponse]]
) -> None:
    """Store each pair of user id and notification, and push it after `session` commits.

    Unlike `notify_users`, it costs no job. After a failed push, the client's catch-up finds it.
    """
    rows = [
        {column.name: getattr(notification, column.name) for column in _CONTENT_COLUMNS}
        | {"user_id": user_id, "sent_at": notification.created_at}
        for user_id, notification in notifications
    ]
    session.connection().execute(_INSERT_NOTIFICATION, rows)
    for user_id, notification in notifications:
        run_batch_after_commit(session, _send_pushes, ([user_id], notification))


def publish_change(
    session: Session, user_ids: Collection[UUID], tags: Collection[str], item_id: UUID | None = None
) -> None:
    """After `session` commits, make the users' connected clients refetch the routes with `tags`.

    Nothing is stored or retried: a client refetches by itself whenever it may have missed a change.
    """
    if user_ids:
        message = ChangeMessage(tags=list(tags), item_id=item_id)
        run_batch_after_commit(session, _send_pushes, (frozenset(user_ids), message))


def _send_pushes(session: Session, pushes: Sequence[PushRequest]) -> None:
    """Merge the changes that have the same recipients, who then refetch only once."""
    batches: list[PushRequest] = []
    changes_by_user_ids = defaultdict(list)
    for user_ids, payload in pushes:
        if isinstance(payload, ChangeMessage):
            changes_by_user_ids[frozenset(user_ids)].append(payload)
        else:
            batches.append((user_ids, payload))
    batches += [(ids, _merge_changes(changes)) for ids, changes in changes_by_user_ids.items()]
    get_session_gateways(session).push.send_batches(batches)


def _merge_changes(messages: list[ChangeMessage]) -> ChangeMessage:
    tags = dict.fromkeys(tag for message in messages for tag in message.tags)
    item_ids = {message.item_id for message in messages}
    return ChangeMessage(tags=list(tags), item_id=item_ids.pop() if len(item_ids) == 1 else None)
