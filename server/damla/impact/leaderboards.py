"""Rankings of users: within a city, and within a community."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.cities.names import localize_for_request
from damla.communities.members import list_community_ids
from damla.communities.models import Community, CommunityMember
from damla.core.languages import Language
from damla.impact.models import UserScore
from damla.impact.periods import LeaderboardPeriod, get_period_key
from damla.impact.schemas import Leaderboard, LeaderboardEntry, Standing

LEADERBOARD_SIZE = 50


def abbreviate_name(display_name: str, locale: Language) -> str:
    """Reduce the family name to its initial: `Deniz Y.`. Hungarian writes it first: `K. Anna`."""
    words = display_name.split()
    if len(words) < 2:
        return display_name
    if locale is Language.HU:
        return f"{words[0][0]}. {words[-1]}"
    return f"{words[0]} {words[-1][0]}."


def fetch_user_leaderboard(
    session: Session, user: User, community_id: UUID | None, period_key: str
) -> Leaderboard:
    """Rank the members of `community_id`, or the users of the profile city when it is None.

    A hidden `user` is absent from the entries, and gets the rank that they would have.
    """
    is_ranked = _build_ranking_condition(user, community_id, period_key)
    own_points = _fetch_points(session, user.id, period_key)
    rank, next_points = _fetch_rank(session, is_ranked, own_points)
    return Leaderboard(
        entries=_fetch_top_entries(session, is_ranked, user.id),
        own_entry=LeaderboardEntry(
            rank=rank,
            name=abbreviate_name(user.display_name, user.locale),
            points=own_points,
            is_own=True,
        ),
        points_to_next_rank=None if next_points is None else next_points - own_points,
    )


def fetch_standing(session: Session, user: User, today: date) -> Standing | None:
    """Rank `user` in their first community, or else their city, in the shortest scored period."""
    community_id = next(iter(list_community_ids(session, user.id)), None)
    group = session.get(Community, community_id) if community_id else user.city
    if group is None:
        return None
    name = group.name if community_id else localize_for_request(group.name)
    for period in (LeaderboardPeriod.MONTH, LeaderboardPeriod.ALL_TIME):
        period_key = get_period_key(period, today)
        if points := _fetch_points(session, user.id, period_key):
            is_ranked = _build_ranking_condition(user, community_id, period_key)
            rank, _ = _fetch_rank(session, is_ranked, points)
            return Standing(rank=rank, period=period, community_id=community_id, name=name)
    return None


def _build_ranking_condition(
    user: User, community_id: UUID | None, period_key: str
) -> ColumnElement[bool]:
    is_visible = and_(UserScore.period_key == period_key, UserScore.city_id.is_not(None))
    if community_id is None:
        return and_(is_visible, UserScore.city_id == user.city_id)
    member_ids = select(CommunityMember.user_id).filter_by(community_id=community_id)
    return and_(is_visible, UserScore.user_id.in_(member_ids))


def _fetch_points(session: Session, user_id: UUID, period_key: str) -> int:
    statement = select(UserScore.points).filter_by(user_id=user_id, period_key=period_key)
    return session.scalar(statement) or 0


def _fetch_rank(
    session: Session, is_ranked: ColumnElement[bool], points: int
) -> tuple[int, int | None]:
    """Return the rank of a score of `points`, and the next higher score."""
    higher_count, next_points = session.execute(
        select(func.count(), func.min(UserScore.points)).where(is_ranked, UserScore.points > points)
    ).one()
    return higher_count + 1, next_points


def _fetch_top_entries(
    session: Session, is_ranked: ColumnElement[bool], user_id: UUID
) -> list[LeaderboardEntry]:
    scores = (
        select(UserScore.user_id, UserScore.points)
        .where(is_ranked)
        .order_by(UserScore.points.desc(), UserScore.user_id.desc())
        .limit(LEADERBOARD_SIZE)
        .subquery()
    )
    rank = func.rank().over(order_by=scores.c.points.desc()).label("rank")
    rows = session.execute(
        select(User.id, User.display_name, User.locale, scores.c.points, rank)
        .join(scores, scores.c.user_id == User.id)
        .order_by(rank, User.id != user_id, User.display_name, User.id)
    )
    return [
        LeaderboardEntry(
            rank=row.rank,
            name=abbreviate_name(row.display_name, row.locale),
            points=row.points,
            is_own=row.id == user_id,
        )
        for row in rows
    ]
