"""The link and the code of a sign-in mail, and their limits."""

import hmac
import secrets
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from damla.accounts.errors import (
    SignInCodeExpiredError,
    SignInCodeInvalidError,
    SignInCodeLimitReachedError,
    SignInLinkInvalidError,
    SignInMailLimitReachedError,
)
from damla.accounts.models import SignInClient, SignInRequest, User
from damla.accounts.suspensions import validate_no_retained_suspension
from damla.accounts.users import get_or_create_user
from damla.core.languages import DEFAULT_LANGUAGE, Language
from damla.core.tokens import hash_token, hash_with_key
from damla.core.transactions import acquire_transaction_lock

CODE_LENGTH = 6
SIGN_IN_REQUEST_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPTS_PER_CODE = 5
MAX_MAILS_PER_HOUR = 5
MAX_WRONG_CODES_PER_DAY = 20
# A wrong code is counted on its request, which can be one lifetime older than the attempt.
WRONG_CODE_WINDOW = timedelta(days=1) + SIGN_IN_REQUEST_LIFETIME


def generate_sign_in_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def hash_sign_in_code(request: SignInRequest, code: str, secret_key: SecretStr) -> str:
    return hash_with_key(f"sign-in-code:{request.id}:{code}", secret_key)


def build_is_usable_condition(now: datetime) -> ColumnElement[bool]:
    is_unexpired = SignInRequest.created_at > now - SIGN_IN_REQUEST_LIFETIME
    return is_unexpired & SignInRequest.used_at.is_(None)


def create_sign_in_request(
    session: Session, email: str, locale: Language | None, client: SignInClient, now: datetime
) -> SignInRequest:
    _lock_address(session, email)
    mail_count = session.execute(
        select(func.count()).where(
            SignInRequest.email == email, SignInRequest.created_at > now - timedelta(hours=1)
        )
    ).scalar_one()
    if mail_count >= MAX_MAILS_PER_HOUR:
        raise SignInMailLimitReachedError(f"An address gets {MAX_MAILS_PER_HOUR} mails per hour")

    account_locale = session.scalar(select(User.locale).where(User.email == email))
    mail_locale = locale or account_locale or DEFAULT_LANGUAGE
    request = SignInRequest(email=email, locale=mail_locale, client=client, created_at=now)
    session.add(request)
    session.flush()
    return request


def redeem_link_token(session: Session, token: str, secret_key: SecretStr, now: datetime) -> User:
    request = session.scalar(
        select(SignInRequest)
        .where(SignInRequest.token_hash == hash_token(token), build_is_usable_condition(now))
        .with_for_update()
    )
    if request is None:
        raise SignInLinkInvalidError("token is unknown, expired or already used")
    return _complete_request(session, request, secret_key, now)


def redeem_code(
    session: Session, email: str, code: str, secret_key: SecretStr, now: datetime
) -> User:
    request = verify_code(session, email, code, secret_key, now)
    return _complete_request(session, request, secret_key, now)


def verify_code(
    session: Session, email: str, code: str, secret_key: SecretStr, now: datetime
) -> SignInRequest:
    """Only the newest mail's code works, so that more mails do not improve the odds of a guess."""
    _lock_address(session, email)
    if _count_wrong_codes(session, email, now) >= MAX_WRONG_CODES_PER_DAY:
        raise SignInCodeLimitReachedError(
            f"The address had {MAX_WRONG_CODES_PER_DAY} wrong codes in one day; use the link"
        )

    newest_id = select(func.max(SignInRequest.id)).where(SignInRequest.email == email)
    request = session.scalar(
        select(SignInRequest)
        .where(SignInRequest.id == newest_id.scalar_subquery(), build_is_usable_condition(now))
        .with_for_update()
    )
    if request is None or request.wrong_code_count >= MAX_ATTEMPTS_PER_CODE:
        raise SignInCodeExpiredError("The address has no usable code; request a new mail")

    code_hash = hash_sign_in_code(request, code, secret_key)
    if not hmac.compare_digest(code_hash, request.code_hash or ""):
        request.wrong_code_count += 1
        # The error rolls the transaction back, which must not undo the count.
        session.commit()
        raise SignInCodeInvalidError(
            f"code is wrong: attempt {request.wrong_code_count} of {MAX_ATTEMPTS_PER_CODE}"
        )
    return request


def _lock_address(session: Session, email: str) -> None:
    """Without it, parallel requests would all read the same count and pass a limit together."""
    acquire_transaction_lock(session, f"sign-in:{email}")


def _count_wrong_codes(session: Session, email: str, now: datetime) -> int:
    statement = select(func.sum(SignInRequest.wrong_code_count)).where(
        SignInRequest.email == email, SignInRequest.created_at > now - WRONG_CODE_WINDOW
    )
    return session.scalar(statement) or 0


def _complete_request(
    session: Session, request: SignInRequest, secret_key: SecretStr, now: datetime
) -> User:
    validate_no_retained_suspension(session, [request.email], secret_key, now)
    request.used_at = now
    return get_or_create_user(session, request.email, now, request.locale)
