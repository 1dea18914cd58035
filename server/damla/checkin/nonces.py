"""A rotating token's nonce works once. A static token's works until staff revoke it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.checkin.errors import CheckinTokenRevokedError, NonceReusedError
from damla.checkin.models import StaticToken, UsedNonce
from damla.checkin.schemas import StaticTokenResponse
from damla.checkin.tokens import CheckinToken, encode_token
from damla.core.errors import NotFoundError
from damla.core.pagination import AnyRow, KeysetQuery, Page, PageParams
from damla.core.settings import Settings

EVENT_ID = bindparam("event_id", type_=UsedNonce.event_id.type)
NONCE = bindparam("nonce", type_=UsedNonce.nonce.type)
EXPIRES_AT = bindparam("expires_at", type_=UsedNonce.expires_at.type)

SELECT_STATIC_TOKEN = select(StaticToken).filter_by(event_id=EVENT_ID, nonce=NONCE)
INSERT_ROTATING_NONCE = (
    insert(UsedNonce)
    .from_select(
        [UsedNonce.event_id, UsedNonce.nonce, UsedNonce.expires_at],
        select(EVENT_ID, NONCE, EXPIRES_AT).where(~SELECT_STATIC_TOKEN.exists()),
    )
    .on_conflict_do_nothing()
    .returning(UsedNonce.nonce)
)


def consume_nonce(session: Session, token: CheckinToken) -> None:
    if session.connection().scalar(INSERT_ROTATING_NONCE, vars(token)) is not None:
        return
    static_token = session.scalar(SELECT_STATIC_TOKEN, vars(token))
    if static_token is None:
        raise NonceReusedError(f"nonce {token.nonce} of event {token.event_id} was already used")
    if static_token.revoked_at is not None:
        raise CheckinTokenRevokedError(f"payload was revoked at {static_token.revoked_at}")


def save_static_token(session: Session, token: CheckinToken, now: datetime) -> StaticToken:
    static_token = StaticToken(**vars(token), created_at=now)
    session.add(static_token)
    session.flush()
    return static_token


def revoke_static_token(session: Session, event_id: UUID, token_id: UUID, now: datetime) -> None:
    static_token = session.scalar(select(StaticToken).filter_by(id=token_id, event_id=event_id))
    if static_token is None:
        raise NotFoundError(f"Event {event_id} has no static token with id {token_id}")
    static_token.revoked_at = static_token.revoked_at or now


def fetch_static_tokens(
    session: Session, settings: Settings, event_id: UUID, page: PageParams, now: datetime
) -> Page[StaticTokenResponse]:
    """Return the tokens that still work, newest first."""

    def convert_row(row: AnyRow) -> StaticTokenResponse:
        payload = encode_token(CheckinToken(event_id, row.nonce, row.expires_at), settings)
        return StaticTokenResponse(
            id=row.id, payload=payload, expires_at=row.expires_at, created_at=row.created_at
        )

    statement = select(
        StaticToken.id, StaticToken.nonce, StaticToken.expires_at, StaticToken.created_at
    ).where(
        StaticToken.event_id == event_id,
        StaticToken.revoked_at.is_(None),
        StaticToken.expires_at >= now,
    )
    query = KeysetQuery(statement, StaticToken.created_at, StaticToken.id, descending=True)
    return query.fetch_page(session, page, convert_row)
