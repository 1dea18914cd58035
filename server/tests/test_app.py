import json

import pytest

from damla.core.body_limit import MAX_BODY_BYTES
from dev.export_openapi import OPENAPI_PATH
from tests.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_committed_openapi_document_is_current(app):
    assert json.loads(OPENAPI_PATH.read_text()) == app.openapi(), "Run: npm run generate:api"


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
