from datetime import UTC, datetime, timedelta

from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

NOW = datetime(2027, 3, 10, 12, tzinfo=UTC)
SIGNING_KEY = RSAKey.generate_key(parameters={"kid": "current"})


def build_jwks(key):
    return KeySet([key]).as_dict(private=False)


def sign_id_token(key=SIGNING_KEY, algorithm="RS256", **claims):
    defaults = {
        "sub": "subject-1",
        "iat": NOW,
        "exp": NOW + timedelta(days=1),
        "email": "deniz@example.org",
    }
    return jwt.encode({"alg": algorithm, "kid": key.kid}, defaults | claims, key, [algorithm])
