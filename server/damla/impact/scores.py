"""Writes to `user_scores`, the table that leaderboards read."""

from uuid import UUID

from sqlalchemy import CTE, and_, bindparam, case, func, select, update
from sqlalchemy.dialects.postgresql import Insert, array, insert
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.impact.models import UserScore
from damla.impact.periods import LeaderboardPeriod, build_month_key
from damla.impact.totals import lock_totals
from damla.notifications.service import publish_change

VISIBLE_CITY_ID = case((and_(User.show_on_leaderboards, User.suspended_at.is_(None)), User.city_id))
UPDATE_CITY = (
    update(UserScore)
    .where(
        UserScore.user_id == User.id,
        User.id == bindparam("owner_id"),
        UserScore.city_id.is_distinct_from(VISIBLE_CITY_ID),
    )
    .values(city_id=VISIBLE_CITY_ID)
)


def build_scores_upsert(changes: CTE) -> Insert:
    """Add each row's `points` and `hours` to the periods of `user_id` that contain `local_date`."""
    period_keys = array([build_month_key(changes.c.local_date), LeaderboardPeriod.ALL_TIME.value])
    rows = select(
        User.id, func.unnest(period_keys), VISIBLE_CITY_ID, changes.c.points, changes.c.hours
    ).join_from(changes, User, User.id == changes.c.user_id)
    statement = insert(UserScore).from_select(
        ["user_id", "period_key", "city_id", "points", "hours"], rows
    )
    return statement.on_conflict_do_update(
        index_elements=[UserScore.user_id, UserScore.period_key],
        set_={
            "points": UserScore.points + statement.excluded.points,
            "hours": UserScore.hours + statement.excluded.hours,
        },
    )


def update_score_visibility(session: Session, user_id: UUID) -> None:
    """Call after changing the user's city, `show_on_leaderboards` or `suspended_at`."""
    session.flush()
    # Without the lock, a concurrent award inserts a row with the previous city.
    lock_totals(session, [user_id])
    if session.connection().execute(UPDATE_CITY, {"owner_id": user_id}).rowcount:
        publish_change(session, [user_id], ["impact"], user_id)
