"""Reads of the activities that earned points: their history, cities and places."""

from uuid import UUID

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.orm import Session

from damla.cities.models import City
from damla.core.pagination import KeysetQuery, Page, PageParams
from damla.impact.models import Activity
from damla.impact.schemas import AwardResponse, ImpactCity, ImpactPlace
from damla.organisations.models import Organisation

IS_OWN_AWARD = and_(Activity.user_id == bindparam("user_id"), Activity.points > 0)
AWARD_COUNT = func.count().label("award_count")
HOURS = func.sum(Activity.hours).label("hours")

HISTORY_QUERY = KeysetQuery(
    select(Activity.__table__, Organisation.name.label("organisation_name"))
    .outerjoin_from(Activity, Organisation)
    .where(IS_OWN_AWARD),
    Activity.occurred_at,
    Activity.id,
    descending=True,
)
SELECT_CITIES = (
    select(City.id, City.name, City.lat, City.lon, AWARD_COUNT, HOURS)
    .join_from(Activity, City)
    .where(IS_OWN_AWARD)
    .group_by(City.id)
    .order_by(HOURS.desc(), City.id)
)
PLACES = (
    select(
        City.id.label("city_id"),
        City.name.label("city_name"),
        Activity.address,
        func.mode().within_group(Activity.category).label("category"),
        func.max(Activity.local_date).label("last_date"),
        AWARD_COUNT,
        HOURS,
    )
    .join_from(Activity, City)
    .where(IS_OWN_AWARD)
    .group_by(City.id, Activity.address)
    .subquery()
)


def fetch_award_history(session: Session, user_id: UUID, page: PageParams) -> Page[AwardResponse]:
    parameters = {"user_id": user_id}
    return HISTORY_QUERY.fetch_page(session, page, AwardResponse.model_validate, parameters)


def list_cities(session: Session, user_id: UUID) -> list[ImpactCity]:
    rows = session.execute(SELECT_CITIES, {"user_id": user_id})
    return [ImpactCity.model_validate(row) for row in rows]


def fetch_places(
    session: Session, user_id: UUID, city_id: str | None, page: PageParams
) -> Page[ImpactPlace]:
    statement = select(PLACES).filter_by(city_id=city_id) if city_id else select(PLACES)
    query = KeysetQuery(
        statement, PLACES.c.last_date, PLACES.c.city_id, PLACES.c.address, descending=True
    )
    return query.fetch_page(session, page, ImpactPlace.model_validate, {"user_id": user_id})


def count_places(session: Session, user_id: UUID) -> int:
    statement = select(func.count()).select_from(PLACES)
    return session.execute(statement, {"user_id": user_id}).scalar_one()
