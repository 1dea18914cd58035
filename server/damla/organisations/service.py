from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.cities.service import get_city
from damla.core.errors import NotFoundError
from damla.core.idempotency import find_previously_created, validate_same_values
from damla.core.transactions import acquire_transaction_lock
from damla.notifications.service import notify_users, publish_change
from damla.notifications.types import NotificationType
from damla.organisations.errors import (
    OrganisationLimitReachedError,
    OrganisationNameLockedError,
    OrganisationTypeLockedError,
)
from damla.organisations.members import (
    build_is_member_condition,
    list_member_ids,
    publish_change_to_members,
)
from damla.organisations.models import MemberRole, Membership, Organisation
from damla.organisations.schemas import OrganisationCreate, OrganisationUpdate

# Anyone can register an organisation, and each one can store files.
MAX_UNVERIFIED_PER_OWNER = 3


def get_organisation(session: Session, organisation_id: UUID) -> Organisation:
    organisation = session.get(Organisation, organisation_id)
    if organisation is None:
        raise NotFoundError(f"No organisation has id {organisation_id}")
    return organisation


def get_verified_organisation(session: Session, organisation_id: UUID) -> Organisation:
    organisation = session.get(Organisation, organisation_id)
    if organisation is None or not organisation.verified:
        raise NotFoundError(f"No verified organisation has id {organisation_id}")
    return organisation


def register_organisation(
    session: Session, user: User, body: OrganisationCreate, now: datetime
) -> Membership:
    """Create an unverified organisation, and return the membership that makes `user` its owner."""
    values = body.model_dump() | {"city": get_city(session, body.city)}
    is_member = build_is_member_condition(user.id, Organisation.id)
    if existing := find_previously_created(session, Organisation, body.id, is_member):
        validate_same_values(existing, values)
        return session.get_one(Membership, (existing.id, user.id))

    _validate_unverified_count(session, user.id)
    organisation = Organisation(**values, created_at=now)
    membership = Membership(
        organisation=organisation, user=user, role=MemberRole.OWNER, created_at=now
    )
    session.add(membership)
    session.flush()
    return membership


def update_organisation(
    session: Session, organisation: Organisation, body: OrganisationUpdate
) -> None:
    # Without the lock, an edit could pass these checks while the verification commits.
    session.refresh(organisation, with_for_update={"key_share": True})
    # Certificates and listings show the name with a verified mark.
    if organisation.verified and body.name not in (None, organisation.name):
        raise OrganisationNameLockedError(
            f"Organisation {organisation.id} was verified with name {organisation.name!r}"
        )
    # The type decides who can receive donations, so it is part of what was verified.
    if organisation.verified and body.type not in (None, organisation.type):
        raise OrganisationTypeLockedError(
            f"Organisation {organisation.id} was verified with type {organisation.type}"
        )
    if body.city is not None:
        organisation.city = get_city(session, body.city)
    for name, value in body.model_dump(exclude_unset=True, exclude={"city"}).items():
        setattr(organisation, name, value)
    publish_change_to_members(session, organisation.id, ["organisations"], organisation.id)


def set_verified(
    session: Session, organisation: Organisation, now: datetime, *, verified: bool
) -> None:
    if organisation.verified == verified:
        return
    organisation.verified = verified
    member_ids = list_member_ids(session, organisation.id)
    notification_type = (
        NotificationType.ORGANISATION_VERIFIED
        if verified
        else NotificationType.ORGANISATION_UNVERIFIED
    )
    notify_users(
        session,
        member_ids,
        notification_type,
        organisation.id,
        now,
        organisation_name=organisation.name,
    )
    publish_change(session, member_ids, ["organisations"], organisation.id)


def _validate_unverified_count(session: Session, owner_id: UUID) -> None:
    # Without the lock, concurrent registrations each count without the other's row.
    acquire_transaction_lock(session, f"organisations:{owner_id}")
    unverified_count = session.execute(
        select(func.count())
        .join_from(Membership, Organisation)
        .where(
            Membership.user_id == owner_id,
            Membership.role == MemberRole.OWNER,
            ~Organisation.verified,
        )
    ).scalar_one()
    if unverified_count >= MAX_UNVERIFIED_PER_OWNER:
        raise OrganisationLimitReachedError(
            f"User {owner_id} owns {unverified_count} unverified organisations; "
            f"the limit is {MAX_UNVERIFIED_PER_OWNER}"
        )
