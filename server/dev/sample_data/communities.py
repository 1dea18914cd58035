from pydantic import BaseModel

from damla.communities.models import Community, CommunityMember
from dev.sample_data.context import SeedContext, build_sample_id, load_records

COMMUNITY_AGE_DAYS = 180


class CommunityRecord(BaseModel):
    organisation: str
    name: str
    description: str
    join_code: str
    member_count: int
    has_test_logins: bool = False


def seed_communities(context: SeedContext) -> None:
    records = load_records("communities.toml", CommunityRecord)
    for index, (key, record) in enumerate(records.items()):
        age_days = COMMUNITY_AGE_DAYS - index
        community = Community(
            id=build_sample_id(f"community:{key}"),
            organisation=context.organisations[record.organisation],
            created_at=context.get_past_instant(age_days),
            **record.model_dump(include={"name", "description", "join_code"}),
        )
        context.session.add(community)
        context.session.flush()
        users = [context.deniz, context.leyla] if record.has_test_logins else []
        users += context.random.sample(context.other_volunteers, record.member_count)
        context.session.add_all(
            CommunityMember(
                community_id=community.id,
                user_id=user.id,
                joined_at=context.get_past_instant(age_days * (1 - user_index / len(users))),
            )
            for user_index, user in enumerate(users)
        )
