from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from damla.announcements.models import RecipientGroup
from damla.core.schemas import ApiModel, MultilineText

MAX_BODY_LENGTH = 1000


class AnnouncementCreate(ApiModel):
    id: UUID | None = Field(default=None, description="A retry with this id sends nothing again.")
    body: Annotated[MultilineText, Field(min_length=1, max_length=MAX_BODY_LENGTH)]
    groups: set[RecipientGroup] = Field(min_length=1)


class AnnouncementResponse(ApiModel):
    id: UUID
    body: str
    groups: list[RecipientGroup]
    recipient_count: int
    created_at: datetime
