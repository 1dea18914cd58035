from fastapi.requests import HTTPConnection
from starlette.types import ASGIApp, Receive, Scope, Send

from damla.accounts.cookies import SESSION_COOKIE_NAME
from damla.core.error_handlers import build_error_response
from damla.core.errors import RateLimitedError
from damla.core.settings import Settings


class RequestLimitMiddleware:
    """Limits each IP address and each token, before the request reaches the database.

    The token's limit covers API keys, and keeps one client from exhausting its network's limit.
    Authentication then applies the account's limit.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "lifespan":
            connection = HTTPConnection(scope)
            try:
                connection.app.state.request_limiter.count_request(_get_limits(connection))
            except RateLimitedError as error:
                await build_error_response(error)(scope, receive, send)
                return
        await self._app(scope, receive, send)


def _get_limits(connection: HTTPConnection) -> dict[str, int]:
    settings: Settings = connection.app.state.settings
    ip_address = connection.client.host if connection.client else ""
    limits_by_subject = {f"ip:{ip_address}": settings.ip_requests_per_minute}
    bearer_token = connection.headers.get("Authorization", "").rpartition(" ")[2]
    if token := bearer_token or connection.cookies.get(SESSION_COOKIE_NAME):
        limits_by_subject[f"token:{token}"] = settings.client_requests_per_minute
    return limits_by_subject
