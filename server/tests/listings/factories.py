from datetime import UTC, datetime, timedelta
from decimal import Decimal

from damla.core.languages import Language
from damla.core.taxonomy import Category
from damla.listings.models import Application, ApplicationStatus, Listing
from damla.listings.rules import SLOT_HOLDING_STATUSES
from tests.accounts.factories import create_user
from tests.organisations.factories import create_organisation


def get_relative_time(**offset):
    return datetime.now(UTC).replace(microsecond=0) + timedelta(**offset)


def create_listing(session, organisation=None, start_at=None, **overrides):
    start_at = start_at or get_relative_time(days=7)
    defaults = {
        "organisation": organisation or create_organisation(session),
        "title": "Plant 500 oaks on Aydos hill",
        "description": "Gloves, tools and lunch are on us.",
        "category": Category.ENVIRONMENT,
        "language": Language.EN,
        "city_id": "istanbul-tr",
        "address": "Aydos Forest, north gate",
        "lat": 40.93,
        "lon": 29.25,
        "has_exact_location": True,
        "start_at": start_at,
        "end_at": start_at + timedelta(hours=4),
        "hours": Decimal(4),
        "slots": 10,
        "points": 80,
    }
    listing = Listing(**defaults | overrides)
    session.add(listing)
    session.commit()
    return listing


def create_application(session, listing, user=None, status=ApplicationStatus.PENDING, **overrides):
    application = Application(
        listing=listing, user=user or create_user(session), status=status, **overrides
    )
    session.add(application)
    if status in SLOT_HOLDING_STATUSES:
        listing.filled += 1
    session.commit()
    return application


def build_listing_body(**overrides):
    """Return a create request that has only the required fields."""
    start_at = get_relative_time(days=7)
    return {
        "title": "Shelter dog walks",
        "description": "Walk the dogs of the Tuzla shelter.",
        "city": "istanbul-tr",
        "address": "Tuzla Animal Shelter",
        "skills": ["animal_care"],
        "startAt": start_at.isoformat(),
        "endAt": (start_at + timedelta(hours=2, minutes=30)).isoformat(),
        "slots": 5,
        "points": 40,
    } | overrides
