import logging
from io import BytesIO
from unittest.mock import patch
from uuid import uuid4

import pytest
from pypdf import PdfReader

from damla.accounts.schemas import MAX_DISPLAY_NAME_LENGTH
from damla.checkin.name_badge_pdf import BADGES_PER_SHEET
from damla.checkin.printing import MAX_BADGES_PER_FILE
from damla.events.models import RegistrationStatus
from damla.opportunities.schemas import MAX_TITLE_LENGTH
from tests.accounts.factories import create_user
from tests.certificates.documents import extract_text, find_overlapping_words
from tests.events.factories import create_event, create_registration
from tests.organisations.factories import create_member_headers
from tests.responses import get_error, get_field_errors


@pytest.fixture
def owner_headers(session, event):
    return create_member_headers(session, event.organisation)


@pytest.fixture
def register_name(session, event):
    def create_named_registration(name, **overrides):
        user = create_user(session, display_name=name)
        return create_registration(session, event, user, **overrides).id

    return create_named_registration


@pytest.fixture
def download_badges(client, event, owner_headers):
    return lambda registration_ids, **params: client.post(
        f"/manage/events/{event.id}/name-badges",
        json={"registrationIds": list(map(str, registration_ids))},
        params=params,
        headers=owner_headers,
    )


@pytest.fixture
def static_token(request_as_staff):
    return request_as_staff("POST", "/checkin-tokens", json={"isStatic": True}).json()


@pytest.fixture
def download_poster(client, event, static_token, owner_headers):
    path = f"/manage/events/{event.id}/checkin-tokens/{static_token['id']}/poster"
    return lambda **params: client.get(path, params=params, headers=owner_headers)


@pytest.mark.parametrize("name", ["متطوع تجريبي", "Əə Őű Ɗɗ Ƙƙ Жж پژگ"])
def test_badge_name_is_in_order_without_missing_glyphs(
    register_name, download_badges, caplog, name
):
    pdf = download_badges([register_name(name)]).content

    assert name in " ".join(extract_text(pdf, "-layout").split())
    assert [record for record in caplog.records if record.levelno >= logging.WARNING] == []


@pytest.mark.parametrize(("language", "word"), [("en", "W"), ("ar", "Wolfeschlegel ")])
def test_longest_texts_are_complete_and_do_not_overlap(
    event, register_name, download_badges, download_poster, language, word
):
    name = (word * MAX_DISPLAY_NAME_LENGTH)[:MAX_DISPLAY_NAME_LENGTH]
    event.title = event.organisation.name = (word * MAX_TITLE_LENGTH)[:MAX_TITLE_LENGTH]

    badge = download_badges([register_name(name)], language=language).content
    poster = download_poster(language=language).content

    assert extract_text(badge).count("W") == (name + event.title * 2).count("W")
    assert extract_text(poster).count("W") == (event.title * 2).count("W")
    assert find_overlapping_words(badge) + find_overlapping_words(poster) == []


def test_badges_continue_on_next_sheet_in_requested_order(register_name, download_badges):
    registration_ids = [register_name(f"Guest{index}") for index in range(BADGES_PER_SHEET + 1)]

    pdf = download_badges(reversed(registration_ids)).content

    assert len(PdfReader(BytesIO(pdf)).pages) == 2
    assert "Guest0" in extract_text(pdf, "-f", "2")


def test_badge_names_role_in_requested_language(register_name, download_badges):
    pdf = download_badges([register_name("Deniz", is_volunteer=True)], language="tr").content

    assert "Gönüllü" in extract_text(pdf)


def test_badge_is_printed_when_title_has_no_printable_letter(event, register_name, download_badges):
    event.title = "🌊"

    assert "Deniz" in extract_text(download_badges([register_name("Deniz")]).content)


def test_only_ticket_holders_of_this_event_get_badges(session, register_name, download_badges):
    waitlisted_id = register_name("Deniz", status=RegistrationStatus.WAITLISTED)
    foreign_id = create_registration(session, create_event(session)).id

    assert get_error(download_badges([waitlisted_id, foreign_id])) == (409, "not_registered")


def test_too_many_badges_for_one_file_are_refused(download_badges):
    response = download_badges(uuid4() for _ in range(MAX_BADGES_PER_FILE + 1))

    assert get_field_errors(response) == {"registrationIds": "too_long"}


def test_badges_render_after_the_database_session_is_released(app, register_name, download_badges):
    pool = app.state.session_factory.kw["bind"].pool

    async def report_connection_count(*_arguments, **_options):
        return str(pool.checkedout()).encode()

    with patch("anyio.to_process.run_sync", report_connection_count):
        assert download_badges([register_name("Deniz")]).text == "0"


def test_badges_and_poster_share_the_rendering_limit(
    settings, clock, register_name, download_badges, download_poster
):
    settings.renderings_per_minute = 1
    clock.set(clock.get_now())
    download_poster()

    assert get_error(download_badges([register_name("Deniz")])) == (429, "rate_limited")


def test_poster_carries_static_payload(static_token, download_poster):
    with patch("damla.checkin.poster_pdf.draw_qr_code") as draw_qr_code:
        download_poster()

    assert draw_qr_code.call_args.args[-1] == static_token["payload"]


def test_revoked_token_has_no_poster(request_as_staff, static_token, download_poster):
    request_as_staff("DELETE", f"/checkin-tokens/{static_token['id']}")

    assert download_poster().status_code == 404
