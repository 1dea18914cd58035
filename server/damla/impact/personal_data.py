from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.core.schemas import ApiModel
from damla.core.taxonomy import Category
from damla.impact.models import Activity, ActivityType, Badge, BadgeCode


class ExportedActivity(ApiModel):
    type: ActivityType
    occurred_at: datetime
    points: int
    hours: float
    title: str | None
    category: Category | None
    city_id: str | None
    address: str | None


class ExportedBadge(ApiModel):
    code: BadgeCode
    earned_at: datetime


class ImpactExport(ApiModel):
    activities: list[ExportedActivity]
    badges: list[ExportedBadge]


def export_personal_data(session: Session, user_id: UUID) -> ImpactExport:
    activities = select(Activity).filter_by(user_id=user_id).order_by(Activity.occurred_at)
    badges = select(Badge).filter_by(user_id=user_id).order_by(Badge.earned_at)
    return ImpactExport(
        activities=[ExportedActivity.model_validate(row) for row in session.scalars(activities)],
        badges=[ExportedBadge.model_validate(row) for row in session.scalars(badges)],
    )
