import hashlib
from functools import partial

import jwt
import pytest
from joserfc.jwk import ECKey
from pydantic import SecretStr

from damla.gateways.apple_oauth import AppleCredentials, AppleOAuthGateway
from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.oauth import InvalidOAuthCredentialError
from tests.gateways.id_tokens import NOW, SIGNING_KEY, build_jwks, sign_id_token

BUNDLE_ID = "org.example.damla"
SERVICES_ID = "org.example.damla.web"
REDIRECT_URI = "https://damla.example/sign-in"
RAW_NONCE = "raw-nonce"
NONCE_DIGEST = hashlib.sha256(RAW_NONCE.encode()).hexdigest()
TEAM_KEY = ECKey.generate_key("P-256")

sign_apple_token = partial(
    sign_id_token, iss="https://appleid.apple.com", aud=BUNDLE_ID, nonce=NONCE_DIGEST
)


@pytest.fixture
def apple(json_server):
    json_server.set_response("/auth/keys", build_jwks(SIGNING_KEY))
    json_server.set_response("/auth/token", {"refresh_token": "refresh-1"})
    json_server.set_response("/auth/revoke", None)
    private_key = SecretStr(TEAM_KEY.as_pem(private=True).decode())
    credentials = AppleCredentials(BUNDLE_ID, "TEAM", "KEY", private_key, SERVICES_ID, REDIRECT_URI)
    return AppleOAuthGateway(credentials, json_server.url)


@pytest.mark.parametrize("client_id", [BUNDLE_ID, SERVICES_ID])
def test_identity_names_audience_of_token(apple, client_id):
    identity = apple.verify_id_token(sign_apple_token(aud=client_id), RAW_NONCE, NOW)

    assert identity.client_id == client_id


@pytest.mark.parametrize(("claim", "expected"), [(True, True), ("true", True), ("false", False)])
def test_email_verified_claim_is_boolean_or_string(apple, claim, expected):
    identity = apple.verify_id_token(sign_apple_token(email_verified=claim), RAW_NONCE, NOW)

    assert identity.is_email_verified is expected


@pytest.mark.parametrize("nonce", [None, "", "other-nonce", NONCE_DIGEST])
def test_token_is_rejected_without_its_raw_nonce(apple, nonce):
    with pytest.raises(InvalidOAuthCredentialError):
        apple.verify_id_token(sign_apple_token(), nonce, NOW)


def test_code_is_exchanged_for_refresh_token(apple, json_server):
    assert apple.exchange_code("code-1", BUNDLE_ID) == "refresh-1"

    form = json_server.requests[0].parameters
    del form["client_secret"]
    assert form == {"grant_type": "authorization_code", "code": "code-1", "client_id": BUNDLE_ID}


def test_web_flow_exchange_sends_redirect_uri(apple, json_server):
    apple.exchange_code("code-1", SERVICES_ID)

    assert json_server.requests[0].parameters["redirect_uri"] == REDIRECT_URI


def test_client_secret_is_signed_with_team_key(apple, json_server):
    apple.exchange_code("code-1", BUNDLE_ID)

    client_secret = jwt.decode_complete(
        json_server.requests[0].parameters["client_secret"],
        jwt.Key.load(TEAM_KEY.as_pem(private=False), "ES256"),
        algorithms=["ES256"],
        audience="https://appleid.apple.com",
    )
    assert client_secret["header"]["kid"] == "KEY"
    assert client_secret["payload"]["iss"] == "TEAM"
    assert client_secret["payload"]["sub"] == BUNDLE_ID


def test_rejected_code_is_invalid_credential(apple, json_server):
    json_server.set_response("/auth/token", {"error": "invalid_grant"}, status_code=400)

    with pytest.raises(InvalidOAuthCredentialError):
        apple.exchange_code("code-1", BUNDLE_ID)


def test_revocation_sends_refresh_token(apple, json_server):
    apple.revoke_token("refresh-1", BUNDLE_ID)

    [request] = json_server.requests
    assert request.path == "/auth/revoke"
    assert request.parameters["token"] == "refresh-1"


@pytest.mark.parametrize(("status_code", "body"), [(503, None), (400, {"error": "invalid_client"})])
def test_failed_revocation_is_retryable(apple, json_server, status_code, body):
    json_server.set_response("/auth/revoke", body, status_code)

    with pytest.raises(GatewayUnavailableError, match=str(status_code)):
        apple.revoke_token("refresh-1", BUNDLE_ID)
