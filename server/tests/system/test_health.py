import json

import pytest

from damla.app import attach_resources
from damla.core.database import create_async_database_engine, create_database_engine
from dev.databases import replace_database_name
from tests.notifications.sockets import open_socket, receive_close_code
from tests.responses import get_error


@pytest.fixture
def _disconnect_database(app, settings, gateways):
    settings.database_url = replace_database_name(settings.database_url, "damla_missing")
    engines = create_database_engine(settings), create_async_database_engine(settings)
    attach_resources(app, settings, gateways, *engines)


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
