import gc
import logging
from contextlib import closing, contextmanager
from uuid import uuid4

import httpx2
import pytest
from anyio.from_thread import start_blocking_portal
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from damla.app import attach_resources, create_app
from damla.cities.models import City
from damla.cli import migrate_database
from damla.core.database import Base, create_session_factory, open_database_engine
from damla.core.settings import DatabaseSettings, Settings
from dev.databases import (
    create_database_if_missing,
    disable_synchronous_commit,
    drop_database,
    replace_database_name,
)
from dev.fakes import create_fake_gateways
from dev.settings import DEV_SECRET_KEY
from dev.stack.processes import RedisServer
from tests.apps import create_shared_app, open_async_engine
from tests.clock import Clock
from tests.concurrency import serve_app

# At Python's default, full collections scan the routes and models again and again.
gc.set_threshold(50_000)
hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def pytest_collection_finish():
    """Exclude the imported modules from every later garbage collection."""
    gc.freeze()


@pytest.hookimpl(wrapper=True)
def pytest_runtest_call(item):
    """Fail a test that logs an error. A test that expects one asserts on it, then clears caplog."""
    result = yield
    caplog = item.funcargs["caplog"]
    errors = [record.getMessage() for record in caplog.records if record.levelno >= logging.ERROR]
    assert not errors, "The test logged an error"
    return result


@pytest.fixture(autouse=True)
def _capture_logs(caplog):
    """Make caplog available to `pytest_runtest_call` in every test."""


@contextmanager
def create_temporary_database():
    """Yield the URL of a new database on the server of DATABASE_URL."""
    url = replace_database_name(DatabaseSettings().database_url, f"damla_test_{uuid4().hex}")
    create_database_if_missing(url)
    disable_synchronous_commit(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def database_url():
    """Each pytest process has its own database, so parallel runs do not interfere."""
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def migrated_engine(database_url):
    """Serves the test and its jobs. Its pool is small, since pytest processes share one server."""
    settings = DatabaseSettings(database_url=database_url, database_pool_size=4)
    migrate_database(settings)
    with open_database_engine(settings) as engine:
        yield engine


@pytest.fixture(scope="session")
def cleanup_sql():
    tables = reversed(Base.metadata.sorted_tables)
    return ";".join(str(table.delete()) for table in tables if table is not City.__table__)


@pytest.fixture
def engine(migrated_engine, cleanup_sql):
    """Tests really commit, so every table except the cities is emptied after each."""
    yield migrated_engine
    with migrated_engine.begin() as connection:
        connection.exec_driver_sql(cleanup_sql)


@pytest.fixture(scope="session")
def shared_settings():
    return Settings(
        public_url="https://damla.example",
        panel_url="https://panel.damla.example",
        secret_key=DEV_SECRET_KEY,
    )


@pytest.fixture
def settings(shared_settings, database_url):
    return shared_settings.model_copy(update={"database_url": database_url})


@pytest.fixture
def redis_server():
    with RedisServer() as server:
        yield server


@pytest.fixture
def clock():
    return Clock()


@pytest.fixture
def gateways(settings, clock, engine):
    return create_fake_gateways(settings, get_now=clock.get_now, job_engine=engine)


@pytest.fixture
def session(engine, gateways):
    with create_session_factory(engine, gateways)() as session:
        yield session


@pytest.fixture(scope="session")
def shared_app():
    """A module whose tests need more routes overrides this fixture, with the module scope."""
    return create_shared_app()


@pytest.fixture(scope="session")
def shared_app_engine(database_url):
    """Keeps the app's connections and compiled statements from one test to the next."""
    with open_database_engine(DatabaseSettings(database_url=database_url)) as engine:
        yield engine


@pytest.fixture(scope="session")
def shared_app_async_engine(database_url):
    with open_async_engine(database_url) as engine:
        yield engine


@pytest.fixture
def app_gateways(gateways):
    """A module overrides this fixture to give the app a real gateway."""
    return gateways


@pytest.fixture
def app(shared_app, shared_app_engine, shared_app_async_engine, settings, app_gateways, clock):
    # The copies have their own event listeners, so those of one test do not reach the next.
    engines = shared_app_engine.execution_options(), shared_app_async_engine.execution_options()
    attach_resources(shared_app, settings, app_gateways, *engines)
    # A dependency override would make FastAPI inspect every dependency again on each request.
    shared_app.state.get_now = clock.get_now
    return shared_app


@pytest.fixture
def isolated_app(settings, gateways, clock):
    """An app of the test's own, to which it can add routes or middleware."""
    app = create_app(settings, gateways)
    app.state.get_now = clock.get_now
    return app


@pytest.fixture(scope="session")
def event_loop_portal():
    """Without it, a TestClient starts an event loop and its threads for each request."""
    with start_blocking_portal(backend_options={"use_uvloop": True}) as portal:
        yield portal


@pytest.fixture
def client(app, session, settings, event_loop_portal):
    """Commits `session` before each request, and expires its objects after each response."""
    # Entering the client would run the lifespan, which closes the shared connections.
    with closing(TestClient(app, base_url=settings.public_url)) as client:
        client.portal = event_loop_portal
        client.event_hooks = {
            "request": [lambda _request: session.commit()],
            "response": [lambda _response: session.expire_all()],
        }
        yield client


@pytest.fixture
def live_server(app):
    """A thread-safe HTTP client of the app in a real uvicorn. It sees only committed rows."""
    limits = httpx2.Limits(max_connections=None, max_keepalive_connections=None)
    # The server has no TLS, and loading the trusted certificates outlasts most tests.
    transport = httpx2.HTTPTransport(verify=False, limits=limits)
    with (
        serve_app(app) as base_url,
        httpx2.Client(base_url=base_url, transport=transport, timeout=300) as client,
    ):
        yield client
