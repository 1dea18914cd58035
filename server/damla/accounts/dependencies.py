from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from damla.accounts.cookies import read_session_cookie
from damla.accounts.models import User, UserSession
from damla.accounts.sessions import authenticate_session
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.errors import ForbiddenError, UnauthenticatedError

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
