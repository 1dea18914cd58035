import pytest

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


def test_event_of_unverified_organisation_has_no_page(browser, session):
    event = create_event(session, create_organisation(session, verified=False))

    assert browser.get(f"/share/event/{event.id}").status_code == 404
