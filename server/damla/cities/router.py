from typing import Annotated

from fastapi import APIRouter, Query

from damla.cities.schemas import CityResponse, CountryCode
from damla.cities.service import search_cities
from damla.core.dependencies import SessionDep
from damla.core.pagination import Page, PageParamsDep
from damla.core.search import SearchText

router = APIRouter(tags=["cities"])


@router.get("/cities")
def list_cities(
    session: SessionDep,
    page: PageParamsDep,
    q: SearchText = "",
    country_code: Annotated[CountryCode | None, Query(alias="countryCode")] = None,
) -> Page[CityResponse]:
    """Best match first; without `q`, the largest first. `countryCode` is preferred, not required.

    City data: GeoNames, CC BY 4.0.
    """
    return search_cities(session, q, country_code, page)
