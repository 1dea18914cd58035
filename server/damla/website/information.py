"""The home page, and the pages that consist of translated text."""

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from damla.accounts.sessions import SESSION_IDLE_TIMEOUT
from damla.accounts.suspensions import SUSPENSION_RETENTION
from damla.blood.jobs import CONTACT_DETAILS_RETENTION
from damla.core.dependencies import SettingsDep
from damla.core.languages import DEFAULT_LANGUAGE
from damla.core.translations import load_catalogue
from damla.website.pages import render_page

# The texts quote the constants that the code enforces.
TEXT_VALUES = {
    "sessionDays": SESSION_IDLE_TIMEOUT.days,
    "contactDays": CONTACT_DETAILS_RETENTION.days,
    "suspensionDays": SUSPENSION_RETENTION.days,
}

router = APIRouter(include_in_schema=False)


@router.api_route("/", methods=["GET", "HEAD"])
def show_home_page(request: Request, settings: SettingsDep) -> HTMLResponse:
    return render_page(request, "home", panel_url=settings.panel_url)


@router.api_route("/privacy", methods=["GET", "HEAD"])
@router.api_route("/terms", methods=["GET", "HEAD"])
@router.api_route("/support", methods=["GET", "HEAD"])
def show_article_page(request: Request, settings: SettingsDep) -> HTMLResponse:
    """The path names the catalogue that holds the page's text."""
    namespace = request.url.path.rpartition("/")[2]
    return render_page(
        request,
        "article",
        catalogue=namespace,
        sections=_list_section_keys(namespace),
        text_values=TEXT_VALUES,
        support_email=settings.get_support_email(),
    )


def _list_section_keys(namespace: str) -> list[list[str]]:
    """Return the keys of each section in the English catalogue: its title, then its paragraphs."""
    sections: dict[str, list[str]] = {}
    for key in load_catalogue(DEFAULT_LANGUAGE):
        if key.startswith(f"{namespace}:sections."):
            sections.setdefault(key.rpartition(".")[0], []).append(key)
    return list(sections.values())
