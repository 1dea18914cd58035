from datetime import date

import pytest
from pydantic import SecretStr

from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.open_meteo import OpenMeteoGateway
from damla.gateways.weather import ForecastDay, WeatherCondition

FORECAST_PATH = "/v1/forecast"


def build_body(**overrides):
    daily = {
        "time": ["2027-03-10", "2027-03-11"],
        "weather_code": [2, 95],
        "temperature_2m_min": [-1.4, 3],
        "temperature_2m_max": [8.6, 11],
    }
    return {"utc_offset_seconds": 10800, "daily": daily | overrides}


@pytest.fixture
def gateway(json_server):
    json_server.set_response(FORECAST_PATH, build_body())
    return OpenMeteoGateway(json_server.url + FORECAST_PATH, SecretStr("secret-key"))


def test_daily_series_become_dated_days(gateway):
    forecast = gateway.fetch_forecast(41.01, 28.95)

    assert forecast.utc_offset_seconds == 10800
    assert forecast.days == [
        ForecastDay(date(2027, 3, 10), WeatherCondition.PARTLY_CLOUDY, -1.4, 8.6),
        ForecastDay(date(2027, 3, 11), WeatherCondition.THUNDERSTORM, 3, 11),
    ]


def test_request_asks_for_local_days_at_coordinates(gateway, json_server):
    gateway.fetch_forecast(41.01, 28.95)

    assert json_server.requests[0].parameters == {
        "apikey": "secret-key",
        "latitude": "41.01",
        "longitude": "28.95",
        "daily": "weather_code,temperature_2m_min,temperature_2m_max",
        "timezone": "auto",
        "forecast_days": "4",
    }


def test_url_with_key_and_coordinates_is_not_logged(gateway, caplog):
    caplog.set_level("INFO")

    gateway.fetch_forecast(41.01, 28.95)

    assert caplog.messages == []


def test_error_status_is_reported_without_url(gateway, json_server):
    json_server.set_response(FORECAST_PATH, {"error": True}, status_code=429)

    with pytest.raises(GatewayUnavailableError, match=r"^Forecast request returned 429$"):
        gateway.fetch_forecast(41.01, 28.95)


@pytest.mark.parametrize(
    "body", [None, {}, build_body(weather_code=[2]), build_body(temperature_2m_min=[None, 3])]
)
def test_malformed_response_is_an_outage(gateway, json_server, body):
    json_server.set_response(FORECAST_PATH, body)

    with pytest.raises(GatewayUnavailableError):
        gateway.fetch_forecast(41.01, 28.95)
