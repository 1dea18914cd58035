from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, contains_eager

from damla.accounts.models import User
from damla.blood.alerts.delivery import push_alert, send_mail_batch
from damla.blood.alerts.models import AlertDelivery, DeliveryStage, Relocation
from damla.blood.alerts.recipients import IS_CURRENT_RELOCATION
from damla.core.jobs import JobContext, define_job, enqueue_job
from damla.gateways.jobs import JobQueue

RETRY_INTERVAL = timedelta(seconds=10)

# The stages of a city are not due while the request is in another one.
SELECT_DUE_DELIVERIES = (
    select(AlertDelivery)
    .join(AlertDelivery.request)
    .outerjoin(Relocation, IS_CURRENT_RELOCATION)
    .where(
        AlertDelivery.sent_at.is_(None),
        or_(
            AlertDelivery.relocation_id.is_not_distinct_from(Relocation.id),
            AlertDelivery.stage == DeliveryStage.OTHER_CITIES_PUSH,
        ),
    )
    .options(contains_eager(AlertDelivery.request))
)


def schedule_delivery(
    session: Session,
    request_id: UUID,
    stage: DeliveryStage,
    now: datetime,
    relocation_id: UUID | None = None,
) -> None:
    """The row commits with the caller's transaction, so a job that the broker loses is retried.

    Scheduling the same delivery again sends nothing.
    """
    session.execute(
        insert(AlertDelivery)
        .values(request_id=request_id, stage=stage, relocation_id=relocation_id, created_at=now)
        .on_conflict_do_nothing()
    )
    _enqueue_delivery(session, request_id, stage)


def _enqueue_delivery(session: Session, request_id: UUID, stage: DeliveryStage) -> None:
    """The mail stage can wait for the SMTP server, so it must not occupy a push worker."""
    queue = JobQueue.DEFAULT if stage is DeliveryStage.MAIL else JobQueue.PUSH
    enqueue_job(session, replace(deliver_blood_alert, queue=queue), request_id, stage)


@define_job()
def deliver_blood_alert(context: JobContext, request_id: UUID, stage: DeliveryStage) -> None:
    session, now = context.session, context.now
    delivery = session.scalar(
        SELECT_DUE_DELIVERIES.where(
            AlertDelivery.request_id == request_id, AlertDelivery.stage == stage
        )
        # A retry skips a stage that another worker is still sending.
        .with_for_update(of=AlertDelivery, skip_locked=True)
    )
    if delivery is None:
        return

    city_id = delivery.request.city_id
    match stage:
        case DeliveryStage.OWN_CITY_PUSH:
            push_alert(context, delivery, User.city_id == city_id)
            schedule_delivery(session, request_id, DeliveryStage.MAIL, now, delivery.relocation_id)
            schedule_delivery(session, request_id, DeliveryStage.OTHER_CITIES_PUSH, now)
        case DeliveryStage.OTHER_CITIES_PUSH:
            push_alert(context, delivery, User.city_id.is_distinct_from(city_id))
        case DeliveryStage.MAIL:
            has_more_recipients = send_mail_batch(context, delivery)
            if has_more_recipients:
                # One job for each batch, so that a sign-in mail never waits for all batches.
                _enqueue_delivery(session, request_id, stage)
                return
    delivery.sent_at = now


@define_job(interval=RETRY_INTERVAL, queue=JobQueue.PUSH)
def retry_unsent_blood_alerts(context: JobContext) -> None:
    is_overdue = AlertDelivery.created_at <= context.now - RETRY_INTERVAL
    statement = SELECT_DUE_DELIVERIES.where(is_overdue).order_by(AlertDelivery.created_at)
    for delivery in context.session.scalars(statement):
        _enqueue_delivery(context.session, delivery.request_id, delivery.stage)
