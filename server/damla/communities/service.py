from uuid import uuid4

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from damla.communities.errors import CommunityLimitReachedError, CommunityRequiresVerificationError
from damla.communities.join_codes import generate_join_code
from damla.communities.members import remove_all_members
from damla.communities.models import Community, CommunityMember
from damla.communities.schemas import CommunityCreate, CommunityUpdate
from damla.core.idempotency import find_previously_created, validate_same_values
from damla.core.transactions import acquire_transaction_lock
from damla.notifications.service import publish_change
from damla.organisations.models import Organisation

MAX_COMMUNITIES_PER_ORGANISATION = 100


def create_community(
    session: Session, organisation: Organisation, body: CommunityCreate
) -> Community:
    is_own_community = Community.organisation_id == organisation.id
    if existing := find_previously_created(session, Community, body.id, is_own_community):
        validate_same_values(existing, body.model_dump())
        return existing
    if not organisation.verified:
        raise CommunityRequiresVerificationError(f"Organisation {organisation.id} is not verified")
    # Without the lock, concurrent requests each count without the other's row.
    acquire_transaction_lock(session, f"communities:{organisation.id}")
    community_count = session.execute(select(func.count()).where(is_own_community)).scalar_one()
    if community_count >= MAX_COMMUNITIES_PER_ORGANISATION:
        raise CommunityLimitReachedError(
            f"An organisation has at most {MAX_COMMUNITIES_PER_ORGANISATION} communities"
        )
    community = Community(
        id=body.id or uuid4(),
        organisation=organisation,
        name=body.name,
        description=body.description,
        join_code=generate_join_code(),
    )
    session.add(community)
    session.flush()
    return community


def update_community(session: Session, community: Community, changes: CommunityUpdate) -> None:
    if changes.name is not None:
        community.name = changes.name
    if changes.description is not None:
        community.description = changes.description
    _publish_to_members(session, community)


def rotate_join_code(session: Session, community: Community) -> None:
    """Invalidate the current code and its link. Members stay."""
    community.join_code = generate_join_code()
    _publish_to_members(session, community)


def delete_community(session: Session, community: Community) -> None:
    remove_all_members(session, community.id)
    session.delete(community)


def _publish_to_members(session: Session, community: Community) -> None:
    user_ids = session.scalars(select(CommunityMember.user_id).filter_by(community_id=community.id))
    publish_change(session, user_ids.all(), ["communities"], community.id)
