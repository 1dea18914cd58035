"""The production ASGI app. `damla serve` runs it."""

import gc

from damla.app import create_app
from damla.core.logs import AccessLogMiddleware, configure_logging
from damla.core.settings import Settings
from damla.gateways.production import create_production_gateways

# At Python's default, a push to 10,000 sockets often triggers a full collection that lasts seconds.
GC_ALLOCATION_THRESHOLD = 20_000

gc.set_threshold(GC_ALLOCATION_THRESHOLD)
configure_logging()
settings = Settings()
app = create_app(settings, create_production_gateways(settings))
app.add_middleware(AccessLogMiddleware)
