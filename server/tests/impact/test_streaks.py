from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from damla.impact.models import ActivityType
from damla.impact.service import get_impact_summary, record_activity
from damla.impact.streaks import Streaks, calculate_streaks
from tests.accounts.factories import create_user


def get_march_instant(day, hour=12, minute=0):
    return datetime(2027, 3, day, hour, minute, tzinfo=UTC)


def record_applications(session, user, instants):
    for instant in instants:
        record_activity(session, user.id, ActivityType.APPLICATION, uuid4(), instant)


@pytest.mark.parametrize(
    ("city_id", "expected_days"), [("istanbul-tr", 2), ("berlin-de", 1), (None, 1)]
)
def test_day_ends_at_midnight_in_the_profile_city(session, city_id, expected_days):
    user = create_user(session, city_id=city_id)
    instants = [get_march_instant(10, 20, 30), get_march_instant(10, 21, 30)]

    record_applications(session, user, instants)

    assert get_impact_summary(session, user.id, instants[-1]).streak_days == expected_days


@pytest.mark.parametrize(
    ("active_days", "today", "expected_days"),
    [
        pytest.param([1, 2, 2, 3], 3, 3, id="counts each day once"),
        pytest.param([1, 2, 3], 4, 3, id="holds through the next day"),
        pytest.param([1, 2, 3], 5, 0, id="is zero after a missed day"),
        pytest.param([1, 2, 3, 5], 5, 1, id="restarts at one"),
        pytest.param([1, 3, 2], 3, 3, id="includes a backdated action"),
    ],
)
def test_current_streak(session, active_days, today, expected_days):
    user = create_user(session)

    record_applications(session, user, map(get_march_instant, active_days))

    summary = get_impact_summary(session, user.id, get_march_instant(today))
    assert summary.streak_days == expected_days


def test_completion_does_not_count_for_streak(session):
    user = create_user(session)
    now = get_march_instant(10)

    record_activity(session, user.id, ActivityType.COMPLETION, uuid4(), now)

    assert get_impact_summary(session, user.id, now).streak_days == 0


@given(st.lists(st.integers(min_value=0, max_value=3), max_size=40))
def test_streak_increments_on_the_next_day_and_resets_after_a_gap(day_gaps):
    dates, streak_lengths = [date(2027, 1, 1)], [1]
    for day_gap in day_gaps:
        dates.append(dates[-1] + timedelta(days=day_gap))
        streak_lengths.append(streak_lengths[-1] + day_gap if day_gap <= 1 else 1)

    assert calculate_streaks(dates) == Streaks(streak_lengths[-1], max(streak_lengths), dates[-1])
