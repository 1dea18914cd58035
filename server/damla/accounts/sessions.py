"""Session tokens: random, stored hashed, and expired by disuse."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session, contains_eager

from damla.accounts.errors import AccountSuspendedError
from damla.accounts.models import User, UserSession
from damla.core.errors import UnauthenticatedError
from damla.core.jobs import get_session_gateways
from damla.core.tokens import generate_token, hash_token
from damla.core.transactions import acquire_transaction_lock, run_after_commit

SESSION_IDLE_TIMEOUT = timedelta(days=90)
# `last_used_at` is written at most this often, so that most requests authenticate with one read.
SESSION_RENEWAL_INTERVAL = timedelta(hours=1)

_SELECT_ACTIVE_SESSION = (
    select(UserSession)
    .join(User)
    .where(
        UserSession.token_hash == bindparam("token_hash"),
        UserSession.last_used_at > bindparam("idle_cutoff"),
        User.suspended_at.is_(None),
    )
    .options(contains_eager(UserSession.user))
)


def start_session(session: Session, user: User, now: datetime) -> str:
    """Sign `user` in and return the session token."""
    if user.suspended_at is not None:
        raise AccountSuspendedError(f"User {user.id} is suspended")
    token = generate_token()
    session.add(UserSession(user=user, token_hash=hash_token(token), last_used_at=now))
    return token


def authenticate_session(session: Session, token: str, now: datetime) -> UserSession:
    """Return the sign-in that `token` belongs to, with its `user` loaded."""
    parameters = {"token_hash": hash_token(token), "idle_cutoff": now - SESSION_IDLE_TIMEOUT}
    user_session = session.scalar(_SELECT_ACTIVE_SESSION, parameters)
    if user_session is None:
        raise UnauthenticatedError("The session token is unknown, expired or revoked")
    if now - user_session.last_used_at >= SESSION_RENEWAL_INTERVAL:
        # A statement, unlike a flush, tolerates a concurrent sign-out deleting the row.
        session.execute(
            update(UserSession).where(UserSession.id == user_session.id).values(last_used_at=now)
        )
    return user_session


def move_push_token(session: Session, user_session: UserSession, push_token: str) -> None:
    """Attach `push_token` to `user_session`, and detach it from the device's earlier sign-in."""
    acquire_transaction_lock(session, f"push-token:{push_token}")
    statement = update(UserSession)
    session.execute(statement.where(UserSession.push_token == push_token).values(push_token=None))
    session.execute(
        statement.where(UserSession.id == user_session.id).values(push_token=push_token)
    )


def revoke_session(session: Session, user_session: UserSession) -> None:
    session.execute(delete(UserSession).where(UserSession.id == user_session.id))
    _close_revoked_sockets(session, user_session.user_id)


def revoke_all_sessions(session: Session, user_id: UUID) -> None:
    session.execute(delete(UserSession).where(UserSession.user_id == user_id))
    _close_revoked_sockets(session, user_id)


def _close_revoked_sockets(session: Session, user_id: UUID) -> None:
    push = get_session_gateways(session).push
    run_after_commit(session, lambda: push.reauthenticate(user_id))
