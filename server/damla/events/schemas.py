from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from damla.accounts.schemas import EmailAddress
from damla.core.pagination import Page
from damla.core.schemas import ApiModel, Latitude, Longitude, Omittable
from damla.events.models import CheckinMethod, EventStatus, RegistrationStatus
from damla.opportunities.schemas import OpportunityCreate, OpportunityResponse, OpportunityUpdate

MAX_CAPACITY = 20_000
MAX_STAFF_COUNT = 100

Capacity = Annotated[int, Field(ge=1, le=MAX_CAPACITY, strict=True)]
StaffIds = Annotated[set[UUID], Field(max_length=MAX_STAFF_COUNT)]


class EventCreate(OpportunityCreate):
    capacity: Capacity
    staff_ids: StaffIds = Field(default_factory=set)


class EventUpdate(OpportunityUpdate):
    capacity: Omittable[Capacity] = None
    status: Omittable[EventStatus] = None
    staff_ids: Omittable[StaffIds] = None


class EventSearch(ApiModel):
    """Without `lat` and `lon`, the centre is that of the profile's city."""

    lat: Latitude | None = Field(default=None, repr=False)
    lon: Longitude | None = Field(default=None, repr=False)
    radius_km: Literal[10, 25, 50, 100] = 25


class RegistrationSummary(ApiModel):
    id: UUID
    status: RegistrationStatus
    ticket_code: str
    is_volunteer: bool = Field(description="Accepted for a listing that is linked to the event.")
    waitlist_position: int | None = Field(description="1 for the next to be promoted.")
    checked_in_at: datetime | None
    method: CheckinMethod | None
    checkin_requested_at: datetime | None
    created_at: datetime


class BaseEventResponse(OpportunityResponse):
    status: EventStatus
    capacity: int
    free_seat_count: int
    checkin_opens_at: datetime
    share_url: str
    staff_ids: list[UUID] = Field(
        description="The users who were assigned by id. Empty for a caller who is not staff."
    )


class EventResponse(BaseEventResponse):
    is_saved: bool
    is_staff: bool = Field(description="Whether the caller may run this event's check-in.")
    registration: RegistrationSummary | None = Field(description="The caller's, unless cancelled.")
    certificate_id: UUID | None


class NearbyEventResponse(EventResponse):
    distance_km: float | None = Field(description="Null without an exact location.")


class NearbyEventPage(Page[NearbyEventResponse]):
    total_count: int


class EventPin(ApiModel):
    id: UUID
    title: str
    lat: float
    lon: float


class EventPinList(ApiModel):
    items: list[EventPin]


class RegistrationResponse(RegistrationSummary):
    event_id: UUID
    user_id: UUID
    event: EventResponse


class ManagedEventResponse(BaseEventResponse):
    registered_count: int = Field(description="Includes volunteers, who hold no seat.")
    checked_in_count: int
    waitlisted_count: int
    created_at: datetime


class EventStaffCreate(ApiModel):
    """Either `userId` or `email`."""

    user_id: UUID | None = None
    email: EmailAddress | None = None


class EventStaffResponse(ApiModel):
    """Has either the user, or the address as the organisation entered it."""

    id: UUID
    user_id: UUID | None
    display_name: str | None
    email: str | None
