from datetime import timedelta

from damla.impact.models import ActivityType
from tests.accounts.factories import get_auth_headers
from tests.communities.factories import create_community
from tests.impact.factories import LAST_MONTH, NOW, create_scored_user, record_action, record_award


def test_new_user_has_no_standing_and_no_recap(fetch_json):
    overview = fetch_json("/impact")

    assert (overview["standing"], overview["latestRecap"]) == (None, None)


def test_week_starts_on_monday_and_marks_streak_days(session, user, fetch_json):
    record_action(session, user, ActivityType.APPLICATION, NOW - timedelta(days=2))
    record_action(session, user, ActivityType.COMPLETION, NOW - timedelta(days=1))

    assert fetch_json("/impact")["week"][:3] == [
        {"date": "2027-03-08", "isActive": True, "isToday": False},
        {"date": "2027-03-09", "isActive": False, "isToday": False},
        {"date": "2027-03-10", "isActive": False, "isToday": True},
    ]


def test_week_starts_on_the_requested_weekday(session, user, fetch_json):
    record_action(session, user, ActivityType.APPLICATION, NOW - timedelta(days=4))

    first_day = fetch_json("/impact", firstWeekday=6)["week"][0]

    assert first_day == {"date": "2027-03-06", "isActive": True, "isToday": False}


def test_standing_is_the_monthly_rank_in_the_first_community(session, user, fetch_json):
    community = create_community(session, [user, create_scored_user(session, 90)], name="First")
    create_community(session, [user], name="Second")
    record_award(session, user, points=50)

    assert fetch_json("/impact")["standing"] == {
        "rank": 2,
        "period": "month",
        "communityId": str(community.id),
        "name": "First",
    }


def test_standing_defaults_to_the_all_time_rank_in_the_city(session, user, fetch_json):
    record_award(session, user, LAST_MONTH)

    standing = fetch_json("/impact")["standing"]

    assert (standing["period"], standing["name"]) == ("all_time", user.city.name)


def test_standing_names_the_city_in_the_requested_language(client, session, user):
    record_award(session, user)
    headers = {**get_auth_headers(session, user), "X-Language": "ru"}

    standing = client.get("/impact", headers=headers).json()["standing"]

    assert standing["name"] == "Стамбул"


def test_latest_recap_prefers_the_previous_month(session, user, fetch_json):
    record_action(session, user, occurred_at=LAST_MONTH)
    record_action(session, user)

    assert fetch_json("/impact")["latestRecap"]["period"] == "2027-02"


def test_points_history_pages_through_awards_newest_first(session, user, fetch_json):
    record_award(session, user, LAST_MONTH, title="Older")
    record_award(session, user, title="Newer")
    record_action(session, user)

    first_page = fetch_json("/impact/awards", limit=1)
    second_page = fetch_json("/impact/awards", cursor=first_page["nextCursor"])

    awards = first_page["items"] + second_page["items"]
    assert [award["title"] for award in awards] == ["Newer", "Older"]


def test_cities_sum_the_own_completed_work(session, user, fetch_json):
    create_scored_user(session, 10)
    for city_id in ("istanbul-tr", "izmir-tr", "izmir-tr"):
        record_award(session, user, city_id=city_id, hours=3)

    cities = fetch_json("/impact/cities")["items"]

    assert [(city["id"], city["hours"]) for city in cities] == [("izmir-tr", 6), ("istanbul-tr", 3)]


def test_places_group_the_work_of_a_city_by_address(session, user, fetch_json):
    record_award(session, user, city_id="izmir-tr")
    record_award(session, user, LAST_MONTH, address="Library")
    record_award(session, user, address="Pier")
    record_award(session, user, address="Pier")

    first_page = fetch_json("/impact/places", city="istanbul-tr", limit=1)
    second_page = fetch_json("/impact/places", city="istanbul-tr", cursor=first_page["nextCursor"])

    places = first_page["items"] + second_page["items"]
    assert [(place["address"], place["awardCount"]) for place in places] == [
        ("Pier", 2),
        ("Library", 1),
    ]
