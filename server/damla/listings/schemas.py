from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from damla.core.schemas import ApiModel, MultilineText, Omittable
from damla.core.taxonomy import Skill
from damla.listings.models import ApplicationStatus, ListingStatus
from damla.listings.rules import ApplyRefusal
from damla.opportunities.schemas import (
    Description,
    OpportunityCreate,
    OpportunityResponse,
    OpportunitySummary,
    OpportunityUpdate,
)

MAX_SLOTS = 10_000
MAX_MESSAGE_LENGTH = 500
MAX_BULK_APPLICATION_COUNT = 200

RequiredDescription = Annotated[Description, Field(min_length=1)]
Slots = Annotated[int, Field(ge=1, le=MAX_SLOTS, strict=True)]
SkillList = Annotated[list[Skill], AfterValidator(lambda skills: list(dict.fromkeys(skills)))]
Decision = Literal[
    ApplicationStatus.ACCEPTED, ApplicationStatus.REJECTED, ApplicationStatus.COMPLETED
]


class ListingCreate(OpportunityCreate):
    description: RequiredDescription
    skills: SkillList
    slots: Slots
    event_id: UUID | None = None


class ListingUpdate(OpportunityUpdate):
    description: Omittable[RequiredDescription] = None
    skills: Omittable[SkillList] = None
    slots: Omittable[Slots] = None
    status: Omittable[ListingStatus] = None
    event_id: UUID | None = None


class ListingSummary(OpportunitySummary):
    status: ListingStatus


class BaseListingResponse(OpportunityResponse):
    status: ListingStatus
    skills: list[Skill]
    slots: int
    filled: int
    event_id: UUID | None = Field(description="The event for which acceptance registers the user.")


class ApplicationSummary(ApiModel):
    id: UUID
    status: ApplicationStatus


class ListingResponse(BaseListingResponse):
    is_saved: bool
    application: ApplicationSummary | None = Field(description="The caller's application.")
    apply_refusal: ApplyRefusal | None


class ListingDetailResponse(ListingResponse):
    share_url: str
    overlapping_listing: ListingSummary | None = Field(
        description="Another listing at the same time, for which the caller is accepted."
    )


class ManagedListingResponse(BaseListingResponse):
    pending_count: int
    completed_count: int
    created_at: datetime


class ApplicationCreate(ApiModel):
    message: Annotated[MultilineText, Field(max_length=MAX_MESSAGE_LENGTH)] = ""


class ApplicationUpdate(ApiModel):
    status: Decision


class ApplicationBulkUpdate(ApplicationUpdate):
    application_ids: set[UUID] = Field(min_length=1, max_length=MAX_BULK_APPLICATION_COUNT)


class ApplicationResponse(ApplicationSummary):
    listing_id: UUID
    user_id: UUID
    message: str
    created_at: datetime
    applied_at: datetime
    accepted_at: datetime | None
    rejected_at: datetime | None
    withdrawn_at: datetime | None
    completed_at: datetime | None
    certificate_id: UUID | None
    listing: ListingSummary


class ApplicantResponse(ApiModel):
    """All that an organisation learns of a user. The counts cover only its other listings."""

    display_name: str
    skills: list[Skill]
    application_count: int
    completed_count: int
    completed_hours: float


class ManagedApplicationResponse(ApplicationResponse):
    applicant: ApplicantResponse
