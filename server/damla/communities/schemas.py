from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from damla.core.schemas import ApiModel, MultilineText, Omittable, SingleLineText
from damla.organisations.schemas import OrganisationSummary

MAX_NAME_LENGTH = 60
MAX_DESCRIPTION_LENGTH = 500
MAX_TYPED_CODE_LENGTH = 40

Name = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
Description = Annotated[MultilineText, Field(max_length=MAX_DESCRIPTION_LENGTH)]


class CommunityCreate(ApiModel):
    id: UUID | None = None
    name: Name
    description: Description = ""


class CommunityUpdate(ApiModel):
    name: Omittable[Name] = None
    description: Omittable[Description] = None


class JoinCommunityRequest(ApiModel):
    code: Annotated[SingleLineText, Field(min_length=1, max_length=MAX_TYPED_CODE_LENGTH)]


class CommunityResponse(ApiModel):
    id: UUID
    name: str
    description: str
    organisation: OrganisationSummary
    member_count: int
    join_code: str
    invite_url: str
    created_at: datetime


class CommunityMemberResponse(ApiModel):
    user_id: UUID
    display_name: str
    joined_at: datetime
