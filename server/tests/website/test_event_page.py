import pytest

from damla.core.taxonomy import Category
from damla.events.models import EventStatus
from tests.events.factories import create_event
from tests.organisations.factories import create_organisation


def test_button_opens_the_event_in_the_app(browser, session):
    path = f"share/event/{create_event(session).id}"

    assert f'href="damla://{path}"' in browser.get(f"/{path}").text


@pytest.mark.parametrize(
    ("columns", "expected_text"),
    [
        ({"taken_seat_count": 99}, "1 seat left"),
        ({"taken_seat_count": 100}, "Waitlist open"),
        ({"status": EventStatus.CANCELLED}, "Cancelled"),
    ],
)
def test_page_states_the_availability(browser, session, columns, expected_text):
    assert expected_text in browser.get(f"/share/event/{create_event(session, **columns).id}").text


@pytest.mark.parametrize("category", Category)
def test_page_shows_the_cover_of_the_category(browser, session, category):
    cover_path = f"/static/covers/{category}.svg"

    html = browser.get(f"/share/event/{create_event(session, category=category).id}").text

    assert cover_path in html
    assert browser.head(cover_path).status_code == 200


def test_page_offers_the_store_to_a_visitor_without_the_app(browser, session, settings):
    settings.app_store_url = "https://store.example/damla"

    html = browser.get(f"/share/event/{create_event(session).id}").text

    assert 'href="https://store.example/damla"' in html


def test_city_is_named_in_the_language_of_the_page(browser, session):
    assert "Стамбул" in browser.get(f"/share/event/{create_event(session).id}?lang=ru").text


def test_event_of_unverified_organisation_has_no_page(browser, session):
    event = create_event(session, create_organisation(session, verified=False))

    assert browser.get(f"/share/event/{event.id}").status_code == 404
