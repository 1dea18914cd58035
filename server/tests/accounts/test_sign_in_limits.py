from sqlalchemy import update

from damla.accounts.router import SIGN_IN_IP_LIMIT
from damla.core.rate_limits import RateLimitCounter
from tests.accounts.sign_in import request_mail, request_secrets, verify_code, verify_token
from tests.concurrency import run_concurrently
from tests.responses import count_status_codes, get_error


def enter_wrong_codes(client, secrets, attempt_count):
    for _ in range(attempt_count):
        assert get_error(verify_code(client, secrets.wrong_code)) == (422, "sign_in_code_invalid")


def enter_20_wrong_codes(client, gateways):
    for _ in range(4):
        enter_wrong_codes(client, request_secrets(client, gateways), 5)


def test_fifth_attempt_can_succeed(client, gateways):
    secrets = request_secrets(client, gateways)

    enter_wrong_codes(client, secrets, 4)

    assert verify_code(client, secrets.code).status_code == 200


def test_five_wrong_attempts_disable_code_but_not_link(client, gateways):
    secrets = request_secrets(client, gateways)

    enter_wrong_codes(client, secrets, 5)

    assert get_error(verify_code(client, secrets.code)) == (422, "sign_in_code_expired")
    assert verify_token(client, secrets.token).status_code == 200


def test_parallel_wrong_codes_get_five_attempts_in_total(live_server, gateways):
    wrong_code = request_secrets(live_server, gateways).wrong_code

    responses = run_concurrently(lambda _: verify_code(live_server, wrong_code), range(20))

    assert [get_error(response) for response in responses].count((422, "sign_in_code_invalid")) == 5


def test_only_links_work_after_20_wrong_codes(client, gateways):
    enter_20_wrong_codes(client, gateways)

    secrets = request_secrets(client, gateways)

    assert get_error(verify_code(client, secrets.code)) == (429, "sign_in_code_limit_reached")
    assert verify_token(client, secrets.token).status_code == 200


def test_codes_work_again_a_day_after_20_wrong_codes(client, gateways, clock):
    enter_20_wrong_codes(client, gateways)

    clock.advance(hours=25)

    assert verify_code(client, request_secrets(client, gateways).code).status_code == 200


def test_sixth_mail_in_an_hour_is_refused_for_that_address_only(client):
    for _ in range(5):
        request_mail(client)

    assert get_error(request_mail(client)) == (429, "sign_in_mail_limit_reached")
    assert request_mail(client, "leyla@example.org").status_code == 202


def test_mail_limit_ends_after_an_hour(client, clock):
    for _ in range(5):
        request_mail(client)

    clock.advance(hours=1)

    assert request_mail(client).status_code == 202


def test_parallel_requests_from_different_ip_addresses_send_five_mails(live_server, gateways):
    def request_mail_through_proxy(index):
        headers = {"X-Forwarded-For": f"192.0.2.{index}"}
        return live_server.post("/auth/email", json={"email": "a@example.org"}, headers=headers)

    responses = run_concurrently(request_mail_through_proxy, range(15))

    assert count_status_codes(responses) == {202: 5, 429: 10}
    assert len(gateways.mail.messages) == 5


def test_ip_address_is_refused_beyond_its_limit(client, session):
    request_mail(client)
    session.execute(update(RateLimitCounter).values(request_count=SIGN_IN_IP_LIMIT.max_count - 1))

    assert request_mail(client, "last@example.org").status_code == 202
    assert get_error(request_mail(client, "refused@example.org")) == (429, "rate_limited")


def test_ip_limit_ends_with_its_window(client, session, clock):
    request_mail(client)
    session.execute(update(RateLimitCounter).values(request_count=SIGN_IN_IP_LIMIT.max_count))

    clock.advance(hours=1)

    assert request_mail(client).status_code == 202
