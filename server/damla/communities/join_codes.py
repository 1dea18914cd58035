from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.communities.errors import JoinCodeInvalidError
from damla.communities.models import Community
from damla.core.codes import generate_code, normalize_code
from damla.core.rate_limits import RateLimit, enforce_rate_limit
from damla.core.settings import Settings
from damla.core.tokens import hash_with_key
from damla.organisations.models import Organisation

JOIN_CODE_LENGTH = 8
WRONG_CODES_PER_USER = RateLimit("wrong_join_codes_per_user", 10, timedelta(hours=1))
WRONG_CODES_PER_IP = RateLimit("wrong_join_codes_per_ip", 1000, timedelta(hours=1))


def generate_join_code() -> str:
    return generate_code(JOIN_CODE_LENGTH)


def resolve_join_code(
    session: Session, settings: Settings, code: str, limit: RateLimit, subject: str, now: datetime
) -> Community:
    """Count a wrong `code` against `subject`, who is refused every code once `limit` is reached.

    Commits `session` before raising JoinCodeInvalidError, whose rollback would lose the count.
    """
    with session.begin_nested() as counted_attempt:
        enforce_rate_limit(session, limit, hash_with_key(subject, settings.secret_key), now)
        community = session.scalar(
            select(Community)
            .join(Community.organisation)
            .where(Community.join_code == normalize_code(code), Organisation.verified)
        )
        if community is not None:
            counted_attempt.rollback()
            return community
    session.commit()
    raise JoinCodeInvalidError("No community has the given join code")
