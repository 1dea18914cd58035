from collections.abc import Callable
from datetime import UTC, datetime, timedelta

from damla.gateways.weather import Forecast, ForecastDay, WeatherCondition
from dev.fakes.availability import FakeService


class FakeWeatherGateway(FakeService):
    def __init__(self, get_now: Callable[[], datetime]) -> None:
        self.requested_coordinates: list[tuple[float, float]] = []
        self._get_now = get_now

    def fetch_forecast(self, lat: float, lon: float) -> Forecast:
        self.requested_coordinates.append((lat, lon))
        self.check_availability()
        today = self._get_now().astimezone(UTC).date()
        return Forecast(
            days=[
                ForecastDay(today, WeatherCondition.CLEAR, 11, 19),
                ForecastDay(today + timedelta(days=1), WeatherCondition.PARTLY_CLOUDY, 10, 17),
                ForecastDay(today + timedelta(days=2), WeatherCondition.RAIN, 8, 14),
            ],
            utc_offset_seconds=0,
            provider_name="example.org",
            provider_url="https://example.org/",
        )
