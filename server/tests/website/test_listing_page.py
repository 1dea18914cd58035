from datetime import UTC, datetime
from uuid import uuid4

import pytest

from damla.listings.models import ListingStatus
from tests.listings.factories import create_listing
from tests.organisations.factories import create_organisation


@pytest.fixture
def fetch_listing_html(browser, session):
    def fetch_html(**columns):
        return browser.get(f"/share/listing/{create_listing(session, **columns).id}").text

    return fetch_html


def test_button_opens_the_listing_in_the_app(fetch_listing_html):
    listing_id = uuid4()

    assert f'href="damla://share/listing/{listing_id}"' in fetch_listing_html(id=listing_id)


def test_preview_title_is_escaped(fetch_listing_html):
    html = fetch_listing_html(title='"Oaks" & <b>')

    assert '<meta property="og:title" content="&#34;Oaks&#34; &amp; &lt;b&gt;">' in html


@pytest.mark.parametrize(
    ("cover_key", "expected_path"),
    [("images/cover.jpeg", "images/cover.jpeg"), (None, "static/link-preview.png")],
)
def test_preview_image_is_the_cover_or_the_default(fetch_listing_html, cover_key, expected_path):
    html = fetch_listing_html(cover_key=cover_key)

    assert f'<meta property="og:image" content="https://damla.example/{expected_path}">' in html


def test_times_are_in_the_time_zone_of_the_city(fetch_listing_html):
    html = fetch_listing_html(city_id="berlin-de", start_at=datetime(2027, 7, 10, 7, tzinfo=UTC))

    assert "09:00 – 13:00" in html


def test_open_listing_shows_free_slots(fetch_listing_html):
    assert "3 spots left" in fetch_listing_html(slots=10, filled=7)


@pytest.mark.parametrize(
    ("columns", "expected"),
    [
        ({"status": ListingStatus.CANCELLED}, "Cancelled"),
        ({"status": ListingStatus.CLOSED}, "Applications closed"),
        ({"start_at": datetime(2020, 1, 1, tzinfo=UTC)}, "Ended"),
        ({"slots": 1, "filled": 1}, "All spots are taken"),
    ],
)
def test_unavailable_listing_shows_the_reason(fetch_listing_html, columns, expected):
    assert expected in fetch_listing_html(**columns)


def test_listing_of_unverified_organisation_is_not_found(fetch_listing_html, session):
    html = fetch_listing_html(organisation=create_organisation(session, verified=False))

    assert "We can’t find this page" in html


@pytest.mark.parametrize("listing_id", ["00000000-0000-0000-0000-000000000000", "malformed"])
def test_unknown_listing_is_not_found(browser, listing_id):
    response = browser.get(f"/share/listing/{listing_id}")

    assert response.status_code == 404
    assert "We can’t find this page" in response.text
