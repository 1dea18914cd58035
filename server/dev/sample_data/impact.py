from sqlalchemy import func, select, update

from damla.impact.jobs import build_community_scores_insert
from damla.impact.models import Activity, Badge, BadgeCode
from dev.sample_data.context import SeedContext


def seed_impact(context: SeedContext) -> None:
    """Runs after every step that records activities."""
    # Those steps do not run in chronological order.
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
