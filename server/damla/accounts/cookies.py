"""The cookie in which a browser holds its session token."""

from datetime import timedelta
from urllib.parse import urlsplit

from fastapi import Response
from fastapi.requests import HTTPConnection

from damla.accounts.errors import OriginNotAllowedError
from damla.core.settings import Settings

SESSION_COOKIE_NAME = "damla_session"
# The longest that browsers allow. The server expires an unused session sooner.
SESSION_COOKIE_LIFETIME = timedelta(days=400)
SAFE_METHODS = ("GET", "HEAD")


def set_session_cookie(response: Response, token: str, settings: Settings) -> None:
    response.set_cookie(
        SESSION_COOKIE_NAME,
        token,
        max_age=int(SESSION_COOKIE_LIFETIME.total_seconds()),
        secure=settings.panel_url.startswith("https://"),
        httponly=True,
        samesite="strict",
    )


def delete_session_cookie(response: Response) -> None:
    response.delete_cookie(SESSION_COOKIE_NAME)


def read_session_cookie(connection: HTTPConnection) -> str | None:
    """Return the cookie's token. A write or a WebSocket must come from one of our own pages."""
    token = connection.cookies.get(SESSION_COOKIE_NAME)
    if token and connection.scope.get("method") not in SAFE_METHODS:
        _validate_origin(connection.headers.get("origin"), connection.app.state.settings)
    return token


def _validate_origin(origin: str | None, settings: Settings) -> None:
    own_urls = map(urlsplit, (settings.panel_url, settings.public_url))
    allowed_origins = [f"{url.scheme}://{url.netloc}" for url in own_urls]
    if origin not in allowed_origins:
        raise OriginNotAllowedError(f"Origin must be one of {allowed_origins}, got {origin!r}")
