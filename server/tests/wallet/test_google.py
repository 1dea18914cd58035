from datetime import timedelta

import jwt
import pytest

from damla.accounts.models import BloodType
from damla.core.languages import Language
from tests.accounts.factories import create_user
from tests.certificates.factories import create_certificate


@pytest.fixture
def verify_claims(settings):
    public_key = settings.load_google_wallet_credentials().private_key.public_key()
    return lambda response: jwt.decode(
        response.json()["jwt"],
        jwt.Key.load(public_key, "RS256"),
        algorithms=["RS256"],
        audience="google",
    )


def test_jwt_is_signed_by_service_account(request_ticket, verify_claims):
    claims = verify_claims(request_ticket("google"))

    assert (claims["iss"], claims["typ"]) == ("wallet@example.org", "savetowallet")


def test_ticket_object_refers_to_inline_class(request_ticket, verify_claims):
    payload = verify_claims(request_ticket("google"))["payload"]

    assert payload["eventTicketObjects"][0]["classId"] == payload["eventTicketClasses"][0]["id"]


def test_barcode_holds_ticket_code(request_ticket, verify_claims, registration):
    [ticket] = verify_claims(request_ticket("google"))["payload"]["eventTicketObjects"]

    assert ticket["barcode"]["value"] == registration.ticket_code


def test_three_day_ticket_is_valid_until_event_end(request_ticket, verify_claims):
    [ticket] = verify_claims(request_ticket("google"))["payload"]["eventTicketObjects"]

    assert ticket["validTimeInterval"] == {"end": {"date": "2026-06-14T18:00:00+03:00"}}


@pytest.mark.parametrize("collection", ["eventTicketClasses", "eventTicketObjects"])
def test_moved_event_changes_id(request_ticket, verify_claims, registration, collection):
    [original] = verify_claims(request_ticket("google"))["payload"][collection]
    registration.event.start_at += timedelta(hours=1)

    [updated] = verify_claims(request_ticket("google"))["payload"][collection]

    assert updated["id"] != original["id"]


@pytest.mark.parametrize("collection", ["eventTicketClasses", "eventTicketObjects"])
def test_ticket_keeps_id_in_another_language(
    request_ticket, verify_claims, registration, collection
):
    [original] = verify_claims(request_ticket("google"))["payload"][collection]
    registration.user.locale = Language.AR

    [translated] = verify_claims(request_ticket("google"))["payload"][collection]

    assert translated["id"] == original["id"]


def test_volunteer_card_keeps_id_in_another_language(request_card, verify_claims, session):
    user = create_user(session)
    [original] = verify_claims(request_card("google", user))["payload"]["genericObjects"]
    user.locale = Language.AR

    [translated] = verify_claims(request_card("google", user))["payload"]["genericObjects"]

    assert translated["id"] == original["id"]


def test_new_certificate_changes_volunteer_card_id(request_card, verify_claims, session):
    user = create_user(session)
    [original] = verify_claims(request_card("google", user))["payload"]["genericObjects"]
    create_certificate(session, user)

    [updated] = verify_claims(request_card("google", user))["payload"]["genericObjects"]

    assert updated["id"] != original["id"]


def test_logo_is_served_without_authentication(request_ticket, verify_claims, client):
    [ticket_class] = verify_claims(request_ticket("google"))["payload"]["eventTicketClasses"]

    response = client.get(ticket_class["logo"]["sourceUri"]["uri"])

    assert response.headers["content-type"] == "image/png"


def test_volunteer_card_uses_holder_language(request_card, verify_claims, session):
    user = create_user(session, locale=Language.AR)

    [card] = verify_claims(request_card("google", user))["payload"]["genericObjects"]

    assert card["subheader"] == {"defaultValue": {"language": "ar", "value": "متطوع"}}


def test_volunteer_card_omits_blood_type(request_card, verify_claims, session):
    user = create_user(session, manual_blood_type=BloodType("AB+"))

    assert "AB+" not in str(verify_claims(request_card("google", user)))
