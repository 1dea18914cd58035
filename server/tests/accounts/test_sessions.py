import pytest
from sqlalchemy import select

from damla.accounts.models import UserSession
from damla.core.tokens import hash_token
from tests.accounts.factories import (
    build_bearer_headers,
    create_session_token,
    create_user,
    get_auth_headers,
)
from tests.accounts.sign_in import request_secrets, verify_token
from tests.responses import get_error


def sign_in_to_panel(client, gateways):
    return verify_token(client, request_secrets(client, gateways).token, client="panel")


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer unknown", "Basic YTpi"])
def test_request_without_valid_token_is_unauthenticated(client, authorization):
    response = client.get("/me", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize("path", ["/applications", "/listings"])
def test_unknown_token_is_reported_before_invalid_input(client, path):
    response = client.get(f"{path}?limit=0", headers=build_bearer_headers("unknown"))

    assert get_error(response) == (401, "unauthenticated")


def test_session_token_is_stored_hashed(session):
    token = create_session_token(session, create_user(session))

    assert session.scalar(select(UserSession.token_hash)) == hash_token(token) != token


def test_session_expires_after_90_days_without_use(client, session, clock):
    token = create_session_token(session, create_user(session), clock.get_now())

    clock.advance(days=90)

    assert client.get("/me", headers=build_bearer_headers(token)).status_code == 401


def test_use_renews_session(client, session, clock):
    token = create_session_token(session, create_user(session), clock.get_now())
    clock.advance(days=89)
    client.get("/me", headers=build_bearer_headers(token))

    clock.advance(days=89)

    assert client.get("/me", headers=build_bearer_headers(token)).status_code == 200


def test_sign_out_revokes_only_current_session(client, session):
    user = create_user(session)
    phone_headers, tablet_headers = get_auth_headers(session, user), get_auth_headers(session, user)

    assert client.delete("/auth/session", headers=phone_headers).status_code == 204

    assert client.get("/me", headers=phone_headers).status_code == 401
    assert client.get("/me", headers=tablet_headers).status_code == 200


def test_app_sign_in_sets_no_cookie(client, gateways):
    response = verify_token(client, request_secrets(client, gateways).token)

    assert "set-cookie" not in response.headers


def test_panel_cookie_is_http_only_secure_and_same_site(client, gateways):
    attributes = sign_in_to_panel(client, gateways).headers["set-cookie"].split("; ")

    assert {"HttpOnly", "Secure", "SameSite=strict"} <= set(attributes)


def test_cookie_authenticates_read_without_origin(client, gateways):
    sign_in_to_panel(client, gateways)

    assert client.get("/me").status_code == 200


def test_cookie_authenticates_write_from_panel_origin(client, gateways, settings):
    sign_in_to_panel(client, gateways)

    response = client.patch("/me", json={"locale": "tr"}, headers={"Origin": settings.panel_url})

    assert response.status_code == 200


@pytest.mark.parametrize(
    "headers", [{}, {"Origin": "null"}, {"Origin": "https://panel.damla.example.other.example"}]
)
def test_cookie_write_from_other_origin_is_refused(client, gateways, headers):
    sign_in_to_panel(client, gateways)

    response = client.patch("/me", json={"locale": "tr"}, headers=headers)

    assert get_error(response) == (403, "origin_not_allowed")


def test_sign_out_deletes_cookie(client, gateways, settings):
    sign_in_to_panel(client, gateways)

    client.delete("/auth/session", headers={"Origin": settings.panel_url})

    assert not client.cookies
