"""Exact fixed-window limits on an action, counted in the action's own transaction."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from damla.core.database import Base
from damla.core.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


def enforce_rate_limit(session: Session, limit: RateLimit, subject: str, now: datetime) -> None:
    """Count one request by `subject`. A request whose transaction rolls back is not counted."""
    is_expired = RateLimitCounter.expires_at <= now
    window_end = now + limit.window
    request_count, expires_at = session.execute(
        insert(RateLimitCounter)
        .values(key=f"{limit.name}:{subject}", request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    ).one()
    if request_count > limit.max_count:
        message = f"{limit.name} allows {limit.max_count} requests in {limit.window}"
        raise RateLimitedError(message, retry_after=expires_at - now)
