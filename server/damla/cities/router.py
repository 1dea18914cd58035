from typing import Annotated

from fastapi import APIRouter, Query

from damla.cities.schemas import CitySearchResult, CountryCode
from damla.cities.service import search_cities
from damla.core.dependencies import SessionDep
from damla.core.languages import DEFAULT_LANGUAGE, Language
from damla.core.pagination import Page, PageParamsDep
from damla.core.search import SearchText

router = APIRouter(tags=["cities"])


@router.get("/cities")
def list_cities(
    session: SessionDep,
    page: PageParamsDep,
    q: SearchText = "",
    country_code: Annotated[CountryCode | None, Query(alias="countryCode")] = None,
    locale: Language = DEFAULT_LANGUAGE,
) -> Page[CitySearchResult]:
    """Best match first; without `q`, the largest first. `countryCode` is preferred, not required.

    `locale` is the language of `countryName`. City data: GeoNames, CC BY 4.0.
    """
    return search_cities(session, q, country_code, locale, page)
