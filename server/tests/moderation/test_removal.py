import pytest

from damla.events.editing import remove_event
from damla.listings.editing import remove_listing
from damla.notifications.types import NotificationType
from damla.organisations.members import list_member_ids
from tests.accounts.factories import get_auth_headers
from tests.blood.alerts.factories import create_donor, list_inbox_item_ids
from tests.blood.factories import create_blood_request, create_blood_response
from tests.events.factories import create_event, create_registration
from tests.listings.factories import create_application, create_listing
from tests.moderation.factories import create_report
from tests.recipients import list_notified_user_ids


@pytest.fixture
def remove_item(client, session, admin_headers):
    def remove_item(item_type, item):
        path = f"/admin/reports/{create_report(session, item_type, item).id}/remove-content"
        client.post(path, headers=admin_headers).raise_for_status()

    return remove_item


@pytest.mark.parametrize(
    ("item_type", "create_item", "path"),
    [
        ("listing", create_listing, "/listings"),
        ("listing", create_listing, "/share/listing"),
        ("event", create_event, "/events"),
        ("event", create_event, "/share/event"),
        ("blood_request", create_blood_request, "/blood-requests"),
        ("blood_request", create_blood_request, "/share/blood-request"),
    ],
)
def test_removed_item_is_not_found(
    client, session, headers, remove_item, item_type, create_item, path
):
    item = create_item(session)
    client.get(f"{path}/{item.id}", headers=headers).raise_for_status()

    remove_item(item_type, item)

    assert client.get(f"{path}/{item.id}", headers=headers).status_code == 404


def test_removed_listing_leaves_the_feed_and_applications(client, session, remove_item):
    listing = create_listing(session)
    headers = get_auth_headers(session, create_application(session, listing).user)

    remove_item("listing", listing)

    assert client.get("/listings", headers=headers).json()["items"] == []
    assert client.get("/applications", headers=headers).json()["items"] == []


def test_listing_removal_notifies_applicants_and_members(session, remove_item):
    listing = create_listing(session)
    application = create_application(session, listing)

    remove_item("listing", listing)

    assert list_notified_user_ids(session, NotificationType.LISTING_REMOVED) == sorted(
        [application.user_id, *list_member_ids(session, listing.organisation_id)]
    )


def test_event_removal_notifies_attendees(session, remove_item):
    event = create_event(session)
    registration = create_registration(session, event)

    remove_item("event", event)

    assert registration.user_id in list_notified_user_ids(session, NotificationType.EVENT_REMOVED)


def test_blood_request_removal_notifies_creator_and_responders(session, remove_item):
    request = create_blood_request(session)
    response = create_blood_response(session, request)

    remove_item("blood_request", request)

    assert list_notified_user_ids(session, NotificationType.BLOOD_REQUEST_REMOVED) == sorted(
        [request.creator_id, response.user_id]
    )


def test_removed_blood_request_leaves_the_inbox(client, session, remove_item):
    donor = create_donor(session)

    remove_item("blood_request", create_blood_request(session))

    assert list_inbox_item_ids(client, session, donor) == []


@pytest.mark.parametrize(
    ("create_item", "remove_item"), [(create_listing, remove_listing), (create_event, remove_event)]
)
def test_removal_deletes_the_public_cover_image(session, clock, gateways, create_item, remove_item):
    gateways.storage.save("images/cover.jpeg", b"image")
    item = create_item(session, cover_key="images/cover.jpeg")

    remove_item(session, item, clock.get_now())
    session.commit()

    assert (item.cover_key, gateways.storage.files) == (None, {})
