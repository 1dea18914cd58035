"""Transaction locks, and side effects that wait for their transaction to commit."""

import logging
from collections.abc import Callable
from functools import partial
from typing import TypeVar

from sqlalchemy import bindparam, event, func, select
from sqlalchemy.ext.asyncio import async_session
from sqlalchemy.orm import Session, SessionTransaction

logger = logging.getLogger(__name__)

T = TypeVar("T")

ACQUIRE_LOCK = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("key"), 0)))


def acquire_transaction_lock(session: Session, key: str) -> None:
    """Serialise the transactions that pass the same `key`, where there is no row to lock."""
    session.execute(ACQUIRE_LOCK, {"key": key})


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` once the outermost transaction has committed, and never if it rolls back.

    An exception from `callback` is logged and not raised, since the data is already saved.
    """
    if not session.in_transaction():
        session.begin()
    session.info.setdefault("pending_callbacks", []).append(callback)


def run_batch_after_commit(
    session: Session, callback: Callable[[Session, list[T]], object], item: T
) -> None:
    """Like `run_after_commit`, but `callback` is called once, with each `item` passed with it."""
    batches = session.info.setdefault("pending_batches", {})
    if callback not in batches:
        batches[callback] = []
        run_after_commit(session, partial(callback, session, batches[callback]))
    batches[callback].append(item)


def has_committed_callbacks(session: Session) -> bool:
    return bool(session.info.get("committed_callbacks"))


def run_committed_callbacks(session: Session) -> None:
    for callback in session.info.pop("committed_callbacks", []):
        try:
            callback()
        except Exception:
            logger.exception("After-commit callback failed")


@event.listens_for(Session, "after_commit")
def _mark_callbacks_committed(session: Session) -> None:
    if not session.in_nested_transaction():
        callbacks = session.info.pop("pending_callbacks", [])
        session.info.setdefault("committed_callbacks", []).extend(callbacks)


# Unlike after_commit, this event fires with the connection back in the pool.
@event.listens_for(Session, "after_transaction_end")
def _finish_transaction(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is not None:
        return
    session.info.pop("pending_callbacks", None)
    session.info.pop("pending_batches", None)
    # The callbacks block, so `run_in_transaction` moves those of its AsyncSession to a thread.
    if async_session(session) is None:
        run_committed_callbacks(session)
