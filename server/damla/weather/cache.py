from datetime import datetime, timedelta

from pydantic import BaseModel

from damla.gateways.cache import CacheGateway
from damla.gateways.weather import Forecast, WeatherGateway

FORECAST_TIME_TO_LIVE = timedelta(hours=12)


class CachedForecast(BaseModel):
    forecast: Forecast
    fetched_at: datetime


def get_cached_forecast(cache: CacheGateway, lat: float, lon: float) -> CachedForecast | None:
    value = cache.get(build_cache_key("forecast", lat, lon))
    return CachedForecast.model_validate_json(value) if value else None


def update_cached_forecast(
    weather: WeatherGateway, cache: CacheGateway, lat: float, lon: float, now: datetime
) -> CachedForecast:
    cached = CachedForecast(forecast=weather.fetch_forecast(lat, lon), fetched_at=now)
    cache.set(
        build_cache_key("forecast", lat, lon), cached.model_dump_json(), FORECAST_TIME_TO_LIVE
    )
    return cached


def build_cache_key(kind: str, lat: float, lon: float) -> str:
    """Two decimals are about 1 km, so neighbouring locations share an entry."""
    return f"weather:{kind}:{lat:.2f}:{lon:.2f}"
