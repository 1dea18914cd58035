from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from damla.impact.models import Activity, ActivityType, Badge, BadgeCode
from damla.impact.streaks import STREAK_ACTIVITY_TYPES, Streaks, calculate_streaks

# One statement, because every check-in runs it.
SELECT_METRICS = select(
    func.coalesce(func.sum(Activity.points), 0).label("points"),
    func.coalesce(func.sum(Activity.hours), 0).label("hours"),
    func.count().label("activity_count"),
    func.count().filter(Activity.points > 0).label("award_count"),
    func.count().filter(Activity.type == ActivityType.CHECK_IN).label("check_in_count"),
    func.count().filter(Activity.type == ActivityType.BLOOD_RESPONSE).label("blood_response_count"),
    func.count().filter(Activity.type == ActivityType.SHOP).label("shop_count"),
    func.count(Activity.category.distinct()).label("category_count"),
    func.count(Activity.city_id.distinct()).label("city_count"),
    func.array_agg(Activity.local_date.distinct())
    .filter(Activity.type.in_(STREAK_ACTIVITY_TYPES))
    .label("active_dates"),
    select(func.array_agg(Badge.code))
    .where(Badge.user_id == bindparam("user_id"))
    .label("badge_codes"),
).where(Activity.user_id == bindparam("user_id"))


@dataclass(frozen=True)
class Metrics:
    """The aggregates of a user's activities, and the badges that the user holds."""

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


def fetch_metrics(session: Session, user_id: UUID) -> Metrics:
    columns = session.connection().execute(SELECT_METRICS, {"user_id": user_id}).one()._asdict()
    streaks = calculate_streaks(columns.pop("active_dates") or [])
    badge_codes = frozenset(columns.pop("badge_codes") or [])
    return Metrics(**columns, streaks=streaks, badge_codes=badge_codes)
