from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from damla.accounts import suspensions, users
from damla.accounts.dependencies import require_admin
from damla.blood.responses import withdraw_open_responses
from damla.blood.service import remove_open_requests
from damla.core.dependencies import NowDep, SessionDep
from damla.core.pagination import Page, PageParamsDep
from damla.core.schemas import SingleLineText
from damla.core.search import MAX_SEARCH_TEXT_LENGTH
from damla.impact.scores import update_score_visibility
from damla.moderation import queries, service
from damla.moderation.models import ContentReportStatus
from damla.moderation.schemas import AdminUserResponse, ContentReportResponse

router = APIRouter(prefix="/admin", tags=["admin"], dependencies=[Depends(require_admin)])


@router.get("/reports", tags=["reports"])
def list_reports(
    session: SessionDep, page: PageParamsDep, status: ContentReportStatus = ContentReportStatus.OPEN
) -> Page[ContentReportResponse]:
    """Newest first."""
    return queries.fetch_reports(session, status, page)


@router.post("/reports/{report_id}/dismiss", status_code=204, tags=["reports"])
def dismiss_report(report_id: UUID, session: SessionDep, now: NowDep) -> None:
    """Keep the item, and resolve all its open reports."""
    service.resolve_report(session, report_id, ContentReportStatus.DISMISSED, now)


@router.post("/reports/{report_id}/remove-content", status_code=204, tags=["reports"])
def remove_reported_content(report_id: UUID, session: SessionDep, now: NowDep) -> None:
    """Cancel and hide the item, notify the people affected, and resolve all its open reports."""
    service.resolve_report(session, report_id, ContentReportStatus.REMOVED, now)


@router.get("/users", tags=["users"])
def list_users(
    session: SessionDep,
    page: PageParamsDep,
    q: Annotated[SingleLineText, Query(max_length=MAX_SEARCH_TEXT_LENGTH)] = "",
    suspended: bool | None = None,
) -> Page[AdminUserResponse]:
    """Newest first. `q` is a user's id, or the beginning of an e-mail address."""
    return queries.fetch_users(session, q, suspended, page)


@router.put("/users/{user_id}/suspension", status_code=204, tags=["users"])
def suspend_user(user_id: UUID, session: SessionDep, now: NowDep) -> None:
    """Sign the user out, refuse their sign-ins, and remove their open blood requests."""
    suspensions.suspend_user(session, users.get_user(session, user_id), now)
    remove_open_requests(session, user_id, now)
    withdraw_open_responses(session, user_id, now)
    update_score_visibility(session, user_id)


@router.delete("/users/{user_id}/suspension", status_code=204, tags=["users"])
def reinstate_user(user_id: UUID, session: SessionDep) -> None:
    users.get_user(session, user_id).suspended_at = None
    update_score_visibility(session, user_id)
