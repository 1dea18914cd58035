from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from damla.accounts.jobs import revoke_apple_token
from damla.accounts.models import (
    BloodType,
    OAuthAccount,
    OAuthProvider,
    PendingTokenRevocation,
    SignInRequest,
    User,
    UserSession,
)
from damla.accounts.sessions import revoke_all_sessions
from damla.core.jobs import enqueue_job
from damla.core.languages import Language
from damla.core.rate_limits import RateLimitCounter
from damla.core.schemas import ApiModel
from damla.core.taxonomy import Skill


class ExportedProfile(ApiModel):
    id: UUID
    email: str | None
    display_name: str
    city_id: str | None
    skills: list[Skill]
    locale: Language
    manual_blood_type: BloodType
    health_blood_type: BloodType | None
    health_consent: bool
    show_on_leaderboards: bool
    created_at: datetime


class ExportedSession(ApiModel):
    created_at: datetime
    last_used_at: datetime


class ExportedIdentity(ApiModel):
    provider: OAuthProvider
    subject: str


class AccountExport(ApiModel):
    profile: ExportedProfile
    sessions: list[ExportedSession]
    identities: list[ExportedIdentity]


def erase_personal_data(session: Session, user_id: UUID, now: datetime) -> None:
    """Delete the user, which cascades to every row that the other domains have left."""
    for account in session.scalars(select(OAuthAccount).filter_by(user_id=user_id)).all():
        if account.refresh_token:
            _schedule_token_revocation(session, account, now)
    email = select(User.email).filter_by(id=user_id).scalar_subquery()
    session.execute(delete(SignInRequest).where(SignInRequest.email == email))
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.key.contains(str(user_id))))
    revoke_all_sessions(session, user_id)
    session.execute(delete(User).filter_by(id=user_id))


def export_personal_data(session: Session, user_id: UUID) -> AccountExport:
    return AccountExport.model_validate(
        {
            "profile": session.get_one(User, user_id),
            "sessions": session.scalars(select(UserSession).filter_by(user_id=user_id)).all(),
            "identities": session.scalars(select(OAuthAccount).filter_by(user_id=user_id)).all(),
        }
    )


def _schedule_token_revocation(session: Session, account: OAuthAccount, now: datetime) -> None:
    revocation = PendingTokenRevocation(
        client_id=account.client_id, refresh_token=account.refresh_token, created_at=now
    )
    session.add(revocation)
    session.flush()
    enqueue_job(session, revoke_apple_token, revocation.id)
