from dataclasses import asdict, dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.cities.models import City
from damla.core.taxonomy import Category
from damla.impact.badges import award_badges, revoke_badges
from damla.impact.models import Activity, ActivityType, ImpactTotals
from damla.impact.periods import get_local_date
from damla.impact.scores import add_to_scores, subtract_from_scores
from damla.impact.streaks import is_streak_active
from damla.impact.totals import lock_totals, refresh_totals

# A user has no city until onboarding is finished.
SELECT_TIME_ZONE = (
    select(func.coalesce(City.time_zone, "UTC"))
    .select_from(User)
    .outerjoin(User.city)
    .where(User.id == bindparam("user_id"))
)
SELECT_TIME_ZONE_AND_TOTALS = (
    SELECT_TIME_ZONE.add_columns(ImpactTotals)
    .join(ImpactTotals, ImpactTotals.user_id == User.id)
    .execution_options(populate_existing=True)
)
INSERT_ACTIVITY = insert(Activity).on_conflict_do_nothing().returning(Activity.id)


@dataclass(frozen=True)
class Award:
    """What completing a listing or an event earns, and what and where that work was."""

    points: int
    hours: Decimal
    title: str
    category: Category
    city_id: str
    address: str
    organisation_id: UUID


@dataclass(frozen=True)
class ImpactSummary:
    points: int = 0
    hours: Decimal = Decimal(0)
    streak_days: int = 0
    best_streak_days: int = 0
    last_active_date: date | None = None


def record_activity(
    session: Session,
    user_id: UUID,
    activity_type: ActivityType,
    source_id: UUID,
    occurred_at: datetime,
    award: Award | None = None,
) -> bool:
    """Record an action once per user, type and source, and its `award` once per user and source.

    Returns False if either was already recorded. A listing that is linked to an event passes the
    event's id as `source_id`, so that its completion and the check-in share one award.
    """
    lock_totals(session, user_id)
    time_zone = session.execute(SELECT_TIME_ZONE, {"user_id": user_id}).scalar_one()
    local_date = get_local_date(occurred_at, time_zone)
    values: dict[str, object] = {
        "user_id": user_id,
        "type": activity_type,
        "source_id": source_id,
        "occurred_at": occurred_at,
        "local_date": local_date,
    }
    is_awarded = award is not None and _insert_activity(session, values | asdict(award))
    # An action whose award was already granted still counts towards the streak.
    is_inserted = is_awarded or _insert_activity(session, values)
    if award is not None and is_awarded:
        add_to_scores(session, user_id, local_date, award.points, award.hours)
    if is_inserted:
        award_badges(session, user_id, refresh_totals(session, user_id), occurred_at)
    return is_inserted if award is None else is_awarded


def remove_activity(
    session: Session, user_id: UUID, activity_type: ActivityType, source_id: UUID
) -> None:
    """Reverse `record_activity`, after which the same action can be recorded again."""
    lock_totals(session, user_id)
    removed = session.execute(
        delete(Activity)
        .filter_by(user_id=user_id, type=activity_type, source_id=source_id)
        .returning(Activity.local_date, Activity.points, Activity.hours)
    ).one_or_none()
    if removed is None:
        return
    subtract_from_scores(session, user_id, removed.local_date, removed.points, removed.hours)
    revoke_badges(session, user_id, refresh_totals(session, user_id))


def get_impact_summary(session: Session, user_id: UUID, now: datetime) -> ImpactSummary:
    row = session.execute(SELECT_TIME_ZONE_AND_TOTALS, {"user_id": user_id}).one_or_none()
    if row is None:
        return ImpactSummary()
    time_zone, totals = row
    is_active = is_streak_active(totals.last_active_date, get_local_date(now, time_zone))
    return ImpactSummary(
        points=totals.points,
        hours=totals.hours,
        streak_days=totals.latest_streak_days if is_active else 0,
        best_streak_days=totals.best_streak_days,
        last_active_date=totals.last_active_date,
    )


def _insert_activity(session: Session, values: dict[str, object]) -> bool:
    return session.connection().scalar(INSERT_ACTIVITY, values) is not None
