"""Calendar days and periods, in the time zone of the profile city."""

from datetime import date, datetime
from enum import StrEnum, auto
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func, select

from damla.accounts.models import User
from damla.cities.models import City

# A user has no city until onboarding is finished.
SELECT_TIME_ZONES = select(
    User.id, func.coalesce(City.time_zone, "UTC").label("time_zone")
).outerjoin(User.city)


class LeaderboardPeriod(StrEnum):
    MONTH = auto()
    ALL_TIME = auto()


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_profile_date(user: User, instant: datetime) -> date:
    return get_local_date(instant, user.time_zone)


def format_month_key(day: date) -> str:
    return f"{day:%Y-%m}"


def build_month_key(day: SQLColumnExpression[date]) -> ColumnElement[str]:
    """`format_month_key` in SQL."""
    return func.to_char(day, "YYYY-MM", type_=Text)


def get_period_key(period: LeaderboardPeriod, day: date) -> str:
    """Return the `period_key` of the scores that include `day`."""
    return format_month_key(day) if period is LeaderboardPeriod.MONTH else period.value
