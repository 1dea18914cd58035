from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta

from damla.impact.models import ActivityType

ONE_DAY = timedelta(days=1)

# A completion is absent because it is the organisation's action, not the user's.
STREAK_ACTIVITY_TYPES = (
    ActivityType.APPLICATION,
    ActivityType.CHECK_IN,
    ActivityType.BLOOD_RESPONSE,
    ActivityType.SHOP,
)


@dataclass(frozen=True)
class Streaks:
    latest_streak_days: int
    best_streak_days: int
    last_active_date: date | None


def calculate_streaks(active_dates: Iterable[date]) -> Streaks:
    """`active_dates` may be unordered and may repeat."""
    latest_days = best_days = 0
    previous_date = None
    for active_date in sorted(set(active_dates)):
        latest_days = latest_days + 1 if previous_date == active_date - ONE_DAY else 1
        best_days = max(best_days, latest_days)
        previous_date = active_date
    return Streaks(latest_days, best_days, previous_date)


def is_streak_active(last_active_date: date | None, today: date) -> bool:
    """A streak lapses once a whole calendar day has passed without an action."""
    return last_active_date is not None and last_active_date >= today - ONE_DAY
