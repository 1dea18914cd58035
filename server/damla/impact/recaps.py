from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.errors import NotFoundError
from damla.core.pagination import AnyRow
from damla.impact.models import Activity, ActivityType, Badge, BadgeCode
from damla.impact.periods import build_month_key, get_profile_date
from damla.impact.recap_periods import RecapPeriod, parse_recap_period
from damla.impact.schemas import (
    RecapActivityCount,
    RecapCategory,
    RecapInterval,
    RecapOrganisation,
    RecapResponse,
    RecapSummary,
)
from damla.impact.streaks import STREAK_ACTIVITY_TYPES, calculate_streaks
from damla.organisations.models import Organisation

ACTIVITY_COUNT = func.count().label("activity_count")
HOURS = func.sum(Activity.hours).label("hours")
POINTS = func.coalesce(func.sum(Activity.points), 0).label("points")


def list_recap_summaries(session: Session, user_id: UUID) -> list[RecapSummary]:
    """Return each year with activity, newest first, followed by its months with activity."""
    year = func.to_char(Activity.local_date, "YYYY")
    month = build_month_key(Activity.local_date)
    rows = session.execute(
        select(func.coalesce(month, year).label("period"), ACTIVITY_COUNT, HOURS)
        .where(Activity.user_id == user_id)
        .group_by(year, func.rollup(month))
        .order_by(year.desc(), month.desc().nulls_first())
    )
    return [RecapSummary.model_validate(row) for row in rows]


def fetch_recap(session: Session, user: User, period_text: str) -> RecapResponse:
    period = parse_recap_period(period_text)
    is_in_period = _build_period_condition(user.id, period)
    daily_rows = session.execute(
        select(Activity.local_date, Activity.type, ACTIVITY_COUNT, HOURS, POINTS)
        .where(is_in_period)
        .group_by(Activity.local_date, Activity.type)
        .order_by(Activity.type)
    ).all()
    if not daily_rows:
        raise NotFoundError(f"User {user.id} has no activity in period {period_text}")
    is_in_previous_period = _build_period_condition(user.id, period.get_previous_period())
    streak_dates = [row.local_date for row in daily_rows if row.type in STREAK_ACTIVITY_TYPES]
    return RecapResponse(
        period=period_text,
        activity_count=sum(row.activity_count for row in daily_rows),
        hours=sum(row.hours for row in daily_rows),
        points=sum(row.points for row in daily_rows),
        previous_points=session.execute(select(POINTS).where(is_in_previous_period)).scalar_one(),
        active_day_count=len({row.local_date for row in daily_rows}),
        best_streak_days=calculate_streaks(streak_dates).best_streak_days,
        intervals=_sum_by_interval(period, daily_rows),
        activity_counts=_count_by_type(daily_rows),
        categories=_fetch_categories(session, is_in_period),
        top_organisation=_fetch_top_organisation(session, is_in_period),
        badge_codes=_fetch_badge_codes(session, user, period),
    )


def _build_period_condition(user_id: UUID, period: RecapPeriod) -> ColumnElement[bool]:
    is_in_range = Activity.local_date.between(period.first_date, period.last_date)
    return and_(Activity.user_id == user_id, is_in_range)


def _sum_by_interval(period: RecapPeriod, daily_rows: Sequence[AnyRow]) -> list[RecapInterval]:
    intervals = {
        start_date: RecapInterval(start_date=start_date, activity_count=0, hours=0)
        for start_date in period.list_interval_starts()
    }
    for row in daily_rows:
        interval = intervals[period.get_interval_start(row.local_date)]
        interval.activity_count += row.activity_count
        interval.hours += float(row.hours)
    return list(intervals.values())


def _count_by_type(daily_rows: Sequence[AnyRow]) -> list[RecapActivityCount]:
    counts: Counter[ActivityType] = Counter()
    for row in daily_rows:
        counts[row.type] += row.activity_count
    return [
        RecapActivityCount(type=activity_type, activity_count=count)
        for activity_type, count in counts.most_common()
    ]


def _fetch_categories(session: Session, is_in_period: ColumnElement[bool]) -> list[RecapCategory]:
    rows = session.execute(
        select(Activity.category, HOURS)
        .where(is_in_period, Activity.points > 0)
        .group_by(Activity.category)
        .order_by(HOURS.desc(), Activity.category)
    )
    return [RecapCategory.model_validate(row) for row in rows]


def _fetch_top_organisation(
    session: Session, is_in_period: ColumnElement[bool]
) -> RecapOrganisation | None:
    row = session.execute(
        select(Organisation.name, HOURS)
        .join_from(Activity, Organisation)
        .where(is_in_period)
        .group_by(Organisation.id)
        .order_by(HOURS.desc(), Organisation.name)
        .limit(1)
    ).one_or_none()
    return RecapOrganisation.model_validate(row) if row else None


def _fetch_badge_codes(session: Session, user: User, period: RecapPeriod) -> list[BadgeCode]:
    badges = session.scalars(
        select(Badge).filter_by(user_id=user.id).order_by(Badge.earned_at, Badge.code)
    )
    return [
        badge.code
        for badge in badges
        if period.first_date <= get_profile_date(user, badge.earned_at) <= period.last_date
    ]
