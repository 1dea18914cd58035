from uuid import uuid4

import pytest

from damla.events.models import EventStaff
from damla.events.personal_data import erase_personal_data
from damla.notifications.types import NotificationType
from tests.events.factories import create_event, create_staff_user
from tests.recipients import get_change_recipient_ids, list_notified_user_ids
from tests.responses import get_field_errors


@pytest.fixture
def staff_path(event):
    return f"/manage/events/{event.id}/staff"


@pytest.fixture
def add_staff(client, staff_path, owner_headers):
    return lambda **body: client.post(staff_path, json=body, headers=owner_headers)


def test_address_makes_its_owner_staff(user, add_staff, get_event):
    assert get_event().json()["isStaff"] is False

    add_staff(email=user.email.upper())

    assert get_event().json()["isStaff"] is True


def test_assignee_is_notified_once(session, user, add_staff):
    add_staff(email=user.email)
    add_staff(email=user.email)

    assert list_notified_user_ids(session, NotificationType.EVENT_STAFF_ASSIGNED) == [user.id]


def test_address_does_not_reveal_its_owner(user, add_staff):
    staff = add_staff(email=user.email).json()

    assert (staff["userId"], staff["displayName"]) == (None, None)


def test_user_id_reveals_only_the_first_name(client, user, add_staff, staff_path, owner_headers):
    add_staff(userId=str(user.id))

    [staff] = client.get(staff_path, headers=owner_headers).json()["items"]

    assert (staff["displayName"], staff["email"]) == ("Deniz", None)


def test_unknown_user_is_refused(add_staff):
    assert get_field_errors(add_staff(userId=str(uuid4()))) == {"userId": "not_found"}


def test_removed_staff_lose_access(client, user, add_staff, staff_path, owner_headers, get_event):
    staff_id = add_staff(userId=str(user.id)).json()["id"]

    client.delete(f"{staff_path}/{staff_id}", headers=owner_headers)

    assert get_event().json()["isStaff"] is False


def test_staff_ids_replace_the_assigned_users(session, event, user, patch_event):
    create_staff_user(session, event)

    assert patch_event(staffIds=[str(user.id)]).json()["staffIds"] == [str(user.id)]


def test_staff_see_the_staff_ids(user, add_staff, get_event):
    add_staff(userId=str(user.id))

    assert get_event().json()["staffIds"] == [str(user.id)]


def test_other_users_see_no_staff_ids(session, event, get_event):
    create_staff_user(session, event)

    assert get_event().json()["staffIds"] == []


def test_staff_do_not_see_an_event_that_was_never_published(event, user, add_staff, get_event):
    event.organisation.verified = False

    add_staff(userId=str(user.id))

    assert get_event().status_code == 404


def test_replacing_staff_refreshes_old_and_new_staff(session, gateways, event, user, patch_event):
    old_user = create_staff_user(session, event)

    patch_event(staffIds=[str(user.id)])

    assert get_change_recipient_ids(gateways, "events") > {old_user.id, user.id}


def test_staff_cannot_edit_the_event(client, event, user, user_headers, add_staff):
    add_staff(userId=str(user.id))

    response = client.patch(f"/manage/events/{event.id}", json={"points": 1}, headers=user_headers)

    assert response.status_code == 404


def test_members_and_assignees_list_the_events_they_staff(
    client, session, event, user, add_staff, user_headers, owner_headers
):
    create_event(session)
    add_staff(email=user.email)

    for headers in (user_headers, owner_headers):
        page = client.get("/events?relation=staffed", headers=headers).json()
        assert [item["id"] for item in page["items"]] == [str(event.id)]


def test_erasing_a_user_deletes_their_address(session, clock, user, add_staff):
    add_staff(email=user.email)

    erase_personal_data(session, user.id, clock.get_now())

    assert session.query(EventStaff).count() == 0
