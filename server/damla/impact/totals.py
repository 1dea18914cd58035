from dataclasses import asdict
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.core.transactions import acquire_transaction_lock
from damla.impact.models import Activity, ImpactTotals
from damla.impact.streaks import STREAK_ACTIVITY_TYPES, calculate_streaks
from damla.notifications.service import publish_change

AGGREGATE_ACTIVITIES = select(
    func.coalesce(func.sum(Activity.points), 0),
    func.coalesce(func.sum(Activity.hours), 0),
    func.array_agg(Activity.local_date.distinct()).filter(Activity.type.in_(STREAK_ACTIVITY_TYPES)),
).where(Activity.user_id == bindparam("user_id"))

UPSERT_TOTALS = insert(ImpactTotals).on_conflict_do_update(
    index_elements=[ImpactTotals.user_id], set_=insert(ImpactTotals).excluded
)


def lock_totals(session: Session, user_id: UUID) -> None:
    """Without this lock, two concurrent transactions each aggregate without the other's row."""
    acquire_transaction_lock(session, f"impact_totals:{user_id}")


def refresh_totals(session: Session, user_id: UUID) -> None:
    """Recompute everything that derives from the user's activities. Requires `lock_totals`.

    Recomputing, unlike incrementing, stays correct for backdated and removed activities.
    """
    points, hours, active_dates = session.execute(AGGREGATE_ACTIVITIES, {"user_id": user_id}).one()
    streaks = calculate_streaks(active_dates or [])
    session.connection().execute(
        UPSERT_TOTALS, {"user_id": user_id, "points": points, "hours": hours, **asdict(streaks)}
    )
    publish_change(session, [user_id], ["me", "impact"], user_id)
