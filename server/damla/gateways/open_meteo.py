import logging
from datetime import date

import httpx2
from pydantic import BaseModel, FiniteFloat, SecretStr

from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.weather import Forecast, ForecastDay, WeatherCondition

FORECAST_TIMEOUT_SECONDS = 5
# One more than the API returns, so that a cached forecast is still complete after midnight.
REQUESTED_DAY_COUNT = 4

WMO_CODES_BY_CONDITION = {
    WeatherCondition.CLEAR: (0, 1),
    WeatherCondition.PARTLY_CLOUDY: (2,),
    WeatherCondition.CLOUDY: (3,),
    WeatherCondition.FOG: (45, 48),
    WeatherCondition.RAIN: (51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 80, 81, 82),
    WeatherCondition.SNOW: (71, 73, 75, 77, 85, 86),
    WeatherCondition.THUNDERSTORM: (95, 96, 99),
}
CONDITIONS_BY_WMO_CODE = {
    code: condition for condition, codes in WMO_CODES_BY_CONDITION.items() for code in codes
}

# httpx2 logs each URL at INFO, and a forecast URL holds coordinates and the API key.
logging.getLogger("httpx2").setLevel(logging.WARNING)


class DailySeries(BaseModel):
    time: list[date]
    weather_code: list[int]
    temperature_2m_min: list[FiniteFloat]
    temperature_2m_max: list[FiniteFloat]


class OpenMeteoResponse(BaseModel):
    utc_offset_seconds: int
    daily: DailySeries


class OpenMeteoGateway:
    def __init__(self, forecast_url: str, api_key: SecretStr | None = None) -> None:
        """`forecast_url` is the full address of the endpoint, ending in /v1/forecast."""
        self._forecast_url = forecast_url
        self._client = httpx2.Client(
            params={"apikey": api_key.get_secret_value()} if api_key else None,
            timeout=FORECAST_TIMEOUT_SECONDS,
        )

    def fetch_forecast(self, lat: float, lon: float) -> Forecast:
        try:
            response = self._client.get(
                self._forecast_url,
                params={
                    "latitude": lat,
                    "longitude": lon,
                    "daily": "weather_code,temperature_2m_min,temperature_2m_max",
                    "timezone": "auto",
                    "forecast_days": REQUESTED_DAY_COUNT,
                },
            )
            # Not raise_for_status: its message holds the URL, with coordinates and the API key.
            if not response.is_success:
                raise GatewayUnavailableError(f"Forecast request returned {response.status_code}")
            return parse_forecast(response.content)
        except (httpx2.HTTPError, ValueError) as error:
            raise GatewayUnavailableError(f"Forecast failed: {type(error).__name__}") from error


def parse_forecast(content: bytes) -> Forecast:
    response = OpenMeteoResponse.model_validate_json(content)
    daily = response.daily
    conditions = [
        CONDITIONS_BY_WMO_CODE.get(code, WeatherCondition.CLOUDY) for code in daily.weather_code
    ]
    rows = zip(
        daily.time, conditions, daily.temperature_2m_min, daily.temperature_2m_max, strict=True
    )
    return Forecast(
        days=[ForecastDay(*row) for row in rows],
        utc_offset_seconds=response.utc_offset_seconds,
        provider_name="Open-Meteo.com",
        provider_url="https://open-meteo.com/",
    )
