from dataclasses import asdict
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.core.transactions import acquire_transaction_lock
from damla.impact.metrics import Metrics, fetch_metrics
from damla.impact.models import ImpactTotals
from damla.notifications.service import publish_change

UPSERT_TOTALS = insert(ImpactTotals).on_conflict_do_update(
    index_elements=[ImpactTotals.user_id], set_=insert(ImpactTotals).excluded
)


def lock_totals(session: Session, user_id: UUID) -> None:
    """Without this lock, two concurrent transactions each aggregate without the other's row."""
    acquire_transaction_lock(session, f"impact_totals:{user_id}")


def refresh_totals(session: Session, user_id: UUID) -> Metrics:
    """Recompute the user's totals from their activities. Requires `lock_totals`.

    Recomputing, unlike incrementing, keeps a streak correct for backdated and removed activities.
    """
    metrics = fetch_metrics(session, user_id)
    totals = {"user_id": user_id, "points": metrics.points, "hours": metrics.hours}
    session.connection().execute(UPSERT_TOTALS, totals | asdict(metrics.streaks))
    publish_change(session, [user_id], ["me", "impact"], user_id)
    return metrics
