import pytest
from sqlalchemy import select

from damla.accounts.models import SignInRequest, User
from damla.core.tokens import hash_token
from tests.accounts.factories import create_user
from tests.accounts.sign_in import (
    EMAIL,
    get_signed_in_user,
    request_mail,
    request_secrets,
    verify_code,
    verify_token,
)
from tests.concurrency import run_concurrently
from tests.responses import count_status_codes, get_error, get_field_errors


def test_link_creates_account_in_requested_language(client, gateways):
    secrets = request_secrets(client, gateways, locale="tr")

    user = get_signed_in_user(client, verify_token(client, secrets.token))

    assert (user["email"], user["locale"]) == (EMAIL, "tr")
    assert (user["displayName"], user["city"]) == ("", None)


def test_code_signs_in_existing_account_whatever_the_address_case(client, gateways, session):
    user = create_user(session, email=EMAIL)
    secrets = request_secrets(client, gateways, " Deniz@Example.ORG ")

    response = verify_code(client, secrets.code, "DENIZ@example.org")

    assert get_signed_in_user(client, response)["id"] == str(user.id)


@pytest.mark.parametrize("digits", ["٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹"])
def test_code_accepts_arabic_and_persian_digits_with_spaces(client, gateways, digits):
    code = request_secrets(client, gateways).code.translate(str.maketrans("0123456789", digits))

    assert verify_code(client, f"{code[:3]} {code[3:]}").status_code == 200


def test_known_and_unknown_addresses_get_same_response(client, session):
    create_user(session, email=EMAIL)

    known, unknown = request_mail(client), request_mail(client, "nobody@example.org")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_requesting_mail_creates_no_account(client, session):
    request_mail(client)

    assert session.scalars(select(User)).all() == []


def test_mail_scanner_does_not_consume_link(client, gateways):
    secrets = request_secrets(client, gateways)

    scanner_responses = [client.head(secrets.link), client.get(secrets.link)]

    assert count_status_codes(scanner_responses) == {200: 2}
    assert verify_token(client, secrets.token).status_code == 200
    assert get_error(verify_token(client, secrets.token)) == (422, "sign_in_link_invalid")


def test_using_code_consumes_code_and_link(client, gateways):
    secrets = request_secrets(client, gateways)

    verify_code(client, secrets.code)

    assert get_error(verify_code(client, secrets.code)) == (422, "sign_in_code_expired")
    assert get_error(verify_token(client, secrets.token)) == (422, "sign_in_link_invalid")


def test_link_works_until_just_before_expiry(client, gateways, clock):
    secrets = request_secrets(client, gateways)

    clock.advance(minutes=14)

    assert verify_token(client, secrets.token).status_code == 200


def test_link_and_code_expire_after_15_minutes(client, gateways, clock):
    secrets = request_secrets(client, gateways)

    clock.advance(minutes=15)

    assert get_error(verify_token(client, secrets.token)) == (422, "sign_in_link_invalid")
    assert get_error(verify_code(client, secrets.code)) == (422, "sign_in_code_expired")


def test_new_mail_replaces_code_and_keeps_earlier_link(client, gateways):
    earlier = request_secrets(client, gateways)

    request_mail(client)

    assert get_error(verify_code(client, earlier.code)) == (422, "sign_in_code_invalid")
    assert verify_token(client, earlier.token).status_code == 200


def test_code_does_not_sign_in_another_address(client, gateways):
    request_mail(client, "leyla@example.org")
    secrets = request_secrets(client, gateways)

    response = verify_code(client, secrets.code, "leyla@example.org")

    assert get_error(response) == (422, "sign_in_code_invalid")


def test_database_and_broker_hold_no_secret(client, gateways, session):
    secrets = request_secrets(client, gateways)

    request = session.scalars(select(SignInRequest)).one()

    assert request.token_hash == hash_token(secrets.token)
    assert request.code_hash not in (secrets.code, hash_token(secrets.code))
    assert [job.arguments for job in gateways.jobs.enqueued] == [[request.id]]


def test_parallel_uses_of_one_link_sign_in_once(live_server, gateways):
    token = request_secrets(live_server, gateways).token

    responses = run_concurrently(lambda _: verify_token(live_server, token), range(10))

    assert count_status_codes(responses) == {200: 1, 422: 9}


def test_parallel_first_sign_ins_create_one_account(live_server, gateways, session):
    tokens = [request_secrets(live_server, gateways).token for _ in range(5)]

    responses = run_concurrently(lambda token: verify_token(live_server, token), tokens)

    assert count_status_codes(responses) == {200: 5}
    assert session.scalars(select(User.email)).all() == [EMAIL]


@pytest.mark.parametrize(
    "email", ["", "deniz", "a@b@example.org", "a@example.org\nBcc: b@example.org", "ı@example.org"]
)
def test_invalid_address_is_refused_without_mail(client, gateways, email):
    assert get_field_errors(request_mail(client, email)) == {"email": "invalid"}
    assert gateways.mail.messages == []


@pytest.mark.parametrize(
    ("body", "expected_fields"),
    [
        ({"email": EMAIL}, {"code": "required"}),
        ({"code": "123456"}, {"email": "required"}),
        ({"email": EMAIL, "code": "12345"}, {"code": "invalid"}),
    ],
)
def test_incomplete_verification_names_field(client, body, expected_fields):
    assert get_field_errors(client.post("/auth/verify", json=body)) == expected_fields
