from pathlib import Path

from fastapi import FastAPI, Request, Response
from fastapi.staticfiles import StaticFiles

from damla.core.error_handlers import handle_exception
from damla.core.errors import NotFoundError
from damla.core.pdf.fonts import FONTS_DIRECTORY
from damla.website.negotiation import is_html_preferred
from damla.website.pages import render_not_found_page

STATIC_DIRECTORY = Path(__file__).parent / "static"


def install_website(app: FastAPI) -> None:
    """Serve the website's assets, and answer a browser's 404 with a page instead of JSON."""
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    app.mount("/fonts", StaticFiles(directory=FONTS_DIRECTORY))
    app.add_exception_handler(404, _handle_not_found)
    app.add_exception_handler(NotFoundError, _handle_not_found)


async def _handle_not_found(request: Request, exception: Exception) -> Response:
    if is_html_preferred(request):
        return render_not_found_page(request)
    return await handle_exception(request, exception)
