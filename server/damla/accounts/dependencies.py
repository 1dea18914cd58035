from collections.abc import AsyncIterator, Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from fastapi.exceptions import RequestValidationError
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from damla.accounts.cookies import read_session_cookie
from damla.accounts.models import User, UserSession
from damla.accounts.sessions import authenticate_session
from damla.core.dependencies import NowDep, SessionDep, SettingsDep, run_in_transaction
from damla.core.errors import ForbiddenError, UnauthenticatedError

T = TypeVar("T")

BearerCredentialsDep = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def provide_user_session(
    request: Request, credentials: BearerCredentialsDep, session: SessionDep, now: NowDep
) -> UserSession:
    token = credentials.credentials if credentials else read_session_cookie(request)
    if not token:
        raise UnauthenticatedError("The request has no bearer token and no session cookie")
    user_session = authenticate_session(session, token, now)
    request.state.user_id = user_session.user_id
    limit = request.app.state.settings.client_requests_per_minute
    request.app.state.request_limiter.count_request({f"account:{user_session.user_id}": limit})
    return user_session


UserSessionDep = Annotated[UserSession, Depends(provide_user_session)]


async def provide_current_user(user_session: UserSessionDep) -> User:
    return user_session.user


CurrentUserDep = Annotated[User, Depends(provide_current_user)]


@dataclass(frozen=True)
class UserTransaction:
    """Replaces `CurrentUserDep` and `SessionDep` in a frequent, short route, which is then `async`.

    Worker threads compete for the interpreter lock at every SQL statement, which can double a
    request's CPU time under load. `run` needs no thread; `run_in_transaction` states its limits.
    """

    request: Request
    credentials: HTTPAuthorizationCredentials | None
    now: datetime

    async def run(self, function: Callable[[Session, User], T]) -> T:
        """Authenticate the request, call `function` with its user, and commit."""

        def call_as_user(session: Session) -> T:
            user_session = provide_user_session(self.request, self.credentials, session, self.now)
            return function(session, user_session.user)

        return await run_in_transaction(self.request, call_as_user)


async def provide_user_transaction(
    request: Request, credentials: BearerCredentialsDep, now: NowDep
) -> AsyncIterator[UserTransaction]:
    transaction = UserTransaction(request, credentials, now)
    try:
        yield transaction
    except RequestValidationError:
        # The route never ran. Authenticate here, so that 401 precedes 422 as on other routes.
        await transaction.run(lambda _session, _user: None)
        raise


UserTransactionDep = Annotated[UserTransaction, Depends(provide_user_transaction)]


async def require_admin(user: CurrentUserDep) -> User:
    if not user.is_admin:
        raise ForbiddenError(f"User {user.id} is not an administrator")
    return user


async def enforce_rendering_limit(
    request: Request, user: CurrentUserDep, settings: SettingsDep
) -> None:
    """All routes that render a document or an export share this limit of the account."""
    limit = settings.renderings_per_minute
    request.app.state.request_limiter.count_request({f"renderings:{user.id}": limit})
