"""Localised numbers, dates and times. `time_zone` is an IANA name, usually a city's."""

from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel import dates, numbers

from damla.core.languages import Language


def format_number(value: int | Decimal, language: Language) -> str:
    return numbers.format_decimal(value, locale=_get_locale_id(language))


def format_calendar_date(instant: datetime, time_zone: str, language: Language) -> str:
    return format_plain_date(instant.astimezone(ZoneInfo(time_zone)).date(), language)


def format_short_date(instant: datetime, time_zone: str, language: Language) -> str:
    day = instant.astimezone(ZoneInfo(time_zone)).date()
    return dates.format_skeleton("yMMMd", day, locale=_get_locale_id(language))


def format_plain_date(day: date, language: Language) -> str:
    return dates.format_date(day, "long", locale=_get_locale_id(language))


def format_month(day: date, language: Language) -> str:
    return dates.format_skeleton("yMMMM", day, locale=_get_locale_id(language))


def format_time_of_day(instant: datetime, time_zone: str, language: Language) -> str:
    return dates.format_time(instant, "HH:mm", ZoneInfo(time_zone), _get_locale_id(language))


def format_date_range(
    start_at: datetime, end_at: datetime, time_zone: str, language: Language
) -> str:
    """Return one date if both instants fall on the same local day, otherwise both dates.

    A line can break only between the two dates.
    """
    start_date = format_calendar_date(start_at, time_zone, language)
    end_date = format_calendar_date(end_at, time_zone, language)
    if start_date == end_date:
        return start_date
    return " ".join(
        part.replace(" ", "\N{NO-BREAK SPACE}") for part in (f"{start_date} –", end_date)
    )


def _get_locale_id(language: Language) -> str:
    # The product's English is British: "16 January 2027".
    return "en_GB" if language is Language.EN else language
