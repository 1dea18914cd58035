from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.blood.alerts.delivery import push_alert, send_mail_batch
from damla.blood.alerts.models import AlertDelivery, DeliveryStage
from damla.core.jobs import JobContext, define_job, enqueue_job

RETRY_INTERVAL = timedelta(seconds=10)


def schedule_delivery(
    session: Session, request_id: UUID, stage: DeliveryStage, now: datetime
) -> None:
    """The row commits with the caller's transaction, so a job that the broker loses is retried."""
    session.add(AlertDelivery(request_id=request_id, stage=stage, created_at=now))
    enqueue_job(session, deliver_blood_alert, request_id, stage)


@define_job()
def deliver_blood_alert(context: JobContext, request_id: UUID, stage: DeliveryStage) -> None:
    session = context.session
    delivery = session.scalar(
        select(AlertDelivery)
        .filter_by(request_id=request_id, stage=stage, sent_at=None)
        # A retry skips a stage that another worker is still sending.
        .with_for_update(skip_locked=True)
    )
    if delivery is None:
        return

    request = delivery.request
    match stage:
        case DeliveryStage.OWN_CITY_PUSH:
            push_alert(context, request, User.city_id == request.city_id)
            schedule_delivery(session, request_id, DeliveryStage.MAIL, context.now)
            schedule_delivery(session, request_id, DeliveryStage.OTHER_CITIES_PUSH, context.now)
        case DeliveryStage.OTHER_CITIES_PUSH:
            push_alert(context, request, User.city_id.is_distinct_from(request.city_id))
        case DeliveryStage.MAIL:
            has_more_recipients = send_mail_batch(context, delivery)
            if has_more_recipients:
                # One job for each batch, so that another request's push never waits for all mail.
                enqueue_job(session, deliver_blood_alert, request_id, stage)
                return
    delivery.sent_at = context.now


@define_job(interval=RETRY_INTERVAL)
def retry_unsent_blood_alerts(context: JobContext) -> None:
    deliveries = context.session.scalars(
        select(AlertDelivery)
        .where(
            AlertDelivery.sent_at.is_(None),
            AlertDelivery.created_at <= context.now - RETRY_INTERVAL,
        )
        .order_by(AlertDelivery.created_at)
    )
    for delivery in deliveries:
        enqueue_job(context.session, deliver_blood_alert, delivery.request_id, delivery.stage)
