from datetime import timedelta
from functools import partial

import pytest
from joserfc.jwk import OctKey, RSAKey

from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.google_oauth import GoogleOAuthGateway
from damla.gateways.jwks import JWKS_MAX_AGE, MIN_FETCH_INTERVAL
from damla.gateways.oauth import MAX_ID_TOKEN_AGE, InvalidOAuthCredentialError
from tests.gateways.id_tokens import NOW, SIGNING_KEY, build_jwks, sign_id_token

sign_google_token = partial(sign_id_token, iss="https://accounts.google.com", aud="web-client")


@pytest.fixture
def google(json_server):
    json_server.set_response("/certs", build_jwks(SIGNING_KEY))
    return GoogleOAuthGateway(["web-client", "ios-client"], f"{json_server.url}/certs")


def test_valid_token_returns_identity(google):
    id_token = sign_google_token(email_verified=True, name="Deniz Yıldız")

    identity = google.verify_id_token(id_token, None, NOW)

    assert identity.subject == "subject-1"
    assert identity.email == "deniz@example.org"
    assert identity.is_email_verified
    assert identity.name == "Deniz Yıldız"


def test_email_is_unverified_without_claim(google):
    assert not google.verify_id_token(sign_google_token(), None, NOW).is_email_verified


@pytest.mark.parametrize(
    "claims", [{"iss": "accounts.google.com"}, {"aud": "ios-client"}, {"azp": "android-client"}]
)
def test_token_of_each_platform_is_accepted(google, claims):
    assert google.verify_id_token(sign_google_token(**claims), None, NOW).subject == "subject-1"


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"iss": "https://issuer.example"}, id="issuer"),
        pytest.param({"aud": "other-client"}, id="audience"),
        pytest.param({"exp": NOW - timedelta(minutes=2)}, id="expired"),
        pytest.param({"iat": NOW - MAX_ID_TOKEN_AGE - timedelta(seconds=1)}, id="too-old"),
        pytest.param({"iat": NOW + timedelta(minutes=2)}, id="issued-in-future"),
        pytest.param({"key": RSAKey.generate_key(parameters={"kid": "current"})}, id="signature"),
        pytest.param(
            {"key": OctKey.generate_key(parameters={"kid": "current"}), "algorithm": "HS256"},
            id="algorithm",
        ),
    ],
)
def test_invalid_token_is_rejected(google, overrides):
    id_token = sign_google_token(**overrides)

    with pytest.raises(InvalidOAuthCredentialError):
        google.verify_id_token(id_token, None, NOW)


@pytest.mark.parametrize("id_token", ["", "sample-volunteer", "a.b.c", "ç.ğ.ş", "MQ.MQ.MQ"])
def test_malformed_token_is_rejected(google, id_token):
    with pytest.raises(InvalidOAuthCredentialError):
        google.verify_id_token(id_token, None, NOW)


def test_digest_identifies_token(google):
    first, repeated, second = (
        google.verify_id_token(sign_google_token(jti=token_id), None, NOW).token_digest
        for token_id in ("1", "1", "2")
    )

    assert first == repeated != second


def test_key_set_is_cached(google, json_server):
    google.verify_id_token(sign_google_token(), None, NOW)
    google.verify_id_token(sign_google_token(), None, NOW + timedelta(minutes=5))

    assert len(json_server.requests) == 1


def test_unknown_key_id_is_fetched_only_after_minimum_interval(google, json_server):
    google.verify_id_token(sign_google_token(), None, NOW)
    rotated_key = RSAKey.generate_key(parameters={"kid": "rotated"})
    json_server.set_response("/certs", build_jwks(rotated_key))
    id_token = sign_google_token(key=rotated_key)

    with pytest.raises(InvalidOAuthCredentialError):
        google.verify_id_token(id_token, None, NOW)
    assert google.verify_id_token(id_token, None, NOW + MIN_FETCH_INTERVAL).subject == "subject-1"


def test_cached_keys_are_used_during_outage(google, json_server):
    google.verify_id_token(sign_google_token(), None, NOW)
    json_server.set_response("/certs", None, status_code=503)
    later = NOW + JWKS_MAX_AGE

    assert google.verify_id_token(sign_google_token(iat=later), None, later).subject == "subject-1"
    assert len(json_server.requests) == 2


def test_outage_without_cached_keys_is_retryable(google, json_server):
    json_server.set_response("/certs", None, status_code=503)

    with pytest.raises(GatewayUnavailableError):
        google.verify_id_token(sign_google_token(), None, NOW)
