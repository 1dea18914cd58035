from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.months import add_months
from damla.impact.awards import count_places
from damla.impact.leaderboards import fetch_standing
from damla.impact.models import Activity
from damla.impact.periods import format_month_key, get_profile_date
from damla.impact.recap_periods import parse_recap_period
from damla.impact.recaps import list_recap_summaries
from damla.impact.schemas import ImpactOverview, RecapSummary, StreakDay
from damla.impact.service import get_impact_summary
from damla.impact.streaks import STREAK_ACTIVITY_TYPES

DAYS_PER_WEEK = 7
# ISO 8601 weekday numbers.
MONDAY = 1
SUNDAY = 7


def fetch_overview(
    session: Session, user: User, now: datetime, first_weekday: int
) -> ImpactOverview:
    today = get_profile_date(user, now)
    summary = get_impact_summary(session, user.id, now)
    return ImpactOverview(
        points=summary.points,
        hours=summary.hours,
        streak_days=summary.streak_days,
        best_streak_days=summary.best_streak_days,
        week=_fetch_week(session, user.id, today, first_weekday),
        standing=fetch_standing(session, user, today),
        latest_recap=_fetch_latest_recap(session, user.id, today),
        place_count=count_places(session, user.id),
    )


def _fetch_week(
    session: Session, user_id: UUID, today: date, first_weekday: int
) -> list[StreakDay]:
    first_day = today - timedelta(days=(today.isoweekday() - first_weekday) % DAYS_PER_WEEK)
    days = [first_day + timedelta(days=index) for index in range(DAYS_PER_WEEK)]
    statement = select(Activity.local_date).where(
        Activity.user_id == user_id,
        Activity.type.in_(STREAK_ACTIVITY_TYPES),
        Activity.local_date.in_(days),
    )
    active_days = set(session.scalars(statement))
    return [
        StreakDay(date=day, is_active=day in active_days, is_today=day == today) for day in days
    ]


def _fetch_latest_recap(session: Session, user_id: UUID, today: date) -> RecapSummary | None:
    """Return the month before `today` if it has activity, or else the newest month that has."""
    months = {
        summary.period: summary
        for summary in list_recap_summaries(session, user_id)
        if parse_recap_period(summary.period).month
    }
    previous_month_key = format_month_key(add_months(today, -1))
    return months.get(previous_month_key) or next(iter(months.values()), None)
