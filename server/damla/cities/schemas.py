from typing import Annotated

from pydantic import PlainSerializer, StringConstraints

from damla.cities.names import localize_for_request
from damla.core.schemas import ApiModel

MAX_CITY_ID_LENGTH = 100

CityId = Annotated[str, StringConstraints(pattern=r"^[a-z0-9-]+$", max_length=MAX_CITY_ID_LENGTH)]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]
# A response field that takes `City.name`, and is sent in the language of the request.
CityName = Annotated[str, PlainSerializer(localize_for_request, when_used="json")]


class CityResponse(ApiModel):
    id: str
    name: CityName
    country_code: str
    lat: float
    lon: float
    time_zone: str


class CitySearchResult(CityResponse):
    country_name: str
