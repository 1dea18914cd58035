from babel import Locale
from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.orm import Session

from damla.cities.models import City
from damla.cities.schemas import CityResponse, CitySearchResult
from damla.core.errors import FieldReason, InvalidFieldError
from damla.core.languages import Language
from damla.core.pagination import KeysetQuery, Page, PageParams
from damla.core.search import build_search_query, match_search_query, normalize_search_text


def get_city(session: Session, city_id: str) -> City:
    """Return the city that a request's `city` field names, or raise a 422 for that field."""
    city = session.get(City, city_id)
    if city is None:
        raise InvalidFieldError("city", FieldReason.NOT_FOUND, f"No city has id={city_id!r}")
    return city


def search_cities(
    session: Session,
    search_text: str,
    preferred_country_code: str | None,
    language: Language,
    page: PageParams,
) -> Page[CitySearchResult]:
    """Order the matches by match rank, then `preferred_country_code`, then population."""
    statement = select(City)
    if search_query := build_search_query(search_text):
        statement = statement.where(
            match_search_query(City.search_vector, search_query), _build_phrase_match(search_text)
        )
    country_rank = case((City.country_code == preferred_country_code, 0), else_=1)
    query = KeysetQuery(
        statement, _build_match_rank(search_text), country_rank, -City.population, City.id
    )
    return query.fetch_page(session, page, lambda row: _build_search_result(row.City, language))


def _build_search_result(city: City, language: Language) -> CitySearchResult:
    country_name = Locale(language).territories.get(city.country_code, city.country_code)
    return CitySearchResult(
        **CityResponse.model_validate(city).model_dump(), country_name=country_name
    )


def _build_phrase_match(search_text: str) -> ColumnElement[bool]:
    """Require the words in one name; `search_vector` also matches them across different names."""
    alternate_names = func.array_to_string(City.normalized_alternate_names, "| ")
    all_names = func.concat(" ", City.normalized_name, "| ", alternate_names)
    return all_names.contains(f" {normalize_search_text(search_text)}")


def _build_match_rank(search_text: str) -> ColumnElement[int]:
    normalized_text = normalize_search_text(search_text)
    return case(
        (City.normalized_name == normalized_text, 0),
        (City.normalized_name.startswith(normalized_text), 1),
        (City.normalized_alternate_names.contains([normalized_text]), 1),
        else_=2,
    )
