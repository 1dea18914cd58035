from datetime import timedelta

import jwt
import pytest
import qrcode

from damla.checkin.tokens import TOKEN_BATCH_SIZE
from tests.accounts.factories import get_auth_headers
from tests.checkin.helpers import NO_AWARD, get_award
from tests.events.factories import create_event, create_registration, create_staff_user
from tests.responses import get_error, get_field_errors


@pytest.fixture
def static_token(request_as_staff):
    return request_as_staff("POST", "/checkin-tokens", json={"isStatic": True}).json()


def test_payload_names_the_event_and_expires_at_its_end(event, request_as_staff):
    payload = request_as_staff("POST", "/checkin-tokens").json()["payload"]

    claims = jwt.decode(payload, options={"verify_signature": False})

    assert claims.keys() == {"eventId", "nonce", "exp"}
    assert (claims["eventId"], claims["exp"]) == (str(event.id), event.end_at.timestamp())


def test_payload_fits_a_version_9_qr_code(create_payload):
    code = qrcode.QRCode(error_correction=qrcode.ERROR_CORRECT_M)
    code.add_data(create_payload(), optimize=0)

    assert code.best_fit() == 9


def test_batch_holds_distinct_working_payloads(registration, request_as_staff, post_checkin):
    payloads = request_as_staff("POST", "/checkin-token-batches").json()["payloads"]

    assert len(set(payloads)) == TOKEN_BATCH_SIZE
    assert post_checkin(payloads[-1]).status_code == 200


def test_expiry_must_be_in_the_future(event, request_as_staff):
    body = {"expiresAt": (event.start_at - timedelta(seconds=1)).isoformat()}

    response = request_as_staff("POST", "/checkin-tokens", json=body)

    assert get_field_errors(response) == {"expiresAt": "must_be_future"}


def test_ended_event_issues_no_token(clock, event, request_as_staff):
    clock.set(event.end_at)

    assert get_error(request_as_staff("POST", "/checkin-tokens")) == (409, "event_ended")


def test_static_token_works_once_for_each_registration(
    session, event, registration, static_token, post_checkin
):
    other_headers = get_auth_headers(session, create_registration(session, event).user)
    payload = static_token["payload"]

    assert post_checkin(payload, method="nfc").json()["method"] == "nfc"
    assert post_checkin(payload, other_headers).status_code == 200
    assert get_error(post_checkin(payload)) == (409, "already_checked_in")


def test_revoked_static_token_changes_nothing(
    session, registration, static_token, request_as_staff, post_checkin
):
    request_as_staff("DELETE", f"/checkin-tokens/{static_token['id']}")

    assert get_error(post_checkin(static_token["payload"])) == (422, "checkin_token_revoked")
    assert get_award(session, registration.user) == NO_AWARD


def test_list_holds_only_working_static_tokens(static_token, request_as_staff, create_payload):
    create_payload()
    working_payload = create_payload(isStatic=True)
    request_as_staff("DELETE", f"/checkin-tokens/{static_token['id']}")

    items = request_as_staff("GET", "/checkin-tokens").json()["items"]

    assert [item["payload"] for item in items] == [working_payload]


def test_staff_cannot_revoke_another_events_token(session, client, static_token):
    other_event = create_event(session)
    headers = get_auth_headers(session, create_staff_user(session, other_event))

    response = client.delete(
        f"/events/{other_event.id}/checkin-tokens/{static_token['id']}", headers=headers
    )

    assert response.status_code == 404
