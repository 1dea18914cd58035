"""Calendar days and periods, in the time zone of the profile city."""

from datetime import date, datetime
from enum import StrEnum, auto
from zoneinfo import ZoneInfo

from damla.accounts.models import User


class LeaderboardPeriod(StrEnum):
    MONTH = auto()
    ALL_TIME = auto()


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_profile_date(user: User, instant: datetime) -> date:
    return get_local_date(instant, user.time_zone)


def format_month_key(day: date) -> str:
    return f"{day:%Y-%m}"


def get_period_key(period: LeaderboardPeriod, day: date) -> str:
    """Return the `period_key` of the scores that include `day`."""
    return format_month_key(day) if period is LeaderboardPeriod.MONTH else period.value
