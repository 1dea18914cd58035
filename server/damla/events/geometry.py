"""A circle on the globe as SQL: a bounding box that a btree serves, then the exact distance."""

import math
from dataclasses import dataclass, field

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, and_, bindparam, func

from damla.events.models import Event

EARTH_RADIUS_KM = 6371.0088


@dataclass(frozen=True)
class SearchArea:
    # The centre can be a user's position, so it stays out of every repr.
    lat: float = field(repr=False)
    lon: float = field(repr=False)
    radius_km: int


def _build_haversine(degrees: SQLColumnExpression[float]) -> ColumnElement[float]:
    return (1 - func.cosd(degrees, type_=Double)) * 0.5


_CENTRE_LAT = bindparam("centre_lat", type_=Double[float]())
_CENTRE_LON = bindparam("centre_lon", type_=Double[float]())
_CENTRAL_ANGLE_HAVERSINE = _build_haversine(Event.lat - _CENTRE_LAT) + (
    _build_haversine(Event.lon - _CENTRE_LON) * func.cosd(Event.lat) * func.cosd(_CENTRE_LAT)
)

# Both take the parameters of `build_area_parameters`.
DISTANCE_KM = 2 * EARTH_RADIUS_KM * func.asin(func.sqrt(_CENTRAL_ANGLE_HAVERSINE), type_=Double)
IS_IN_AREA = and_(
    Event.lat.between(bindparam("min_lat"), bindparam("max_lat")),
    Event.lon.between(bindparam("min_lon"), bindparam("max_lon")),
    bindparam("max_haversine", type_=Double) >= _CENTRAL_ANGLE_HAVERSINE,
)


def build_area_parameters(area: SearchArea) -> dict[str, float]:
    angular_radius = area.radius_km / EARTH_RADIUS_KM
    min_lon, max_lon = _calculate_longitude_range(area, angular_radius)
    return {
        "centre_lat": area.lat,
        "centre_lon": area.lon,
        "min_lat": area.lat - math.degrees(angular_radius),
        "max_lat": area.lat + math.degrees(angular_radius),
        "min_lon": min_lon,
        "max_lon": max_lon,
        "max_haversine": math.sin(angular_radius / 2) ** 2,
    }


def _calculate_longitude_range(area: SearchArea, angular_radius: float) -> tuple[float, float]:
    """A circle that contains a pole or crosses the antimeridian gets every longitude."""
    sine_of_offset = math.sin(angular_radius) / math.cos(math.radians(area.lat))
    if sine_of_offset < 1:
        offset = math.degrees(math.asin(sine_of_offset))
        if abs(area.lon) + offset < 180:
            return area.lon - offset, area.lon + offset
    return -180.0, 180.0
