"""Sign-in with Apple and Google."""

from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.accounts.errors import OAuthProviderUnavailableError, OAuthTokenInvalidError
from damla.accounts.models import OAuthAccount, OAuthNonce, OAuthProvider, UsedIdToken, User
from damla.accounts.schemas import MAX_DISPLAY_NAME_LENGTH, OAuthSignInRequest
from damla.accounts.suspensions import format_provider_identity, validate_no_retained_suspension
from damla.accounts.users import get_or_create_user, normalize_email
from damla.core.errors import require_field
from damla.core.languages import DEFAULT_LANGUAGE
from damla.core.tokens import generate_token, hash_token
from damla.core.transactions import acquire_transaction_lock
from damla.gateways import Gateways
from damla.gateways.oauth import (
    AppleGateway,
    InvalidOAuthCredentialError,
    OAuthGateway,
    OAuthIdentity,
)

NONCE_LIFETIME = timedelta(minutes=10)
# Far longer than the age up to which the gateways accept an ID token.
USED_ID_TOKEN_RETENTION = timedelta(days=1)


def issue_nonce(session: Session, now: datetime) -> str:
    nonce = generate_token()
    session.add(OAuthNonce(nonce_hash=hash_token(nonce), expires_at=now + NONCE_LIFETIME))
    return nonce


def authenticate_with_provider(
    session: Session,
    gateways: Gateways,
    body: OAuthSignInRequest,
    secret_key: SecretStr,
    now: datetime,
) -> User:
    try:
        if body.provider is OAuthProvider.APPLE and gateways.apple:
            return _authenticate_with_apple(session, gateways.apple, body, secret_key, now)
        if body.provider is OAuthProvider.GOOGLE and gateways.google:
            return _authenticate_with_google(session, gateways.google, body, secret_key, now)
    except InvalidOAuthCredentialError as error:
        raise OAuthTokenInvalidError(str(error)) from error
    raise OAuthProviderUnavailableError(f"Sign-in with provider={body.provider} is not configured")


def _authenticate_with_apple(
    session: Session,
    apple: AppleGateway,
    body: OAuthSignInRequest,
    secret_key: SecretStr,
    now: datetime,
) -> User:
    nonce = require_field(body.nonce, "nonce")
    authorization_code = require_field(body.authorization_code, "authorizationCode")
    identity = apple.verify_id_token(body.id_token, nonce, now)
    _consume_nonce(session, nonce, now)
    refresh_token = apple.exchange_code(authorization_code, identity.client_id)

    account = _get_or_create_account(session, identity, body, secret_key, now)
    account.client_id = identity.client_id
    account.refresh_token = refresh_token
    return account.user


def _authenticate_with_google(
    session: Session,
    google: OAuthGateway,
    body: OAuthSignInRequest,
    secret_key: SecretStr,
    now: datetime,
) -> User:
    """The app's Google library cannot send a nonce, so each ID token is accepted only once."""
    identity = google.verify_id_token(body.id_token, None, now)
    inserted_digest = session.scalar(
        insert(UsedIdToken)
        .values(token_digest=identity.token_digest, used_at=now)
        .on_conflict_do_nothing()
        .returning(UsedIdToken.token_digest)
    )
    if inserted_digest is None:
        raise OAuthTokenInvalidError("idToken was already used")
    return _get_or_create_account(session, identity, body, secret_key, now).user


def _consume_nonce(session: Session, nonce: str, now: datetime) -> None:
    deleted_hash = session.scalar(
        delete(OAuthNonce)
        .where(OAuthNonce.nonce_hash == hash_token(nonce), OAuthNonce.expires_at > now)
        .returning(OAuthNonce.nonce_hash)
    )
    if deleted_hash is None:
        raise OAuthTokenInvalidError("nonce is not from POST /auth/nonce, or is expired or used")


def _get_or_create_account(
    session: Session,
    identity: OAuthIdentity,
    body: OAuthSignInRequest,
    secret_key: SecretStr,
    now: datetime,
) -> OAuthAccount:
    # Two first sign-ins of one identity would otherwise both insert it.
    acquire_transaction_lock(session, f"oauth:{body.provider}:{identity.subject}")
    account = session.get(OAuthAccount, (body.provider, identity.subject))
    if account:
        return account

    email = _get_verified_email(identity)
    provider_identity = format_provider_identity(body.provider, identity.subject)
    validate_no_retained_suspension(session, [provider_identity, email], secret_key, now)
    user = get_or_create_user(session, email, now, body.locale or DEFAULT_LANGUAGE)
    if not user.display_name:
        provider_name = " ".join((identity.name or "").split())
        user.display_name = body.display_name or provider_name[:MAX_DISPLAY_NAME_LENGTH]
    account = OAuthAccount(provider=body.provider, subject=identity.subject, user=user)
    session.add(account)
    return account


def _get_verified_email(identity: OAuthIdentity) -> str | None:
    """Drop an unverified address, whose claimant would otherwise share its owner's account."""
    if not (identity.email and identity.is_email_verified):
        return None
    try:
        return normalize_email(identity.email)
    except ValueError:
        return None
