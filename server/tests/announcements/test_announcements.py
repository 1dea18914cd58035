from datetime import timedelta
from uuid import uuid4

import pytest

from damla.announcements.schemas import MAX_BODY_LENGTH
from damla.announcements.service import ANNOUNCEMENTS_PER_OPPORTUNITY
from damla.events.models import RegistrationStatus
from damla.listings.models import ApplicationStatus
from damla.notifications.types import NotificationType
from tests.accounts.factories import get_auth_headers
from tests.events.factories import create_event, create_registration, create_staff_user
from tests.listings.factories import create_application, create_listing, get_relative_time
from tests.organisations.factories import create_member_headers
from tests.recipients import list_notified_user_ids
from tests.responses import get_error, get_field_errors


@pytest.fixture
def event(session):
    return create_event(session)


@pytest.fixture(autouse=True)
def registration(session, event):
    return create_registration(session, event)


@pytest.fixture
def owner_headers(session, event):
    return create_member_headers(session, event.organisation)


@pytest.fixture
def post_announcement(client, event, owner_headers):
    return lambda item=event, headers=owner_headers, **body: client.post(
        f"/manage/{item.__tablename__}/{item.id}/announcements",
        json={"body": "Bring gloves.", "groups": ["not_arrived"]} | body,
        headers=headers,
    )


def exhaust_daily_limit(post_announcement):
    for _ in range(ANNOUNCEMENTS_PER_OPPORTUNITY.max_count):
        assert post_announcement().status_code == 201


def test_only_selected_attendee_groups_are_notified(session, event, post_announcement):
    arrived = create_registration(session, event, checked_in_at=event.start_at)
    waitlisted = create_registration(session, event, status=RegistrationStatus.WAITLISTED)
    create_registration(session, event, status=RegistrationStatus.CANCELLED)
    create_registration(session, create_event(session), status=RegistrationStatus.WAITLISTED)

    post_announcement(groups=["checked_in", "waitlisted"])

    notified_ids = list_notified_user_ids(session, NotificationType.EVENT_ANNOUNCEMENT)
    assert notified_ids == sorted([arrived.user_id, waitlisted.user_id])


@pytest.mark.parametrize("group", ["pending", "accepted", "completed", "rejected"])
def test_only_applicants_with_selected_status_are_notified(
    session, event, post_announcement, group
):
    listing = create_listing(session, event.organisation)
    applications = {
        status: create_application(session, listing, status=status) for status in ApplicationStatus
    }

    post_announcement(listing, groups=[group])

    notified_ids = list_notified_user_ids(session, NotificationType.LISTING_ANNOUNCEMENT)
    assert notified_ids == [applications[group].user_id]


def test_inbox_contains_whole_text(client, session, registration, post_announcement):
    body = "Çağrı\n<b>".ljust(MAX_BODY_LENGTH, "ş")

    post_announcement(body=body)

    inbox = client.get("/notifications", headers=get_auth_headers(session, registration.user))
    assert [item["body"] for item in inbox.json()["items"]] == [body]


def test_history_lists_own_announcements_newest_first(
    client, session, clock, event, owner_headers, post_announcement
):
    other_event = create_event(session, event.organisation)
    create_registration(session, other_event)
    post_announcement(other_event)
    post_announcement(body="First")
    clock.set(get_relative_time(minutes=5))
    post_announcement(body="Second")

    history = client.get(f"/manage/events/{event.id}/announcements", headers=owner_headers)

    assert [(item["body"], item["recipientCount"]) for item in history.json()["items"]] == [
        ("Second", 1),
        ("First", 1),
    ]


def test_retry_notifies_once(session, registration, post_announcement):
    announcement_id = str(uuid4())
    post_announcement(id=announcement_id)

    assert post_announcement(id=announcement_id).json()["id"] == announcement_id
    notified_ids = list_notified_user_ids(session, NotificationType.EVENT_ANNOUNCEMENT)
    assert notified_ids == [registration.user_id]


def test_corrected_retry_is_not_reported_as_sent(registration, post_announcement):
    announcement_id = post_announcement().json()["id"]

    response = post_announcement(id=announcement_id, body="We meet at 10:00 instead.")

    assert get_error(response) == (409, "already_created")


def test_announcement_over_daily_limit_is_refused(post_announcement):
    exhaust_daily_limit(post_announcement)

    assert get_error(post_announcement()) == (429, "announcement_limit_reached")


def test_daily_limit_resets(clock, post_announcement):
    exhaust_daily_limit(post_announcement)
    clock.set(get_relative_time() + ANNOUNCEMENTS_PER_OPPORTUNITY.window + timedelta(minutes=1))

    assert post_announcement().status_code == 201


def test_groups_without_members_are_refused(post_announcement):
    assert get_error(post_announcement(groups=["waitlisted"])) == (409, "no_recipients")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("body", " "), ("body", "a" * (MAX_BODY_LENGTH + 1)), ("groups", []), ("groups", ["pending"])],
    ids=["blank body", "long body", "no group", "listing group"],
)
def test_invalid_field_is_named(post_announcement, field_name, value):
    assert list(get_field_errors(post_announcement(**{field_name: value}))) == [field_name]


def test_unverified_organisation_is_refused(session, event, post_announcement):
    event.organisation.verified = False
    session.commit()

    assert get_error(post_announcement()) == (409, "announcement_not_allowed")


def test_removed_event_is_refused(session, event, post_announcement):
    event.removed_at = get_relative_time()
    session.commit()

    assert get_error(post_announcement()) == (409, "announcement_not_allowed")


def test_event_staff_are_refused(session, event, post_announcement):
    headers = get_auth_headers(session, create_staff_user(session, event))

    assert post_announcement(headers=headers).status_code == 404
