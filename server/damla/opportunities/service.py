"""Rules for the place and time of a listing or event."""

from dataclasses import asdict, dataclass
from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy.orm import Session

from damla.accounts.models import User
from damla.cities.models import City
from damla.cities.service import get_city
from damla.core.errors import FieldReason, InvalidFieldError
from damla.core.images import delete_image_after_commit
from damla.core.rate_limits import RateLimit, enforce_rate_limit
from damla.opportunities.models import Opportunity
from damla.opportunities.schemas import OpportunityCreate, OpportunityUpdate

MAX_DURATION_WITHOUT_HOURS = timedelta(hours=24)
DIRECTLY_EDITABLE_FIELDS = {"title", "description", "category", "language", "points"}
COVERS_UNTIL_VERIFIED = RateLimit("unverified_covers", max_count=10, window=timedelta(days=1))


@dataclass(frozen=True)
class Schedule:
    start_at: datetime
    end_at: datetime
    hours: Decimal


@dataclass(frozen=True)
class Location:
    city_id: str
    address: str
    lat: float
    lon: float
    has_exact_location: bool


def build_opportunity_columns(
    session: Session, author: User, body: OpportunityCreate, now: datetime
) -> dict[str, object]:
    """Validate `body`, fill in its defaults, and return the values of Opportunity's columns."""
    _validate_future_end(body.end_at, now)
    return {
        **body.model_dump(include=DIRECTLY_EDITABLE_FIELDS),
        **asdict(_build_schedule(body.start_at, body.end_at, body.hours)),
        **asdict(_build_location(get_city(session, body.city), body.address, body.lat, body.lon)),
        "id": body.id,
        "language": body.language or author.locale,
        "created_at": now,
    }


def update_opportunity(
    session: Session, opportunity: Opportunity, body: OpportunityUpdate, now: datetime
) -> bool:
    """Apply the fields that `body` sets, and return whether the time or location changed."""
    if body.end_at is not None and body.end_at != opportunity.end_at:
        _validate_future_end(body.end_at, now)
    columns = {
        **body.model_dump(include=DIRECTLY_EDITABLE_FIELDS, exclude_unset=True),
        **asdict(_merge_schedule(opportunity, body)),
        **asdict(_merge_location(session, opportunity, body)),
    }
    has_time_or_location_changed = any(
        columns[name] != getattr(opportunity, name)
        for name in ("start_at", "end_at", "city_id", "address", "lat", "lon")
    )
    for name, value in columns.items():
        setattr(opportunity, name, value)
    return has_time_or_location_changed


def enforce_cover_limit(session: Session, opportunity: Opportunity, now: datetime) -> None:
    """Anyone can register an organisation, and could otherwise fill the storage with covers."""
    if not opportunity.organisation.verified:
        enforce_rate_limit(session, COVERS_UNTIL_VERIFIED, str(opportunity.organisation_id), now)


def replace_cover(session: Session, opportunity: Opportunity, cover_key: str | None) -> None:
    delete_image_after_commit(session, opportunity.cover_key)
    opportunity.cover_key = cover_key


def _validate_future_end(end_at: datetime, now: datetime) -> None:
    if end_at <= now:
        raise InvalidFieldError(
            "endAt", FieldReason.MUST_BE_FUTURE, f"endAt {end_at} is not in the future"
        )


def _calculate_duration_hours(start_at: datetime, end_at: datetime) -> Decimal:
    return round(Decimal((end_at - start_at) / timedelta(hours=1)), 2)


def _build_schedule(
    start_at: datetime, end_at: datetime, hours: Decimal | float | None
) -> Schedule:
    if end_at <= start_at:
        raise InvalidFieldError(
            "endAt",
            FieldReason.MUST_BE_AFTER_START,
            f"endAt {end_at} is not after startAt {start_at}",
        )
    if hours is not None:
        return Schedule(start_at, end_at, round(Decimal(hours), 2))
    if end_at - start_at > MAX_DURATION_WITHOUT_HOURS:
        raise InvalidFieldError(
            "hours", FieldReason.REQUIRED, f"hours is required for duration {end_at - start_at}"
        )
    return Schedule(start_at, end_at, _calculate_duration_hours(start_at, end_at))


def _merge_schedule(opportunity: Opportunity, body: OpportunityUpdate) -> Schedule:
    """Hours that equalled the old duration follow the new one; any other value is kept."""
    start_at = body.start_at or opportunity.start_at
    end_at = body.end_at or opportunity.end_at
    if "hours" in body.model_fields_set:
        return _build_schedule(start_at, end_at, body.hours)
    old_duration = _calculate_duration_hours(opportunity.start_at, opportunity.end_at)
    has_duration_changed = _calculate_duration_hours(start_at, end_at) != old_duration
    if has_duration_changed and opportunity.hours == old_duration:
        return _build_schedule(start_at, end_at, hours=None)
    return _build_schedule(start_at, end_at, opportunity.hours)


def _build_location(city: City, address: str, lat: float | None, lon: float | None) -> Location:
    if lat is None and lon is None:
        return Location(city.id, address, city.lat, city.lon, has_exact_location=False)
    if lat is None or lon is None:
        missing_field = "lat" if lat is None else "lon"
        raise InvalidFieldError(
            missing_field, FieldReason.REQUIRED, "lat and lon must be given together"
        )
    return Location(city.id, address, lat, lon, has_exact_location=True)


def _merge_location(
    session: Session, opportunity: Opportunity, body: OpportunityUpdate
) -> Location:
    """Exact coordinates are kept until `body` replaces them or names another city."""
    city = get_city(session, body.city or opportunity.city_id)
    address = body.address or opportunity.address
    sets_coordinates = bool(body.model_fields_set & {"lat", "lon"})
    if opportunity.has_exact_location and city.id == opportunity.city_id and not sets_coordinates:
        return _build_location(city, address, opportunity.lat, opportunity.lon)
    return _build_location(city, address, body.lat, body.lon)
