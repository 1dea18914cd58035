from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from damla.accounts.blocks import BlockedUserResponse, export_blocked_users
from damla.core.schemas import ApiModel
from damla.moderation.models import ContentReport
from damla.moderation.schemas import ContentReportSummary


class ModerationExport(ApiModel):
    reports: list[ContentReportSummary]
    blocked_users: list[BlockedUserResponse]


def erase_personal_data(session: Session, user_id: UUID, _now: datetime) -> None:
    """The user's reports stay in the queue, without the text that they wrote."""
    session.execute(update(ContentReport).filter_by(reporter_id=user_id).values(details=""))


def export_personal_data(session: Session, user_id: UUID) -> ModerationExport:
    reports = session.scalars(
        select(ContentReport).filter_by(reporter_id=user_id).order_by(ContentReport.created_at)
    )
    return ModerationExport(
        reports=[ContentReportSummary.model_validate(report) for report in reports],
        blocked_users=export_blocked_users(session, user_id),
    )
