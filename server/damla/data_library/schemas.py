from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from damla.cities.schemas import CityName
from damla.core.schemas import MAX_YEAR, MIN_YEAR, ApiModel, SingleLineText
from damla.data_library.models import PlatformDimension
from damla.organisations.schemas import WebsiteUrl

MAX_TITLE_LENGTH = 160
MAX_LICENCE_LENGTH = 80
MAX_TAG_LENGTH = 30
MAX_TAG_COUNT = 10
MIN_PUBLICATION_YEAR = 1900

FigureYear = Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR)]
Title = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
Tag = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_TAG_LENGTH)]


class FigureMetric(StrEnum):
    VOLUNTEERS = auto()
    HOURS = auto()
    ATTENDANCE = auto()
    DONATIONS = auto()


class FigureSeries(ApiModel):
    metric: FigureMetric
    currency: str | None = Field(description="Set for donations, which have a series for each.")
    values: list[Decimal] = Field(description="One value per item of `months`.")
    total: Decimal = Field(description="A volunteer of several months counts once.")


class FiguresResponse(ApiModel):
    months: list[date] = Field(description="The first day of each month, oldest first.")
    series: list[FigureSeries]


class PlatformTotalResponse(ApiModel):
    dimension: PlatformDimension
    key: str = Field(description="A city id or a category.")
    city_name: CityName | None
    volunteer_count: int
    hours: Decimal
    computed_at: datetime


class LibraryScope(StrEnum):
    OWN = auto()
    SHARED = auto()


class LibraryItemFields(ApiModel):
    title: Title
    source: Title
    year: Annotated[int, Field(ge=MIN_PUBLICATION_YEAR, le=MAX_YEAR)] | None = None
    licence: Annotated[SingleLineText, Field(max_length=MAX_LICENCE_LENGTH)] = ""
    tags: list[Tag] = Field([], max_length=MAX_TAG_COUNT)
    is_shared: bool = Field(False, description="Lets every other organisation read the item.")


class LibraryItemUpdate(LibraryItemFields):
    url: WebsiteUrl | None = Field(None, description="Applies only to a link.")


class LibraryLinkCreate(LibraryItemFields):
    id: UUID | None = None
    url: WebsiteUrl


class LibraryFileCreate(LibraryItemFields):
    id: UUID | None = None
    file: UploadFile


class LibraryItemResponse(ApiModel):
    id: UUID
    organisation_id: UUID
    organisation_name: str
    title: str
    source: str
    year: int | None
    licence: str
    tags: list[str]
    is_shared: bool
    url: str | None
    file_name: str | None
    file_size: int | None = Field(description="In bytes.")
