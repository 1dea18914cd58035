"""The production ASGI app. `damla serve` runs it."""

from damla.app import create_app
from damla.core.logs import JsonFormatter, configure_logging
from damla.core.process_tuning import tune_process
from damla.core.settings import load_settings
from damla.gateways.production import create_production_gateways
from damla.system.request_log import RequestLogMiddleware

configure_logging(JsonFormatter())
settings = load_settings()
api = create_app(settings, create_production_gateways(settings))
# Wrapping, unlike add_middleware, puts the request id on a 500 response too.
app = RequestLogMiddleware(api)
tune_process()
