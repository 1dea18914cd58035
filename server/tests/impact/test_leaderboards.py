from datetime import UTC, datetime

import pytest

from damla.core.languages import Language
from damla.impact import leaderboards
from tests.communities.factories import create_community
from tests.impact.factories import LAST_MONTH, NOW, create_scored_user, record_award, undo_award
from tests.responses import get_error
from tests.statements import capture_statements

CITY_PATH = "/leaderboards/city"


def list_values(leaderboard, field_name):
    return [entry[field_name] for entry in leaderboard["entries"]]


@pytest.mark.parametrize(
    ("display_name", "expected_name"),
    [("Ayşe Nur Işık", "Ayşe I."), ("Deniz", "Deniz"), ("ليلى حداد", "ليلى ح.")],
)
def test_entry_has_first_name_and_initial(session, fetch_json, display_name, expected_name):
    create_scored_user(session, 10, display_name=display_name)

    assert list_values(fetch_json(CITY_PATH), "name") == [expected_name]


def test_ties_share_a_rank(session, user, fetch_json):
    for points in (90, 50, 10):
        create_scored_user(session, points)
    record_award(session, user, points=50)

    leaderboard = fetch_json(CITY_PATH)

    assert list_values(leaderboard, "rank") == [1, 2, 2, 4]
    assert leaderboard["ownEntry"] == leaderboard["entries"][1]


def test_own_rank_is_present_below_the_last_entry(session, user, fetch_json, monkeypatch):
    monkeypatch.setattr(leaderboards, "LEADERBOARD_SIZE", 2)
    for points in (90, 80, 70):
        create_scored_user(session, points)
    record_award(session, user, points=30)

    leaderboard = fetch_json(CITY_PATH)

    assert list_values(leaderboard, "points") == [90, 80]
    assert (leaderboard["ownEntry"]["rank"], leaderboard["pointsToNextRank"]) == (4, 40)


def test_user_without_points_ranks_after_every_score(session, fetch_json):
    create_scored_user(session, 10)

    own_entry = fetch_json(CITY_PATH)["ownEntry"]

    assert (own_entry["rank"], own_entry["points"]) == (2, 0)


@pytest.mark.parametrize(("period", "expected_points"), [("month", 20), ("all_time", 70)])
def test_month_starts_at_midnight_in_the_profile_city(
    session, user, fetch_json, period, expected_points
):
    record_award(session, user, datetime(2027, 2, 28, 20, 59, tzinfo=UTC), points=50)
    record_award(session, user, datetime(2027, 2, 28, 21, 0, tzinfo=UTC), points=20)

    assert list_values(fetch_json(CITY_PATH, period=period), "points") == [expected_points]


@pytest.mark.parametrize(
    "overrides", [{"city_id": "izmir-tr"}, {"show_on_leaderboards": False}, {"suspended_at": NOW}]
)
def test_ineligible_user_does_not_affect_the_city_leaderboard(session, fetch_json, overrides):
    create_scored_user(session, 10, **overrides)

    leaderboard = fetch_json(CITY_PATH)

    assert (leaderboard["entries"], leaderboard["ownEntry"]["rank"]) == ([], 1)


def test_opting_out_hides_the_entry_and_keeps_the_own_rank(session, user, user_client, fetch_json):
    record_award(session, user, points=50)

    user_client.patch("/me", json={"showOnLeaderboards": False})

    leaderboard = fetch_json(CITY_PATH)
    assert (leaderboard["entries"], leaderboard["ownEntry"]["points"]) == ([], 50)


def test_points_follow_the_user_to_a_new_city(session, user, user_client, fetch_json):
    record_award(session, user, points=50)
    create_scored_user(session, 70, city_id="izmir-tr")

    user_client.patch("/me", json={"city": "izmir-tr"})

    assert list_values(fetch_json(CITY_PATH), "points") == [70, 50]


def test_undo_subtracts_from_the_periods_of_the_award(session, user, fetch_json):
    record_award(session, user, LAST_MONTH, points=30)

    undo_award(session, user, record_award(session, user, points=50))

    assert list_values(fetch_json(CITY_PATH, period="month"), "points") == []
    assert list_values(fetch_json(CITY_PATH, period="all_time"), "points") == [30]


def test_member_leaderboard_ranks_visible_members_of_any_city(session, user, fetch_json):
    create_scored_user(session, 90)
    hidden_member = create_scored_user(session, 80, show_on_leaderboards=False)
    remote_member = create_scored_user(session, 70, city_id="berlin-de")
    community = create_community(session, [user, hidden_member, remote_member])

    leaderboard = fetch_json(f"/leaderboards/communities/{community.id}")

    assert list_values(leaderboard, "points") == [70]


def test_member_leaderboard_is_not_found_for_a_non_member(session, user_client):
    response = user_client.get(f"/leaderboards/communities/{create_community(session).id}")

    assert get_error(response) == (404, "not_found")


def test_statement_count_is_independent_of_the_entry_count(app, session, fetch_json):
    with capture_statements(app) as expected_statements:
        fetch_json(CITY_PATH)
    for points in (10, 20, 30):
        create_scored_user(session, points)

    with capture_statements(app) as statements:
        fetch_json(CITY_PATH)

    assert statements == expected_statements


def test_family_name_of_a_hungarian_user_is_abbreviated(session, fetch_json):
    create_scored_user(session, 10, display_name="Kovács Anna", locale=Language.HU)

    assert [entry["name"] for entry in fetch_json(CITY_PATH)["entries"]] == ["K. Anna"]
