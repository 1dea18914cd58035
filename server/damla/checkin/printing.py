"""The data of name badges and posters."""

from datetime import datetime
from uuid import UUID

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.checkin.errors import NotRegisteredError
from damla.checkin.models import StaticToken
from damla.checkin.name_badge_pdf import NameBadge
from damla.checkin.tokens import CheckinToken
from damla.core.errors import NotFoundError
from damla.core.schemas import ApiModel
from damla.events.attendees import IS_REGISTERED
from damla.events.models import Event, Registration

MAX_BADGES_PER_FILE = 500


class NameBadgeSelection(ApiModel):
    registration_ids: list[UUID] = Field(
        min_length=1, max_length=MAX_BADGES_PER_FILE, description="In the order of printing."
    )


def fetch_name_badges(
    session: Session, event: Event, registration_ids: list[UUID]
) -> list[NameBadge]:
    """Skip ids without a ticket, since an attendee can cancel while the badges are printing."""
    rows = session.execute(
        select(
            Registration.id, User.display_name, Registration.ticket_code, Registration.is_volunteer
        )
        .join_from(Registration, User)
        .where(Registration.event_id == event.id, Registration.id.in_(registration_ids))
        .where(IS_REGISTERED)
    )
    badges_by_id = {
        row.id: NameBadge(
            event.title,
            event.organisation.name,
            row.display_name,
            row.ticket_code,
            row.is_volunteer,
        )
        for row in rows
    }
    if not badges_by_id:
        raise NotRegisteredError(f"registrationIds contains no ticket for event {event.id}")
    return [badges_by_id[row_id] for row_id in registration_ids if row_id in badges_by_id]


def fetch_poster_token(
    session: Session, event_id: UUID, token_id: UUID, now: datetime
) -> CheckinToken:
    token = session.scalar(
        select(StaticToken)
        .filter_by(id=token_id, event_id=event_id, revoked_at=None)
        .where(StaticToken.expires_at >= now)
    )
    if token is None:
        raise NotFoundError(f"Event {event_id} has no valid static token with id {token_id}")
    return CheckinToken(event_id, token.nonce, token.expires_at)
