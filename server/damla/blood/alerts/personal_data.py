from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.blood.alerts.models import AlertDelivery


def erase_personal_data(session: Session, user_id: UUID, _now: datetime) -> None:
    """Replace `user_id` in blood alert mail cursors by the preceding id: the same position."""
    preceding_id = select(User.id).where(User.id < user_id).order_by(User.id.desc()).limit(1)
    session.execute(
        update(AlertDelivery)
        .filter_by(mail_cursor=user_id)
        .values(mail_cursor=preceding_id.scalar_subquery())
    )
