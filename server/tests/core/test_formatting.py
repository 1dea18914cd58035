from datetime import UTC, datetime, timedelta

import pytest

from damla.core.formatting import format_calendar_date, format_date_range, format_time_of_day
from damla.core.languages import Language

INSTANT = datetime(2027, 1, 15, 22, 30, tzinfo=UTC)
TIME_ZONE = "Europe/Istanbul"


def test_date_is_local_to_the_time_zone():
    assert format_calendar_date(INSTANT, TIME_ZONE, Language.TR) == "16 Ocak 2027"


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        (Language.DE, "16. Januar 2027"),
        (Language.FR, "16 janvier 2027"),
        (Language.ES, "16 de enero de 2027"),
        (Language.AR, "16 يناير 2027"),
        (Language.FA, "16 ژانویه 2027"),
        (Language.RU, "16 января 2027\u202fг."),
        (Language.HU, "2027. január 16."),
        (Language.AZ, "16 yanvar 2027"),
        (Language.HA, "16 Janairu, 2027"),
    ],
)
def test_date_is_gregorian_with_ascii_digits(language, expected):
    assert format_calendar_date(INSTANT, TIME_ZONE, language) == expected


def test_time_is_local_to_the_time_zone():
    assert format_time_of_day(INSTANT, TIME_ZONE, Language.EN) == "01:30"


def test_range_within_one_local_day_is_one_date():
    end_at = INSTANT + timedelta(hours=5)

    assert format_date_range(INSTANT, end_at, TIME_ZONE, Language.EN) == "16 January 2027"


def test_range_over_several_days_breaks_only_between_its_dates():
    date_range = format_date_range(INSTANT, INSTANT + timedelta(days=2), TIME_ZONE, Language.EN)

    assert date_range == "16\xa0January\xa02027\xa0– 18\xa0January\xa02027"
