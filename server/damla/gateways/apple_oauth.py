import hashlib
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import httpx2
import jwt
from pydantic import BaseModel, SecretStr, ValidationError

from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.id_tokens import IdTokenVerifier
from damla.gateways.oauth import InvalidOAuthCredentialError, OAuthIdentity

APPLE_ISSUER = "https://appleid.apple.com"
APPLE_TIMEOUT_SECONDS = 5
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class AppleCredentials:
    bundle_id: str
    team_id: str
    key_id: str
    private_key: SecretStr
    services_id: str | None = None
    redirect_uri: str | None = None


class AppleResponse(BaseModel):
    refresh_token: str | None = None
    error: str | None = None


class AppleOAuthGateway:
    def __init__(self, credentials: AppleCredentials, base_url: str = APPLE_ISSUER) -> None:
        self._credentials = credentials
        self._base_url = base_url
        client_ids = list(filter(None, [credentials.bundle_id, credentials.services_id]))
        self._verifier = IdTokenVerifier(f"{base_url}/auth/keys", [APPLE_ISSUER], client_ids)

    def verify_id_token(self, id_token: str, nonce: str | None, now: datetime) -> OAuthIdentity:
        if not nonce:
            raise InvalidOAuthCredentialError("nonce is required for Apple")
        # The app's library sends Apple the SHA-256 digest of the raw nonce.
        return self._verifier.verify(id_token, hashlib.sha256(nonce.encode()).hexdigest(), now)

    def exchange_code(self, authorization_code: str, client_id: str) -> str:
        form = {"grant_type": "authorization_code", "code": authorization_code}
        if client_id == self._credentials.services_id and self._credentials.redirect_uri:
            form["redirect_uri"] = self._credentials.redirect_uri
        refresh_token = self._post_form("/auth/token", client_id, form).refresh_token
        if refresh_token is None:
            raise InvalidOAuthCredentialError("Apple rejected authorization_code")
        return refresh_token

    def revoke_token(self, refresh_token: str, client_id: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        self._post_form("/auth/revoke", client_id, form)

    def _post_form(self, path: str, client_id: str, form: dict[str, str]) -> AppleResponse:
        """Return on success, and on `invalid_grant`: a code or token that is no longer valid."""
        client = {"client_id": client_id, "client_secret": self._sign_client_secret(client_id)}
        try:
            response = httpx2.post(
                self._base_url + path, data=form | client, timeout=APPLE_TIMEOUT_SECONDS
            )
            # A successful revocation has an empty body.
            body = AppleResponse.model_validate_json(response.content or "{}")
        except (httpx2.HTTPError, ValidationError) as error:
            raise GatewayUnavailableError(f"Apple {path} failed: {type(error).__name__}") from error
        if not response.is_success and body.error != "invalid_grant":
            raise GatewayUnavailableError(
                f"Apple {path} returned {response.status_code} with error {body.error!r}"
            )
        return body

    def _sign_client_secret(self, client_id: str) -> str:
        now = datetime.now(UTC)
        return jwt.encode(
            {
                "iss": self._credentials.team_id,
                "sub": client_id,
                "aud": APPLE_ISSUER,
                "iat": now,
                "exp": now + CLIENT_SECRET_LIFETIME,
            },
            jwt.Key.load(self._credentials.private_key.get_secret_value(), "ES256"),
            algorithm="ES256",
            headers={"kid": self._credentials.key_id},
        )
