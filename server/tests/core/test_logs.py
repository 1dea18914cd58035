import logging

from fastapi.testclient import TestClient

from damla.core.logs import AccessLogMiddleware


def test_access_log_holds_route_template_instead_of_url(isolated_app, caplog):
    isolated_app.add_middleware(AccessLogMiddleware)
    caplog.set_level(logging.INFO, "damla.access")

    with TestClient(isolated_app) as client:
        client.put("/admin/users/secret-id/suspension?lat=41.01")

    [message] = caplog.messages
    assert message.startswith("PUT /admin/users/{user_id}/suspension 401 ")
