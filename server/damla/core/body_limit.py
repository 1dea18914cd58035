from fastapi.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from damla.core.error_handlers import build_error_response
from damla.core.errors import PayloadTooLargeError

# An upload route raises this with its own `max_body_size`.
MAX_BODY_BYTES = 1024 * 1024


class BodyLimitMiddleware:
    """Starlette's limit, with our error body: its plain-text 413 bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_over_limit = False

        async def send_unless_over_limit(message: Message) -> None:
            nonlocal is_over_limit
            is_over_limit = is_over_limit or _is_plain_text_413(message)
            if not is_over_limit:
                await send(message)

        await self._app(scope, receive, send_unless_over_limit)
        if is_over_limit:
            error = PayloadTooLargeError("The request body exceeds the size limit of this route")
            await build_error_response(error)(scope, receive, send)


def _is_plain_text_413(message: Message) -> bool:
    if message.get("status") != PayloadTooLargeError.status_code:
        return False
    return Headers(raw=message["headers"]).get("content-type", "").startswith("text/plain")
