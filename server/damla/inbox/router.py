from fastapi import APIRouter

from damla.accounts.dependencies import CurrentUserDep, UserTransactionDep
from damla.core.dependencies import NowDep, SessionDep
from damla.core.pagination import Page, PageParamsDep
from damla.inbox import service
from damla.inbox.schemas import InboxItem, MarkReadRequest, UnreadCountResponse

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    transaction: UserTransactionDep, page: PageParamsDep, now: NowDep
) -> Page[InboxItem]:
    """The caller's notifications and open blood alerts, newest first."""
    return await transaction.run(
        lambda session, user: service.fetch_inbox_page(session, user, page, now)
    )


@router.get("/unread")
async def list_unread_notifications(
    transaction: UserTransactionDep, page: PageParamsDep, now: NowDep
) -> Page[InboxItem]:
    """For catch-up: newest first, except that other cities' blood alerts follow all the rest."""
    return await transaction.run(
        lambda session, user: service.fetch_unread_page(session, user, page, now)
    )


@router.get("/unread-count")
async def get_unread_count(transaction: UserTransactionDep, now: NowDep) -> UnreadCountResponse:
    count = await transaction.run(
        lambda session, user: service.count_unread_items(session, user, now)
    )
    return UnreadCountResponse(count=count)


@router.post("/read", status_code=204)
def mark_notifications_read(
    body: MarkReadRequest, session: SessionDep, user: CurrentUserDep, now: NowDep
) -> None:
    service.mark_inbox_read(session, user, body.read_until, now)
