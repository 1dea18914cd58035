from uuid import uuid4

import pytest

from damla.cities.models import City
from damla.core.languages import Language
from damla.listings.models import Listing
from damla.opportunities.schemas import MAX_TITLE_LENGTH
from tests.listings.factories import build_listing_body, create_listing, get_relative_time
from tests.responses import get_error, get_field_errors


def test_listing_without_coordinates_is_flagged_at_city_centre(session, post_listing):
    city = session.get(City, "istanbul-tr")

    body = post_listing(build_listing_body()).json()

    assert (body["lat"], body["lon"], body["hasExactLocation"]) == (city.lat, city.lon, False)


def test_zero_coordinates_are_exact(post_listing):
    body = post_listing(build_listing_body(lat=0, lon=0)).json()

    assert (body["lat"], body["lon"], body["hasExactLocation"]) == (0, 0, True)


def test_hours_default_to_duration(post_listing):
    assert post_listing(build_listing_body()).json()["hours"] == 2.5


def test_listing_above_24_hours_keeps_given_hours(post_listing):
    body = build_listing_body(endAt=get_relative_time(days=30).isoformat(), hours=12)

    assert post_listing(body).json()["hours"] == 12


def test_language_defaults_to_authors(coordinator, post_listing):
    coordinator.locale = Language.TR

    assert post_listing(build_listing_body()).json()["language"] == "tr"


def test_retried_creation_returns_same_listing(session, post_listing):
    body = build_listing_body(id=str(uuid4()))

    first, second = post_listing(body).json(), post_listing(body).json()

    assert first["id"] == second["id"] == body["id"]
    assert session.query(Listing).count() == 1


def test_id_of_another_organisations_listing_is_refused(session, post_listing):
    body = build_listing_body(id=str(create_listing(session).id))

    assert get_error(post_listing(body)) == (409, "conflict")


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"title": "x" * (MAX_TITLE_LENGTH + 1)}, {"title": "too_long"}),
        ({"title": "a\0b"}, {"title": "invalid"}),
        ({"description": " "}, {"description": "too_short"}),
        ({"city": "atlantis-xx"}, {"city": "not_found"}),
        ({"skills": ["juggling"]}, {"skills": "invalid"}),
        ({"slots": 0}, {"slots": "too_small"}),
        ({"slots": True}, {"slots": "invalid"}),
        ({"points": 0}, {"points": "too_small"}),
        ({"points": 101}, {"points": "too_large"}),
        ({"hours": 0}, {"hours": "too_small"}),
        ({"lat": 41}, {"lon": "required"}),
        ({"lat": 91, "lon": 0}, {"lat": "too_large"}),
        ({"startAt": "2030-01-01T10:00:00"}, {"startAt": "invalid"}),
        ({"endAt": get_relative_time(days=1).isoformat()}, {"endAt": "must_be_after_start"}),
        ({"endAt": get_relative_time(days=-1).isoformat()}, {"endAt": "must_be_future"}),
        ({"endAt": get_relative_time(days=9).isoformat()}, {"hours": "required"}),
    ],
)
def test_invalid_field_is_named_and_nothing_is_stored(
    session, post_listing, overrides, expected_errors
):
    response = post_listing(build_listing_body(**overrides))

    assert get_field_errors(response) == expected_errors
    assert session.query(Listing).count() == 0
