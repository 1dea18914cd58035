from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, delete, select
from sqlalchemy.orm import Session

from damla.communities.errors import JoinLimitReachedError
from damla.communities.models import Community, CommunityMember
from damla.core.errors import NotFoundError
from damla.core.transactions import acquire_transaction_lock
from damla.notifications.service import publish_change
from damla.organisations.models import Organisation

MAX_COMMUNITIES_PER_USER = 10
MEMBERSHIP_TAGS = ("me", "communities", "impact")


def select_community_ids(user_id: UUID | SQLColumnExpression[UUID]) -> Select[UUID]:
    """Select the user's communities whose organisation is verified."""
    return (
        select(CommunityMember.community_id)
        .join(Community)
        .join(Community.organisation)
        .where(CommunityMember.user_id == user_id, Organisation.verified)
        .correlate(None)
    )


def list_community_ids(session: Session, user_id: UUID) -> list[UUID]:
    """Return the result of `select_community_ids` in the order of joining."""
    statement = select_community_ids(user_id).order_by(CommunityMember.joined_at, Community.id)
    return list(session.scalars(statement))


def validate_membership(session: Session, community_id: UUID, user_id: UUID) -> None:
    if community_id not in list_community_ids(session, user_id):
        raise NotFoundError(f"User {user_id} is in no community with id {community_id}")


def add_member(session: Session, community_id: UUID, user_id: UUID, now: datetime) -> None:
    """Idempotent."""
    # Without the lock, concurrent joins each count without the other's row.
    acquire_transaction_lock(session, f"community_members:{user_id}")
    community_ids = list_community_ids(session, user_id)
    if community_id in community_ids:
        return
    if len(community_ids) >= MAX_COMMUNITIES_PER_USER:
        raise JoinLimitReachedError(f"A user joins at most {MAX_COMMUNITIES_PER_USER} communities")
    session.add(CommunityMember(community_id=community_id, user_id=user_id, joined_at=now))
    session.flush()
    publish_change(session, [user_id], MEMBERSHIP_TAGS, community_id)


def remove_member(session: Session, community_id: UUID, user_id: UUID) -> None:
    """Idempotent."""
    _delete_members(session, community_id=community_id, user_id=user_id)


def remove_all_members(session: Session, community_id: UUID) -> None:
    _delete_members(session, community_id=community_id)


def _delete_members(session: Session, **column_values: UUID) -> None:
    user_ids = session.scalars(
        delete(CommunityMember).filter_by(**column_values).returning(CommunityMember.user_id)
    ).all()
    publish_change(session, user_ids, MEMBERSHIP_TAGS)
