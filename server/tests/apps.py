import asyncio
from contextlib import contextmanager

from damla.app import create_app
from damla.core.database import create_async_database_engine
from damla.core.settings import DatabaseSettings
from dev.fakes import create_fake_gateways
from dev.settings import create_dev_settings


def create_shared_app(**setting_overrides):
    """Build the routes, which takes as long as many tests. The `app` fixture sets the resources."""
    settings = create_dev_settings().model_copy(update=setting_overrides)
    return create_app(settings, create_fake_gateways(settings))


@contextmanager
def open_async_engine(database_url):
    engine = create_async_database_engine(DatabaseSettings(database_url=database_url))
    yield engine
    asyncio.run(engine.dispose())


def list_engines(app):
    """Return both engines of `app`, in the form that accepts event listeners."""
    return [app.state.engine, app.state.async_engine.sync_engine]
