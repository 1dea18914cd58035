from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Exists, SQLColumnExpression, exists, select
from sqlalchemy.orm import Session

from damla.core.errors import ForbiddenError, NotFoundError
from damla.core.transactions import acquire_transaction_lock
from damla.notifications.service import publish_change
from damla.organisations.errors import LastOwnerError
from damla.organisations.models import MemberRole, Membership


def build_is_member_condition(user_id: UUID, organisation_id: SQLColumnExpression[UUID]) -> Exists:
    """Return the condition that scopes a query to the organisations of `user_id`."""
    return exists().where(
        Membership.organisation_id == organisation_id, Membership.user_id == user_id
    )


def list_member_ids(session: Session, organisation_id: UUID) -> Sequence[UUID]:
    statement = select(Membership.user_id).where(Membership.organisation_id == organisation_id)
    return session.scalars(statement).all()


def publish_change_to_members(
    session: Session, organisation_id: UUID, tags: list[str], item_id: UUID
) -> None:
    publish_change(session, list_member_ids(session, organisation_id), tags, item_id)


def validate_owner_role(membership: Membership) -> None:
    if membership.role is not MemberRole.OWNER:
        raise ForbiddenError(
            f"User {membership.user_id} does not own organisation {membership.organisation_id}"
        )


def change_member_role(
    session: Session, organisation_id: UUID, user_id: UUID, role: MemberRole
) -> Membership:
    membership = _lock_membership(session, organisation_id, user_id)
    if role is not MemberRole.OWNER:
        _validate_another_owner_remains(session, membership)
    membership.role = role
    publish_change_to_members(session, organisation_id, ["organisations"], organisation_id)
    return membership


def remove_member(session: Session, caller: Membership, user_id: UUID) -> None:
    """An owner can remove any member, and a coordinator only themselves."""
    if user_id != caller.user_id:
        validate_owner_role(caller)
    organisation_id = caller.organisation_id
    membership = _lock_membership(session, organisation_id, user_id)
    _validate_another_owner_remains(session, membership)
    publish_change_to_members(session, organisation_id, ["organisations"], organisation_id)
    session.delete(membership)


def lock_members(session: Session, organisation_id: UUID) -> None:
    """Prevents two owners who leave at once from each seeing the other as the remaining owner."""
    acquire_transaction_lock(session, f"members:{organisation_id}")


def _lock_membership(session: Session, organisation_id: UUID, user_id: UUID) -> Membership:
    lock_members(session, organisation_id)
    membership = session.get(Membership, (organisation_id, user_id), populate_existing=True)
    if membership is None:
        raise NotFoundError(f"User {user_id} is not a member of organisation {organisation_id}")
    return membership


def _validate_another_owner_remains(session: Session, membership: Membership) -> None:
    has_another_owner = exists().where(
        Membership.organisation_id == membership.organisation_id,
        Membership.user_id != membership.user_id,
        Membership.role == MemberRole.OWNER,
    )
    if membership.role is MemberRole.OWNER and not session.scalar(select(has_another_owner)):
        raise LastOwnerError(
            f"User {membership.user_id} is the only owner of {membership.organisation_id}"
        )
