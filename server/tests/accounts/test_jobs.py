import pytest
from sqlalchemy import func, select

from damla.accounts.jobs import (
    delete_expired_sign_in_data,
    retry_unsent_sign_in_mail,
    send_sign_in_mail,
)
from damla.accounts.models import OAuthNonce, SignInRequest, UsedIdToken, UserSession
from damla.core.languages import Language
from damla.core.rate_limits import RateLimitCounter
from dev.fakes.oauth import SAMPLE_ID_TOKEN
from tests.accounts.factories import create_user
from tests.accounts.sign_in import (
    EMAIL,
    read_sign_in_secrets,
    request_mail,
    request_secrets,
    verify_token,
)

EXPIRING_MODELS = [SignInRequest, UserSession, OAuthNonce, UsedIdToken, RateLimitCounter]


def create_expiring_rows(client):
    request_mail(client)
    client.post("/auth/nonce")
    client.post("/auth/oauth", json={"provider": "google", "idToken": SAMPLE_ID_TOKEN})


def count_expiring_rows(session):
    return [session.scalar(select(func.count()).select_from(model)) for model in EXPIRING_MODELS]


@pytest.mark.parametrize(
    ("sign_in_client", "expected_url"),
    [("app", "https://damla.example/sign-in"), ("panel", "https://panel.damla.example/sign-in")],
)
def test_link_leads_to_requesting_client(client, gateways, sign_in_client, expected_url):
    secrets = request_secrets(client, gateways, client=sign_in_client)

    assert secrets.link == f"{expected_url}#token={secrets.token}"


def test_html_part_has_same_link_and_code_as_text_part(client, gateways):
    secrets = request_secrets(client, gateways)

    [message] = gateways.mail.messages
    assert f'href="{secrets.link}"' in message.html
    assert secrets.code in message.html


@pytest.mark.parametrize(
    ("locale", "expected_text"),
    [("en", "within 15 minutes"), ("ar", "تسجيل الدخول"), (None, "15 dakika içinde")],
)
def test_mail_uses_requested_language_or_else_account_language(
    client, gateways, session, locale, expected_text
):
    create_user(session, email=EMAIL, locale=Language.TR)

    request_mail(client, locale=locale)

    assert expected_text in gateways.mail.messages[0].text


def test_redelivered_job_sends_no_second_mail(client, gateways):
    secrets = request_secrets(client, gateways)

    gateways.jobs.enqueue(send_sign_in_mail.name, gateways.jobs.enqueued[0].arguments)

    assert len(gateways.mail.messages) == 1
    assert verify_token(client, secrets.token).status_code == 200


def test_mail_is_sent_after_smtp_outage(client, gateways, clock):
    gateways.mail.is_available = False
    request_mail(client)
    gateways.mail.is_available = True
    clock.advance(minutes=1)

    gateways.jobs.enqueue(retry_unsent_sign_in_mail.name, [])

    [message] = gateways.mail.messages
    assert verify_token(client, read_sign_in_secrets(message).token).status_code == 200


def test_mail_is_sent_after_broker_outage(client, gateways, clock, caplog):
    gateways.jobs.is_available = False
    assert request_mail(client).status_code == 202
    caplog.clear()
    gateways.jobs.is_available = True
    clock.advance(minutes=1)

    gateways.jobs.enqueue(retry_unsent_sign_in_mail.name, [])

    assert len(gateways.mail.messages) == 1


def test_cleanup_keeps_unexpired_rows(client, gateways, session):
    create_expiring_rows(client)

    gateways.jobs.enqueue(delete_expired_sign_in_data.name, [])

    assert count_expiring_rows(session) == [1] * len(EXPIRING_MODELS)


def test_cleanup_deletes_expired_rows(client, gateways, session, clock):
    create_expiring_rows(client)
    clock.advance(days=90)

    gateways.jobs.enqueue(delete_expired_sign_in_data.name, [])

    assert count_expiring_rows(session) == [0] * len(EXPIRING_MODELS)
