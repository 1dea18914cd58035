import re
from datetime import UTC, datetime
from html import unescape
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from damla.accounts.models import BloodType
from damla.blood.models import BloodRequestStatus
from tests.blood.factories import create_blood_request
from tests.listings.factories import get_relative_time


@pytest.fixture
def fetch_page(browser, session):
    def fetch_new_request_page(language="en", **columns):
        request = create_blood_request(session, **columns)
        return browser.get(f"/share/blood-request/{request.id}", params={"lang": language})

    return fetch_new_request_page


def get_preview_property(page, name):
    return unescape(re.search(f'<meta property="og:{name}" content="([^"]*)">', page.text)[1])


def test_button_opens_the_request_in_the_app(fetch_page):
    request_id = uuid4()

    assert f'href="damla://share/blood-request/{request_id}"' in fetch_page(id=request_id).text


def test_deadline_is_in_the_time_zone_of_the_city(fetch_page):
    page = fetch_page(needed_by=datetime(2099, 3, 10, 15, tzinfo=UTC))

    assert "18:00" in get_preview_property(page, "description")
    assert "15:00" not in page.text


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("en", "O− blood needed"), ("tr", "0− kan aranıyor"), ("ar", "\u2066O−\u2069")],
)
def test_blood_type_label_follows_the_language(fetch_page, language, expected_text):
    page = fetch_page(language, blood_type=BloodType.O_NEGATIVE)

    assert expected_text in get_preview_property(page, "title")


def test_preview_image_is_served_at_its_address(browser, fetch_page):
    response = browser.get(get_preview_property(fetch_page(), "image"))

    assert Image.open(BytesIO(response.content)).size == (1200, 630)


def test_user_text_is_escaped(fetch_page):
    html = fetch_page(hospital_name="<b>Shore", address="<b>Quay").text

    assert "&lt;b&gt;Quay" in html
    assert "<b>" not in html


def test_note_is_not_public(fetch_page):
    page = fetch_page(note="Ask for Ayşe")

    assert (page.status_code, "Ayşe" in page.text) == (200, False)


@pytest.mark.parametrize(
    ("columns", "expected_title"),
    [
        ({"status": BloodRequestStatus.FULFILLED}, "Donors were found"),
        ({"status": BloodRequestStatus.CANCELLED}, "This blood call was cancelled"),
        ({"needed_by": get_relative_time(minutes=-1)}, "This blood call has ended"),
    ],
)
def test_closed_request_shows_only_how_it_ended(fetch_page, columns, expected_title):
    page = fetch_page(**columns)

    assert get_preview_property(page, "title") == expected_title
    assert "Marmara" not in page.text


def test_removed_request_is_not_found(fetch_page):
    assert fetch_page(removed_at=get_relative_time()).status_code == 404
