"""Completed volunteering across the platform. Blood responses and shopping are never counted."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import DateTime, Insert, func, insert, literal, select
from sqlalchemy.orm import Session

from damla.cities.models import City
from damla.cities.names import localize_city_name
from damla.core.errors import NotFoundError
from damla.core.languages import Language
from damla.core.pagination import KeysetQuery, Page, PageParams
from damla.core.translations import translate
from damla.data_library.models import PlatformDimension, PlatformTotal
from damla.data_library.schemas import PlatformTotalResponse
from damla.impact.models import Activity, ActivityType

# A smaller group could identify its members, so it is never stored.
MIN_GROUP_SIZE = 10
COUNTED_ACTIVITY_TYPES = (ActivityType.CHECK_IN, ActivityType.COMPLETION)


def build_platform_totals_insert(dimension: PlatformDimension, now: datetime) -> Insert:
    key = Activity.city_id if dimension is PlatformDimension.CITY else Activity.category
    volunteer_count = func.count(Activity.user_id.distinct())
    groups = (
        select(
            key.label("key"),
            volunteer_count.label("volunteer_count"),
            func.sum(Activity.hours).label("hours"),
        )
        .where(Activity.type.in_(COUNTED_ACTIVITY_TYPES), key.is_not(None))
        .group_by(key)
        .having(volunteer_count >= MIN_GROUP_SIZE)
        .subquery()
    )
    rows = select(
        groups,
        City.name.label("city_name"),
        literal(dimension.value).label("dimension"),
        literal(now, DateTime(timezone=True)).label("computed_at"),
    ).outerjoin_from(groups, City, City.id == groups.c["key"])
    return insert(PlatformTotal).from_select(rows.selected_columns.keys(), rows)


def fetch_platform_totals(
    session: Session, dimension: PlatformDimension, page: PageParams
) -> Page[PlatformTotalResponse]:
    statement = select(PlatformTotal).filter_by(dimension=dimension)
    query = KeysetQuery(
        statement, PlatformTotal.volunteer_count, PlatformTotal.key, descending=True
    )
    return query.fetch_page(session, page, lambda row: PlatformTotalResponse.model_validate(row[0]))


def list_platform_totals(session: Session, dimension: PlatformDimension) -> Sequence[PlatformTotal]:
    statement = select(PlatformTotal).filter_by(dimension=dimension)
    return session.scalars(
        statement.order_by(PlatformTotal.volunteer_count.desc(), PlatformTotal.key.desc())
    ).all()


def get_platform_total(session: Session, dimension: PlatformDimension, key: str) -> PlatformTotal:
    total = session.get(PlatformTotal, (dimension, key))
    if total is None:
        raise NotFoundError(f"No platform total has dimension={dimension} and key={key!r}")
    return total


def get_group_name(total: PlatformTotal, language: Language) -> str:
    if total.city_name:
        return localize_city_name(total.city_name, language)
    return translate(language, f"library:categories.{total.key}")
