from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from typing import Protocol


class WeatherCondition(StrEnum):
    CLEAR = "clear"
    PARTLY_CLOUDY = "partly_cloudy"
    CLOUDY = "cloudy"
    FOG = "fog"
    RAIN = "rain"
    SNOW = "snow"
    THUNDERSTORM = "thunderstorm"


@dataclass(frozen=True)
class ForecastDay:
    date: date
    condition: WeatherCondition
    min_temperature_c: float
    max_temperature_c: float


@dataclass(frozen=True)
class Forecast:
    days: list[ForecastDay]
    """Calendar days at the coordinates, starting today."""
    utc_offset_seconds: int
    provider_name: str
    provider_url: str


class WeatherGateway(Protocol):
    def fetch_forecast(self, lat: float, lon: float) -> Forecast:
        """Raises GatewayUnavailableError if the service fails or its response is malformed."""
