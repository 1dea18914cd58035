from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol

MAX_ID_TOKEN_AGE = timedelta(minutes=10)


class InvalidOAuthCredentialError(Exception):
    """An ID token failed verification, or the provider rejected an authorization code."""


@dataclass(frozen=True)
class OAuthIdentity:
    subject: str
    email: str | None
    is_email_verified: bool
    name: str | None
    client_id: str
    """The token's audience, which Apple requires for the code exchange and the revocation."""
    token_digest: str
    """64 hex digits that identify the ID token. Store it to accept each token only once."""


class OAuthGateway(Protocol):
    """Every method raises GatewayUnavailableError if the provider is unreachable."""

    def verify_id_token(self, id_token: str, nonce: str | None, now: datetime) -> OAuthIdentity:
        """Check signature, issuer, audience, expiry and age, and for Apple the raw `nonce`.

        Raises InvalidOAuthCredentialError if a check fails.
        """


class AppleGateway(OAuthGateway, Protocol):
    def exchange_code(self, authorization_code: str, client_id: str) -> str:
        """Return the refresh token that `revoke_token` needs when the account is deleted.

        Raises InvalidOAuthCredentialError if Apple rejects `authorization_code`.
        """

    def revoke_token(self, refresh_token: str, client_id: str) -> None:
        """Revoking an already revoked token is not an error."""
