import threading
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import UTC, datetime

import pytest

from damla.weather.jobs import refresh_forecast
from damla.weather.router import MAX_CONCURRENT_FETCHES
from damla.weather.service import FORECAST_REFRESH_AGE, MIN_RETRY_INTERVAL
from dev.stack.processes import wait_until
from tests.accounts.factories import create_user, get_auth_headers
from tests.listings.factories import create_listing

NOW = datetime(2027, 3, 10, 12, tzinfo=UTC)
COORDINATES = {"lat": 40.987654321, "lon": 29.0275}


@pytest.fixture
def headers(session):
    return get_auth_headers(session, create_user(session))


@pytest.fixture(autouse=True)
def listing(session, clock):
    clock.set(NOW)
    return create_listing(session, **COORDINATES)


def request_weather(client, headers, **overrides):
    return client.get("/weather", params=COORDINATES | overrides, headers=headers)


def test_forecast_has_three_dated_days_and_attribution(client, headers):
    body = request_weather(client, headers).json()

    assert [day["date"] for day in body["days"]] == ["2027-03-10", "2027-03-11", "2027-03-12"]
    assert body["days"][2] == {
        "date": "2027-03-12",
        "condition": "rain",
        "minTemperatureC": 8,
        "maxTemperatureC": 14,
    }
    assert body["attribution"] == {"name": "example.org", "url": "https://example.org/"}


def test_other_coordinates_never_reach_forecast_service(client, headers, gateways):
    response = request_weather(client, headers, lat=40.99)

    assert (response.status_code, response.json()["code"]) == (404, "weather_location_not_found")
    assert gateways.weather.requested_coordinates == []


@pytest.mark.parametrize("lat", ["91", "nan", "north"])
def test_invalid_latitude_is_named(client, headers, lat):
    response = request_weather(client, headers, lat=lat)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["lat"])


def test_weather_requires_sign_in(client):
    assert request_weather(client, headers={}).status_code == 401


def test_fresh_forecast_is_served_from_cache(client, headers, gateways):
    assert request_weather(client, headers).json() == request_weather(client, headers).json()
    assert len(gateways.weather.requested_coordinates) == 1


def test_stale_forecast_is_refreshed_by_one_job(client, headers, gateways, clock):
    request_weather(client, headers)

    for age in (FORECAST_REFRESH_AGE, FORECAST_REFRESH_AGE + MIN_RETRY_INTERVAL):
        clock.set(NOW + age)
        request_weather(client, headers)

    assert [job.name for job in gateways.jobs.enqueued] == [refresh_forecast.name]
    assert len(gateways.weather.requested_coordinates) == 2


def test_stale_forecast_is_served_during_outage(client, headers, gateways, clock):
    expected_body = request_weather(client, headers).json()
    clock.set(NOW + FORECAST_REFRESH_AGE)
    gateways.weather.is_available = False

    assert request_weather(client, headers).json() == expected_body


def test_day_that_ended_at_coordinates_is_omitted(client, headers, gateways, clock, monkeypatch):
    forecast = replace(gateways.weather.fetch_forecast(**COORDINATES), utc_offset_seconds=10800)
    monkeypatch.setattr(gateways.weather, "fetch_forecast", lambda lat, lon: forecast)
    clock.set(NOW.replace(hour=21, minute=30))

    assert request_weather(client, headers).json()["days"][0]["date"] == "2027-03-11"


def test_failed_fetch_is_retried_only_after_interval(client, headers, gateways, clock):
    gateways.weather.is_available = False
    assert request_weather(client, headers).json()["code"] == "weather_unavailable"
    gateways.weather.is_available = True

    assert request_weather(client, headers).status_code == 503
    clock.set(NOW + MIN_RETRY_INTERVAL)
    assert request_weather(client, headers).status_code == 200


def test_weather_is_unavailable_without_gateway(client, headers, app, gateways):
    app.state.gateways = replace(gateways, weather=None)

    assert request_weather(client, headers).json()["code"] == "weather_unavailable"


def test_slow_forecast_service_blocks_no_other_route(live_server, headers, gateways, monkeypatch):
    forecast = gateways.weather.fetch_forecast(**COORDINATES)
    blocked_fetches = []
    release_event = threading.Event()

    def fetch_after_release(lat, lon):
        blocked_fetches.append((lat, lon))
        release_event.wait(timeout=60)
        return forecast

    monkeypatch.setattr(gateways.weather, "fetch_forecast", fetch_after_release)
    with ThreadPoolExecutor(60) as executor:
        futures = [executor.submit(request_weather, live_server, headers) for _ in range(60)]
        wait_until(lambda: len(blocked_fetches) == MAX_CONCURRENT_FETCHES)
        inbox_response = live_server.get("/notifications", headers=headers, timeout=30)
        release_event.set()

    assert inbox_response.status_code == 200
    assert {future.result().status_code for future in futures} == {200}
    assert len(blocked_fetches) == MAX_CONCURRENT_FETCHES
