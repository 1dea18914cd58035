from typing import Annotated

from pydantic import StringConstraints

from damla.core.schemas import ApiModel

MAX_CITY_ID_LENGTH = 100

CityId = Annotated[str, StringConstraints(pattern=r"^[a-z0-9-]+$", max_length=MAX_CITY_ID_LENGTH)]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]


class CityResponse(ApiModel):
    id: str
    name: str
    country_code: str
    lat: float
    lon: float
    time_zone: str


class CitySearchResult(CityResponse):
    country_name: str
