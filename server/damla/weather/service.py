import logging
from datetime import datetime, timedelta, timezone

from damla.gateways import Gateways
from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.weather import Forecast
from damla.weather.cache import build_cache_key, get_cached_forecast, update_cached_forecast
from damla.weather.errors import WeatherUnavailableError
from damla.weather.jobs import refresh_forecast
from damla.weather.schemas import WeatherAttribution, WeatherDayResponse, WeatherResponse

FORECAST_DAY_COUNT = 3
FORECAST_REFRESH_AGE = timedelta(hours=1)
MIN_RETRY_INTERVAL = timedelta(minutes=1)

logger = logging.getLogger(__name__)


def get_cached_weather(
    gateways: Gateways, lat: float, lon: float, now: datetime
) -> WeatherResponse | None:
    """Return the cached forecast even if it is stale, in which case a job refreshes it."""
    cached = get_cached_forecast(gateways.cache, lat, lon)
    if cached is None:
        return None
    if now - cached.fetched_at >= FORECAST_REFRESH_AGE:
        _enqueue_refresh(gateways, lat, lon)
    return _build_response(cached.forecast, now)


def fetch_weather(gateways: Gateways, lat: float, lon: float, now: datetime) -> WeatherResponse:
    """Call the forecast service, unless a concurrent request has just succeeded or failed."""
    if gateways.weather is None:
        raise WeatherUnavailableError("WEATHER_API_URL is not set")
    if response := get_cached_weather(gateways, lat, lon, now):
        return response
    failure_key = build_cache_key("failure", lat, lon)
    if gateways.cache.get(failure_key):
        raise WeatherUnavailableError("The forecast service failed recently")
    try:
        cached = update_cached_forecast(gateways.weather, gateways.cache, lat, lon, now)
    except GatewayUnavailableError as error:
        logger.warning("Forecast request failed: %s", error)
        gateways.cache.set(failure_key, now.isoformat(), MIN_RETRY_INTERVAL)
        raise WeatherUnavailableError("The forecast service failed") from error
    return _build_response(cached.forecast, now)


def _enqueue_refresh(gateways: Gateways, lat: float, lon: float) -> None:
    refresh_key = build_cache_key("refresh", lat, lon)
    if gateways.cache.get(refresh_key):
        return
    gateways.cache.set(refresh_key, "enqueued", MIN_RETRY_INTERVAL)
    try:
        gateways.jobs.enqueue(refresh_forecast.name, [lat, lon])
    except GatewayUnavailableError as error:
        logger.warning("Forecast refresh was not enqueued: %s", error)


def _build_response(forecast: Forecast, now: datetime) -> WeatherResponse:
    local_date = now.astimezone(timezone(timedelta(seconds=forecast.utc_offset_seconds))).date()
    remaining_days = [day for day in forecast.days if day.date >= local_date]
    return WeatherResponse(
        days=[
            WeatherDayResponse(
                date=day.date,
                condition=day.condition,
                min_temperature_c=round(day.min_temperature_c),
                max_temperature_c=round(day.max_temperature_c),
            )
            for day in remaining_days[:FORECAST_DAY_COUNT]
        ],
        attribution=WeatherAttribution(name=forecast.provider_name, url=forecast.provider_url),
    )
