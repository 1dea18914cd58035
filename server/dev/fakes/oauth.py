import secrets
from dataclasses import replace
from datetime import datetime

from damla.gateways.oauth import InvalidOAuthCredentialError, OAuthIdentity
from dev.fakes.availability import FakeService

SAMPLE_ID_TOKEN = "sample-volunteer"
SAMPLE_IDENTITY = OAuthIdentity(
    subject="sample-volunteer",
    email="deniz@example.org",
    is_email_verified=True,
    name="Deniz Yıldız",
    client_id="org.example.damla",
    token_digest="0" * 64,
)


class FakeOAuthGateway(FakeService):
    """Accepts SAMPLE_ID_TOKEN, and each ID token that is a key of `identities`."""

    def __init__(self) -> None:
        self.identities: dict[str, OAuthIdentity] = {}

    def verify_id_token(self, id_token: str, nonce: str | None, now: datetime) -> OAuthIdentity:
        self.check_availability()
        if id_token in self.identities:
            return self.identities[id_token]
        if id_token == SAMPLE_ID_TOKEN:
            # A new digest on each call, so that the sample token is never rejected as a replay.
            return replace(SAMPLE_IDENTITY, token_digest=secrets.token_hex(32))
        raise InvalidOAuthCredentialError("id_token is not a key of FakeOAuthGateway.identities")


class FakeAppleGateway(FakeOAuthGateway):
    def __init__(self) -> None:
        super().__init__()
        self.revoked_tokens: list[str] = []

    def exchange_code(self, authorization_code: str, client_id: str) -> str:
        self.check_availability()
        return f"refresh-{authorization_code}"

    def revoke_token(self, refresh_token: str, client_id: str) -> None:
        self.check_availability()
        self.revoked_tokens.append(refresh_token)
