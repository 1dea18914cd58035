"""The production ASGI app. `damla serve` runs it."""

from damla.app import create_app
from damla.core.logs import AccessLogMiddleware, configure_logging
from damla.core.settings import Settings
from damla.gateways.production import create_production_gateways

configure_logging()
settings = Settings()
app = create_app(settings, create_production_gateways(settings))
app.add_middleware(AccessLogMiddleware)
