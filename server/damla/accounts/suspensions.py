"""Suspensions, which outlast the deletion of their account.

An identity is a normalised e-mail address, or a result of `format_provider_identity`.
"""

from collections.abc import Iterable
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.orm import Session

from damla.accounts.errors import AccountSuspendedError
from damla.accounts.models import OAuthAccount, OAuthProvider, RetainedSuspension, User
from damla.accounts.sessions import revoke_all_sessions
from damla.core.errors import ForbiddenError
from damla.core.tokens import hash_with_key

SUSPENSION_RETENTION = timedelta(days=365)


def format_provider_identity(provider: OAuthProvider, subject: str) -> str:
    return f"{provider}:{subject}"


def suspend_user(session: Session, user: User, now: datetime) -> None:
    if user.is_admin:
        raise ForbiddenError(f"User {user.id} is an administrator and cannot be suspended")
    revoke_all_sessions(session, user.id)
    user.suspended_at = user.suspended_at or now


def retain_suspension(session: Session, user: User, secret_key: SecretStr, now: datetime) -> None:
    """Call before deleting a suspended `user`, who could otherwise register again at once."""
    accounts = session.scalars(select(OAuthAccount).filter_by(user_id=user.id))
    identities = [format_provider_identity(row.provider, row.subject) for row in accounts]
    session.add(
        RetainedSuspension(
            identity_hashes=_hash_identities([user.email, *identities], secret_key),
            expires_at=now + SUSPENSION_RETENTION,
        )
    )


def validate_no_retained_suspension(
    session: Session, identities: Iterable[str | None], secret_key: SecretStr, now: datetime
) -> None:
    is_suspended = exists().where(
        _match_identities(identities, secret_key), RetainedSuspension.expires_at > now
    )
    if session.scalar(select(is_suspended)):
        raise AccountSuspendedError("The account was suspended, and then deleted")


def delete_retained_suspension(session: Session, email: str, secret_key: SecretStr) -> bool:
    """Let every identity of the account that had `email` register. Return whether one existed."""
    statement = delete(RetainedSuspension).where(_match_identities([email], secret_key))
    return session.scalar(statement.returning(RetainedSuspension.id)) is not None


def _match_identities(
    identities: Iterable[str | None], secret_key: SecretStr
) -> ColumnElement[bool]:
    return RetainedSuspension.identity_hashes.bool_op("&&")(
        _hash_identities(identities, secret_key)
    )


def _hash_identities(identities: Iterable[str | None], secret_key: SecretStr) -> list[str]:
    """None stands for the address of an account that has none, and matches nothing."""
    return [
        hash_with_key(f"suspended:{identity}", secret_key) for identity in identities if identity
    ]
