from datetime import datetime, timedelta
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from damla.core.codes import normalize_code
from damla.core.schemas import ApiModel, Instant, SingleLineText
from damla.events.models import CheckinMethod, EventStatus, RegistrationStatus
from damla.events.schemas import RegistrationResponse

MAX_SCANS_PER_REQUEST = 500
MAX_SCAN_AGE = timedelta(days=365)
# The capacity of the largest QR code.
MAX_PAYLOAD_LENGTH = 7089
MAX_TICKET_TEXT_LENGTH = 64

TicketCode = Annotated[
    SingleLineText, Field(max_length=MAX_TICKET_TEXT_LENGTH), AfterValidator(normalize_code)
]


class CheckinTokenCreate(ApiModel):
    expires_at: Instant | None = Field(default=None, description="Defaults to the event's end.")
    is_static: bool = False


class CheckinTokenResponse(ApiModel):
    id: UUID | None = Field(description="Null unless the token is static.")
    payload: str
    expires_at: datetime


class StaticTokenResponse(CheckinTokenResponse):
    id: UUID
    created_at: datetime


class CheckinTokenBatch(ApiModel):
    payloads: list[str]


class CheckinCreate(ApiModel):
    payload: str = Field(max_length=MAX_PAYLOAD_LENGTH)
    method: Literal[CheckinMethod.QR, CheckinMethod.NFC]
    scan_age_seconds: float = Field(
        default=0,
        ge=0,
        le=MAX_SCAN_AGE.total_seconds(),
        description="How long the scan was queued. Used only to ignore a scan older than an undo.",
    )


class CheckinResponse(RegistrationResponse):
    awarded_points: int = Field(
        description="0 if a linked listing already granted the award, or while it is withheld."
    )


class CheckinRequestCreate(ApiModel):
    ticket_code: TicketCode


class TicketScan(ApiModel):
    ticket_code: TicketCode
    scanned_at: Instant
    method: Literal[CheckinMethod.TICKET, CheckinMethod.MANUAL] = CheckinMethod.TICKET


class TicketScanBatch(ApiModel):
    scans: list[TicketScan] = Field(max_length=MAX_SCANS_PER_REQUEST)


class TicketScanStatus(StrEnum):
    """Every value except `checked_in` is also an error code."""

    CHECKED_IN = auto()
    ALREADY_CHECKED_IN = auto()
    UNKNOWN_TICKET = auto()
    NOT_REGISTERED = auto()
    OUTSIDE_CHECKIN_WINDOW = auto()
    EVENT_CANCELLED = auto()
    CHECKIN_UNDONE = auto()


class CheckinAttendee(ApiModel):
    id: UUID = Field(description="The registration's id.")
    display_name: str
    ticket_code: str
    status: RegistrationStatus
    sequence_number: int = Field(description="Orders the waitlist.")
    checked_in_at: datetime | None
    method: CheckinMethod | None
    checkin_requested_at: datetime | None


class TicketScanResult(ApiModel):
    ticket_code: str
    status: TicketScanStatus
    attendee: CheckinAttendee | None


class TicketScanResultList(ApiModel):
    items: list[TicketScanResult] = Field(description="In the order of `scans`.")


class CheckinEvent(ApiModel):
    id: UUID
    title: str
    status: EventStatus
    checkin_opens_at: datetime
    end_at: datetime
    time_zone: str


class AttendeeList(ApiModel):
    event: CheckinEvent
    items: list[CheckinAttendee] = Field(description="Includes cancelled registrations.")
    total_count: int = Field(description="The length of the whole list, regardless of `since`.")
    synced_at: datetime = Field(description="The `since` of the next request.")
