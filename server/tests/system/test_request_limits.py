import pytest
from fastapi.testclient import TestClient

from damla.accounts.cookies import SESSION_COOKIE_NAME
from tests.accounts.factories import build_bearer_headers, create_user, get_auth_headers
from tests.responses import count_status_codes, get_error

TOKEN_HEADERS = build_bearer_headers("first")


@pytest.fixture
def send_requests(app, settings, clock):
    settings.renderings_per_minute = 1
    settings.client_requests_per_minute = 3
    settings.ip_requests_per_minute = 6
    clock.set(clock.get_now().replace(second=0, microsecond=0))

    def send_requests(count, headers=None, path="/config", ip_address="192.0.2.1"):
        client = TestClient(app, client=(ip_address, 50000), headers=headers)
        return [client.get(path) for _ in range(count)]

    return send_requests


@pytest.mark.parametrize("headers", [TOKEN_HEADERS, {"Cookie": f"{SESSION_COOKIE_NAME}=first"}])
def test_token_is_limited(send_requests, headers):
    assert count_status_codes(send_requests(4, headers)) == {200: 3, 429: 1}


@pytest.mark.parametrize("path", ["/me", "/listings"])
def test_sessions_of_one_account_share_its_limit(send_requests, session, path):
    user = create_user(session)
    send_requests(2, get_auth_headers(session, user), path)

    responses = send_requests(2, get_auth_headers(session, user), path, ip_address="192.0.2.2")

    assert count_status_codes(responses) == {200: 1, 429: 1}


def test_accounts_are_counted_separately(send_requests, session):
    send_requests(3, get_auth_headers(session, create_user(session)), "/me")

    responses = send_requests(3, get_auth_headers(session, create_user(session)), "/me")

    assert count_status_codes(responses) == {200: 3}


def test_refusal_states_when_to_retry(send_requests, clock):
    clock.advance(seconds=45)

    response = send_requests(4, TOKEN_HEADERS)[-1]

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "15"


def test_limit_ends_with_window(send_requests, clock):
    send_requests(4, TOKEN_HEADERS)
    clock.advance(minutes=1)

    assert count_status_codes(send_requests(3, TOKEN_HEADERS)) == {200: 3}


def test_refused_client_does_not_exhaust_limit_of_its_network(send_requests):
    send_requests(10, TOKEN_HEADERS)

    assert count_status_codes(send_requests(3, build_bearer_headers("second"))) == {200: 3}


def test_new_token_does_not_bypass_ip_limit(send_requests):
    send_requests(6)

    assert count_status_codes(send_requests(1, TOKEN_HEADERS)) == {429: 1}


def test_ip_addresses_are_counted_separately(send_requests):
    send_requests(7)

    assert count_status_codes(send_requests(1, ip_address="192.0.2.2")) == {200: 1}


def test_rendering_limit_leaves_other_routes_available(send_requests, session):
    headers = get_auth_headers(session, create_user(session))

    responses = [*send_requests(2, headers, "/me/export"), *send_requests(1, headers, "/me")]

    assert [response.status_code for response in responses] == [200, 429, 200]
