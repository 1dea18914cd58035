from starlette.types import ASGIApp, Message, Receive, Scope, Send

from damla.core.settings import Settings

ONE_YEAR_SECONDS = 365 * 24 * 60 * 60


def build_content_security_policy(
    settings: Settings, image_sources: str = "'self'", style_sources: str = "'self'"
) -> str:
    directives = [
        "default-src 'self'",
        # The URL of an uploaded image is absolute, also on a page reached by another host name.
        f"img-src {image_sources} {settings.public_url}/",
        f"style-src {style_sources}",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    ]
    return "; ".join(directives)


class SecurityHeadersMiddleware:
    """Adds each header that the response does not set itself."""

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        headers = {
            "content-security-policy": build_content_security_policy(settings),
            "cross-origin-opener-policy": "same-origin",
            # The URL of a page can hold a verification code.
            "referrer-policy": "same-origin",
            "x-content-type-options": "nosniff",
        }
        if settings.public_url.startswith("https://"):
            headers["strict-transport-security"] = f"max-age={ONE_YEAR_SECONDS}"
        self._app = app
        self._headers = [(name.encode(), value.encode()) for name, value in headers.items()]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = self._add_missing_headers(message["headers"])
            await send(message)

        await self._app(scope, receive, send_with_headers if scope["type"] == "http" else send)

    def _add_missing_headers(self, headers: list[tuple[bytes, bytes]]) -> list[tuple[bytes, bytes]]:
        names = {name for name, _ in headers}
        # Only static files have an ETag. Any other response can hold personal data.
        cache_control = (b"cache-control", b"no-cache" if b"etag" in names else b"no-store")
        defaults = (*self._headers, cache_control)
        return [*headers, *(header for header in defaults if header[0] not in names)]
