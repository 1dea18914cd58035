"""The status page behind a blood request's share link, and its link preview image."""

from functools import cache
from io import BytesIO
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import HTMLResponse
from PIL import Image, ImageDraw, ImageFont
from sqlalchemy.orm import joinedload

from damla.blood.compatibility import list_donor_types
from damla.blood.formatting import format_blood_type, get_blood_type_label
from damla.blood.models import BloodRequest, BloodRequestStatus
from damla.blood.rules import get_current_status
from damla.blood.schemas import KnownBloodType
from damla.core import colors
from damla.core.dependencies import NowDep, SessionDep
from damla.core.pdf.fonts import BRAND_FAMILY, Font
from damla.website.negotiation import negotiate_language
from damla.website.pages import render_not_found_page, render_page

PREVIEW_SIZE = (1200, 630)
PREVIEW_FONT_PATH = Font(BRAND_FAMILY, is_bold=True).path
PREVIEW_HEADERS = {"Cache-Control": "public, max-age=86400"}

router = APIRouter(include_in_schema=False)


@router.api_route("/share/blood-request/{request_id:uuid}", methods=["GET", "HEAD"])
def show_blood_request_page(
    request: Request, session: SessionDep, now: NowDep, request_id: UUID
) -> HTMLResponse:
    blood_request = session.get(BloodRequest, request_id, options=[joinedload(BloodRequest.city)])
    if blood_request is None or blood_request.removed_at:
        return render_not_found_page(request)
    status = get_current_status(blood_request, now)
    if status is not BloodRequestStatus.OPEN:
        return render_page(request, "blood_request_closed", status=status)

    language = negotiate_language(request)
    donor_types = list_donor_types(blood_request.blood_type)
    return render_page(
        request,
        "blood_request",
        blood_request=blood_request,
        blood_type_label=format_blood_type(blood_request.blood_type, language),
        donor_type_labels=[format_blood_type(donor_type, language) for donor_type in donor_types],
    )


@router.api_route("/previews/blood-request.png", methods=["GET", "HEAD"])
def get_blood_request_preview(
    request: Request, blood_type: Annotated[KnownBloodType, Query(alias="bloodType")]
) -> Response:
    label = get_blood_type_label(blood_type, negotiate_language(request))
    return Response(_render_preview_image(label), media_type="image/png", headers=PREVIEW_HEADERS)


@cache
def _render_preview_image(label: str) -> bytes:
    """Everything sits in the central square, to which messaging apps crop a thumbnail."""
    image = Image.new("RGB", PREVIEW_SIZE, colors.BLOOD)
    canvas = ImageDraw.Draw(image)
    canvas.rounded_rectangle((400, 70, 800, 470), radius=110, fill=colors.WHITE)
    canvas.text((600, 275), label, colors.BLOOD, ImageFont.truetype(PREVIEW_FONT_PATH, 160), "mm")
    canvas.text((600, 548), "Damla", colors.WHITE, ImageFont.truetype(PREVIEW_FONT_PATH, 60), "mm")
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
