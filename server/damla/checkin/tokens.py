"""The signed payload that attendees scan: a JWT with the claims eventId, nonce and exp."""

import secrets
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from damla.checkin.errors import CheckinTokenExpiredError, CheckinTokenInvalidError
from damla.core.errors import FieldReason, InvalidFieldError
from damla.core.settings import Settings
from damla.core.tokens import hash_with_key
from damla.events.errors import EventEndedError
from damla.events.models import Event
from damla.events.rules import validate_not_cancelled

ALGORITHM = "HS256"
# The signature prevents guessing, so a nonce only has to be unique within its event. Six bytes
# keep the payload at 180 characters, the capacity of a version 9 QR code.
NONCE_BYTE_COUNT = 6
# Ten minutes of a display that shows one token a second.
TOKEN_BATCH_SIZE = 600


@dataclass(frozen=True)
class CheckinToken:
    event_id: UUID
    nonce: str
    expires_at: datetime


def create_token(event: Event, now: datetime, expires_at: datetime | None = None) -> CheckinToken:
    """`expires_at` defaults to the event's end, so that a queued scan stays valid until then."""
    validate_not_cancelled(event)
    if expires_at is None and event.end_at <= now:
        raise EventEndedError(f"Event {event.id} ended at {event.end_at}")
    if expires_at is not None and expires_at <= now:
        raise InvalidFieldError(
            "expiresAt", FieldReason.MUST_BE_FUTURE, f"expiresAt {expires_at} is not in the future"
        )
    nonce = secrets.token_urlsafe(NONCE_BYTE_COUNT)
    return CheckinToken(event.id, nonce, (expires_at or event.end_at).replace(microsecond=0))


def encode_token(token: CheckinToken, settings: Settings) -> str:
    claims = {"eventId": str(token.event_id), "nonce": token.nonce, "exp": token.expires_at}
    return jwt.encode(
        claims, _derive_signing_key(settings.secret_key), ALGORITHM, headers={"typ": None}
    )


def decode_token(payload: str, settings: Settings, now: datetime) -> CheckinToken:
    """Check the signature, then `exp`."""
    try:
        claims = jwt.decode(
            payload,
            _derive_signing_key(settings.secret_key),
            [ALGORITHM],
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise CheckinTokenInvalidError("payload is not a token signed by this server") from error
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    if expires_at < now:
        raise CheckinTokenExpiredError(f"payload expired at {expires_at}")
    return CheckinToken(UUID(claims["eventId"]), claims["nonce"], expires_at)


@cache
def _derive_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(hash_with_key("checkin-token", secret_key), ALGORITHM)
