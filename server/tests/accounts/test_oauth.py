from dataclasses import replace

import pytest
from sqlalchemy import select

from damla.accounts.models import OAuthAccount, User
from dev.fakes.oauth import SAMPLE_IDENTITY
from tests.accounts.factories import create_user
from tests.accounts.sign_in import (
    build_apple_body,
    get_signed_in_user,
    issue_id_token,
    sign_in_with_google,
)
from tests.concurrency import run_concurrently
from tests.responses import count_status_codes, get_error, get_field_errors


def test_first_sign_in_creates_account_with_provider_name(client, gateways):
    response = sign_in_with_google(client, issue_id_token(gateways.google))

    user = get_signed_in_user(client, response)
    assert (user["email"], user["displayName"]) == (SAMPLE_IDENTITY.email, SAMPLE_IDENTITY.name)


def test_verified_email_joins_existing_account_and_keeps_its_name(client, gateways, session):
    owner = create_user(session, email="leyla@example.org", display_name="Leyla")
    id_token = issue_id_token(gateways.google, email="Leyla@example.org")

    user = get_signed_in_user(client, sign_in_with_google(client, id_token))

    assert (user["id"], user["displayName"]) == (str(owner.id), "Leyla")


def test_unverified_email_gets_separate_account_without_address(client, gateways, session):
    owner = create_user(session, email=SAMPLE_IDENTITY.email)
    id_token = issue_id_token(gateways.google, is_email_verified=False)

    user = get_signed_in_user(client, sign_in_with_google(client, id_token))

    assert user["id"] != str(owner.id)
    assert user["email"] is None


def test_subject_keeps_its_account_when_its_email_changes(client, gateways):
    first = sign_in_with_google(client, issue_id_token(gateways.google))

    second = sign_in_with_google(client, issue_id_token(gateways.google, email="new@example.org"))

    assert get_signed_in_user(client, second)["id"] == get_signed_in_user(client, first)["id"]


def test_same_subject_at_another_provider_is_another_identity(client, gateways):
    google = sign_in_with_google(client, issue_id_token(gateways.google, email=None))

    apple = client.post("/auth/oauth", json=build_apple_body(client, gateways))

    assert get_signed_in_user(client, apple)["id"] != get_signed_in_user(client, google)["id"]


def test_token_that_fails_verification_is_refused(client):
    assert get_error(sign_in_with_google(client, "unknown")) == (422, "oauth_token_invalid")


def test_google_token_works_once_even_in_parallel(live_server, gateways):
    id_token = issue_id_token(gateways.google)

    responses = run_concurrently(lambda _: sign_in_with_google(live_server, id_token), range(8))

    assert count_status_codes(responses) == {200: 1, 422: 7}


def test_parallel_first_sign_ins_of_one_subject_create_one_account(live_server, gateways, session):
    id_tokens = [issue_id_token(gateways.google, email=None) for _ in range(8)]

    responses = run_concurrently(lambda token: sign_in_with_google(live_server, token), id_tokens)

    assert count_status_codes(responses) == {200: 8}
    assert len(session.scalars(select(User)).all()) == 1


def test_apple_sign_in_stores_refresh_token_and_name_from_app(client, gateways, session):
    client.post("/auth/oauth", json=build_apple_body(client, gateways) | {"displayName": "Çağrı"})

    account = session.scalars(select(OAuthAccount)).one()
    assert (account.refresh_token, account.user.display_name) == ("refresh-code", "Çağrı")


def test_apple_nonce_works_once(client, gateways):
    body = build_apple_body(client, gateways)

    assert client.post("/auth/oauth", json=body).status_code == 200
    assert get_error(client.post("/auth/oauth", json=body)) == (422, "oauth_token_invalid")


def test_apple_nonce_must_come_from_server(client, gateways):
    body = build_apple_body(client, gateways) | {"nonce": "chosen-by-client"}

    assert get_error(client.post("/auth/oauth", json=body)) == (422, "oauth_token_invalid")


def test_apple_nonce_expires(client, gateways, clock):
    body = build_apple_body(client, gateways)

    clock.advance(minutes=10)

    assert get_error(client.post("/auth/oauth", json=body)) == (422, "oauth_token_invalid")


@pytest.mark.parametrize("field_name", ["nonce", "authorizationCode"])
def test_apple_requires_field(client, gateways, field_name):
    body = build_apple_body(client, gateways) | {field_name: None}

    assert get_field_errors(client.post("/auth/oauth", json=body)) == {field_name: "required"}


def test_unconfigured_provider_is_refused(app, client, gateways):
    app.state.gateways = replace(gateways, google=None)

    response = sign_in_with_google(client, issue_id_token(gateways.google))

    assert get_error(response) == (409, "oauth_provider_unavailable")


def test_provider_outage_is_logged_and_answers_503(client, gateways, caplog):
    gateways.google.is_available = False

    response = sign_in_with_google(client, issue_id_token(gateways.google))

    assert get_error(response) == (503, "service_unavailable")
    assert "GatewayUnavailableError" in caplog.text
    caplog.clear()
