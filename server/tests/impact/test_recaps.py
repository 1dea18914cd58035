from datetime import UTC, datetime, timedelta

import pytest

from damla.core.taxonomy import Category
from tests.impact.factories import LAST_MONTH, NOW, create_scored_user, record_action, record_award
from tests.organisations.factories import create_organisation
from tests.responses import get_error


def test_each_year_precedes_its_months_with_activity(session, user, fetch_json):
    for instant in (LAST_MONTH, datetime(2026, 11, 5, tzinfo=UTC), NOW):
        record_action(session, user, occurred_at=instant)

    periods = [summary["period"] for summary in fetch_json("/recaps")["items"]]

    assert periods == ["2027", "2027-03", "2027-02", "2026", "2026-11"]


def test_month_reports_its_own_and_the_previous_points(session, user, fetch_json):
    record_award(session, user, LAST_MONTH, points=30)
    record_award(session, user, points=50)

    recap = fetch_json("/recaps/2027-03")

    assert (recap["points"], recap["previousPoints"]) == (50, 30)


@pytest.mark.parametrize(
    ("period", "expected_hours"),
    [("2027-02", [0] * 9 + [4] + [0] * 18), ("2027", [0, 4] + [0] * 10)],
)
def test_intervals_cover_the_whole_period(session, user, fetch_json, period, expected_hours):
    record_award(session, user, LAST_MONTH, hours=4)

    intervals = fetch_json(f"/recaps/{period}")["intervals"]

    assert [interval["hours"] for interval in intervals] == expected_hours


def test_activities_are_counted_by_type(session, user, fetch_json):
    record_award(session, user)
    record_award(session, user)
    record_action(session, user)

    assert fetch_json("/recaps/2027")["activityCounts"] == [
        {"type": "check_in", "activityCount": 2},
        {"type": "application", "activityCount": 1},
    ]


def test_active_days_and_best_streak_count_each_day_once(session, user, fetch_json):
    for days_ago in (0, 0, 1, 5):
        record_action(session, user, occurred_at=NOW - timedelta(days=days_ago))

    recap = fetch_json("/recaps/2027-03")

    assert (recap["activeDayCount"], recap["bestStreakDays"]) == (3, 2)


def test_categories_and_top_organisation_are_ranked_by_hours(session, user, fetch_json):
    shelter = create_organisation(session, name="Paw Harbour Shelter")
    record_award(session, user, hours=2, category=Category.FOOD)
    record_award(session, user, hours=6, category=Category.ANIMALS, organisation_id=shelter.id)

    recap = fetch_json("/recaps/2027")

    assert [item["category"] for item in recap["categories"]] == ["animals", "food"]
    assert recap["topOrganisation"] == {"name": "Paw Harbour Shelter", "hours": 6}


def test_recap_lists_only_the_badges_of_its_period(session, user, fetch_json):
    record_action(session, user, occurred_at=LAST_MONTH)
    record_award(session, user, hours=10)

    assert fetch_json("/recaps/2027-03")["badgeCodes"] == ["time_giver"]


def test_period_without_own_activity_is_not_found(session, user_client):
    create_scored_user(session, 10)

    assert get_error(user_client.get("/recaps/2027")) == (404, "not_found")


@pytest.mark.parametrize("period", ["2027-13", "2027-3", "0000", "march"])
def test_malformed_period_is_refused(user_client, period):
    assert get_error(user_client.get(f"/recaps/{period}")) == (422, "validation_failed")
