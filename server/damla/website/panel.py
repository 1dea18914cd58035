"""Serves the output of `npm run build:panel`."""

from contextlib import suppress
from pathlib import Path

from fastapi import FastAPI, Response
from fastapi.responses import FileResponse
from fastapi.staticfiles import StaticFiles
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import Scope

from damla.core.settings import Settings
from damla.system.security_headers import ONE_YEAR_SECONDS, build_content_security_policy


class HashedAssets(StaticFiles):
    """Each file name contains a hash of its content, so a browser need not revalidate it."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await self._negotiate_encoding(path, scope)
        response.headers["Cache-Control"] = f"public, max-age={ONE_YEAR_SECONDS}, immutable"
        response.headers["Vary"] = "Accept-Encoding"
        return response

    async def _negotiate_encoding(self, path: str, scope: Scope) -> Response:
        """Prefer the asset's Brotli copy, which the assets of an earlier build can lack."""
        if "br" in Headers(scope=scope).get("Accept-Encoding", "").replace(" ", "").split(","):
            with suppress(HTTPException):
                # The media type of the copy is that of `path`.
                response = await super().get_response(f"{path}.br", scope)
                response.headers["Content-Encoding"] = "br"
                return response
        return await super().get_response(path, scope)


def install_panel(app: FastAPI, settings: Settings, build_directory: Path) -> None:
    """Answer every path below /panel, except the assets, with the page that routes it."""
    app.mount("/panel/assets", HashedAssets(directory=build_directory / "assets", check_dir=False))
    policy = build_content_security_policy(
        settings,
        # Vite inlines small images, and a chosen cover is previewed from a blob.
        image_sources="'self' data: blob:",
        # Mantine writes its theme and responsive properties to <style> elements.
        style_sources="'self' 'unsafe-inline'",
    )
    index_headers = {"Content-Security-Policy": policy}

    @app.get("/panel/{_page_path:path}", include_in_schema=False)
    async def get_panel_index() -> FileResponse:
        return FileResponse(build_directory / "index.html", headers=index_headers)
