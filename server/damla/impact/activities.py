"""Writes to `activities`, each with its effect on `user_scores`. All require `lock_totals`."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, fields
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, any_, bindparam, delete, exists, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session

from damla.core.taxonomy import Category
from damla.impact.metrics import USER_IDS
from damla.impact.models import Activity, ActivityType, UserScore
from damla.impact.scores import build_scores_upsert


@dataclass(frozen=True)
class Occurrence:
    user_id: UUID
    occurred_at: datetime
    local_date: date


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


def _build_awards_upsert() -> Insert:
    """Takes an array for each field of Occurrence, and one value for each other column."""
    occurrence_names = [field.name for field in fields(Occurrence)]
    shared_names = ["type", "source_id", *(field.name for field in fields(Award))]
    arrays = (
        USER_IDS,
        bindparam("instants", type_=ARRAY(Activity.occurred_at.type)),
        bindparam("local_dates", type_=ARRAY(Activity.local_date.type)),
    )
    occurrences = func.unnest(*arrays).table_valued(*occurrence_names).render_derived()
    shared = {name: bindparam(name, type_=Activity.__table__.c[name].type) for name in shared_names}
    has_award = exists().where(
        Activity.user_id == occurrences.c.user_id,
        Activity.source_id == shared["source_id"],
        Activity.points > 0,
    )
    statement = insert(Activity).from_select(
        [*occurrence_names, *shared_names],
        select(occurrences, *shared.values()).where(~has_award),
        include_defaults=False,
    )
    # The activity exists without an award if that was withheld, or held by an undone check-in.
    return statement.on_conflict_do_update(
        index_elements=[Activity.user_id, Activity.type, Activity.source_id],
        set_={field.name: statement.excluded[field.name] for field in fields(Award)},
    )


_AWARDED = _build_awards_upsert().returning(
    Activity.user_id, Activity.local_date, Activity.points, Activity.hours
)
_DELETED = (
    delete(Activity)
    .filter_by(type=bindparam("type"), source_id=bindparam("source_id"))
    .where(Activity.user_id == any_(USER_IDS))
    .returning(
        Activity.user_id,
        Activity.local_date,
        (-Activity.points).label("points"),
        (-Activity.hours).label("hours"),
    )
    .cte("deleted")
)
_DELETED_AWARDS = select(_DELETED).where(_DELETED.c.points < 0)

INSERT_ACTIVITY = insert(Activity).on_conflict_do_nothing()
# Each changes the activities in a CTE, and adds the points and hours that it returns to the scores.
UPSERT_AWARDS = build_scores_upsert(_AWARDED.cte()).returning(UserScore.user_id)
DELETE_ACTIVITIES = build_scores_upsert(_DELETED_AWARDS.cte()).returning(UserScore.user_id)
DELETE_EMPTY_SCORES = delete(UserScore).where(
    UserScore.user_id == any_(USER_IDS), UserScore.points == 0
)


def insert_activities(
    session: Session,
    activity_type: ActivityType,
    source_id: UUID,
    occurrences: Sequence[Occurrence],
) -> None:
    """Insert an activity without an award for each of `occurrences` that has no activity yet."""
    rows = [vars(item) | {"type": activity_type, "source_id": source_id} for item in occurrences]
    if rows:
        session.connection().execute(INSERT_ACTIVITY, rows)


def upsert_awards(
    session: Session,
    activity_type: ActivityType,
    source_id: UUID,
    occurrences: Sequence[Occurrence],
    award: Award,
) -> set[UUID]:
    """Give `award` to the users who have none for `source_id`, and return their ids."""
    parameters = vars(award) | {
        "type": activity_type,
        "source_id": source_id,
        "user_ids": [item.user_id for item in occurrences],
        "instants": [item.occurred_at for item in occurrences],
        "local_dates": [item.local_date for item in occurrences],
    }
    return set(session.connection().scalars(UPSERT_AWARDS, parameters))


def delete_activities(
    session: Session, activity_type: ActivityType, source_id: UUID, user_ids: Collection[UUID]
) -> set[UUID]:
    """Return the ids of the users whose deleted activity had an award."""
    users = {"user_ids": list(user_ids)}
    parameters = users | {"type": activity_type, "source_id": source_id}
    awarded_user_ids = set(session.connection().scalars(DELETE_ACTIVITIES, parameters))
    session.connection().execute(DELETE_EMPTY_SCORES, users)
    return awarded_user_ids
