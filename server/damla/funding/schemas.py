from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from damla.cities.schemas import CountryCode
from damla.core.schemas import ApiModel, CalendarDate, MultilineText, SingleLineText
from damla.core.taxonomy import Category
from damla.funding.models import GrantStatus
from damla.giving.money import MAX_AMOUNT
from damla.giving.schemas import CurrencyCode
from damla.organisations.models import OrganisationType
from damla.organisations.schemas import WebsiteUrl

MAX_NAME_LENGTH = 160
MAX_TEXT_LENGTH = 4000
MAX_COUNTRY_COUNT = 250
MAX_DURATION_MONTHS = 120

Name = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
LongText = Annotated[MultilineText, Field(max_length=MAX_TEXT_LENGTH)]
GrantAmount = Annotated[Decimal, Field(gt=0, le=MAX_AMOUNT, decimal_places=2)]


class GrantScope(StrEnum):
    OPEN = auto()
    MATCHING = auto()
    PRIVATE = auto()
    TRACKED = auto()


class GrantFields(ApiModel):
    """An empty list or a null limit sets no restriction."""

    title: Name
    funder: Name
    description: LongText = ""
    url: WebsiteUrl | None = None
    themes: list[Category] = Field([], max_length=len(Category))
    organisation_types: list[OrganisationType] = Field([], max_length=len(OrganisationType))
    country_codes: list[CountryCode] = Field([], max_length=MAX_COUNTRY_COUNT)
    eligibility: LongText = ""
    currency: CurrencyCode
    min_amount: GrantAmount | None = None
    max_amount: GrantAmount | None = None
    min_co_funding_pct: Annotated[int, Field(ge=0, le=99)] | None = None
    max_duration_months: Annotated[int, Field(ge=1, le=MAX_DURATION_MONTHS)] | None = None
    deadline: CalendarDate | None = None


class GrantCreate(GrantFields):
    id: UUID | None = None


class GrantResponse(ApiModel):
    id: UUID
    title: str
    funder: str
    description: str
    url: str | None
    themes: list[Category]
    organisation_types: list[OrganisationType]
    country_codes: list[str]
    eligibility: str
    currency: str
    min_amount: Decimal | None
    max_amount: Decimal | None
    min_co_funding_pct: int | None
    max_duration_months: int | None
    deadline: date | None
    is_withdrawn: bool


class SharedTheme(ApiModel):
    theme: Category
    opportunity_count: int = Field(description="The organisation's listings and events in it.")


class GrantMatch(ApiModel):
    is_match: bool
    is_open: bool
    is_type_eligible: bool
    is_country_eligible: bool
    shared_themes: list[SharedTheme]


class OrganisationGrantResponse(GrantResponse):
    is_private: bool
    status: GrantStatus | None = Field(description="Null unless the organisation tracks it.")
    match: GrantMatch


class GrantTrackingUpdate(ApiModel):
    status: GrantStatus
