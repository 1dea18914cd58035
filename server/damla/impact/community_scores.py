"""A community's score is the sum of its current members' scores, hidden members included."""

from datetime import date
from uuid import UUID

from sqlalchemy import Subquery, and_, func, or_, select, union_all
from sqlalchemy.orm import Session

from damla.communities.members import list_community_ids
from damla.communities.models import Community, CommunityMember
from damla.impact.leaderboards import LEADERBOARD_SIZE
from damla.impact.models import CommunityScore, UserScore
from damla.impact.periods import LeaderboardPeriod, format_month_key
from damla.impact.schemas import CommunityTotals, Leaderboard, LeaderboardEntry
from damla.organisations.models import Organisation

IS_MEMBER_SCORE = UserScore.user_id == CommunityMember.user_id


def fetch_community_totals(session: Session, community_id: UUID, today: date) -> CommunityTotals:
    is_all_time = UserScore.period_key == LeaderboardPeriod.ALL_TIME.value
    is_month = UserScore.period_key == format_month_key(today)
    statement = (
        select(
            func.coalesce(func.sum(UserScore.points).filter(is_all_time), 0).label("points"),
            func.coalesce(func.sum(UserScore.hours).filter(is_all_time), 0).label("hours"),
            func.coalesce(func.sum(UserScore.points).filter(is_month), 0).label("month_points"),
        )
        .join_from(CommunityMember, UserScore, IS_MEMBER_SCORE)
        .where(CommunityMember.community_id == community_id)
    )
    return CommunityTotals.model_validate(session.execute(statement).one())


def fetch_communities_leaderboard(session: Session, user_id: UUID, period_key: str) -> Leaderboard:
    ranking = _build_ranking(list_community_ids(session, user_id), period_key)
    rows = session.execute(
        select(ranking)
        .where(or_(ranking.c.position <= LEADERBOARD_SIZE, ranking.c.is_own))
        .order_by(ranking.c.position)
    ).all()
    own_row = next((row for row in rows if row.is_own), None)
    return Leaderboard(
        entries=[
            LeaderboardEntry.model_validate(row) for row in rows[:LEADERBOARD_SIZE] if row.points
        ],
        own_entry=LeaderboardEntry.model_validate(own_row) if own_row else None,
        points_to_next_rank=own_row.points_to_previous_row if own_row else None,
    )


def _build_ranking(own_community_ids: list[UUID], period_key: str) -> Subquery:
    """Sum the scores of `own_community_ids` now, and read the others from `community_scores`."""
    own_scores = (
        select(
            CommunityMember.community_id,
            func.coalesce(func.sum(UserScore.points), 0).label("points"),
        )
        .outerjoin(UserScore, and_(IS_MEMBER_SCORE, UserScore.period_key == period_key))
        .where(CommunityMember.community_id.in_(own_community_ids))
        .group_by(CommunityMember.community_id)
    )
    other_scores = select(CommunityScore.community_id, CommunityScore.points).where(
        CommunityScore.period_key == period_key,
        CommunityScore.community_id.not_in(own_community_ids),
    )
    scores = union_all(own_scores, other_scores).subquery()
    points = scores.c.points
    is_own = Community.id.in_(own_community_ids)
    # An own community precedes its ties, so that the previous row has the next higher score.
    order = (points.desc(), is_own.desc(), Community.id)
    return (
        select(
            Community.name,
            points,
            is_own.label("is_own"),
            func.rank().over(order_by=points.desc()).label("rank"),
            func.row_number().over(order_by=order).label("position"),
            (func.lag(points).over(order_by=order) - points).label("points_to_previous_row"),
        )
        .join(scores, scores.c.community_id == Community.id)
        .join(Community.organisation)
        .where(Organisation.verified)
        .subquery()
    )
