"""Malformed and extreme input to every route. FUZZ_EXAMPLES_PER_INPUT=100 tries far more."""

import os

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from sqlalchemy import event

from dev.wallet_credentials import add_throwaway_wallet_credentials
from tests.apps import list_engines
from tests.fuzzing.requests import build_valid_requests, list_mutation_strategies

EXAMPLES_PER_INPUT = int(os.environ.get("FUZZ_EXAMPLES_PER_INPUT", "2"))
EARLY_REFUSAL_CODES = {"unauthenticated", "forbidden", "not_found", "validation_failed"}


@pytest.fixture
def settings(settings):
    add_throwaway_wallet_credentials(settings)
    return settings


@pytest.fixture
def valid_requests(app, client, session, gateways, monkeypatch):
    """Commits are rolled back and their jobs dropped, so that every request finds the same rows."""
    requests = build_valid_requests(client, session)
    for engine in list_engines(app):
        event.listen(engine, "commit", lambda connection: connection.connection.rollback())
    monkeypatch.setattr(gateways.jobs, "enqueue", lambda *_arguments, **_options: None)
    return requests


def find_server_errors(client, valid_request):
    strategies = [st.just(valid_request), *list_mutation_strategies(valid_request)]
    errors = []

    @hypothesis_settings(
        max_examples=EXAMPLES_PER_INPUT * len(strategies), suppress_health_check=list(HealthCheck)
    )
    @given(st.one_of(strategies))
    def send_request(request):
        try:
            assert request.send(client).status_code < 500
        except Exception as error:
            inputs = {**request.path, **request.query, **request.body}
            errors.append(f"{request.operation} raised {error!r:.200} for {inputs!a:.500}")

    send_request()
    return errors


def test_no_input_causes_server_error(client, valid_requests):
    errors = [error for request in valid_requests for error in find_server_errors(client, request)]

    assert not errors, "\n".join(errors)


def test_valid_requests_reach_their_handlers(client, valid_requests):
    """Proves that the mutated input, and not the rest of the request, decides the response."""
    responses = {request.operation.name: request.send(client) for request in valid_requests}

    refusals = {
        name: response.text
        for name, response in responses.items()
        if response.is_error and response.content and response.json()["code"] in EARLY_REFUSAL_CODES
    }
    assert not refusals, f"Add valid values to valid_inputs.py: {refusals}"
