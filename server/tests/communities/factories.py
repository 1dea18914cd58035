from datetime import UTC, datetime

from damla.communities.join_codes import generate_join_code
from damla.communities.models import Community, CommunityMember
from tests.organisations.factories import create_organisation


def create_community(session, members=(), organisation=None, **overrides):
    defaults = {"name": "Campus Volunteers", "join_code": generate_join_code()}
    community = Community(
        organisation=organisation or create_organisation(session), **defaults | overrides
    )
    session.add(community)
    session.flush()
    session.add_all(
        CommunityMember(community_id=community.id, user_id=user.id, joined_at=datetime.now(UTC))
        for user in members
    )
    session.commit()
    return community
