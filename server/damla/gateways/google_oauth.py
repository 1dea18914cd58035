from collections.abc import Sequence
from datetime import datetime

from damla.gateways.id_tokens import IdTokenVerifier
from damla.gateways.oauth import OAuthIdentity

GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
GOOGLE_JWKS_URL = "https://www.googleapis.com/oauth2/v3/certs"


class GoogleOAuthGateway:
    def __init__(self, client_ids: Sequence[str], jwks_url: str = GOOGLE_JWKS_URL) -> None:
        self._verifier = IdTokenVerifier(jwks_url, GOOGLE_ISSUERS, client_ids)

    def verify_id_token(self, id_token: str, nonce: str | None, now: datetime) -> OAuthIdentity:
        """`nonce` is ignored, because the app's Google sign-in library cannot set the claim."""
        return self._verifier.verify(id_token, expected_nonce=None, now=now)
