from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from damla.communities.errors import JoinCodeInvalidError
from damla.communities.join_codes import WRONG_CODES_PER_IP, resolve_join_code
from damla.communities.queries import fetch_community
from damla.core.dependencies import NowDep, SessionDep, SettingsDep
from damla.core.errors import RateLimitedError
from damla.impact.community_scores import fetch_community_totals
from damla.website.pages import render_page

router = APIRouter(include_in_schema=False)


@router.api_route("/share/invite/{code}", methods=["GET", "HEAD"])
def show_invite_page(
    request: Request, session: SessionDep, settings: SettingsDep, now: NowDep, code: str
) -> HTMLResponse:
    ip_address = request.client.host if request.client else ""
    try:
        community = resolve_join_code(session, settings, code, WRONG_CODES_PER_IP, ip_address, now)
    except (JoinCodeInvalidError, RateLimitedError) as error:
        return render_page(request, "invite_refused", error.status_code, error_code=error.code)
    return render_page(
        request,
        "invite",
        community=fetch_community(session, settings, community.id),
        totals=fetch_community_totals(session, community.id, now.date()),
    )
