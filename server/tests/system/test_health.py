import json

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select, text

from damla.app import attach_resources
from damla.core.database import create_database_engine
from dev.databases import replace_database_name
from tests.notifications.sockets import open_socket, receive_close_code
from tests.responses import get_error

TERMINATION_TIMEOUT_MS = 10_000


@pytest.fixture
def _disconnect_database(app, settings, gateways):
    settings.database_url = replace_database_name(settings.database_url, "damla_missing")
    attach_resources(app, settings, gateways, create_database_engine(settings))


def test_health_is_public(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.usefixtures("_disconnect_database")
def test_readiness_fails_without_database(client, caplog):
    assert get_error(client.get("/health")) == (503, "service_unavailable")
    assert "damla_missing" in caplog.text
    caplog.clear()


@pytest.mark.usefixtures("_disconnect_database")
def test_liveness_holds_without_database(client):
    assert client.get("/health/live").json() == {"status": "ok"}


@pytest.mark.usefixtures("_disconnect_database")
def test_socket_is_told_to_retry_without_database(live_server):
    with open_socket(live_server) as socket:
        socket.send(json.dumps({"sessionToken": "token"}))

        assert receive_close_code(socket) == 1013


def test_lost_connection_is_replaced(app, client, session, caplog):
    with app.state.engine.connect() as connection:
        process_id = connection.scalar(select(func.pg_backend_pid()))
    session.execute(select(func.pg_terminate_backend(process_id, TERMINATION_TIMEOUT_MS)))

    request_count = app.state.engine.pool.checkedin() + 1
    statuses = [client.get("/health").status_code for _ in range(request_count)]

    assert (statuses.count(503), statuses[-1]) == (1, 200)
    caplog.clear()


def test_request_statements_have_a_timeout(isolated_app):
    with TestClient(isolated_app), isolated_app.state.engine.connect() as connection:
        assert connection.scalar(text("SHOW statement_timeout")) == "30s"
