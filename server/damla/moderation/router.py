from fastapi import APIRouter

from damla.accounts.dependencies import CurrentUserDep
from damla.core.dependencies import NowDep, SessionDep
from damla.moderation import admin_router, blocks_router, service
from damla.moderation.schemas import ContentReportCreate

router = APIRouter()
router.include_router(admin_router.router)
router.include_router(blocks_router.router)


@router.post("/reports", status_code=204, tags=["reports"])
def report_content(
    body: ContentReportCreate, session: SessionDep, user: CurrentUserDep, now: NowDep
) -> None:
    """Ask the administrators to review an item. Its author never learns who reported it."""
    service.create_report(session, user, body, now)
