import json

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from damla.core.body_limit import MAX_BODY_BYTES
from dev.export_openapi import OPENAPI_PATH
from tests.accounts.factories import create_user, get_auth_headers
from tests.concurrency import run_concurrently
from tests.responses import count_status_codes, get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_committed_openapi_document_is_current(app):
    assert json.loads(OPENAPI_PATH.read_text()) == app.openapi(), "Run: npm run generate:api"


def test_failed_commit_answers_500_and_saves_nothing(app, session):
    user = create_user(session, display_name="Before")
    headers = get_auth_headers(session, user)

    @event.listens_for(app.state.engine, "commit")
    def fail_commit(_connection):
        raise RuntimeError("commit failed")

    with TestClient(app, raise_server_exceptions=False) as client:
        response = client.patch("/me", json={"displayName": "After"}, headers=headers)

    session.refresh(user)
    assert get_error(response) == (500, "internal_error")
    assert user.display_name == "Before"


def test_200_concurrent_requests_all_succeed(live_server, session):
    headers = get_auth_headers(session, create_user(session))

    def read_or_write(index):
        if index % 2:
            return live_server.get("/me", headers=headers)
        return live_server.patch("/me", json={"displayName": f"Name {index}"}, headers=headers)

    assert count_status_codes(run_concurrently(read_or_write, range(200))) == {200: 200}


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"{",
        b"[]",
        b"\xff\xfe\xfd",
        rb'{"email": "\ud800@example.org"}',
        b'{"email": NaN}',
        pytest.param(b"[" * 100_000, id="deeply-nested"),
    ],
)
def test_malformed_body_is_a_validation_error(client, content):
    response = client.post("/auth/email", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


def test_oversized_body_is_refused(client):
    response = client.post("/auth/email", json={"email": "a" * MAX_BODY_BYTES})

    assert get_error(response) == (413, "payload_too_large")


def test_unsupported_method_has_error_body(client):
    assert get_error(client.get("/auth/verify")) == (405, "method_not_allowed")


def test_production_app_has_no_dev_routes(client):
    response = client.post("/dev/sessions", json={"email": "admin@example.org"})

    assert get_error(response) == (404, "not_found")
