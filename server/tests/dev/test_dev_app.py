import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.routes import router as dev_router
from tests.accounts.sign_in import get_signed_in_user, request_mail
from tests.apps import create_shared_app


@pytest.fixture(scope="module")
def shared_app():
    app = create_shared_app()
    app.include_router(dev_router)
    return app


@pytest.fixture
def loopback_client(app):
    with TestClient(app, client=("127.0.0.1", 50000)) as client:
        yield client


def test_mailbox_lists_newest_first(loopback_client):
    request_mail(loopback_client, "first@example.org")
    request_mail(loopback_client, "second@example.org")

    items = loopback_client.get("/dev/mail").json()["items"]

    assert [item["to"] for item in items] == ["second@example.org", "first@example.org"]


def test_mailbox_filters_by_recipient(loopback_client):
    request_mail(loopback_client, "first@example.org")
    request_mail(loopback_client, "second@example.org")

    items = loopback_client.get("/dev/mail?to=First@example.org").json()["items"]

    assert [item["to"] for item in items] == ["first@example.org"]


@pytest.mark.parametrize(
    ("email", "is_admin"), [("admin@example.org", True), ("new@example.org", False)]
)
def test_dev_session_creates_user(loopback_client, email, is_admin):
    response = loopback_client.post("/dev/sessions", json={"email": email})

    user = get_signed_in_user(loopback_client, response)
    assert (user["email"], user["isAdmin"]) == (email, is_admin)


def test_logins_have_roles(loopback_client):
    items = loopback_client.get("/dev/logins").json()["items"]

    assert {"email": "admin@example.org", "role": "Administrator"} in items


def test_other_machines_reach_api_but_not_dev_routes(app):
    with TestClient(app, client=("192.0.2.1", 50000)) as client:
        assert client.get("/health").status_code == 200
        assert client.get("/dev/mail").status_code == 403
        assert client.post("/dev/sessions", json={"email": "a@example.org"}).status_code == 403


@pytest.mark.parametrize(
    ("origin", "expected_status"), [("http://localhost:4321", 200), ("https://other.example", 400)]
)
def test_cors_allows_only_preview(monkeypatch, origin, expected_status):
    monkeypatch.setenv("PREVIEW_PORT", "4321")
    headers = {"Origin": origin, "Access-Control-Request-Method": "PATCH"}

    response = TestClient(create_dev_app()).options("/me", headers=headers)

    assert response.status_code == expected_status


def test_mailbox_includes_mail_of_job_still_running(monkeypatch, database_url, engine):
    monkeypatch.setenv("DATABASE_URL", database_url)

    with TestClient(create_dev_app(), client=("127.0.0.1", 50000)) as client:
        request_mail(client)

        assert len(client.get("/dev/mail").json()["items"]) == 1
