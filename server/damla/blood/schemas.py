from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from damla.accounts.models import BloodType
from damla.blood.models import BloodRequestStatus
from damla.cities.schemas import CityId, CityResponse
from damla.core.schemas import ApiModel, Instant, MultilineText, Omittable, SingleLineText

MIN_UNITS = 1
MAX_UNITS = 10
MAX_HOSPITAL_NAME_LENGTH = 120
MAX_ADDRESS_LENGTH = 300
MAX_PHONE_LENGTH = 32
MAX_NOTE_LENGTH = 500


def _validate_known_type(blood_type: BloodType) -> BloodType:
    if blood_type is BloodType.UNKNOWN:
        raise ValueError("bloodType must not be unknown")
    return blood_type


KnownBloodType = Annotated[BloodType, AfterValidator(_validate_known_type)]
Units = Annotated[int, Field(ge=MIN_UNITS, le=MAX_UNITS, strict=True)]
HospitalName = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_HOSPITAL_NAME_LENGTH)]
Address = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_ADDRESS_LENGTH)]
PhoneText = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_PHONE_LENGTH)]
Note = Annotated[MultilineText, Field(max_length=MAX_NOTE_LENGTH)]
ClosingStatus = Literal[BloodRequestStatus.FULFILLED, BloodRequestStatus.CANCELLED]


class BloodRequestCreate(ApiModel):
    id: UUID | None = None
    blood_type: KnownBloodType
    units: Units
    hospital_name: HospitalName
    address: Address
    city: CityId | None = Field(default=None, description="Defaults to the profile's.")
    contact_phone: PhoneText = Field(description="International, or local to the city's country.")
    needed_by: Instant = Field(description="In the future, and at most 7 days ahead.")
    note: Note = ""


class BloodRequestUpdate(ApiModel):
    """The blood type cannot change, because donors were alerted for it."""

    blood_type: Omittable[BloodType] = Field(default=None, description="Only the current value.")
    units: Omittable[Units] = None
    hospital_name: Omittable[HospitalName] = None
    address: Omittable[Address] = None
    city: Omittable[CityId] = None
    contact_phone: Omittable[PhoneText] = None
    needed_by: Omittable[Instant] = None
    note: Omittable[Note] = None
    status: Omittable[ClosingStatus] = None


class BloodRequestSummary(ApiModel):
    """A list's item. It has no field for the contact phone, so no list can reveal it."""

    id: UUID
    creator_id: UUID | None = Field(description="Null once the account is deleted.")
    blood_type: BloodType
    donor_types: list[BloodType] = Field(description="The types that can give to `bloodType`.")
    units: int
    hospital_name: str
    address: str
    city: str
    city_details: CityResponse
    lat: float
    lon: float
    note: str
    needed_by: datetime
    status: BloodRequestStatus
    responder_count: int
    created_at: datetime
    share_url: str
    is_removed: bool = Field(description="Removed by an administrator; only its creator sees it.")
    is_own: bool
    is_match: bool = Field(description="The caller's blood type is among `donorTypes`.")
    has_responded: bool = Field(description="The caller has a response that is not withdrawn.")


class BloodRequestDetail(BloodRequestSummary):
    contact_phone: str | None = Field(
        description="E.164. Set for the creator, and for responders while the request is open."
    )


class BloodResponseDetail(ApiModel):
    id: UUID
    request_id: UUID
    user_id: UUID
    display_name: str
    created_at: datetime
    offered_at: datetime


class CommunityPinState(ApiModel):
    """One of the caller's communities, and whether the caller pinned the request there."""

    community_id: UUID
    community_name: str
    is_pinned: bool


class BloodCompatibility(ApiModel):
    recipient_types_by_donor: dict[BloodType, list[BloodType]]
