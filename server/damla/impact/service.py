from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.impact.activities import (
    Award,
    Occurrence,
    delete_activities,
    insert_activities,
    upsert_awards,
)
from damla.impact.badges import award_badges, revoke_badges
from damla.impact.models import ActivityType, ImpactTotals
from damla.impact.periods import SELECT_TIME_ZONES, get_local_date
from damla.impact.streaks import is_streak_active
from damla.impact.totals import lock_totals, refresh_totals

SELECT_TIME_ZONE_AND_TOTALS = (
    SELECT_TIME_ZONES.add_columns(ImpactTotals.__table__)
    .join(ImpactTotals, ImpactTotals.user_id == User.id)
    .where(User.id == bindparam("user_id"))
)


@dataclass(frozen=True)
class ImpactSummary:
    points: int = 0
    hours: Decimal = Decimal(0)
    streak_days: int = 0
    best_streak_days: int = 0
    last_active_date: date | None = None


def record_activity(
    session: Session, user_id: UUID, activity_type: ActivityType, source_id: UUID, now: datetime
) -> None:
    """`record_activities` for one user and no award."""
    record_activities(session, activity_type, source_id, {user_id: now}, now)


def record_activities(
    session: Session,
    activity_type: ActivityType,
    source_id: UUID,
    instants_by_user_id: Mapping[UUID, datetime],
    now: datetime,
    award: Award | None = None,
) -> set[UUID]:
    """Record an action once per user, type and source, and its `award` once per user and source.

    Returns the ids of the users who received `award`. A listing that is linked to an event passes
    the event's id as `source_id`, so that its completion and the check-in share one award.
    """
    time_zones = lock_totals(session, instants_by_user_id)
    if not time_zones:
        return set()
    occurrences = []
    for user_id, time_zone in time_zones.items():
        instant = instants_by_user_id[user_id]
        occurrences.append(Occurrence(user_id, instant, get_local_date(instant, time_zone)))
    awarded_user_ids = (
        upsert_awards(session, activity_type, source_id, occurrences, award) if award else set()
    )
    # An action whose award was already granted still counts towards the streak.
    unawarded = [item for item in occurrences if item.user_id not in awarded_user_ids]
    insert_activities(session, activity_type, source_id, unawarded)
    award_badges(session, refresh_totals(session, instants_by_user_id), instants_by_user_id, now)
    return awarded_user_ids


def remove_activities(
    session: Session, activity_type: ActivityType, source_id: UUID, user_ids: Collection[UUID]
) -> set[UUID]:
    """Reverse `record_activities`, and return the ids of the users who lost an award."""
    if not lock_totals(session, user_ids):
        return set()
    awarded_user_ids = delete_activities(session, activity_type, source_id, user_ids)
    revoke_badges(session, refresh_totals(session, user_ids))
    return awarded_user_ids


def get_impact_summary(session: Session, user_id: UUID, now: datetime) -> ImpactSummary:
    totals = session.execute(SELECT_TIME_ZONE_AND_TOTALS, {"user_id": user_id}).one_or_none()
    if totals is None:
        return ImpactSummary()
    is_active = is_streak_active(totals.last_active_date, get_local_date(now, totals.time_zone))
    return ImpactSummary(
        points=totals.points,
        hours=totals.hours,
        streak_days=totals.latest_streak_days if is_active else 0,
        best_streak_days=totals.best_streak_days,
        last_active_date=totals.last_active_date,
    )
