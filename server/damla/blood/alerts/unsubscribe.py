"""Unsubscribe links, which need no sign-in, never expire, and can only turn alert mail off."""

from hmac import compare_digest
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.errors import NotFoundError
from damla.core.languages import Language
from damla.core.settings import Settings
from damla.core.tokens import hash_with_key


def build_unsubscribe_url(user_id: UUID, language: Language, settings: Settings) -> str:
    signature = _sign_user_id(user_id, settings)
    return f"{settings.public_url}/unsubscribe/{user_id}/{signature}?lang={language}"


def validate_unsubscribe_signature(user_id: UUID, signature: str, settings: Settings) -> None:
    if not compare_digest(signature.encode(), _sign_user_id(user_id, settings).encode()):
        raise NotFoundError(f"The unsubscribe signature does not match user {user_id}")


def disable_alert_mail(session: Session, user_id: UUID) -> None:
    session.execute(update(User).filter_by(id=user_id).values(is_alert_mail_enabled=False))


def _sign_user_id(user_id: UUID, settings: Settings) -> str:
    return hash_with_key(f"unsubscribe:{user_id}", settings.secret_key)
