from datetime import UTC, datetime, timedelta
from unittest.mock import ANY

from tests.accounts.factories import create_user, get_auth_headers
from tests.notifications.factories import create_notification

NOW = datetime(2027, 3, 10, 12, tzinfo=UTC)


def test_inbox_item_has_text_parameters(client, session):
    user = create_user(session)
    item_id = create_notification(
        session, [user], NOW, title="Sahil temizliği", organisation_name="Mavi Kıyı"
    )

    response = client.get("/notifications", headers=get_auth_headers(session, user))

    assert response.json()["items"] == [
        {
            "id": ANY,
            "type": "listing_cancelled",
            "itemType": "listing",
            "itemId": str(item_id),
            "createdAt": "2027-03-10T12:00:00Z",
            "title": "Sahil temizliği",
            "organisationName": "Mavi Kıyı",
            "body": None,
            "code": None,
            "count": None,
            "bloodAlert": None,
            "isRead": False,
        }
    ]


def test_inbox_is_paginated_newest_first(client, session):
    user = create_user(session)
    headers = get_auth_headers(session, user)
    for index in range(3):
        create_notification(session, [user], NOW + timedelta(minutes=index), count=index)

    first_page = client.get("/notifications", params={"limit": 2}, headers=headers).json()
    last_page = client.get(
        "/notifications", params={"cursor": first_page["nextCursor"]}, headers=headers
    ).json()

    assert [item["count"] for item in first_page["items"]] == [2, 1]
    assert [item["count"] for item in last_page["items"]] == [0]
    assert last_page["nextCursor"] is None


def test_inbox_excludes_notifications_of_other_users(client, session):
    create_notification(session, [create_user(session)])

    response = client.get("/notifications", headers=get_auth_headers(session, create_user(session)))

    assert response.json() == {"items": [], "nextCursor": None}


def test_inbox_requires_sign_in(client):
    assert client.get("/notifications").status_code == 401
