from fastapi import Request
from fastapi.responses import HTMLResponse

from damla.core.languages import Language
from damla.core.settings import Settings
from damla.core.templates import render_template
from damla.website.negotiation import NEGOTIATED_HEADERS, negotiate_language

# As in common/languages.ts.
NATIVE_LANGUAGE_NAMES = {
    Language.TR: "Türkçe",
    Language.EN: "English",
    Language.DE: "Deutsch",
    Language.FR: "Français",
    Language.ES: "Español",
    Language.AR: "العربية",
    Language.FA: "فارسی",
    Language.RU: "Русский",
    Language.HU: "Magyar",
    Language.AZ: "Azərbaycanca",
    Language.HA: "Hausa",
}
PAGE_HEADERS = {
    # A cached page would keep showing a revoked certificate as valid.
    "Cache-Control": "no-store",
    "Vary": NEGOTIATED_HEADERS,
}


def render_page(
    request: Request, name: str, /, status_code: int = 200, **context: object
) -> HTMLResponse:
    """Render templates/website/<name>.html in the language that `request` negotiates."""
    settings: Settings = request.app.state.settings
    store_urls = {"appStore": settings.app_store_url, "googlePlay": settings.google_play_url}
    html = render_template(
        f"website/{name}.html",
        negotiate_language(request),
        public_url=settings.public_url,
        page_url=f"{settings.public_url}{request.url.path}",
        app_link_base=settings.app_link_base,
        app_url=f"{settings.app_link_base}{request.url.path.lstrip('/')}",
        store_urls={store: url for store, url in store_urls.items() if url},
        language_names=NATIVE_LANGUAGE_NAMES,
        **context,
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)


def render_not_found_page(request: Request) -> HTMLResponse:
    return render_page(request, "not_found", status_code=404)
