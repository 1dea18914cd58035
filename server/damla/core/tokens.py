"""Random secrets, and the hashes that are stored in their place."""

import hashlib
import hmac
import secrets

from pydantic import SecretStr

TOKEN_BYTE_COUNT = 32


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)


def hash_token(token: str) -> str:
    """Return the SHA-256 hex digest, which suffices for a value too long to guess."""
    return hashlib.sha256(token.encode()).hexdigest()


def hash_with_key(value: str, secret_key: SecretStr) -> str:
    """Hash a guessable `value` so that a copy of the database is not enough to recover it."""
    return hmac.new(secret_key.get_secret_value().encode(), value.encode(), "sha256").hexdigest()
