from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from damla.communities.models import Community, CommunityMember
from damla.core.schemas import ApiModel


class ExportedCommunity(ApiModel):
    name: str
    joined_at: datetime


def export_personal_data(session: Session, user_id: UUID) -> list[ExportedCommunity]:
    rows = session.execute(
        select(Community.name, CommunityMember.joined_at)
        .join_from(CommunityMember, Community)
        .where(CommunityMember.user_id == user_id)
        .order_by(CommunityMember.joined_at)
    )
    return [ExportedCommunity.model_validate(row) for row in rows]
