from calendar import monthrange
from dataclasses import dataclass
from datetime import date, timedelta

from damla.core.months import MONTHS_PER_YEAR

RECAP_PERIOD_PATTERN = r"^2[0-9]{3}(-(0[1-9]|1[0-2]))?$"


@dataclass(frozen=True)
class RecapPeriod:
    """A calendar month, or the whole of `year` when `month` is None."""

    year: int
    month: int | None = None

    @property
    def first_date(self) -> date:
        return date(self.year, self.month or 1, 1)

    @property
    def last_date(self) -> date:
        month = self.month or MONTHS_PER_YEAR
        return date(self.year, month, monthrange(self.year, month)[1])

    def get_previous_period(self) -> "RecapPeriod":
        day = self.first_date - timedelta(days=1)
        return RecapPeriod(day.year, day.month if self.month else None)

    def get_interval_start(self, day: date) -> date:
        """A month's intervals are days, and a year's are months."""
        return day if self.month else day.replace(day=1)

    def list_interval_starts(self) -> list[date]:
        if self.month:
            return [self.first_date.replace(day=day + 1) for day in range(self.last_date.day)]
        return [date(self.year, month + 1, 1) for month in range(MONTHS_PER_YEAR)]


def parse_recap_period(text: str) -> RecapPeriod:
    """`text` must match RECAP_PERIOD_PATTERN."""
    return RecapPeriod(*map(int, text.split("-")))
