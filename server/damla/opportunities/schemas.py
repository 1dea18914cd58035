from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from damla.cities.schemas import CityId, CityName
from damla.core.languages import Language
from damla.core.schemas import (
    ApiModel,
    Instant,
    Latitude,
    Longitude,
    MultilineText,
    Omittable,
    SingleLineText,
)
from damla.core.taxonomy import Category
from damla.organisations.schemas import OrganisationSummary

MAX_TITLE_LENGTH = 120
MAX_DESCRIPTION_LENGTH = 5000
MAX_ADDRESS_LENGTH = 300
MIN_POINTS = 1
MAX_POINTS = 100
MIN_HOURS = 0.01
MAX_HOURS = 2000

Title = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
Description = Annotated[MultilineText, Field(max_length=MAX_DESCRIPTION_LENGTH)]
Address = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_ADDRESS_LENGTH)]
Points = Annotated[int, Field(ge=MIN_POINTS, le=MAX_POINTS, strict=True)]
Hours = Annotated[float, Field(ge=MIN_HOURS, le=MAX_HOURS)]


class OpportunityCreate(ApiModel):
    id: UUID | None = None
    title: Title
    description: Description = ""
    category: Category = Category.COMMUNITY
    language: Language | None = Field(default=None, description="Defaults to the author's.")
    city: CityId
    address: Address
    lat: Latitude | None = None
    lon: Longitude | None = None
    start_at: Instant
    end_at: Instant
    hours: Hours | None = Field(
        default=None, description="Defaults to the duration; required above 24 hours."
    )
    points: Points


class OpportunityUpdate(ApiModel):
    """Null resets `lat` and `lon` to the city centre, and `hours` to the duration."""

    title: Omittable[Title] = None
    description: Omittable[Description] = None
    category: Omittable[Category] = None
    language: Omittable[Language] = None
    city: Omittable[CityId] = None
    address: Omittable[Address] = None
    lat: Latitude | None = None
    lon: Longitude | None = None
    start_at: Omittable[Instant] = None
    end_at: Omittable[Instant] = None
    hours: Hours | None = None
    points: Omittable[Points] = None


class OpportunitySummary(ApiModel):
    id: UUID
    org_id: UUID
    organisation: OrganisationSummary
    title: str
    category: Category
    cover_url: str | None
    city: str
    city_name: CityName
    time_zone: str
    address: str
    start_at: datetime
    end_at: datetime
    hours: float
    points: int


class OpportunityResponse(OpportunitySummary):
    description: str
    language: Language
    lat: float
    lon: float
    has_exact_location: bool = Field(description="False when lat and lon are the city centre.")
