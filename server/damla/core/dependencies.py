"""Dependencies of every router. Those that do no I/O are async, which saves a thread switch."""

from collections.abc import AsyncIterator, Callable
from datetime import datetime
from typing import Annotated, TypeVar

from anyio import CancelScope
from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from damla.core.settings import Settings
from damla.core.transactions import defer_callbacks
from damla.gateways import Gateways

T = TypeVar("T")


async def provide_current_time(connection: HTTPConnection) -> datetime:
    now: datetime = connection.app.state.get_now()
    return now


async def provide_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def provide_gateways(connection: HTTPConnection) -> Gateways:
    gateways: Gateways = connection.app.state.gateways
    return gateways


async def provide_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    """Yield a session whose transaction commits on success and rolls back on an exception.

    Requests queue on the semaphore, which has the size of the pool. Without it, every thread can
    end up waiting for a connection whose holder is waiting for a thread.
    """
    session: Session = connection.app.state.session_factory()
    async with defer_callbacks(session), connection.app.state.session_semaphore:
        try:
            yield session
            await run_in_threadpool(session.commit)
        except BaseException:
            with CancelScope(shield=True):
                await run_in_threadpool(session.rollback)
            raise
        finally:
            session.close()


async def run_in_transaction(connection: HTTPConnection, function: Callable[[Session], T]) -> T:
    """Call `function` with a new session on the event loop, and commit.

    SQLAlchemy suspends `function` during each statement, so that other requests run meanwhile.
    Anything else in it stops the whole process: it must not compute for long, or call a gateway
    except after the commit.
    """
    session: AsyncSession = connection.app.state.async_session_factory()
    semaphore = connection.app.state.async_session_semaphore
    async with defer_callbacks(session.sync_session), semaphore, session:
        result = await session.run_sync(function)
        await session.commit()
        return result


# The "function" scope commits before the response is sent, so a failed commit answers 500.
SessionDep = Annotated[Session, Depends(provide_session, scope="function")]
NowDep = Annotated[datetime, Depends(provide_current_time)]
SettingsDep = Annotated[Settings, Depends(provide_settings)]
GatewaysDep = Annotated[Gateways, Depends(provide_gateways)]
