from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from damla.notifications.service import notify_users
from damla.notifications.types import NotificationType
from damla.opportunities.models import Opportunity


def notify_about_opportunity(
    session: Session,
    opportunity: Opportunity,
    user_ids: Collection[UUID],
    notification_type: NotificationType,
    now: datetime,
    body: str | None = None,
) -> None:
    notify_users(
        session,
        user_ids,
        notification_type,
        opportunity.id,
        now,
        title=opportunity.title,
        organisation_name=opportunity.organisation.name,
        body=body,
    )
