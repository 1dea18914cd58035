import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.openapi.docs import get_swagger_ui_html
from fastapi.responses import HTMLResponse
from starlette.types import ASGIApp

from damla.app import create_app
from damla.core.logs import configure_logging
from damla.gateways.disk_storage import DiskStorageGateway
from dev.fakes import FakeGateways, create_fake_gateways
from dev.routes import router as dev_router
from dev.settings import DevServerSettings, create_dev_settings
from dev.wallet_credentials import add_throwaway_wallet_credentials


def create_dev_app() -> ASGIApp:
    """The production app on fake gateways, with the /dev routes and CORS for the preview."""
    configure_logging(logging.Formatter("%(asctime)s %(levelname)s %(name)s: %(message)s"))
    settings = create_dev_settings()
    add_throwaway_wallet_credentials(settings)
    storage = DiskStorageGateway(settings.storage_directory)
    app = create_app(settings, create_fake_gateways(settings, print_mail=True, storage=storage))
    app.include_router(dev_router)
    app.add_api_route("/docs", _render_api_reference, include_in_schema=False)
    app.include_router(APIRouter(lifespan=_run_jobs_in_background))

    preview_port = DevServerSettings().preview_port
    # Wrapping the app, unlike add_middleware, puts the CORS headers on a 500 response too.
    return CORSMiddleware(
        app,
        allow_origins=[f"http://{host}:{preview_port}" for host in ("localhost", "127.0.0.1")],
        allow_methods=["*"],
        allow_headers=["*"],
    )


def _render_api_reference() -> HTMLResponse:
    response = get_swagger_ui_html(openapi_url="/openapi.json", title="Damla API")
    # Replaces the default policy, which would block Swagger UI's scripts.
    response.headers["Content-Security-Policy"] = "frame-ancestors 'none'"
    return response


@asynccontextmanager
async def _run_jobs_in_background(app: FastAPI) -> AsyncIterator[None]:
    gateways: FakeGateways = app.state.gateways
    with gateways.jobs.run_in_background():
        yield
    gateways.jobs.close()
