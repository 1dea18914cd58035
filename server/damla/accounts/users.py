from datetime import datetime
from uuid import UUID

from email_validator import validate_email
from sqlalchemy import case, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.errors import NotFoundError
from damla.core.languages import DEFAULT_LANGUAGE, Language

# What a caller learns from a user's id alone, which any blood request reveals as `creatorId`.
# A Hungarian name starts with the family name.
FIRST_NAME = func.split_part(
    User.display_name, " ", case((User.locale == Language.HU, -1), else_=1)
)


def normalize_email(email: str) -> str:
    """Return the lower-case ASCII form under which `email` is stored, or raise ValueError."""
    validated = validate_email(email, allow_smtputf8=False, check_deliverability=False)
    return f"{validated.local_part}@{validated.ascii_domain}".lower()


def get_user(session: Session, user_id: UUID) -> User:
    user = session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"User {user_id} does not exist")
    return user


def get_or_create_user(
    session: Session, verified_email: str | None, now: datetime, locale: Language = DEFAULT_LANGUAGE
) -> User:
    """Return the owner of `verified_email`. None always creates a user, who has no address."""
    created_user = session.scalar(
        insert(User)
        .values(email=verified_email, locale=locale, created_at=now)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    return created_user or session.scalars(select(User).where(User.email == verified_email)).one()
