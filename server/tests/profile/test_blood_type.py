import pytest

from damla.accounts.models import BloodType
from tests.accounts.factories import create_user, get_auth_headers
from tests.responses import get_error, get_field_errors


@pytest.fixture
def user(session):
    return create_user(
        session,
        health_consent=True,
        manual_blood_type=BloodType.A_POSITIVE,
        health_blood_type=BloodType.B_NEGATIVE,
    )


def put_blood_type(client, headers, blood_type, source):
    body = {"bloodType": blood_type, "source": source}
    return client.put("/me/blood-type", json=body, headers=headers)


def get_type_and_source(response):
    return response.json()["bloodType"], response.json()["bloodTypeSource"]


def test_blood_type_starts_unknown(client, session):
    response = client.get("/me", headers=get_auth_headers(session, create_user(session)))

    assert get_type_and_source(response) == ("unknown", "manual")


def test_health_value_takes_precedence_over_manual_value(client, session, user):
    response = put_blood_type(client, get_auth_headers(session, user), "0-", "health")

    assert get_type_and_source(response) == ("0-", "health")


def test_manual_edit_erases_health_value(client, session, user):
    response = put_blood_type(client, get_auth_headers(session, user), "AB+", "manual")

    assert get_type_and_source(response) == ("AB+", "manual")
    assert user.health_blood_type is None


def test_withdrawing_consent_erases_health_value_and_keeps_manual_value(client, session, user):
    headers = get_auth_headers(session, user)

    response = client.patch("/me", json={"healthConsent": False}, headers=headers)

    assert get_type_and_source(response) == ("A+", "manual")
    assert user.health_blood_type is None


def test_empty_health_store_does_not_hide_manual_value(client, session, user):
    response = put_blood_type(client, get_auth_headers(session, user), "unknown", "health")

    assert get_type_and_source(response) == ("A+", "manual")


def test_health_value_without_consent_is_refused(client, session):
    user = create_user(session)

    response = put_blood_type(client, get_auth_headers(session, user), "0-", "health")

    assert get_error(response) == (409, "health_consent_required")
    assert user.blood_type is BloodType.UNKNOWN


def test_letter_o_is_not_accepted_for_digit_zero(client, session, user):
    response = put_blood_type(client, get_auth_headers(session, user), "O-", "manual")

    assert get_field_errors(response) == {"bloodType": "invalid"}
