from datetime import UTC, datetime
from uuid import uuid4

import pytest

from damla.impact.models import ActivityType
from damla.impact.service import record_activity
from tests.accounts.factories import create_user, get_auth_headers
from tests.certificates.factories import create_certificate
from tests.responses import get_field_errors


@pytest.fixture
def headers(session):
    return get_auth_headers(session, create_user(session))


def test_profile_includes_streak_and_certificate_count(client, session, clock):
    clock.set(datetime(2027, 3, 10, 12, tzinfo=UTC))
    user = create_user(session)
    record_activity(session, user.id, ActivityType.APPLICATION, uuid4(), clock.get_now())
    create_certificate(session, user)

    profile = client.get("/me", headers=get_auth_headers(session, user)).json()

    assert (profile["streakDays"], profile["lastActiveDate"]) == (1, "2027-03-10")
    assert profile["certificateCount"] == 1


def test_update_changes_only_given_fields(client, headers):
    before = client.get("/me", headers=headers).json()

    client.patch("/me", json={"displayName": "  Çağrı Işık ", "locale": "tr"}, headers=headers)

    after = client.get("/me", headers=headers).json()
    assert after == before | {"displayName": "Çağrı Işık", "locale": "tr"}


def test_update_returns_details_of_new_city(client, headers):
    user = client.patch("/me", json={"city": "berlin-de"}, headers=headers).json()

    city = user["cityDetails"]
    assert user["city"] == "berlin-de"
    assert (city["name"], city["countryCode"], city["timeZone"]) == (
        "Berlin",
        "DE",
        "Europe/Berlin",
    )


def test_repeated_skills_are_stored_once(client, headers):
    response = client.patch(
        "/me", json={"skills": ["design", "cooking", "design"]}, headers=headers
    )

    assert response.json()["skills"] == ["design", "cooking"]


def test_read_only_fields_cannot_be_updated(client, headers):
    before = client.get("/me", headers=headers).json()
    changes = {"isAdmin": True, "points": 999, "email": "other@example.org", "bloodType": "A+"}

    assert client.patch("/me", json=changes, headers=headers).json() == before


@pytest.mark.parametrize(
    ("field_name", "value", "expected_reason"),
    [
        ("displayName", "   ", "too_short"),
        ("displayName", "x" * 81, "too_long"),
        ("displayName", "a\x00b", "invalid"),
        ("displayName", None, "invalid"),
        ("city", "atlantis-xx", "not_found"),
        ("city", None, "invalid"),
        ("skills", ["cooking", "juggling"], "invalid"),
        ("locale", "xx", "invalid"),
    ],
)
def test_invalid_update_names_field_and_changes_nothing(
    client, headers, field_name, value, expected_reason
):
    before = client.get("/me", headers=headers).json()
    changes = {"displayName": "Changed", "healthConsent": True, field_name: value}

    response = client.patch("/me", json=changes, headers=headers)

    assert get_field_errors(response) == {field_name: expected_reason}
    assert client.get("/me", headers=headers).json() == before


def test_push_token_moves_to_latest_sign_in(client, session, headers):
    next_user_headers = get_auth_headers(session, create_user(session))
    client.put("/me/push-token", json={"pushToken": "phone"}, headers=headers)

    client.put("/me/push-token", json={"pushToken": "phone"}, headers=next_user_headers)

    assert client.get("/me", headers=headers).json()["pushToken"] is None
    assert client.get("/me", headers=next_user_headers).json()["pushToken"] == "phone"


def test_repeating_push_token_keeps_it(client, headers):
    for _ in range(2):
        client.put("/me/push-token", json={"pushToken": "phone"}, headers=headers)

    assert client.get("/me", headers=headers).json()["pushToken"] == "phone"
