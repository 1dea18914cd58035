import json
import logging

import pytest
from fastapi.testclient import TestClient

from damla.core.logs import JsonFormatter
from damla.system.request_log import RequestLogMiddleware


@pytest.fixture
def logged_client(app, caplog):
    caplog.set_level(logging.INFO, "damla.requests")
    return TestClient(RequestLogMiddleware(app), raise_server_exceptions=False)


def test_log_holds_route_template_instead_of_url(logged_client, caplog):
    logged_client.put("/admin/users/secret-id/suspension?lat=41.01")

    [record] = caplog.records
    entry = json.loads(JsonFormatter().format(record))
    assert (entry["route"], entry["status"]) == ("/admin/users/{user_id}/suspension", 401)


def test_each_request_has_its_own_id(logged_client):
    request_ids = {logged_client.get("/config").headers["X-Request-Id"] for _ in range(2)}

    assert len(request_ids) == 2


def test_internal_error_has_request_id(app, logged_client):
    app.state.gateways = None

    response = logged_client.get("/config")

    assert response.status_code == 500
    assert response.headers["X-Request-Id"]
