import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from damla.accounts.deleted_users import register_deleted_user_handler
from damla.core.body_limit import BodyLimitMiddleware
from damla.core.database import create_database_engine, create_session_factory
from damla.core.error_handlers import register_error_handlers
from damla.core.openapi import describe_error_responses, get_operation_id
from damla.core.settings import Settings
from damla.gateways import Gateways
from damla.routers import ROUTERS
from damla.website.panel import install_panel
from damla.website.setup import install_website


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = FastAPI(
        title="Damla",
        version="1",
        lifespan=_manage_resources,
        generate_unique_id_function=get_operation_id,
        responses=describe_error_responses(),
        redoc_url=None,
    )
    attach_resources(app, settings, gateways)
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    register_deleted_user_handler(app)
    for router in ROUTERS:
        app.include_router(router)
    install_website(app)
    if settings.panel_directory:
        install_panel(app, settings.panel_directory)
    return app


def attach_resources(app: FastAPI, settings: Settings, gateways: Gateways) -> None:
    """Set the state that the dependencies in core/dependencies.py read."""
    app.state.settings = settings
    app.state.gateways = gateways
    app.state.engine = create_database_engine(settings)
    app.state.session_factory = create_session_factory(app.state.engine, gateways)
    app.state.session_semaphore = asyncio.Semaphore(settings.database_pool_size)


@asynccontextmanager
async def _manage_resources(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.engine.dispose()
