from datetime import timedelta
from uuid import uuid4

import pytest

from damla.events.editing import remove_event
from damla.events.jobs import send_event_reminders
from damla.events.models import RegistrationStatus
from damla.notifications.types import NotificationType
from tests.events.factories import (
    build_event_body,
    create_event,
    create_registration,
    create_staff_user,
)
from tests.listings.factories import get_relative_time
from tests.organisations.factories import create_member_headers, create_organisation
from tests.recipients import list_notified_user_ids
from tests.responses import get_error, get_field_errors
from tests.uploads import build_image_files


@pytest.fixture
def events_path(event):
    return f"/manage/organisations/{event.organisation_id}/events"


@pytest.fixture
def run_reminder_job(session, gateways, clock, event):
    """Run the job `hours` before the event's start, and return the ids of all reminded users."""

    def run_job(hours):
        clock.set(event.start_at - timedelta(hours=hours))
        gateways.jobs.enqueue(send_event_reminders.name, [])
        return list_notified_user_ids(session, NotificationType.EVENT_REMINDER)

    return run_job


def test_event_needs_only_the_required_fields(client, events_path, owner_headers):
    created = client.post(events_path, json=build_event_body(), headers=owner_headers).json()

    assert (created["status"], created["hours"], created["hasExactLocation"]) == ("open", 2, False)


def test_retried_creation_returns_the_same_event(client, events_path, owner_headers):
    body = build_event_body(id=str(uuid4()))

    first, second = (client.post(events_path, json=body, headers=owner_headers) for _ in range(2))

    assert first.json()["id"] == second.json()["id"] == body["id"]


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [({"ended": True}, "Past"), ({"q": "MODA shore"}, "Moda shore clean-up")],
)
def test_organisation_filters_its_events(
    client, session, event, events_path, owner_headers, query, expected_title
):
    create_event(session, event.organisation, get_relative_time(days=-2), title="Past")
    create_event(session)

    page = client.get(events_path, params=query, headers=owner_headers).json()

    assert [item["title"] for item in page["items"]] == [expected_title]


@pytest.mark.parametrize(
    ("changes", "notification_type"),
    [
        ({"address": "Kalamış Park"}, NotificationType.EVENT_CHANGED),
        ({"status": "cancelled"}, NotificationType.EVENT_CANCELLED),
    ],
)
def test_change_notifies_attendees_waitlist_and_staff(
    session, event, patch_event, changes, notification_type
):
    create_registration(session, event, status=RegistrationStatus.CANCELLED)
    expected_ids = [
        create_registration(session, event).user_id,
        create_registration(session, event, status=RegistrationStatus.WAITLISTED).user_id,
        create_staff_user(session, event).id,
    ]

    patch_event(**changes)
    patch_event(**changes)

    assert list_notified_user_ids(session, notification_type) == sorted(expected_ids)


def test_new_description_notifies_nobody(session, event, patch_event):
    create_registration(session, event)

    assert patch_event(description="Bring a hat.").json()["description"] == "Bring a hat."
    assert list_notified_user_ids(session, NotificationType.EVENT_CHANGED) == []


def test_cancellation_is_final(patch_event):
    patch_event(status="cancelled")

    assert get_error(patch_event(status="open")) == (409, "event_cancelled")


def test_capacity_cannot_drop_below_the_taken_seats(session, event, patch_event):
    create_registration(session, event)
    create_registration(session, event)

    assert get_field_errors(patch_event(capacity=1)) == {"capacity": "too_small"}


def test_uploaded_cover_is_served_to_volunteers(client, event, owner_headers, get_event):
    client.put(f"/manage/events/{event.id}/cover", files=build_image_files(), headers=owner_headers)

    assert client.get(get_event().json()["coverUrl"]).status_code == 200


@pytest.mark.parametrize("suffix", ["", "/staff", "/attendees", "/attendees.csv"])
def test_other_organisation_cannot_read_the_event(client, session, event, suffix):
    headers = create_member_headers(session, create_organisation(session))

    assert client.get(f"/manage/events/{event.id}{suffix}", headers=headers).status_code == 404


def test_removed_event_is_hidden_from_its_attendees(session, clock, event, user, get_event):
    create_registration(session, event, user)

    remove_event(session, event, clock.get_now())

    assert get_event().status_code == 404


def test_ticket_holders_are_reminded_once_a_day_before(session, event, run_reminder_job):
    user_id = create_registration(session, event).user_id
    create_registration(session, event, status=RegistrationStatus.WAITLISTED)

    assert run_reminder_job(hours=25) == []
    assert run_reminder_job(hours=24) == run_reminder_job(hours=23) == [user_id]


def test_event_cancelled_before_its_reminder_sends_none(
    session, event, patch_event, run_reminder_job
):
    create_registration(session, event)
    patch_event(status="cancelled")

    assert run_reminder_job(hours=23) == []


def test_postponed_event_is_reminded_again(session, event, patch_event, run_reminder_job):
    user_id = create_registration(session, event).user_id
    run_reminder_job(hours=23)

    patch_event(
        startAt=get_relative_time(days=14).isoformat(),
        endAt=get_relative_time(days=14, hours=3).isoformat(),
    )

    assert run_reminder_job(hours=23) == [user_id, user_id]
