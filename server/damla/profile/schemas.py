from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from damla.accounts.models import BloodType, BloodTypeSource
from damla.accounts.schemas import DisplayName
from damla.cities.schemas import CityId, CityResponse
from damla.core.languages import Language
from damla.core.schemas import ApiModel, Omittable, SingleLineText
from damla.core.taxonomy import Skill

MAX_PUSH_TOKEN_LENGTH = 512


class UserResponse(ApiModel):
    """`displayName` is empty and `city` is null until onboarding sets them."""

    id: UUID
    email: str | None
    display_name: str
    city: str | None
    city_details: CityResponse | None
    skills: list[Skill]
    locale: Language
    blood_type: BloodType
    blood_type_source: BloodTypeSource
    health_consent: bool
    chosen_ngo_id: UUID | None
    points: int
    hours: float
    streak_days: int
    last_active_date: date | None
    certificate_count: int
    community_ids: list[UUID]
    show_on_leaderboards: bool
    push_token: str | None
    is_admin: bool
    created_at: datetime


class UpdateProfileRequest(ApiModel):
    display_name: Omittable[DisplayName] = None
    city: Omittable[CityId] = None
    skills: Omittable[Annotated[list[Skill], Field(max_length=len(Skill))]] = None
    locale: Omittable[Language] = None
    health_consent: Omittable[bool] = None
    show_on_leaderboards: Omittable[bool] = None


class BloodTypeRequest(ApiModel):
    blood_type: BloodType
    source: BloodTypeSource


class PushTokenRequest(ApiModel):
    push_token: Annotated[SingleLineText, Field(min_length=1, max_length=MAX_PUSH_TOKEN_LENGTH)]
