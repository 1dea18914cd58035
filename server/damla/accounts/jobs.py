from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, delete, select

from damla.accounts.mail import build_deletion_mail, build_sign_in_mail
from damla.accounts.models import (
    OAuthNonce,
    PendingTokenRevocation,
    RetainedSuspension,
    SignInRequest,
    UsedIdToken,
    UserSession,
)
from damla.accounts.oauth import USED_ID_TOKEN_RETENTION
from damla.accounts.sessions import SESSION_IDLE_TIMEOUT
from damla.accounts.sign_in_requests import (
    WRONG_CODE_WINDOW,
    build_is_usable_condition,
    generate_sign_in_code,
    hash_sign_in_code,
)
from damla.core.jobs import JobContext, define_job, enqueue_job
from damla.core.rate_limits import RateLimitCounter
from damla.core.tokens import generate_token, hash_token
from damla.core.transactions import acquire_transaction_lock

MAIL_RETRY_INTERVAL = timedelta(minutes=1)
REVOCATION_RETRY_INTERVAL = timedelta(hours=1)


@define_job()
def send_sign_in_mail(context: JobContext, request_id: int) -> None:
    """Generate the secrets here, so that neither the broker nor the database ever holds them."""
    session = context.session
    # A row lock instead would block POST /auth/verify for as long as the mail server takes.
    lock_key = f"sign-in-mail:{request_id}"
    acquire_transaction_lock(session, lock_key)
    request = session.scalar(_select_unsent_requests(context.now).filter_by(id=request_id))
    if request is None:
        return

    token, code = generate_token(), generate_sign_in_code()
    request.token_hash = hash_token(token)
    request.code_hash = hash_sign_in_code(request, code, context.settings.secret_key)
    # The hashes must be visible before the mail can arrive.
    session.commit()

    # A concurrent run may have replaced the secrets since the commit; it then sends the mail.
    acquire_transaction_lock(session, lock_key)
    session.refresh(request)
    if request.token_hash == hash_token(token):
        context.gateways.mail.send(
            build_deletion_mail(request, code)
            if request.is_for_deletion
            else build_sign_in_mail(request, token, code, context.settings)
        )
        request.sent_at = context.now


@define_job(interval=MAIL_RETRY_INTERVAL)
def retry_unsent_sign_in_mail(context: JobContext) -> None:
    is_overdue = SignInRequest.created_at <= context.now - MAIL_RETRY_INTERVAL
    for request in context.session.scalars(_select_unsent_requests(context.now).where(is_overdue)):
        enqueue_job(context.session, send_sign_in_mail, request.id)


@define_job(interval=timedelta(hours=1))
def delete_expired_sign_in_data(context: JobContext) -> None:
    now = context.now
    for statement in (
        delete(SignInRequest).where(SignInRequest.created_at <= now - WRONG_CODE_WINDOW),
        delete(UserSession).where(UserSession.last_used_at <= now - SESSION_IDLE_TIMEOUT),
        delete(OAuthNonce).where(OAuthNonce.expires_at <= now),
        delete(UsedIdToken).where(UsedIdToken.used_at <= now - USED_ID_TOKEN_RETENTION),
        delete(RetainedSuspension).where(RetainedSuspension.expires_at <= now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now),
    ):
        context.session.execute(statement)


@define_job()
def revoke_apple_token(context: JobContext, revocation_id: UUID) -> None:
    revocation = context.session.get(PendingTokenRevocation, revocation_id, with_for_update=True)
    if revocation and context.gateways.apple:
        context.gateways.apple.revoke_token(revocation.refresh_token, revocation.client_id)
        context.session.delete(revocation)


@define_job(interval=REVOCATION_RETRY_INTERVAL)
def retry_token_revocations(context: JobContext) -> None:
    is_overdue = PendingTokenRevocation.created_at <= context.now - REVOCATION_RETRY_INTERVAL
    for revocation in context.session.scalars(select(PendingTokenRevocation).where(is_overdue)):
        enqueue_job(context.session, revoke_apple_token, revocation.id)


def _select_unsent_requests(now: datetime) -> Select[SignInRequest]:
    return select(SignInRequest).where(
        SignInRequest.sent_at.is_(None), build_is_usable_condition(now)
    )
