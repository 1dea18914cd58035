"""Building blocks of listing and event reads, which select rows instead of ORM objects."""

from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, or_, select
from sqlalchemy.orm import aliased

from damla.cities.models import City
from damla.core.images import build_image_url
from damla.core.pagination import AnyRow, AnySelect, KeysetQuery
from damla.core.search import match_search_query
from damla.core.settings import Settings
from damla.opportunities.models import Opportunity
from damla.organisations.models import Organisation


def select_opportunity_summaries(model: type[Opportunity]) -> AnySelect:
    """Select what OpportunitySummary needs from `model`, joined to Organisation and City."""
    return (
        select(
            model.id,
            model.organisation_id.label("org_id"),
            model.title,
            model.category,
            model.cover_key,
            model.city_id.label("city"),
            model.address,
            model.start_at,
            model.end_at,
            model.hours,
            model.points,
            Organisation.name.label("organisation_name"),
            Organisation.type.label("organisation_type"),
            Organisation.logo_key.label("organisation_logo_key"),
            Organisation.verified.label("organisation_verified"),
            City.name.label("city_name"),
            City.time_zone,
        )
        .join_from(model, Organisation, Organisation.id == model.organisation_id)
        .join(City, City.id == model.city_id)
    )


def select_opportunities(model: type[Opportunity]) -> AnySelect:
    """Select what OpportunityResponse needs."""
    return select_opportunity_summaries(model).add_columns(
        model.description, model.language, model.lat, model.lon, model.has_exact_location
    )


def convert_opportunity_row(settings: Settings, row: AnyRow) -> dict[str, Any]:
    """Return the columns of `row` by name, plus the fields `organisation` and `cover_url`."""
    fields = row._asdict()
    fields["cover_url"] = build_image_url(settings, fields["cover_key"])
    fields["organisation"] = {
        "id": fields["org_id"],
        "name": fields["organisation_name"],
        "type": fields["organisation_type"],
        "logo_url": build_image_url(settings, fields["organisation_logo_key"]),
        "verified": fields["organisation_verified"],
    }
    return fields


def build_search_condition(
    model: type[Opportunity], search_query: str | SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """Match the title, description and address, or else the organisation's name."""
    organisation = aliased(Organisation)
    organisation_ids = select(organisation.id).where(
        match_search_query(organisation.search_vector, search_query)
    )
    return or_(
        match_search_query(model.search_vector, search_query),
        model.organisation_id.in_(organisation_ids),
    )


def build_schedule_query(
    model: type[Opportunity], statement: AnySelect, ended: bool | None, now: datetime
) -> KeysetQuery:
    """Latest start first, or earliest first when `ended` is False."""
    if ended is not None:
        statement = statement.where(model.end_at <= now if ended else model.end_at > now)
    return KeysetQuery(statement, model.start_at, model.id, descending=ended is not False)
