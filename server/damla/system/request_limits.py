"""Caps the requests of one client, before they reach the database.

Each process counts in its own memory, which costs no I/O and is unaffected by an outage. A limit
that must be exact across processes uses core/rate_limits.py.
"""

import math
import time
from collections import Counter
from collections.abc import Callable, Hashable

from fastapi.requests import HTTPConnection
from starlette.types import ASGIApp, Receive, Scope, Send

from damla.accounts.cookies import SESSION_COOKIE_NAME
from damla.core.error_handlers import build_error_response
from damla.core.errors import RateLimitedError
from damla.core.settings import Settings

WINDOW_SECONDS = 60


class RequestLimitMiddleware:
    def __init__(
        self, app: ASGIApp, settings: Settings, get_time: Callable[[], float] = time.monotonic
    ) -> None:
        self._app = app
        self._settings = settings
        self._get_time = get_time
        self._window_end = get_time() + WINDOW_SECONDS
        self._request_counts: Counter[Hashable] = Counter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "lifespan":
            now = self._get_time()
            try:
                self._count_request(HTTPConnection(scope), now)
            except RateLimitedError as error:
                response = build_error_response(error)
                response.headers["Retry-After"] = str(math.ceil(self._window_end - now))
                await response(scope, receive, send)
                return
        await self._app(scope, receive, send)

    def _count_request(self, connection: HTTPConnection, now: float) -> None:
        """A refused request is not counted, so one client cannot exhaust its network's limit."""
        if now >= self._window_end:
            self._window_end = now + WINDOW_SECONDS
            self._request_counts.clear()

        limits_by_key = self._get_limits(connection)
        for key, limit in limits_by_key.items():
            if self._request_counts[key] >= limit:
                raise RateLimitedError(f"The limit is {limit} requests in {WINDOW_SECONDS} seconds")
        for key in limits_by_key:
            self._request_counts[key] += 1

    def _get_limits(self, connection: HTTPConnection) -> dict[Hashable, int]:
        ip_address = connection.client.host if connection.client else None
        limits_by_key: dict[Hashable, int] = {ip_address: self._settings.ip_requests_per_minute}
        bearer_token = connection.headers.get("Authorization", "").rpartition(" ")[2]
        if token := bearer_token or connection.cookies.get(SESSION_COOKIE_NAME):
            # The token is not yet validated and can be long, so only its hash is kept.
            limits_by_key[hash(token)] = self._settings.client_requests_per_minute
        return limits_by_key
