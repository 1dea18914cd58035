import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

from fastapi import FastAPI
from sqlalchemy import Engine
from sqlalchemy.ext.asyncio import AsyncEngine

from damla.accounts.deleted_users import register_deleted_user_handler
from damla.cities.names import RequestLanguageMiddleware
from damla.core.body_limit import BodyLimitMiddleware
from damla.core.database import (
    create_async_database_engine,
    create_async_session_factory,
    create_database_engine,
    create_session_factory,
)
from damla.core.error_handlers import register_error_handlers
from damla.core.openapi import describe_error_responses, get_operation_id
from damla.core.request_limiter import RequestLimiter
from damla.core.settings import Settings
from damla.gateways import Gateways
from damla.routers import ROUTERS
from damla.system.request_limits import RequestLimitMiddleware
from damla.system.security_headers import SecurityHeadersMiddleware
from damla.website.panel import install_panel
from damla.website.setup import install_website

REQUEST_STATEMENT_TIMEOUT = timedelta(seconds=30)


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = FastAPI(
        title="Damla",
        version="1",
        lifespan=_manage_resources,
        generate_unique_id_function=get_operation_id,
        responses=describe_error_responses(),
        # Both pages would run a CDN's scripts on the origin of the session cookie.
        docs_url=None,
        redoc_url=None,
    )
    engine = create_database_engine(settings, REQUEST_STATEMENT_TIMEOUT)
    async_engine = create_async_database_engine(settings, REQUEST_STATEMENT_TIMEOUT)
    attach_resources(app, settings, gateways, engine, async_engine)
    app.add_middleware(RequestLanguageMiddleware)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLimitMiddleware)
    app.add_middleware(SecurityHeadersMiddleware, settings)
    register_error_handlers(app)
    register_deleted_user_handler(app)
    for router in ROUTERS:
        app.include_router(router)
    install_website(app)
    if settings.panel_directory:
        install_panel(app, settings, settings.panel_directory)
    return app


def attach_resources(
    app: FastAPI, settings: Settings, gateways: Gateways, engine: Engine, async_engine: AsyncEngine
) -> None:
    """Set the state that the dependencies in core/dependencies.py read."""
    app.state.settings = settings
    app.state.gateways = gateways
    app.state.get_now = lambda: datetime.now(UTC)
    app.state.engine = engine
    app.state.session_factory = create_session_factory(engine, gateways)
    app.state.session_semaphore = asyncio.Semaphore(settings.get_engine_pool_size())
    app.state.async_engine = async_engine
    app.state.async_session_factory = create_async_session_factory(async_engine, gateways)
    app.state.async_session_semaphore = asyncio.Semaphore(settings.get_engine_pool_size())
    app.state.request_limiter = RequestLimiter(
        gateways.counters, settings.secret_key, lambda: app.state.get_now()
    )


@asynccontextmanager
async def _manage_resources(app: FastAPI) -> AsyncIterator[None]:
    exchange_task = asyncio.create_task(app.state.request_limiter.exchange_counts_periodically())
    yield
    exchange_task.cancel()
    app.state.engine.dispose()
    await app.state.async_engine.dispose()
