from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter

from damla.accounts.dependencies import UserTransactionDep
from damla.core.dependencies import GatewaysDep, NowDep
from damla.core.schemas import Latitude, Longitude
from damla.weather.locations import validate_forecast_location
from damla.weather.schemas import WeatherResponse
from damla.weather.service import fetch_weather, get_cached_weather

MAX_CONCURRENT_FETCHES = 8

router = APIRouter(tags=["weather"])

_fetch_limiter = CapacityLimiter(MAX_CONCURRENT_FETCHES)


# A request that waits for the forecast service must hold neither a database session nor one of the
# threads that serve other routes. So this route closes its session early and has its own limiter.
@router.get("/weather")
async def get_weather(
    lat: Latitude,
    lon: Longitude,
    transaction: UserTransactionDep,
    gateways: GatewaysDep,
    now: NowDep,
) -> WeatherResponse:
    """The forecast at the exact coordinates of an opportunity, such as a listing."""
    await transaction.run(lambda session, _user: validate_forecast_location(session, lat, lon))
    if response := await to_thread.run_sync(get_cached_weather, gateways, lat, lon, now):
        return response
    return await to_thread.run_sync(fetch_weather, gateways, lat, lon, now, limiter=_fetch_limiter)
