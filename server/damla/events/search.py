"""Open events within a radius, earliest start first.

The centre is only ever a bound parameter. The order does not depend on it, so a cursor, which
travels in a URL, holds no coordinate and no distance.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select
from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.core.errors import require_field
from damla.core.pagination import KeysetQuery, PageParams
from damla.core.settings import Settings
from damla.events.geometry import DISTANCE_KM, IS_IN_AREA, SearchArea, build_area_parameters
from damla.events.models import Event, EventStatus
from damla.events.queries import SELECT_USER_EVENTS, convert_user_event_row
from damla.events.schemas import EventPin, EventSearch, NearbyEventPage, NearbyEventResponse
from damla.organisations.models import Organisation

MAX_PIN_COUNT = 500

SELECT_NEARBY_IDS = (
    select(Event.id)
    .join(Organisation)
    .where(
        IS_IN_AREA,
        Event.end_at > bindparam("now"),
        Event.status == EventStatus.OPEN,
        Organisation.verified,
    )
)
# Paging ids first limits the joins to the rows of one page.
NEARBY_IDS_QUERY = KeysetQuery(SELECT_NEARBY_IDS, Event.start_at, Event.id)
COUNT_NEARBY_EVENTS = select(func.count()).select_from(SELECT_NEARBY_IDS.subquery())
SELECT_EVENTS_WITH_DISTANCE = (
    SELECT_USER_EVENTS.add_columns(DISTANCE_KM.label("distance"))
    .where(Event.id == any_(bindparam("event_ids", type_=ARRAY(Uuid))))
    .order_by(Event.start_at, Event.id)
)
_PINNED_IDS = (
    SELECT_NEARBY_IDS.where(Event.has_exact_location)
    .order_by(Event.start_at, Event.id)
    .limit(MAX_PIN_COUNT)
    .subquery()
)
SELECT_PINS = (
    select(Event.id, Event.title, Event.lat, Event.lon)
    .join(_PINNED_IDS, _PINNED_IDS.c.id == Event.id)
    .order_by(Event.start_at, Event.id)
)


def resolve_search_area(user: User, search: EventSearch) -> SearchArea:
    if search.lat is None and search.lon is None and user.city is not None:
        return SearchArea(user.city.lat, user.city.lon, search.radius_km)
    return SearchArea(
        require_field(search.lat, "lat"), require_field(search.lon, "lon"), search.radius_km
    )


def fetch_nearby_events(
    session: Session,
    settings: Settings,
    user_id: UUID,
    area: SearchArea,
    page: PageParams,
    now: datetime,
) -> NearbyEventPage:
    parameters = {**build_area_parameters(area), "now": now, "user_id": user_id}
    id_page = NEARBY_IDS_QUERY.fetch_page(session, page, lambda row: row.id, parameters)
    rows = session.execute(SELECT_EVENTS_WITH_DISTANCE, {**parameters, "event_ids": id_page.items})
    events = [
        NearbyEventResponse(
            **convert_user_event_row(settings, row),
            distance_km=round(row.distance, 1) if row.has_exact_location else None,
        )
        for row in rows
    ]
    total_count = session.execute(COUNT_NEARBY_EVENTS, parameters).scalar_one()
    return NearbyEventPage(items=events, next_cursor=id_page.next_cursor, total_count=total_count)


def fetch_pins(session: Session, area: SearchArea, now: datetime) -> list[EventPin]:
    """Return the earliest MAX_PIN_COUNT events in `area` that have an exact location."""
    rows = session.execute(SELECT_PINS, {**build_area_parameters(area), "now": now})
    return [EventPin.model_validate(row) for row in rows]
