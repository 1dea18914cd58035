from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.impact.metrics import USER_IDS, Metrics, fetch_metrics
from damla.impact.models import ImpactTotals
from damla.impact.periods import SELECT_TIME_ZONES
from damla.notifications.service import publish_change

LOCK_KEY = func.hashtextextended(func.concat("impact_totals:", User.id), 0)
LOCK_TOTALS = (
    SELECT_TIME_ZONES.add_columns(func.pg_advisory_xact_lock(LOCK_KEY))
    .where(User.id == any_(USER_IDS))
    # A fixed lock order keeps two batches from deadlocking.
    .order_by(User.id)
)
UPSERT_TOTALS = insert(ImpactTotals).on_conflict_do_update(
    index_elements=[ImpactTotals.user_id], set_=insert(ImpactTotals).excluded
)


def lock_totals(session: Session, user_ids: Collection[UUID]) -> dict[UUID, str]:
    """Lock each user's totals, and return the time zone in which their days are counted.

    Without the lock, two concurrent transactions each aggregate without the other's activity.
    """
    rows = session.execute(LOCK_TOTALS, {"user_ids": list(user_ids)})
    return {row.id: row.time_zone for row in rows}


def refresh_totals(session: Session, user_ids: Collection[UUID]) -> list[Metrics]:
    """Recompute the users' totals from their activities. Requires `lock_totals`.

    Recomputing, unlike incrementing, keeps a streak correct for backdated and removed activities.
    """
    user_metrics = fetch_metrics(session, user_ids)
    rows = [
        {"user_id": metrics.user_id, "points": metrics.points, "hours": metrics.hours}
        | vars(metrics.streaks)
        for metrics in user_metrics
    ]
    session.connection().execute(UPSERT_TOTALS, rows)
    publish_change(session, user_ids, ["me", "impact"])
    return user_metrics
