"""The Discover feed: listings that have not ended, earliest start first, in one SQL statement."""

from datetime import datetime
from functools import cache
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, Text, any_, bindparam, func, or_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.cities.schemas import CityId
from damla.core.pagination import KeysetQuery, Page, PageParams
from damla.core.schemas import Instant
from damla.core.search import SearchText, build_search_query
from damla.core.settings import Settings
from damla.core.taxonomy import Category, Skill
from damla.listings.models import Listing, ListingStatus
from damla.listings.queries import IS_SAVED, SELECT_PUBLISHED_LISTINGS, convert_listing_row
from damla.listings.schemas import ListingResponse
from damla.opportunities.queries import build_search_condition

# The active filters' values. Each key names a condition below, and that condition's parameter.
FeedFilters = dict[str, object]

CONDITIONS_BY_FILTER: dict[str, ColumnElement[bool]] = {
    "city_id": Listing.city_id == bindparam("city_id"),
    "skills": or_(
        func.cardinality(Listing.skills) == 0, Listing.skills.overlap(bindparam("skills"))
    ),
    "categories": Listing.category == any_(bindparam("categories", type_=ARRAY(Text))),
    "search_query": build_search_condition(Listing, bindparam("search_query")),
    "saved": IS_SAVED,
    "organisation_id": Listing.organisation_id == bindparam("organisation_id"),
    "starts_from": Listing.start_at >= bindparam("starts_from"),
    "starts_before": Listing.start_at < bindparam("starts_before"),
}


async def provide_feed_filters(
    city: Annotated[
        CityId | None,
        Query(description="Defaults to the profile's, or to every city with `saved` or `orgId`."),
    ] = None,
    skills: Annotated[list[Skill] | None, Query()] = None,
    categories: Annotated[list[Category] | None, Query()] = None,
    q: SearchText = "",
    saved: bool = False,
    organisation_id: Annotated[UUID | None, Query(alias="orgId")] = None,
    starts_from: Annotated[Instant | None, Query(alias="startsFrom")] = None,
    starts_before: Annotated[Instant | None, Query(alias="startsBefore")] = None,
) -> FeedFilters:
    filters = {
        "city_id": city,
        "skills": skills,
        "categories": categories,
        "search_query": build_search_query(q),
        "saved": saved,
        "organisation_id": organisation_id,
        "starts_from": starts_from,
        "starts_before": starts_before,
    }
    return {name: value for name, value in filters.items() if value}


FeedFiltersDep = Annotated[FeedFilters, Depends(provide_feed_filters)]


def fetch_feed(
    session: Session,
    settings: Settings,
    user: User,
    filters: FeedFilters,
    page: PageParams,
    now: datetime,
) -> Page[ListingResponse]:
    if "saved" not in filters and "organisation_id" not in filters:
        filters = {"city_id": user.city_id, **filters}
    return _build_feed_query(frozenset(filters)).fetch_page(
        # The statement selects no entity, so its rows can bypass the ORM's result processing.
        session.connection(),
        page,
        lambda row: ListingResponse.model_validate(convert_listing_row(settings, row, now)),
        {**filters, "user_id": user.id, "now": now},
    )


# Building a statement costs more than running it, so each combination of filters is built once.
@cache
def _build_feed_query(filter_names: frozenset[str]) -> KeysetQuery:
    statement = SELECT_PUBLISHED_LISTINGS.where(
        Listing.end_at > bindparam("now"), *(CONDITIONS_BY_FILTER[name] for name in filter_names)
    )
    # A saved listing stays in view once closed or cancelled, so that the user learns of it.
    if "saved" not in filter_names:
        statement = statement.where(Listing.status == ListingStatus.OPEN)
    return KeysetQuery(statement, Listing.start_at, Listing.id)
