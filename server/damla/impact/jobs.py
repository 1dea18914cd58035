from datetime import datetime, timedelta

from sqlalchemy import Insert, delete, func, insert, select

from damla.communities.models import Community, CommunityMember
from damla.core.jobs import JobContext, define_job
from damla.core.transactions import acquire_transaction_lock
from damla.impact.community_scores import IS_MEMBER_SCORE
from damla.impact.models import CommunityScore, UserScore
from damla.impact.periods import LeaderboardPeriod, get_period_key

REFRESH_INTERVAL = timedelta(minutes=1)


def build_community_scores_insert(now: datetime) -> Insert:
    # Around midnight on the first, the current month differs between time zones.
    days = [now.date() + timedelta(days=offset) for offset in (-1, 1)]
    period_keys = {get_period_key(period, day) for period in LeaderboardPeriod for day in days}
    sums = (
        select(CommunityMember.community_id, UserScore.period_key, func.sum(UserScore.points))
        .join(UserScore, IS_MEMBER_SCORE)
        .where(UserScore.period_key.in_(period_keys))
        .group_by(CommunityMember.community_id, UserScore.period_key)
    )
    return insert(CommunityScore).from_select(["community_id", "period_key", "points"], sums)


@define_job(interval=REFRESH_INTERVAL)
def refresh_community_scores(context: JobContext) -> None:
    """A counter updated by each award would serialise the check-ins of a whole community."""
    session = context.session
    acquire_transaction_lock(session, "community_scores")
    # Without the row locks, deleting a community concurrently violates the foreign key.
    session.execute(select(Community.id).with_for_update(read=True, key_share=True))
    session.execute(delete(CommunityScore))
    session.execute(build_community_scores_insert(context.now))
