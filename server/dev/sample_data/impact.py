from sqlalchemy import update

from damla.impact.jobs import build_community_scores_insert
from damla.impact.models import Badge
from dev.sample_data.context import SeedContext


def seed_impact(context: SeedContext) -> None:
    """Runs after every step that records activities."""
    context.session.execute(update(Badge).values(celebrated_at=Badge.earned_at))
    context.session.execute(build_community_scores_insert(context.now))
