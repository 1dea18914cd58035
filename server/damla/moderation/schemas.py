from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from damla.core.schemas import ApiModel, MultilineText
from damla.moderation.models import ContentReportStatus, ReportedItemType, ReportReason

MAX_DETAILS_LENGTH = 500


class ContentReportCreate(ApiModel):
    item_type: ReportedItemType
    item_id: UUID
    reason: ReportReason
    details: Annotated[MultilineText, Field(max_length=MAX_DETAILS_LENGTH)] = ""


class ContentReportSummary(ApiModel):
    id: UUID
    item_type: ReportedItemType
    item_id: UUID
    reason: ReportReason
    details: str
    status: ContentReportStatus
    created_at: datetime
    resolved_at: datetime | None


class ReportedItem(ApiModel):
    type: ReportedItemType
    id: UUID
    title: str = Field(description="For a blood request, the hospital's name")
    description: str = Field(description="For a blood request, its note")
    address: str
    author_name: str | None = Field(description="The organisation, or a blood request's creator")
    author_id: UUID | None = Field(description="A blood request's creator, who can be suspended")
    is_author_suspended: bool
    organisation_id: UUID | None


class ContentReportResponse(ContentReportSummary):
    reporter_name: str | None
    item: ReportedItem


class AdminUserResponse(ApiModel):
    id: UUID
    email: str | None
    display_name: str
    is_admin: bool
    suspended_at: datetime | None
    created_at: datetime
