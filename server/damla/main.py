"""The production ASGI app. `damla serve` runs it."""

import gc

from damla.app import create_app
from damla.core.logs import JsonFormatter, configure_logging
from damla.core.settings import load_settings
from damla.gateways.production import create_production_gateways
from damla.system.request_log import RequestLogMiddleware

# At Python's default, a push to 10,000 sockets often triggers a full collection that lasts seconds.
GC_ALLOCATION_THRESHOLD = 20_000

gc.set_threshold(GC_ALLOCATION_THRESHOLD)
configure_logging(JsonFormatter())
settings = load_settings()
api = create_app(settings, create_production_gateways(settings))
# Wrapping, unlike add_middleware, puts the request id on a 500 response too.
app = RequestLogMiddleware(api)

# Keeps the modules, routes and schemas out of later collections, each of which pauses all requests.
gc.collect()
gc.freeze()
