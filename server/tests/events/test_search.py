import logging
import traceback

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from damla.cities.models import City
from damla.core.database import Base
from damla.events.geometry import SearchArea
from damla.events.models import EventStatus
from damla.events.search import fetch_pins
from tests.events.factories import create_event
from tests.listings.factories import get_relative_time
from tests.organisations.factories import create_organisation
from tests.responses import get_field_errors
from tests.statements import capture_statements

POSITION = {"lat": 40.987654, "lon": 29.034567}


def has_position(content):
    return any(str(coordinate) in content for coordinate in POSITION.values())


@pytest.fixture
def search_events(client, user_headers):
    return lambda body=None, **query: client.post(
        "/events/search", json=body, params=query, headers=user_headers
    )


@pytest.fixture
def search_titles(search_events):
    return lambda body=None: [event["title"] for event in search_events(body).json()["items"]]


def test_search_defaults_to_the_profile_city(session, search_titles):
    create_event(session, title="İstanbul")
    create_event(session, title="Ankara", city_id="ankara-tr", lat=39.93, lon=32.86)

    assert search_titles() == ["İstanbul"]


@pytest.mark.parametrize(
    ("centre", "inside", "outside"),
    [
        pytest.param((41, 29), (41.22, 29), (41.23, 29), id="north"),
        pytest.param((41, 29), (41, 29.29), (41.2, 29.25), id="corner of the bounding box"),
        pytest.param((-17, 179.95), (-17, -179.95), (-17, -179.5), id="antimeridian"),
        pytest.param((90, 0), (89.9, 170), (89.7, 0), id="pole"),
    ],
)
def test_default_radius_is_a_circle_of_25_km(session, search_titles, centre, inside, outside):
    create_event(session, title="inside", lat=inside[0], lon=inside[1])
    create_event(session, title="outside", lat=outside[0], lon=outside[1])

    assert search_titles({"lat": centre[0], "lon": centre[1]}) == ["inside"]


def test_result_has_the_great_circle_distance(session, search_events):
    create_event(session, lat=41.5, lon=29)

    [event] = search_events({"lat": 41, "lon": 29, "radiusKm": 100}).json()["items"]

    assert event["distanceKm"] == 55.6


def test_event_without_exact_location_has_no_distance(session, search_events):
    create_event(session, has_exact_location=False)

    assert search_events(POSITION).json()["items"][0]["distanceKm"] is None


def test_only_exact_locations_have_a_pin(client, session, event, user_headers):
    create_event(session, has_exact_location=False)

    pins = client.post("/events/pins", json=POSITION, headers=user_headers).json()["items"]

    assert pins == [{"id": str(event.id), "title": event.title, "lat": event.lat, "lon": event.lon}]


def test_search_omits_events_that_take_no_registration(session, search_titles):
    create_event(session, title="running", start_at=get_relative_time(hours=-1))
    create_event(session, start_at=get_relative_time(days=-1))
    create_event(session, status=EventStatus.CANCELLED)
    create_event(session, create_organisation(session, verified=False))

    assert search_titles() == ["running"]


def test_pages_follow_the_start_time_and_report_the_total(session, search_events):
    for days in (3, 1, 2):
        create_event(session, title=str(days), start_at=get_relative_time(days=days))

    first_page = search_events(POSITION, limit=2).json()
    last_page = search_events(POSITION, limit=2, cursor=first_page["nextCursor"]).json()

    assert [item["title"] for item in first_page["items"] + last_page["items"]] == ["1", "2", "3"]
    assert first_page["totalCount"] == last_page["totalCount"] == 3


@pytest.mark.parametrize(
    ("body", "expected_errors"),
    [
        ({"lat": 41}, {"lon": "required"}),
        ({"lat": 91, "lon": 29}, {"lat": "too_large"}),
        ({"radiusKm": 30}, {"radiusKm": "invalid"}),
    ],
)
def test_invalid_search_names_the_field(search_events, body, expected_errors):
    assert get_field_errors(search_events(body)) == expected_errors


def test_search_runs_a_fixed_number_of_statements(app, session, search_events):
    for _ in range(5):
        create_event(session)

    with capture_statements(app) as statements:
        search_events(POSITION)

    assert len(statements) == 4


@pytest.mark.usefixtures("event")
def test_coordinates_reach_no_log_table_or_cache(session, gateways, caplog, search_events):
    caplog.set_level(logging.DEBUG)
    caplog.set_level(logging.DEBUG, "sqlalchemy.engine")

    response = search_events(POSITION)

    tables = [table for table in Base.metadata.sorted_tables if table is not City.__table__]
    all_rows = [tuple(row) for table in tables for row in session.execute(table.select())]
    assert response.json()["totalCount"] == 1
    assert "FROM events" in caplog.text
    assert not has_position(f"{caplog.text} {all_rows} {vars(gateways.cache)} {response.text}")


def test_cursor_does_not_depend_on_the_coordinates(session, search_events):
    create_event(session)
    create_event(session)

    first_cursor = search_events(POSITION, limit=1).json()["nextCursor"]
    second_cursor = search_events({"lat": 41.05, "lon": 28.95}, limit=1).json()["nextCursor"]

    assert first_cursor is not None
    assert first_cursor == second_cursor


def test_database_error_does_not_quote_the_coordinates(session, clock):
    session.execute(text("SET LOCAL search_path = pg_catalog"))

    with pytest.raises(DBAPIError, match="centre_lat") as error:
        fetch_pins(session, SearchArea(**POSITION, radius_km=25), clock.get_now())

    assert not has_position("".join(traceback.format_exception(error.value)))


def test_saved_events_are_listed(client, session, event, user_headers):
    create_event(session)
    client.put(f"/saved-items/event/{event.id}", headers=user_headers)

    [saved] = client.get("/events?relation=saved", headers=user_headers).json()["items"]

    assert (saved["id"], saved["isSaved"]) == (str(event.id), True)


def test_event_location_has_a_forecast(client, event, user_headers):
    response = client.get(
        "/weather", params={"lat": event.lat, "lon": event.lon}, headers=user_headers
    )

    assert len(response.json()["days"]) == 3
