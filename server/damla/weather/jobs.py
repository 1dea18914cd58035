import logging

from damla.core.jobs import JobContext, define_job
from damla.gateways.errors import GatewayUnavailableError
from damla.weather.cache import update_cached_forecast

logger = logging.getLogger(__name__)


@define_job()
def refresh_forecast(context: JobContext, lat: float, lon: float) -> None:
    gateways = context.gateways
    if gateways.weather is None:
        return
    try:
        update_cached_forecast(gateways.weather, gateways.cache, lat, lon, context.now)
    except GatewayUnavailableError as error:
        # No retry: a later request for the stale forecast enqueues this job again.
        logger.warning("Forecast refresh failed: %s", error)
