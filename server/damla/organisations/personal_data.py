from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.schemas import ApiModel
from damla.notifications.service import notify_users
from damla.notifications.types import NotificationType
from damla.organisations.members import lock_members, publish_change_to_members
from damla.organisations.models import Invitation, MemberRole, Membership, Organisation
from damla.organisations.service import set_verified


class ExportedMembership(ApiModel):
    organisation_id: UUID
    name: str
    role: MemberRole
    created_at: datetime


def erase_personal_data(session: Session, user_id: UUID, now: datetime) -> None:
    """Leave every organisation, and delete the invitations that hold the user's address."""
    organisations = select(Organisation).join(Membership).where(Membership.user_id == user_id)
    for organisation in session.scalars(organisations.order_by(Organisation.id)).all():
        lock_members(session, organisation.id)
        session.execute(
            delete(Membership).filter_by(organisation_id=organisation.id, user_id=user_id)
        )
        _transfer_or_unpublish(session, organisation, now)
        publish_change_to_members(session, organisation.id, ["organisations"], organisation.id)
    email = select(User.email).filter_by(id=user_id).scalar_subquery()
    session.execute(delete(Invitation).where(Invitation.email == email))


def export_personal_data(session: Session, user_id: UUID) -> list[ExportedMembership]:
    rows = session.execute(
        select(
            Membership.organisation_id, Organisation.name, Membership.role, Membership.created_at
        )
        .join_from(Membership, Organisation)
        .where(Membership.user_id == user_id)
    )
    return [ExportedMembership.model_validate(row) for row in rows]


def _transfer_or_unpublish(session: Session, organisation: Organisation, now: datetime) -> None:
    """If no owner remains, promote the earliest coordinator; without one, withdraw verification."""
    successor = session.scalar(
        select(Membership)
        .join(Membership.user)
        .where(Membership.organisation_id == organisation.id, User.suspended_at.is_(None))
        .order_by(Membership.role != MemberRole.OWNER, Membership.created_at)
        .limit(1)
    )
    if successor is None:
        set_verified(session, organisation, now, verified=False)
        session.execute(delete(Invitation).filter_by(organisation_id=organisation.id))
    elif successor.role is not MemberRole.OWNER:
        successor.role = MemberRole.OWNER
        notify_users(
            session,
            [successor.user_id],
            NotificationType.ORGANISATION_OWNERSHIP_TRANSFERRED,
            organisation.id,
            now,
            organisation_name=organisation.name,
        )
