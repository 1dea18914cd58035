import csv
from datetime import UTC, datetime

import pytest

from damla.events.models import CheckinMethod, RegistrationStatus
from tests.accounts.factories import create_user
from tests.events.factories import create_registration

CHECKED_IN_AT = datetime(2027, 1, 16, 6, 41, tzinfo=UTC)


@pytest.fixture(autouse=True)
def _create_attendees(session, event):
    columns_by_name = {
        "Çağrı Işık": {
            "checked_in_at": CHECKED_IN_AT,
            "method": CheckinMethod.NFC,
        },
        "=4+4": {},
        "Zeynep Arslan": {"status": RegistrationStatus.WAITLISTED},
        "Amina Bello": {"status": RegistrationStatus.WAITLISTED},
        "Jonas Weiß": {"status": RegistrationStatus.CANCELLED},
    }
    for name, columns in columns_by_name.items():
        create_registration(session, event, create_user(session, display_name=name), **columns)


@pytest.fixture
def get_resource(client, event, owner_headers):
    return lambda suffix: client.get(f"/manage/events/{event.id}{suffix}", headers=owner_headers)


@pytest.fixture
def csv_rows_by_name(get_resource):
    lines = get_resource("/attendees.csv").content.decode("utf-8-sig").splitlines()
    return {row["Name"]: row for row in csv.DictReader(lines)}


def test_event_counts_its_attendees(get_resource):
    event = get_resource("").json()

    assert (event["registeredCount"], event["checkedInCount"], event["waitlistedCount"]) == (
        2,
        1,
        2,
    )


def test_attendee_addresses_are_never_disclosed(get_resource):
    content = get_resource("/attendees.csv").text

    assert "Amina Bello" in content
    assert "@" not in content


def test_export_keeps_names_as_text(csv_rows_by_name):
    assert set(csv_rows_by_name) == {"\t=4+4", "Çağrı Işık", "Zeynep Arslan", "Amina Bello"}


def test_export_gives_the_checkin_in_the_citys_time(csv_rows_by_name):
    row = csv_rows_by_name["Çağrı Işık"]

    assert (row["Checked in at"], row["Check-in method"]) == ("2027-01-16 09:41", "NFC")


def test_export_labels_each_status(csv_rows_by_name):
    statuses = sorted(row["Status"] for row in csv_rows_by_name.values())

    assert statuses == ["Checked in", "On the waitlist", "On the waitlist", "Registered"]
