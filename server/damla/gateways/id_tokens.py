import hashlib
from collections.abc import Sequence
from datetime import datetime

from authlib.oidc.core import IDToken
from joserfc import jwt
from joserfc.errors import JoseError
from pydantic import AwareDatetime, BaseModel

from damla.gateways.jwks import JwksCache
from damla.gateways.oauth import MAX_ID_TOKEN_AGE, InvalidOAuthCredentialError, OAuthIdentity

CLOCK_SKEW_SECONDS = 60


class IdentityClaims(BaseModel):
    sub: str
    aud: str
    iat: AwareDatetime
    email: str | None = None
    # Apple sends a boolean or the string "true" or "false"; Pydantic parses both forms.
    email_verified: bool = False
    name: str | None = None


class IdTokenVerifier:
    """Verifies the OpenID Connect ID tokens of one provider."""

    def __init__(self, jwks_url: str, issuers: Sequence[str], client_ids: Sequence[str]) -> None:
        self._jwks = JwksCache(jwks_url)
        self._issuers = issuers
        self._client_ids = client_ids

    def verify(self, id_token: str, expected_nonce: str | None, now: datetime) -> OAuthIdentity:
        try:
            claims = self._decode_claims(id_token, expected_nonce, now)
        except JoseError as error:
            raise InvalidOAuthCredentialError(f"id_token is invalid: {error.error}") from error
        except ValueError as error:
            raise InvalidOAuthCredentialError("id_token is malformed") from error
        if now - claims.iat > MAX_ID_TOKEN_AGE:
            raise InvalidOAuthCredentialError(f"id_token is older than {MAX_ID_TOKEN_AGE}")
        # The signature is left out: several Base64 strings can decode to the same signature.
        signed_content = id_token.rpartition(".")[0]
        return OAuthIdentity(
            subject=claims.sub,
            email=claims.email,
            is_email_verified=claims.email_verified,
            name=claims.name,
            client_id=claims.aud,
            token_digest=hashlib.sha256(signed_content.encode()).hexdigest(),
        )

    def _decode_claims(
        self, id_token: str, expected_nonce: str | None, now: datetime
    ) -> IdentityClaims:
        token = jwt.decode(
            id_token,
            lambda signature: self._jwks.get_key(signature.headers().get("kid"), now),
            algorithms=["RS256"],
        )
        # No client_id parameter: it would require azp == aud, which is false for Google on phones.
        IDToken(
            token.claims,
            token.header,
            options={
                "iss": {"essential": True, "values": [*self._issuers]},
                "aud": {"essential": True, "values": [*self._client_ids]},
            },
            params={"nonce": expected_nonce},
        ).validate(int(now.timestamp()), CLOCK_SKEW_SECONDS)
        return IdentityClaims.model_validate(token.claims)
