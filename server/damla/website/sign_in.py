from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from damla.website.pages import render_page

router = APIRouter(include_in_schema=False)


@router.api_route("/sign-in", methods=["GET", "HEAD"])
def show_sign_in_page(request: Request) -> HTMLResponse:
    """The landing page of a sign-in link, whose token is in the fragment and is not sent here."""
    return render_page(request, "sign_in")
