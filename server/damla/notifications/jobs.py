from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from damla.core.jobs import JobContext, define_job, enqueue_job
from damla.gateways.jobs import JobQueue
from damla.notifications.models import Notification
from damla.notifications.schemas import NotificationResponse

RETRY_INTERVAL = timedelta(seconds=30)
MAX_RETRIES_PER_RUN = 1000


# The low priority lets a blood call pass a backlog of notifications.
@define_job(queue=JobQueue.PUSH, is_low_priority=True)
def send_notification(context: JobContext, notification_id: UUID) -> None:
    # The row locks make a concurrent run wait and then match nothing. A failed push rolls back.
    user_ids = context.session.scalars(
        update(Notification)
        .where(Notification.id == notification_id, Notification.sent_at.is_(None))
        .values(sent_at=context.now)
        .returning(Notification.user_id)
    ).all()
    if not user_ids:
        return
    notification = context.session.get_one(Notification, (notification_id, user_ids[0]))
    context.gateways.push.send_batch(user_ids, NotificationResponse.model_validate(notification))


@define_job(interval=RETRY_INTERVAL, queue=JobQueue.PUSH)
def retry_unsent_notifications(context: JobContext) -> None:
    unsent_notifications = context.session.execute(
        select(Notification.id, Notification.created_at)
        .distinct()
        .where(
            Notification.sent_at.is_(None),
            Notification.created_at <= context.now - RETRY_INTERVAL,
        )
        .order_by(Notification.created_at)
        .limit(MAX_RETRIES_PER_RUN)
    )
    for notification in unsent_notifications:
        enqueue_job(context.session, send_notification, notification.id)
