from fastapi import APIRouter

from damla.accounts.dependencies import CurrentUserDep
from damla.core.dependencies import SessionDep
from damla.core.pagination import Page, PageParamsDep
from damla.inbox.service import fetch_inbox_page
from damla.notifications.schemas import NotificationResponse

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
def list_notifications(
    session: SessionDep, user: CurrentUserDep, page: PageParamsDep
) -> Page[NotificationResponse]:
    """The caller's notifications, newest first."""
    return fetch_inbox_page(session, user, page)
