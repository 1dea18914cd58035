import logging
import time
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from damla.gateways.request_ids import current_request_id

logger = logging.getLogger("damla.requests")


class RequestLogMiddleware:
    """Gives each request an id, and logs its route template: a URL holds codes and coordinates."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = uuid4().hex
        # Not reset, because uvicorn logs an unhandled exception later in the request's own task.
        current_request_id.set(request_id)
        status_code = None
        start_time = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", request_id)
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                "route": scope["route"].path if "route" in scope else None,
                "status": status_code,
                "duration_ms": round((time.perf_counter() - start_time) * 1000),
            }
            logger.info("Request finished", extra={"fields": fields})
