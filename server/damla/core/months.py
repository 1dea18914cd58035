"""Calendar months, each represented by its first day."""

from datetime import date

MONTHS_PER_YEAR = 12


def add_months(day: date, month_count: int) -> date:
    """Return the first day of the month that is `month_count` months after that of `day`."""
    year_offset, month_index = divmod(day.month - 1 + month_count, MONTHS_PER_YEAR)
    return date(day.year + year_offset, month_index + 1, 1)


def list_recent_months(today: date, month_count: int) -> list[date]:
    """Oldest first, ending with the month of `today`."""
    return [add_months(today, offset) for offset in range(1 - month_count, 1)]
