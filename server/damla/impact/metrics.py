from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, or_, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.pagination import AnyRow
from damla.impact.models import Activity, ActivityType, Badge, BadgeCode
from damla.impact.streaks import STREAK_ACTIVITY_TYPES, Streaks, calculate_streaks

USER_IDS = bindparam("user_ids", type_=ARRAY(Uuid[UUID]()))
COUNT = func.count(Activity.id)

# One statement, because every check-in runs it.
SELECT_METRICS = (
    select(
        User.id.label("user_id"),
        func.coalesce(func.sum(Activity.points), 0).label("points"),
        func.coalesce(func.sum(Activity.hours), 0).label("hours"),
        COUNT.label("activity_count"),
        COUNT.filter(Activity.points > 0).label("award_count"),
        COUNT.filter(Activity.type == ActivityType.CHECK_IN).label("check_in_count"),
        COUNT.filter(Activity.type == ActivityType.BLOOD_RESPONSE).label("blood_response_count"),
        COUNT.filter(Activity.type == ActivityType.SHOP).label("shop_count"),
        func.count(Activity.category.distinct()).label("category_count"),
        func.count(Activity.city_id.distinct()).label("city_count"),
        func.array_agg(Activity.local_date.distinct())
        # SQLAlchemy would expand an IN list again on every execution.
        .filter(or_(*(Activity.type == item for item in STREAK_ACTIVITY_TYPES)))
        .label("active_dates"),
        select(func.array_agg(Badge.code)).where(Badge.user_id == User.id).label("badge_codes"),
    )
    .outerjoin_from(User, Activity)
    .where(User.id == any_(USER_IDS))
    .group_by(User.id)
)


@dataclass(frozen=True)
class Metrics:
    """The aggregates of a user's activities, and the badges that the user holds."""

    user_id: UUID
    points: int
    hours: Decimal
    activity_count: int
    award_count: int
    check_in_count: int
    blood_response_count: int
    shop_count: int
    category_count: int
    city_count: int
    streaks: Streaks
    badge_codes: frozenset[BadgeCode]


def fetch_metrics(session: Session, user_ids: Collection[UUID]) -> list[Metrics]:
    rows = session.connection().execute(SELECT_METRICS, {"user_ids": list(user_ids)})
    return [_convert_row(row) for row in rows]


def _convert_row(row: AnyRow) -> Metrics:
    columns = row._asdict()
    streaks = calculate_streaks(columns.pop("active_dates") or [])
    badge_codes = frozenset(columns.pop("badge_codes") or [])
    return Metrics(**columns, streaks=streaks, badge_codes=badge_codes)
