from uuid import UUID

from fastapi import APIRouter

from damla.accounts import blocks
from damla.accounts.blocks import BlockedUserResponse
from damla.accounts.dependencies import CurrentUserDep
from damla.accounts.users import get_user
from damla.blood.responses import withdraw_open_responses
from damla.core.dependencies import NowDep, SessionDep
from damla.core.pagination import Page, PageParamsDep

router = APIRouter(prefix="/me/blocks", tags=["blocks"])


@router.get("")
def list_blocked_users(
    session: SessionDep, user: CurrentUserDep, page: PageParamsDep
) -> Page[BlockedUserResponse]:
    """The users whom the caller has blocked, most recent first."""
    return blocks.fetch_blocked_users(session, user, page)


@router.put("/{user_id}", status_code=204)
def block_user(user_id: UUID, session: SessionDep, user: CurrentUserDep, now: NowDep) -> None:
    """Hide this user's blood requests and alerts from the caller. The user is not told."""
    blocks.block_user(session, user, get_user(session, user_id), now)
    # The caller can no longer open those requests, so could not withdraw later.
    withdraw_open_responses(session, user.id, now, creator_id=user_id)


@router.delete("/{user_id}", status_code=204)
def unblock_user(user_id: UUID, session: SessionDep, user: CurrentUserDep) -> None:
    blocks.unblock_user(session, user, user_id)
