from datetime import timedelta

import pytest

from damla.listings.models import ApplicationStatus
from damla.notifications.types import NotificationType
from tests.listings.factories import create_application, get_relative_time
from tests.recipients import get_change_recipient_ids, list_notified_user_ids
from tests.responses import get_error, get_field_errors
from tests.uploads import build_image_files


@pytest.fixture
def patch_listing(client, listing, coordinator_headers):
    path = f"/manage/listings/{listing.id}"
    return lambda **fields: client.patch(path, json=fields, headers=coordinator_headers)


def test_edit_changes_only_given_fields(patch_listing):
    original = patch_listing().json()
    changes = {"title": "Water the saplings", "slots": 3, "skills": ["gardening"]}

    assert patch_listing(**changes).json() == original | changes


def test_required_field_cannot_be_null(patch_listing):
    assert list(get_field_errors(patch_listing(title=None))) == ["title"]


def test_slots_cannot_fall_below_filled(listing, patch_listing):
    listing.filled = 2

    assert get_field_errors(patch_listing(slots=1)) == {"slots": "too_small"}


def test_start_cannot_move_past_stored_end(listing, patch_listing):
    response = patch_listing(startAt=listing.end_at.isoformat())

    assert get_field_errors(response) == {"endAt": "must_be_after_start"}


def test_ended_listing_can_be_edited_with_unchanged_end(clock, listing, patch_listing):
    clock.advance(days=30)

    assert patch_listing(hours=3, endAt=listing.end_at.isoformat()).json()["hours"] == 3


@pytest.mark.parametrize(("stored_hours", "expected_hours"), [(4, 6), (3, 3)])
def test_hours_follow_new_duration_unless_customised(
    listing, patch_listing, stored_hours, expected_hours
):
    listing.hours = stored_hours
    end_at = listing.start_at + timedelta(hours=6)

    assert patch_listing(endAt=end_at.isoformat()).json()["hours"] == expected_hours


@pytest.mark.parametrize("changes", [{"city": "ankara-tr"}, {"lat": None, "lon": None}])
def test_new_city_or_null_coordinates_reset_location_to_centre(listing, patch_listing, changes):
    body = patch_listing(**changes).json()

    assert (body["lat"], body["hasExactLocation"]) == (listing.city.lat, False)


@pytest.mark.parametrize(
    "changes",
    [
        {"address": "South gate"},
        {"lat": 41.0, "lon": 29.0},
        {"startAt": get_relative_time(days=7, hours=-1).isoformat()},
    ],
)
def test_time_or_location_change_notifies_pending_and_accepted(
    session, listing, patch_listing, changes
):
    user_ids = {
        status: create_application(session, listing, status=status).user_id
        for status in ApplicationStatus
    }

    patch_listing(**changes)

    expected_ids = sorted([user_ids["pending"], user_ids["accepted"]])
    assert list_notified_user_ids(session, NotificationType.LISTING_CHANGED) == expected_ids


def test_text_change_invalidates_caches_without_notifying(
    session, gateways, listing, volunteer, coordinator, patch_listing
):
    create_application(session, listing, volunteer)

    patch_listing(description="Bring gloves.", address=listing.address)

    assert list_notified_user_ids(session, NotificationType.LISTING_CHANGED) == []
    assert get_change_recipient_ids(gateways, "listings") == {volunteer.id, coordinator.id}


def test_cancelling_notifies_both_accepted_volunteers(session, listing, patch_listing):
    applications = [
        create_application(session, listing, status=ApplicationStatus.ACCEPTED) for _ in range(2)
    ]

    patch_listing(status="cancelled")

    expected_ids = sorted(application.user_id for application in applications)
    assert list_notified_user_ids(session, NotificationType.LISTING_CANCELLED) == expected_ids


def test_repeated_cancellation_succeeds_and_notifies_once(
    session, listing, volunteer, patch_listing
):
    create_application(session, listing, volunteer)
    patch_listing(status="cancelled")

    assert patch_listing(status="cancelled").status_code == 200
    assert list_notified_user_ids(session, NotificationType.LISTING_CANCELLED) == [volunteer.id]


def test_cancelled_listing_cannot_be_reopened(patch_listing):
    patch_listing(status="cancelled")

    assert get_error(patch_listing(status="open")) == (409, "listing_cancelled")


def test_closed_listing_can_be_reopened(patch_listing):
    assert patch_listing(status="closed").json()["status"] == "closed"
    assert patch_listing(status="open").json()["status"] == "open"


def test_uploaded_cover_is_served_until_deleted(client, listing, coordinator_headers):
    path = f"/manage/listings/{listing.id}/cover"
    body = client.put(path, files=build_image_files(), headers=coordinator_headers).json()
    assert client.get(body["coverUrl"]).status_code == 200

    client.delete(path, headers=coordinator_headers)

    assert listing.cover_key is None
    assert client.get(body["coverUrl"]).status_code == 404
