from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, HttpUrl, PlainSerializer

from damla.accounts.schemas import EmailAddress
from damla.cities.schemas import CityId, CityName
from damla.core.schemas import ApiModel, MultilineText, Omittable, SingleLineText
from damla.organisations.models import MemberRole, OrganisationType

MAX_NAME_LENGTH = 120
MAX_DESCRIPTION_LENGTH = 2000

Name = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
Description = Annotated[MultilineText, Field(max_length=MAX_DESCRIPTION_LENGTH)]
WebsiteUrl = Annotated[HttpUrl, PlainSerializer(str)]


class OrganisationCreate(ApiModel):
    id: UUID | None = None
    name: Name
    type: OrganisationType
    city: CityId
    description: Description = ""
    website_url: WebsiteUrl | None = None


class OrganisationUpdate(ApiModel):
    name: Omittable[Name] = None
    type: Omittable[OrganisationType] = None
    city: Omittable[CityId] = None
    description: Omittable[Description] = None
    website_url: WebsiteUrl | None = None


class OrganisationSummary(ApiModel):
    id: UUID
    name: str
    type: OrganisationType
    logo_url: str | None
    verified: bool


class OrganisationResponse(OrganisationSummary):
    description: str
    website_url: str | None
    city: str
    city_name: CityName
    created_at: datetime


class ManagedOrganisationResponse(OrganisationResponse):
    role: MemberRole
    time_zone: str


class AdminOrganisationResponse(OrganisationResponse):
    owner_emails: list[str]


class MemberUpdate(ApiModel):
    role: MemberRole


class MemberResponse(ApiModel):
    user_id: UUID
    display_name: str
    email: str | None
    role: MemberRole
    created_at: datetime


class InvitationCreate(ApiModel):
    email: EmailAddress
    role: MemberRole = MemberRole.COORDINATOR


class InvitationResponse(ApiModel):
    id: UUID
    org_id: UUID
    organisation_name: str
    email: str
    role: MemberRole
    expires_at: datetime
