from fastapi import APIRouter

from damla.accounts.dependencies import CurrentUserDep
from damla.core.dependencies import NowDep, SessionDep
from damla.core.pagination import Page, PageParamsDep
from damla.inbox import service
from damla.inbox.schemas import InboxItem, MarkReadRequest, UnreadCountResponse

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
def list_notifications(
    session: SessionDep, user: CurrentUserDep, page: PageParamsDep, now: NowDep
) -> Page[InboxItem]:
    """The caller's notifications and open blood alerts, newest first."""
    return service.fetch_inbox_page(session, user, page, now)


@router.get("/unread")
def list_unread_notifications(
    session: SessionDep, user: CurrentUserDep, page: PageParamsDep, now: NowDep
) -> Page[InboxItem]:
    """For catch-up: newest first, except that other cities' blood alerts follow all the rest."""
    return service.fetch_unread_page(session, user, page, now)


@router.get("/unread-count")
def get_unread_count(session: SessionDep, user: CurrentUserDep, now: NowDep) -> UnreadCountResponse:
    return UnreadCountResponse(count=service.count_unread_items(session, user, now))


@router.post("/read", status_code=204)
def mark_notifications_read(
    body: MarkReadRequest, session: SessionDep, user: CurrentUserDep, now: NowDep
) -> None:
    service.mark_inbox_read(session, user, body.read_until, now)
