import json
import subprocess
from datetime import UTC, datetime, timedelta
from hashlib import sha1
from io import BytesIO
from zipfile import ZipFile

from damla.cities.service import get_city
from damla.core.languages import Language
from tests.accounts.factories import create_user
from tests.impact.factories import create_scored_user
from tests.responses import get_error


def open_archive(response):
    assert response.headers["content-type"] == "application/vnd.apple.pkpass"
    return ZipFile(BytesIO(response.content))


def read_definition(response):
    return json.loads(open_archive(response).read("pass.json"))


def list_fields(response, style):
    return [field for group in read_definition(response)[style].values() for field in group]


def verify_signature(pass_directory, settings):
    (pass_directory / "ca.pem").write_text(settings.apple_wallet_intermediate_certificate)
    command = "openssl smime -verify -binary -inform DER -in signature -content manifest.json"
    return subprocess.run(
        [*command.split(), "-CAfile", "ca.pem"], cwd=pass_directory, capture_output=True, text=True
    )


def test_openssl_verifies_signature_against_test_ca(request_ticket, settings, tmp_path):
    open_archive(request_ticket("apple")).extractall(tmp_path)

    result = verify_signature(tmp_path, settings)

    assert result.returncode == 0, result.stderr


def test_openssl_rejects_modified_manifest(request_ticket, settings, tmp_path):
    open_archive(request_ticket("apple")).extractall(tmp_path)
    (tmp_path / "manifest.json").write_text("{}")

    assert "digest failure" in verify_signature(tmp_path, settings).stderr


def test_manifest_holds_digest_of_every_content_file(request_ticket):
    archive = open_archive(request_ticket("apple"))
    names = set(archive.namelist()) - {"manifest.json", "signature"}

    assert names >= {"pass.json", "icon.png", "icon@2x.png", "logo.png"}
    assert json.loads(archive.read("manifest.json")) == {
        name: sha1(archive.read(name)).hexdigest() for name in names
    }


def test_identifiers_come_from_certificate(request_ticket):
    definition = read_definition(request_ticket("apple"))

    assert definition["passTypeIdentifier"] == "pass.org.damla.dev"
    assert definition["teamIdentifier"] == "DEVTEAM123"


def test_background_is_brand_color_in_rgb_notation(request_ticket):
    assert read_definition(request_ticket("apple"))["backgroundColor"] == "rgb(91, 77, 255)"


def test_barcode_holds_ticket_code(request_ticket, registration):
    [barcode] = read_definition(request_ticket("apple"))["barcodes"]

    assert barcode["message"] == registration.ticket_code


def test_three_day_ticket_is_valid_until_event_end(request_ticket):
    definition = read_definition(request_ticket("apple"))

    assert definition["expirationDate"] == "2026-06-14T18:00:00+03:00"
    assert definition.keys().isdisjoint({"relevantDate", "relevantDates"})


def test_one_day_ticket_is_relevant_while_checkin_is_open(request_ticket, registration):
    registration.event.end_at = registration.event.start_at + timedelta(hours=3)

    definition = read_definition(request_ticket("apple"))

    assert definition["relevantDate"] == "2026-06-12T10:00:00+03:00"
    assert definition["relevantDates"] == [
        {"startDate": "2026-06-12T08:00:00+03:00", "endDate": "2026-06-12T13:00:00+03:00"}
    ]


def test_three_day_ticket_has_unique_field_keys(request_ticket):
    keys = [field["key"] for field in list_fields(request_ticket("apple"), "eventTicket")]

    assert len(keys) == len(set(keys))


def test_ticket_uses_holder_language_and_event_time_zone(request_ticket, registration):
    registration.user.locale = Language.TR

    fields = list_fields(request_ticket("apple"), "eventTicket")

    assert {"key": "start", "label": "Başlangıç", "value": "12 Haz 2026, 10:00"} in fields


def test_berlin_ticket_shows_local_summer_time(session, request_ticket, registration):
    event = registration.event
    event.city = get_city(session, "berlin-de")
    event.start_at = datetime(2027, 7, 10, 7, tzinfo=UTC)
    event.end_at = datetime(2027, 7, 10, 9, tzinfo=UTC)

    values = {
        field["key"]: field["value"]
        for field in list_fields(request_ticket("apple"), "eventTicket")
    }

    assert values["start"] == "10 Jul 2027, 09:00"


def test_ticket_omits_location_that_is_only_city_centre(request_ticket, registration):
    registration.event.has_exact_location = False

    assert "locations" not in read_definition(request_ticket("apple"))


def test_unchanged_ticket_keeps_serial_number(request_ticket, clock):
    serial_number = read_definition(request_ticket("apple"))["serialNumber"]
    clock.advance(days=1)

    assert read_definition(request_ticket("apple"))["serialNumber"] == serial_number


def test_ticket_keeps_serial_number_in_another_language(request_ticket, registration):
    serial_number = read_definition(request_ticket("apple"))["serialNumber"]
    registration.user.locale = Language.AR

    assert read_definition(request_ticket("apple"))["serialNumber"] == serial_number


def test_moved_event_changes_serial_number(request_ticket, registration):
    serial_number = read_definition(request_ticket("apple"))["serialNumber"]
    registration.event.start_at += timedelta(hours=1)

    assert read_definition(request_ticket("apple"))["serialNumber"] != serial_number


def test_expired_certificate_logs_error_and_serves_no_pass(
    request_card, session, settings, clock, caplog
):
    expires_at = settings.load_apple_wallet_credentials().certificate.not_valid_after_utc
    clock.set(expires_at + timedelta(seconds=1))

    response = request_card("apple", create_user(session))

    assert get_error(response) == (503, "wallet_unavailable")
    assert f"UID=pass.org.damla.dev expired at {expires_at}" in caplog.text
    caplog.clear()


def test_volunteer_card_displays_name_and_points(request_card, session):
    user = create_scored_user(session, 120)

    fields = list_fields(request_card("apple", user), "generic")

    assert {"key": "volunteer", "label": "Volunteer", "value": user.display_name} in fields
    assert {"key": "points", "label": "Impact points", "value": "120"} in fields
