"""A request that is published in Istanbul, and then edited to another city."""

import pytest

from damla.accounts.models import AlertScope
from damla.blood.alerts.jobs import retry_unsent_blood_alerts
from tests.accounts.factories import get_auth_headers
from tests.blood.alerts.factories import (
    create_donor,
    list_alerted_user_ids,
    list_inbox_item_ids,
    publish_request,
)
from tests.responses import get_error


@pytest.fixture
def move_request(client, creator_headers):
    return lambda request_id, city_id, **fields: client.patch(
        f"/blood-requests/{request_id}", json={"city": city_id, **fields}, headers=creator_headers
    )


def create_local_donor(session, city_id):
    return create_donor(
        session, city_id=city_id, alert_scope=AlertScope.OWN_CITY, is_alert_mail_enabled=True
    )


def list_pushed_alerts(gateways, user):
    return [send.payload for send in gateways.push.sends if send.user_id == user.id]


def test_new_city_gets_push_and_mail(client, session, gateways, creator, move_request):
    donor = create_local_donor(session, "ankara-tr")

    move_request(publish_request(client, session, creator), "ankara-tr")

    assert list_alerted_user_ids(gateways) == [donor.id]
    assert [mail.to for mail in gateways.mail.messages] == [donor.email]


def test_alert_of_new_city_is_no_duplicate_of_its_silent_alert(
    client, session, gateways, creator, move_request
):
    donor = create_donor(session, city_id="ankara-tr")

    move_request(publish_request(client, session, creator), "ankara-tr")

    silent_alert, local_alert = list_pushed_alerts(gateways, donor)
    assert local_alert.id != silent_alert.id
    assert (local_alert.item_id, local_alert.blood_alert.city) == (
        silent_alert.item_id,
        "ankara-tr",
    )


def test_catch_up_has_the_pushed_alert_after_an_earlier_read(
    client, session, gateways, clock, creator, move_request
):
    donor = create_local_donor(session, "ankara-tr")
    request_id = publish_request(client, session, creator)
    donor.inbox_read_at = clock.get_now()

    move_request(request_id, "ankara-tr")

    response = client.get("/notifications/unread", headers=get_auth_headers(session, donor))
    [item], [alert] = response.json()["items"], list_pushed_alerts(gateways, donor)
    assert (item["id"], item["itemId"]) == (str(alert.id), request_id)


def test_donor_who_joined_after_publishing_is_alerted(
    client, session, gateways, creator, move_request
):
    request_id = publish_request(client, session, creator)
    donor = create_local_donor(session, "ankara-tr")

    move_request(request_id, "ankara-tr")

    assert list_alerted_user_ids(gateways) == [donor.id]


@pytest.mark.parametrize("city_id", ["istanbul-tr", "izmir-tr"])
def test_other_cities_get_no_replay(
    client, session, gateways, clock, creator, move_request, city_id
):
    donor = create_donor(session, city_id=city_id)
    request_id = publish_request(client, session, creator)
    donor.inbox_read_at = clock.get_now()

    move_request(request_id, "ankara-tr")

    assert list_alerted_user_ids(gateways) == [donor.id]
    assert list_inbox_item_ids(client, session, donor, "/notifications/unread") == []


def test_moving_back_and_forth_alerts_each_city_once(
    client, session, gateways, creator, move_request
):
    donors = [create_local_donor(session, city_id) for city_id in ("istanbul-tr", "ankara-tr")]
    request_id = publish_request(client, session, creator)

    for city_id in ["ankara-tr", "istanbul-tr"] * 2:
        move_request(request_id, city_id).raise_for_status()

    assert list_alerted_user_ids(gateways) == [donor.id for donor in donors]
    assert [mail.to for mail in gateways.mail.messages] == [donor.email for donor in donors]


def test_third_new_city_is_refused(blood_request, move_request):
    move_request(blood_request.id, "ankara-tr")
    move_request(blood_request.id, "izmir-tr")

    response = move_request(blood_request.id, "bursa-tr")

    assert get_error(response) == (409, "city_change_limit_reached")
    assert blood_request.city_id == "izmir-tr"


def test_edit_that_also_closes_alerts_nobody(session, gateways, blood_request, move_request):
    create_local_donor(session, "ankara-tr")

    move_request(blood_request.id, "ankara-tr", status="fulfilled").raise_for_status()

    assert list_alerted_user_ids(gateways) == []


@pytest.mark.parametrize("final_city_id", ["istanbul-tr", "ankara-tr"])
def test_delayed_mail_goes_only_to_the_current_city(
    client, session, gateways, clock, creator, move_request, final_city_id
):
    donors = {
        city_id: create_local_donor(session, city_id) for city_id in ("istanbul-tr", "ankara-tr")
    }
    gateways.mail.is_available = False
    request_id = publish_request(client, session, creator)
    move_request(request_id, "ankara-tr")
    move_request(request_id, final_city_id)
    gateways.mail.is_available = True
    clock.advance(minutes=1)

    gateways.jobs.enqueue(retry_unsent_blood_alerts.name, [])

    assert [mail.to for mail in gateways.mail.messages] == [donors[final_city_id].email]
