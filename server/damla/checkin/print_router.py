from functools import partial
from uuid import UUID

from fastapi import APIRouter, Depends

from damla.accounts.dependencies import CurrentUserDep, enforce_rendering_limit
from damla.checkin.name_badge_pdf import render_name_badges
from damla.checkin.poster_pdf import render_poster
from damla.checkin.printing import NameBadgeSelection, fetch_name_badges, fetch_poster_token
from damla.checkin.tokens import encode_token
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.downloads import PdfResponse, build_pdf_response
from damla.core.languages import Language
from damla.core.subprocess_rendering import SubprocessPdfResponse
from damla.events.dependencies import ManagedEventDep

router = APIRouter(
    prefix="/manage/events/{event_id}",
    tags=["manage"],
    default_response_class=PdfResponse,
    dependencies=[Depends(enforce_rendering_limit)],
)


@router.post("/name-badges")
def download_name_badges(
    event: ManagedEventDep,
    body: NameBadgeSelection,
    user: CurrentUserDep,
    session: SessionDep,
    language: Language | None = None,
) -> PdfResponse:
    """`language` defaults to the caller's. 409 `not_registered` if no id holds a ticket."""
    badges = fetch_name_badges(session, event, body.registration_ids)
    render = partial(render_name_badges, badges, language or user.locale)
    return SubprocessPdfResponse(render, "name-badges.pdf")


@router.get("/checkin-tokens/{token_id}/poster")
def download_checkin_poster(
    event: ManagedEventDep,
    token_id: UUID,
    user: CurrentUserDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
    language: Language | None = None,
) -> PdfResponse:
    """`language` defaults to the caller's. 404 once the token is revoked or expired."""
    payload = encode_token(fetch_poster_token(session, event.id, token_id, now), settings)
    content = render_poster(event, payload, language or user.locale)
    return build_pdf_response(content, "checkin-poster.pdf")
