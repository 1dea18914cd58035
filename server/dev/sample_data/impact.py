from decimal import Decimal

from sqlalchemy import func, select, update

from damla.core.taxonomy import Category
from damla.impact.activities import Award
from damla.impact.jobs import build_community_scores_insert
from damla.impact.models import Activity, ActivityType, Badge, BadgeCode
from damla.impact.service import record_activities
from dev.sample_data.context import DEFAULT_CITY_ID, SeedContext, build_sample_id

# One task on each of the last days, so that this month's scores are not all tied.
RECENT_TASK_POINTS = {"Book swap stall": 20, "Campus garden weeding": 15, "Exam-week tea stand": 10}
VOLUNTEERS_PER_TASK = 8


def seed_impact(context: SeedContext) -> None:
    """Runs after every step that records activities."""
    _add_recent_awards(context)
    # The steps do not run in chronological order.
    first_activity_at = (
        select(func.min(Activity.occurred_at))
        .where(Activity.user_id == Badge.user_id)
        .scalar_subquery()
    )
    context.session.execute(
        update(Badge).filter_by(code=BadgeCode.FIRST_STEP).values(earned_at=first_activity_at)
    )
    context.session.execute(update(Badge).values(celebrated_at=Badge.earned_at))
    context.session.execute(build_community_scores_insert(context.now))


def _add_recent_awards(context: SeedContext) -> None:
    for days_ago, (title, points) in enumerate(RECENT_TASK_POINTS.items()):
        award = Award(
            points=points,
            hours=Decimal(1),
            title=title,
            category=Category.COMMUNITY,
            city_id=DEFAULT_CITY_ID,
            address="Student centre, Sarıyer",
            organisation_id=context.organisations["campus_volunteers"].id,
        )
        source_id, occurred_at = build_sample_id(title), context.get_past_instant(days_ago)
        users = context.random.sample(context.other_volunteers, VOLUNTEERS_PER_TASK)
        instants = {user.id: occurred_at for user in users}
        record_activities(
            context.session, ActivityType.COMPLETION, source_id, instants, occurred_at, award
        )
