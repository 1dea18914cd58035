"""Transaction locks, and side effects that wait for their transaction to commit."""

import asyncio
import logging
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from functools import partial
from typing import TypeVar

from sqlalchemy import bindparam, event, func, select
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


@asynccontextmanager
async def defer_callbacks(session: Session) -> AsyncIterator[None]:
    """Run the session's after-commit callbacks only when the context exits.

    They can wait for Redis, and must then hold nothing that other requests need: neither the event
    loop, nor a pool's semaphore, nor one of AnyIO's threads.
    """
    callbacks = session.info.setdefault("deferred_callbacks", [])
    try:
        yield
    finally:
        if callbacks:
            await asyncio.to_thread(_run_callbacks, callbacks)


def _run_callbacks(callbacks: list[Callable[[], object]]) -> None:
    for callback in callbacks:
        try:
            callback()
        except Exception:
            logger.exception("After-commit callback failed")


@event.listens_for(Session, "after_commit")
def _mark_callbacks_committed(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info["committed_callbacks"] = session.info.pop("pending_callbacks", [])


# Unlike after_commit, this event fires with the connection back in the pool.
@event.listens_for(Session, "after_transaction_end")
def _dispatch_committed_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is not None:
        return
    session.info.pop("pending_callbacks", None)
    session.info.pop("pending_batches", None)
    callbacks = session.info.pop("committed_callbacks", [])
    if "deferred_callbacks" in session.info:
        session.info["deferred_callbacks"].extend(callbacks)
    else:
        _run_callbacks(callbacks)
