"""The base class of request and response bodies, and the field types that they share."""

from datetime import UTC, date, datetime
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    GetPydanticSchema,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 2000
MAX_YEAR = 2100

T = TypeVar("T")


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def _validate_year(day: date) -> date:
    if not MIN_YEAR <= day.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {day.year}")
    return day


def _validate_instant(instant: datetime) -> datetime:
    _validate_year(instant)
    return instant.astimezone(UTC)


# Input text is trimmed, and excludes NUL and lone surrogates, which PostgreSQL cannot store.
# Each use adds its limits: Annotated[SingleLineText, Field(min_length=1, max_length=...)].
SingleLineText = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00-\x1f\x7f]*$")
]
MultilineText = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00-\x08\x0b\x0c\x0e-\x1f\x7f]*$")
]

Instant = Annotated[AwareDatetime, AfterValidator(_validate_instant)]
CalendarDate = Annotated[date, AfterValidator(_validate_year)]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]

# A PATCH field that may be left out but not set to null: `title: Omittable[Title] = None`.
Omittable = Annotated[
    T | None, GetPydanticSchema(lambda nullable_type, handler: handler(nullable_type)["schema"])
]
