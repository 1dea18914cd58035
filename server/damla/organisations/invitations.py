from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.errors import NotFoundError
from damla.core.jobs import enqueue_job
from damla.core.rate_limits import RateLimit, enforce_rate_limit
from damla.organisations.errors import AlreadyMemberError
from damla.organisations.jobs import send_invitation_mail
from damla.organisations.members import publish_change_to_members
from damla.organisations.models import Invitation, Membership, Organisation
from damla.organisations.schemas import InvitationCreate

INVITATION_LIFETIME = timedelta(days=14)
INVITATIONS_PER_INVITER = RateLimit("invitations_per_inviter", 30, timedelta(days=1))


def invite_member(
    session: Session,
    organisation: Organisation,
    inviter: User,
    body: InvitationCreate,
    now: datetime,
) -> Invitation:
    """Mail an invitation. Inviting the same address again renews it and sends it again."""
    enforce_rate_limit(session, INVITATIONS_PER_INVITER, str(inviter.id), now)
    invitee = session.scalar(select(User).where(User.email == body.email))
    if invitee and session.get(Membership, (organisation.id, invitee.id)):
        raise AlreadyMemberError(f"User {invitee.id} is a member of {organisation.id}")

    values = {
        "role": body.role,
        "language": (invitee or inviter).locale,
        "created_at": now,
        "expires_at": now + INVITATION_LIFETIME,
        "sent_at": None,
    }
    invitation = session.scalars(
        insert(Invitation)
        .values(organisation_id=organisation.id, email=body.email, **values)
        .on_conflict_do_update(index_elements=["organisation_id", "email"], set_=values)
        .returning(Invitation)
    ).one()
    enqueue_job(session, send_invitation_mail, invitation.id)
    return invitation


def accept_invitation(
    session: Session, user: User, invitation_id: UUID, now: datetime
) -> Membership:
    invitation = _get_received_invitation(session, user, invitation_id, now)
    organisation_id = invitation.organisation_id
    session.execute(
        insert(Membership)
        .values(
            organisation_id=organisation_id, user_id=user.id, role=invitation.role, created_at=now
        )
        .on_conflict_do_nothing()
    )
    session.delete(invitation)
    publish_change_to_members(session, organisation_id, ["organisations"], organisation_id)
    return session.get_one(Membership, (organisation_id, user.id))


def decline_invitation(session: Session, user: User, invitation_id: UUID, now: datetime) -> None:
    session.delete(_get_received_invitation(session, user, invitation_id, now))


def revoke_invitation(session: Session, organisation_id: UUID, invitation_id: UUID) -> None:
    session.execute(
        delete(Invitation).where(
            Invitation.id == invitation_id, Invitation.organisation_id == organisation_id
        )
    )


def _get_received_invitation(
    session: Session, user: User, invitation_id: UUID, now: datetime
) -> Invitation:
    invitation = session.scalar(
        select(Invitation)
        .where(
            Invitation.id == invitation_id,
            Invitation.email == user.email,
            Invitation.expires_at > now,
        )
        .with_for_update()
    )
    if invitation is None:
        raise NotFoundError(f"User {user.id} has no unexpired invitation with id {invitation_id}")
    return invitation
