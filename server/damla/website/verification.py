from io import BytesIO
from typing import Annotated

from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import Field

from damla.certificates.codes import VERIFY_CODE_LENGTH, build_verify_url, format_verify_code
from damla.certificates.queries import find_verification
from damla.certificates.schemas import RevokedVerification, ValidVerification
from damla.core.codes import normalize_code
from damla.core.dependencies import SessionDep, SettingsDep
from damla.core.errors import NotFoundError
from damla.core.qr_codes import build_qr_image
from damla.website.negotiation import is_html_preferred, negotiate_language
from damla.website.pages import PAGE_HEADERS, render_page

Verification = Annotated[ValidVerification | RevokedVerification, Field(discriminator="status")]

router = APIRouter(tags=["certificates"])


@router.get("/verify/{code}", response_model=Verification)
@router.head("/verify/{code}", response_model=Verification, include_in_schema=False)
def verify_certificate(
    request: Request, response: Response, session: SessionDep, code: str
) -> Verification | HTMLResponse:
    """Public. Ignores case, spaces, hyphens and O/0 in `code`. HTML when `Accept` prefers it."""
    verification = find_verification(session, code)
    if is_html_preferred(request):
        return _render_verification(request, code, verification)
    if verification is None:
        raise NotFoundError(f"No certificate has code={code!r}")
    response.headers.update(PAGE_HEADERS)
    return verification


@router.api_route("/verify", methods=["GET", "HEAD"], include_in_schema=False)
def show_lookup_page(request: Request, code: str = "") -> Response:
    verify_code = normalize_code(code)
    if len(verify_code) == VERIFY_CODE_LENGTH:
        return RedirectResponse(f"/verify/{verify_code}?lang={negotiate_language(request)}", 303)
    return render_page(request, "certificate_lookup", unknown_code=code)


@router.get("/verify/{code}/qr.png", include_in_schema=False)
def get_verification_qr_code(session: SessionDep, settings: SettingsDep, code: str) -> Response:
    verification = find_verification(session, code)
    if not isinstance(verification, ValidVerification):
        raise NotFoundError(f"No valid certificate has code={code!r}")
    verify_url = build_verify_url(settings, verification.verify_code)
    output = BytesIO()
    build_qr_image(verify_url, pixels_per_module=10, quiet_zone_modules=2).save(output, "PNG")
    return Response(output.getvalue(), media_type="image/png")


def _render_verification(
    request: Request, code: str, verification: Verification | None
) -> HTMLResponse:
    if verification is None:
        return render_page(request, "certificate_lookup", status_code=404, unknown_code=code)
    return render_page(
        request,
        f"certificate_{verification.status}",
        certificate=verification,
        formatted_code=format_verify_code(normalize_code(code)),
    )
