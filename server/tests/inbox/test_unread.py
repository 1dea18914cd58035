import pytest

from tests.accounts.factories import get_auth_headers
from tests.blood.alerts.factories import create_donor, list_inbox_item_ids
from tests.blood.factories import create_blood_request
from tests.listings.factories import get_relative_time
from tests.notifications.factories import create_notification
from tests.statements import capture_statements


@pytest.fixture
def donor(session):
    return create_donor(session, created_at=get_relative_time(days=-1))


@pytest.fixture
def headers(session, donor):
    return get_auth_headers(session, donor)


def get_unread_count(client, headers):
    return client.get("/notifications/unread-count", headers=headers).json()["count"]


def mark_read(client, headers, **offset):
    body = {"readUntil": get_relative_time(**offset).isoformat()}
    client.post("/notifications/read", json=body, headers=headers).raise_for_status()


def test_pages_merge_blood_alerts_with_notifications(client, session, donor, headers):
    oldest = create_blood_request(session, created_at=get_relative_time(hours=-3))
    item_id = create_notification(session, [donor], get_relative_time(hours=-2))
    newest = create_blood_request(session, created_at=get_relative_time(hours=-1))

    first_page = client.get("/notifications?limit=2", headers=headers).json()
    cursor = first_page["nextCursor"]
    last_page = client.get("/notifications", params={"cursor": cursor}, headers=headers).json()

    assert [item["itemId"] for item in first_page["items"]] == [str(newest.id), str(item_id)]
    assert [item["itemId"] for item in last_page["items"]] == [str(oldest.id)]


def test_expired_blood_alert_leaves_the_inbox(client, session, donor, clock):
    create_blood_request(session, needed_by=get_relative_time(hours=1))

    clock.advance(hours=2)

    assert list_inbox_item_ids(client, session, donor) == []


def test_unread_count_includes_blood_alerts(client, session, donor, headers):
    create_blood_request(session)
    create_notification(session, [donor])

    assert get_unread_count(client, headers) == 2


def test_item_newer_than_read_until_stays_unread(client, session, donor, headers):
    create_notification(session, [donor], get_relative_time(hours=-3))
    create_blood_request(session, created_at=get_relative_time(hours=-1))

    mark_read(client, headers, hours=-2)

    items = client.get("/notifications", headers=headers).json()["items"]
    assert [item["isRead"] for item in items] == [False, True]
    assert get_unread_count(client, headers) == 1


def test_read_position_does_not_move_backwards(client, session, donor, headers):
    create_notification(session, [donor], get_relative_time(hours=-2))
    mark_read(client, headers, hours=-1)

    mark_read(client, headers, hours=-3)

    assert get_unread_count(client, headers) == 0


def test_future_read_until_does_not_cover_later_items(client, session, donor, headers):
    mark_read(client, headers, days=1)

    create_notification(session, [donor])

    assert get_unread_count(client, headers) == 1


def test_catch_up_lists_unread_items_with_other_cities_last(client, session, donor, headers):
    create_notification(session, [donor], get_relative_time(hours=-5))
    mark_read(client, headers, hours=-4)
    local_request = create_blood_request(session, created_at=get_relative_time(hours=-3))
    distant_request = create_blood_request(session, city_id="ankara-tr")

    item_ids = list_inbox_item_ids(client, session, donor, "/notifications/unread")

    assert item_ids == [str(local_request.id), str(distant_request.id)]


def test_statement_count_does_not_grow_with_items(app, client, session, donor, headers):
    with capture_statements(app) as empty_statements:
        client.get("/notifications", headers=headers)
    for city_id in ("istanbul-tr", "ankara-tr"):
        create_blood_request(session, city_id=city_id)
        create_notification(session, [donor])

    with capture_statements(app) as statements:
        client.get("/notifications", headers=headers)

    assert len(statements) == len(empty_statements)
