import pytest
from fastapi import Response
from fastapi.testclient import TestClient

from damla.accounts.cookies import SESSION_COOKIE_NAME
from damla.system.request_limits import WINDOW_SECONDS, RequestLimitMiddleware
from tests.accounts.factories import build_bearer_headers
from tests.responses import count_status_codes, get_error

TOKEN_HEADERS = build_bearer_headers("first")


@pytest.fixture
def send_requests(settings, clock):
    settings.client_requests_per_minute = 2
    settings.ip_requests_per_minute = 5
    clock.set(clock.get_now().replace(microsecond=0))
    app = RequestLimitMiddleware(Response(), settings, lambda: clock.get_now().timestamp())

    def send_requests(count, headers=None, ip_address="192.0.2.1"):
        client = TestClient(app, client=(ip_address, 50000), headers=headers)
        return [client.get("/") for _ in range(count)]

    return send_requests


@pytest.mark.parametrize("headers", [TOKEN_HEADERS, {"Cookie": f"{SESSION_COOKIE_NAME}=first"}])
def test_token_is_limited(send_requests, headers):
    assert count_status_codes(send_requests(3, headers)) == {200: 2, 429: 1}


def test_refusal_states_when_to_retry(send_requests, clock):
    clock.advance(seconds=45)

    response = send_requests(3, TOKEN_HEADERS)[-1]

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "15"


def test_limit_ends_with_window(send_requests, clock):
    send_requests(3, TOKEN_HEADERS)
    clock.advance(seconds=WINDOW_SECONDS)

    assert count_status_codes(send_requests(2, TOKEN_HEADERS)) == {200: 2}


def test_refused_client_does_not_exhaust_limit_of_its_network(send_requests):
    send_requests(10, TOKEN_HEADERS)

    assert count_status_codes(send_requests(2, build_bearer_headers("second"))) == {200: 2}


def test_new_token_does_not_bypass_ip_limit(send_requests):
    send_requests(5)

    assert count_status_codes(send_requests(1, TOKEN_HEADERS)) == {429: 1}


def test_ip_addresses_are_counted_separately(send_requests):
    send_requests(6)

    assert count_status_codes(send_requests(1, ip_address="192.0.2.2")) == {200: 1}
