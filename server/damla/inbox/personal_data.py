"""Foreign keys erase all of this with the account."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.accounts.models import AlertScope
from damla.accounts.users import get_user
from damla.core.schemas import ApiModel
from damla.notifications.models import Notification
from damla.notifications.schemas import NotificationResponse


class InboxExport(ApiModel):
    alert_scope: AlertScope
    is_alert_mail_enabled: bool
    alerts_enabled_at: datetime | None
    notifications: list[NotificationResponse]


def export_personal_data(session: Session, user_id: UUID) -> InboxExport:
    user = get_user(session, user_id)
    notifications = session.scalars(
        select(Notification).filter_by(user_id=user_id).order_by(Notification.created_at)
    )
    return InboxExport(
        alert_scope=user.alert_scope,
        is_alert_mail_enabled=user.is_alert_mail_enabled,
        alerts_enabled_at=user.alerts_enabled_at,
        notifications=[NotificationResponse.model_validate(item) for item in notifications],
    )
