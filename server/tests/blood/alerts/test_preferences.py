from datetime import datetime, timedelta

import pytest

from damla.accounts.models import AlertScope, BloodType
from tests.accounts.factories import get_auth_headers
from tests.blood.alerts.factories import create_donor, list_inbox_item_ids, publish_request
from tests.listings.factories import get_relative_time
from tests.responses import get_field_errors


@pytest.fixture
def donor(session):
    return create_donor(session)


@pytest.fixture
def headers(session, donor):
    return get_auth_headers(session, donor)


def test_default_is_all_cities_without_mail(client, headers):
    response = client.get("/me/alerts", headers=headers)

    assert response.json() == {"scope": "all_cities", "isMailEnabled": False, "pausedUntil": None}


def test_update_keeps_omitted_preferences(client, headers):
    client.patch("/me/alerts", json={"isMailEnabled": True}, headers=headers)

    response = client.patch("/me/alerts", json={"scope": "own_city"}, headers=headers)

    assert response.json() == {"scope": "own_city", "isMailEnabled": True, "pausedUntil": None}


def test_mail_requires_an_address(client, donor, headers):
    donor.email = None

    response = client.patch("/me/alerts", json={"isMailEnabled": True}, headers=headers)

    assert get_field_errors(response) == {"isMailEnabled": "invalid"}


def test_pause_lasts_120_days_by_default(client, headers, clock):
    clock.set(get_relative_time())

    paused_until = client.put("/me/alerts/pause", json={}, headers=headers).json()["pausedUntil"]

    assert datetime.fromisoformat(paused_until) == clock.get_now() + timedelta(days=120)


@pytest.mark.parametrize(("days", "expected_reason"), [(-1, "must_be_future"), (400, "too_large")])
def test_pause_must_end_within_a_year(client, headers, days, expected_reason):
    body = {"pausedUntil": get_relative_time(days=days).isoformat()}

    response = client.put("/me/alerts/pause", json=body, headers=headers)

    assert get_field_errors(response) == {"pausedUntil": expected_reason}


def test_after_a_pause_only_new_requests_alert(client, session, donor, headers, clock):
    body = {"pausedUntil": get_relative_time(hours=1).isoformat()}
    client.put("/me/alerts/pause", json=body, headers=headers)
    publish_request(client, session)

    clock.advance(hours=2)
    new_request_id = publish_request(client, session)

    assert list_inbox_item_ids(client, session, donor) == [new_request_id]


def test_changing_the_scope_keeps_the_pause(client, headers):
    paused_until = client.put("/me/alerts/pause", json={}, headers=headers).json()["pausedUntil"]

    response = client.patch("/me/alerts", json={"scope": "own_city"}, headers=headers)

    assert response.json()["pausedUntil"] == paused_until


@pytest.mark.parametrize(
    ("overrides", "route", "body"),
    [
        ({"alert_scope": AlertScope.OFF}, "PATCH /me/alerts", {"scope": "all_cities"}),
        ({"alerts_enabled_at": get_relative_time(days=9)}, "DELETE /me/alerts/pause", None),
        (
            {"manual_blood_type": BloodType.UNKNOWN},
            "PUT /me/blood-type",
            {"bloodType": "0-", "source": "manual"},
        ),
        (
            {"alert_scope": AlertScope.OWN_CITY, "city_id": "ankara-tr"},
            "PATCH /me",
            {"city": "istanbul-tr"},
        ),
    ],
)
def test_becoming_a_recipient_replays_no_earlier_request(client, session, overrides, route, body):
    user = create_donor(session, **overrides)
    publish_request(client, session)

    client.request(*route.split(), json=body, headers=get_auth_headers(session, user))
    new_request_id = publish_request(client, session)

    assert list_inbox_item_ids(client, session, user) == [new_request_id]
