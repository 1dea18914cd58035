from datetime import date

from damla.core.schemas import ApiModel
from damla.gateways.weather import WeatherCondition


class WeatherDayResponse(ApiModel):
    date: date
    condition: WeatherCondition
    min_temperature_c: int
    max_temperature_c: int


class WeatherAttribution(ApiModel):
    """The forecast's provider, whose licence requires clients to show this link."""

    name: str
    url: str


class WeatherResponse(ApiModel):
    """Three calendar days at the coordinates, starting today."""

    days: list[WeatherDayResponse]
    attribution: WeatherAttribution
