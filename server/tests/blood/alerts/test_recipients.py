from uuid import uuid4

import pytest
from sqlalchemy import select

from damla.accounts.models import AlertScope, BloodType
from damla.blood.alerts import delivery
from damla.notifications.models import Notification
from tests.accounts.factories import create_user, get_auth_headers
from tests.blood.alerts.factories import (
    create_donor,
    list_alerted_user_ids,
    list_inbox_item_ids,
    publish_request,
)
from tests.blood.factories import CONTACT_PHONE
from tests.listings.factories import get_relative_time


def test_request_alerts_exactly_the_compatible_types(client, session, gateways):
    types_by_user_id = {
        create_user(session, manual_blood_type=blood_type).id: blood_type
        for blood_type in BloodType
    }

    publish_request(client, session, bloodType="A+")

    alerted_types = [types_by_user_id[user_id] for user_id in list_alerted_user_ids(gateways)]
    assert sorted(alerted_types) == ["0+", "0-", "A+", "A-"]


@pytest.mark.parametrize("scope", [AlertScope.ALL_CITIES, AlertScope.OWN_CITY])
def test_donor_in_the_city_gets_push_mail_and_inbox_item(client, session, gateways, scope):
    donor = create_donor(session, alert_scope=scope, is_alert_mail_enabled=True)

    request_id = publish_request(client, session)

    assert list_alerted_user_ids(gateways) == [donor.id]
    assert [mail.to for mail in gateways.mail.messages] == [donor.email]
    assert list_inbox_item_ids(client, session, donor) == [request_id]


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"manual_blood_type": BloodType.UNKNOWN}, id="unknown type"),
        pytest.param({"alert_scope": AlertScope.OFF}, id="alerts off"),
        pytest.param({"alert_scope": AlertScope.OWN_CITY, "city_id": "ankara-tr"}, id="other city"),
        pytest.param({"alerts_enabled_at": get_relative_time(days=30)}, id="paused"),
    ],
)
def test_excluded_user_gets_no_push_mail_or_inbox_item(client, session, gateways, overrides):
    user = create_donor(session, is_alert_mail_enabled=True, **overrides)

    publish_request(client, session, bloodType="AB+")

    assert list_alerted_user_ids(gateways) == []
    assert gateways.mail.messages == []
    assert list_inbox_item_ids(client, session, user) == []


def test_creator_is_not_alerted(client, session, gateways):
    publish_request(client, session, creator=create_donor(session))

    assert list_alerted_user_ids(gateways) == []


def test_suspended_user_is_not_alerted(client, session, gateways):
    create_donor(session, suspended_at=get_relative_time())

    publish_request(client, session)

    assert list_alerted_user_ids(gateways) == []


def test_blocked_creator_alerts_only_other_donors(client, session, gateways):
    creator, blocker, other_donor = (
        create_user(session),
        create_donor(session),
        create_donor(session),
    )
    client.put(f"/me/blocks/{creator.id}", headers=get_auth_headers(session, blocker))

    publish_request(client, session, creator)

    assert list_alerted_user_ids(gateways) == [other_donor.id]


def test_own_city_is_pushed_before_other_cities(client, session, gateways):
    distant_donor = create_donor(session, city_id="ankara-tr")
    local_donor = create_donor(session)

    publish_request(client, session)

    assert list_alerted_user_ids(gateways) == [local_donor.id, distant_donor.id]


def test_batches_reach_each_donor_once(client, session, gateways, monkeypatch):
    monkeypatch.setattr(delivery, "PUSH_BATCH_SIZE", 2)
    donor_ids = [create_donor(session).id for _ in range(5)]

    publish_request(client, session)

    assert sorted(list_alerted_user_ids(gateways)) == sorted(donor_ids)


def test_retried_create_alerts_once(client, session, gateways):
    donor, creator, request_id = create_donor(session), create_user(session), str(uuid4())

    publish_request(client, session, creator, id=request_id)
    publish_request(client, session, creator, id=request_id)

    assert list_alerted_user_ids(gateways) == [donor.id]


def test_alert_writes_no_row_for_a_donor(client, session):
    create_donor(session)

    publish_request(client, session)

    assert session.scalars(select(Notification)).all() == []


def test_alert_omits_the_contact_phone(client, session, gateways):
    donor = create_donor(session, is_alert_mail_enabled=True)

    publish_request(client, session)

    [payload] = [send.payload for send in gateways.push.sends if send.user_id == donor.id]
    [mail] = gateways.mail.messages
    assert CONTACT_PHONE not in payload.model_dump_json() + mail.text + mail.html
