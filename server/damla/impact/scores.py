"""Writes to `user_scores`, the table that leaderboards read."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.impact.models import UserScore
from damla.impact.periods import LeaderboardPeriod, get_period_key
from damla.impact.totals import lock_totals
from damla.notifications.service import publish_change

VISIBLE_CITY_ID = (
    select(User.city_id)
    .where(User.id == bindparam("owner_id"), User.show_on_leaderboards, User.suspended_at.is_(None))
    .scalar_subquery()
)
INSERT_SCORE = insert(UserScore).values(user_id=bindparam("owner_id"), city_id=VISIBLE_CITY_ID)
UPSERT_SCORE = INSERT_SCORE.on_conflict_do_update(
    index_elements=[UserScore.user_id, UserScore.period_key],
    set_={
        "points": UserScore.points + INSERT_SCORE.excluded.points,
        "hours": UserScore.hours + INSERT_SCORE.excluded.hours,
    },
)
UPDATE_CITY = (
    update(UserScore)
    .where(
        UserScore.user_id == bindparam("owner_id"),
        UserScore.city_id.is_distinct_from(VISIBLE_CITY_ID),
    )
    .values(city_id=VISIBLE_CITY_ID)
)


def add_to_scores(session: Session, user_id: UUID, day: date, points: int, hours: Decimal) -> None:
    """Requires `lock_totals`."""
    values = {"owner_id": user_id, "points": points, "hours": hours}
    rows = [values | {"period_key": get_period_key(period, day)} for period in LeaderboardPeriod]
    session.connection().execute(UPSERT_SCORE, rows)


def subtract_from_scores(
    session: Session, user_id: UUID, day: date, points: int, hours: Decimal
) -> None:
    """Requires `lock_totals`."""
    add_to_scores(session, user_id, day, -points, -hours)
    session.execute(delete(UserScore).filter_by(user_id=user_id, points=0))


def update_score_visibility(session: Session, user_id: UUID) -> None:
    """Call after changing the user's city, `show_on_leaderboards` or `suspended_at`."""
    session.flush()
    # Without the lock, a concurrent award inserts a row with the previous city.
    lock_totals(session, user_id)
    if session.connection().execute(UPDATE_CITY, {"owner_id": user_id}).rowcount:
        publish_change(session, [user_id], ["impact"], user_id)
