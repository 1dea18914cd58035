from datetime import UTC, datetime

import pytest

from damla.blood.alerts import delivery
from damla.blood.alerts.jobs import retry_unsent_blood_alerts
from damla.core.languages import Language
from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.jobs import JobQueue
from tests.blood.alerts.factories import create_donor, publish_request

NOW = datetime(2037, 3, 10, 9, tzinfo=UTC)


def create_subscriber(session, **overrides):
    return create_donor(session, is_alert_mail_enabled=True, **overrides)


def list_mail_recipients(gateways):
    return sorted(mail.to for mail in gateways.mail.messages)


@pytest.fixture
def subscriber(session):
    return create_subscriber(session)


@pytest.fixture
def unsubscribe_url(client, session, gateways, subscriber):
    publish_request(client, session)
    return gateways.mail.messages[0].headers["List-Unsubscribe"].strip("<>")


@pytest.mark.parametrize(
    ("locale", "expected_subject"),
    [
        (Language.EN, "O− blood needed in "),
        (Language.TR, "0− kan aranıyor"),
        (Language.RU, "Стамбул"),
    ],
)
def test_mail_is_in_the_donors_language(client, session, gateways, locale, expected_subject):
    create_subscriber(session, locale=locale)

    publish_request(client, session, bloodType="0-")

    assert expected_subject in gateways.mail.messages[0].subject


@pytest.mark.parametrize("locale", Language)
def test_deadline_is_in_the_citys_time_zone(client, session, gateways, clock, locale):
    clock.set(NOW)
    create_subscriber(session, locale=locale, created_at=NOW)

    publish_request(client, session, neededBy="2037-03-10T15:00:00Z")

    assert "18:00" in gateways.mail.messages[0].text


def test_other_cities_get_no_mail(client, session, gateways):
    create_subscriber(session, city_id="ankara-tr")

    publish_request(client, session)

    assert gateways.mail.messages == []


def test_hospital_name_stays_text(client, session, gateways, subscriber):
    publish_request(client, session, hospitalName="<b>Şifa</b>")

    assert "&lt;b&gt;Şifa" in gateways.mail.messages[0].html


def test_batches_mail_each_subscriber_once(client, session, gateways, monkeypatch):
    monkeypatch.setattr(delivery, "MAIL_BATCH_SIZE", 2)
    addresses = [create_subscriber(session).email for _ in range(5)]

    publish_request(client, session)

    assert list_mail_recipients(gateways) == sorted(addresses)


def test_only_mail_stage_uses_default_queue(client, session, gateways):
    publish_request(client, session)

    assert {job.arguments[1]: job.queue for job in gateways.jobs.enqueued} == {
        "own_city_push": JobQueue.PUSH,
        "other_cities_push": JobQueue.PUSH,
        "mail": JobQueue.DEFAULT,
    }


def test_retry_continues_after_the_last_sent_mail(client, session, gateways, clock, monkeypatch):
    def send_only_first_mail(message):
        if gateways.mail.messages:
            raise GatewayUnavailableError("SMTP submission failed")
        gateways.mail.messages.append(message)

    addresses = [create_subscriber(session).email for _ in range(3)]
    monkeypatch.setattr(gateways.mail, "send", send_only_first_mail)
    publish_request(client, session)
    monkeypatch.undo()

    clock.advance(minutes=1)
    gateways.jobs.enqueue(retry_unsent_blood_alerts.name, [])

    assert list_mail_recipients(gateways) == sorted(addresses)


def test_mail_offers_a_link_and_one_click_unsubscribe(gateways, unsubscribe_url):
    [mail] = gateways.mail.messages

    assert unsubscribe_url in mail.text
    assert unsubscribe_url in mail.html
    assert mail.headers["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_opening_the_link_changes_nothing(client, subscriber, unsubscribe_url, method):
    assert client.request(method, unsubscribe_url).status_code == 200
    assert subscriber.is_alert_mail_enabled


def test_one_click_post_unsubscribes(client, subscriber, unsubscribe_url):
    response = client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})

    assert "unsubscribed" in response.text
    assert not subscriber.is_alert_mail_enabled


def test_signature_does_not_unsubscribe_another_user(client, session, subscriber, unsubscribe_url):
    other_subscriber = create_subscriber(session)

    response = client.post(unsubscribe_url.replace(str(subscriber.id), str(other_subscriber.id)))

    assert response.status_code == 404
    assert other_subscriber.is_alert_mail_enabled
