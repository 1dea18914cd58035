"""Serves the output of `npm run build:panel`."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.responses import FileResponse
from fastapi.staticfiles import StaticFiles

# index.html names the current build's assets, so a browser must revalidate it.
INDEX_HEADERS = {"Cache-Control": "no-cache", "Content-Security-Policy": "frame-ancestors 'none'"}


def install_panel(app: FastAPI, build_directory: Path) -> None:
    """Answer every path below /panel, except the assets, with the page that routes it."""
    app.mount("/panel/assets", StaticFiles(directory=build_directory / "assets", check_dir=False))

    @app.get("/panel/{_page_path:path}", include_in_schema=False)
    async def get_panel_index() -> FileResponse:
        return FileResponse(build_directory / "index.html", headers=INDEX_HEADERS)
