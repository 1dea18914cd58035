"""A block hides the blocked user's blood requests and alerts from the blocker."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.accounts.models import User, UserBlock
from damla.accounts.users import FIRST_NAME
from damla.core.errors import FieldReason, InvalidFieldError
from damla.core.pagination import KeysetQuery, Page, PageParams
from damla.core.schemas import ApiModel


class BlockedUserResponse(ApiModel):
    user_id: UUID
    first_name: str
    created_at: datetime


_BLOCKED_USERS = (
    select(
        UserBlock.blocked_id.label("user_id"),
        FIRST_NAME.label("first_name"),
        UserBlock.created_at,
    )
    .join(User, User.id == UserBlock.blocked_id)
    .where(UserBlock.blocker_id == bindparam("blocker_id"))
)
_BLOCKED_USERS_QUERY = KeysetQuery(
    _BLOCKED_USERS, UserBlock.created_at, UserBlock.blocked_id, descending=True
)


def build_is_blocked_condition(
    blocker_id: UUID | SQLColumnExpression[UUID],
    blocked_id: UUID | SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None],
) -> ColumnElement[bool]:
    return (
        exists()
        .where(UserBlock.blocker_id == blocker_id, UserBlock.blocked_id == blocked_id)
        .correlate_except(UserBlock)
    )


def block_user(session: Session, blocker: User, blocked: User, now: datetime) -> None:
    if blocked.id == blocker.id:
        raise InvalidFieldError("userId", FieldReason.INVALID, "userId is the caller's own id")
    session.execute(
        insert(UserBlock)
        .values(blocker_id=blocker.id, blocked_id=blocked.id, created_at=now)
        .on_conflict_do_nothing()
    )


def unblock_user(session: Session, blocker: User, blocked_id: UUID) -> None:
    session.execute(delete(UserBlock).filter_by(blocker_id=blocker.id, blocked_id=blocked_id))


def fetch_blocked_users(
    session: Session, blocker: User, page: PageParams
) -> Page[BlockedUserResponse]:
    return _BLOCKED_USERS_QUERY.fetch_page(
        session, page, BlockedUserResponse.model_validate, {"blocker_id": blocker.id}
    )


def export_blocked_users(session: Session, blocker_id: UUID) -> list[BlockedUserResponse]:
    rows = session.execute(_BLOCKED_USERS, {"blocker_id": blocker_id})
    return [BlockedUserResponse.model_validate(row) for row in rows]
