"""Sending one stage of an alert. jobs.py schedules and retries the stages."""

from sqlalchemy import ColumnElement

from damla.accounts.models import User
from damla.blood.alerts.mail import build_alert_mail
from damla.blood.alerts.message import build_alert_notification
from damla.blood.alerts.models import AlertDelivery
from damla.blood.alerts.recipients import select_recipient_ids
from damla.core.jobs import JobContext
from damla.gateways.errors import GatewayUnavailableError

PUSH_BATCH_SIZE = 5000
MAIL_BATCH_SIZE = 50


def push_alert(
    context: JobContext, delivery: AlertDelivery, city_condition: ColumnElement[bool]
) -> None:
    """Stream the recipients' ids, so that the first batch is sent before the last is selected."""
    request = delivery.request
    notification = build_alert_notification(request, request.city, delivery.relocation)
    statement = select_recipient_ids(request, context.now).where(city_condition)
    user_ids = context.session.connection().scalars(
        statement.execution_options(yield_per=PUSH_BATCH_SIZE)
    )
    with user_ids:
        for batch in user_ids.partitions():
            context.gateways.push.send_batch(batch, notification)


def send_mail_batch(context: JobContext, delivery: AlertDelivery) -> bool:
    """Mail the recipients that follow `delivery.mail_cursor`. Return whether more may remain."""
    request = delivery.request
    statement = (
        select_recipient_ids(request, context.now)
        .add_columns(User.email, User.locale)
        .where(User.city_id == request.city_id, User.is_alert_mail_enabled, User.email.is_not(None))
        .order_by(User.id)
        .limit(MAIL_BATCH_SIZE)
    )
    if delivery.mail_cursor:
        statement = statement.where(User.id > delivery.mail_cursor)
    recipients = context.session.execute(statement).all()
    try:
        with context.gateways.mail.open_connection() as send_mail:
            for user in recipients:
                mail = build_alert_mail(request, user.id, user.email, user.locale, context.settings)
                send_mail(mail)
                delivery.mail_cursor = user.id
    except GatewayUnavailableError:
        # Saves the cursor, so that the retry does not mail the same users again.
        context.session.commit()
        raise
    return len(recipients) == MAIL_BATCH_SIZE
