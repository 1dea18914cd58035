from datetime import UTC, datetime, timedelta

import pytest

from damla.events.models import RegistrationStatus
from damla.impact.models import Activity
from damla.notifications.types import NotificationType
from tests.accounts.factories import create_user
from tests.checkin.helpers import EVENT_AWARD, build_scan, get_award
from tests.events.factories import create_event, create_registration
from tests.recipients import list_notified_user_ids
from tests.statements import capture_statements


def test_scanning_a_b_a_checks_each_in_once(session, event, registration, upload_scans):
    other_registration = create_registration(session, event)

    statuses = upload_scans(*map(build_scan, [registration, other_registration, registration]))

    assert statuses == ["checked_in", "checked_in", "already_checked_in"]
    assert get_award(session, registration.user) == EVENT_AWARD
    assert get_award(session, other_registration.user) == EVENT_AWARD


def test_refused_scans_do_not_affect_the_rest_of_the_batch(
    session, event, registration, upload_scans
):
    foreign = create_registration(session, create_event(session))
    waitlisted = create_registration(session, event, status=RegistrationStatus.WAITLISTED)

    statuses = upload_scans(*map(build_scan, [foreign, waitlisted, registration]))

    assert statuses == ["unknown_ticket", "not_registered", "checked_in"]
    assert foreign.checked_in_at is None


@pytest.mark.parametrize(
    ("delay", "expected"),
    [(timedelta(days=7), "checked_in"), (timedelta(days=7, seconds=1), "outside_checkin_window")],
)
def test_scan_uploads_up_to_seven_days_after_the_end(
    clock, event, registration, upload_scans, delay, expected
):
    clock.set(event.end_at + delay)

    assert upload_scans(build_scan(registration)) == [expected]


def test_late_upload_keeps_the_time_of_the_scan(clock, event, registration, upload_scans):
    clock.advance(days=2)

    upload_scans(build_scan(registration))

    assert (registration.checked_in_at, registration.method) == (event.start_at, "ticket")


@pytest.mark.parametrize(
    ("method", "expected"), [("ticket", "outside_checkin_window"), ("manual", "checked_in")]
)
def test_only_a_manual_entry_counts_after_the_end(
    clock, registration, upload_scans, method, expected
):
    clock.advance(days=1)

    assert upload_scans(build_scan(registration, clock.get_now(), method=method)) == [expected]


def test_scan_dated_in_the_future_cannot_open_the_window(clock, registration, upload_scans):
    clock.advance(days=-1)

    assert upload_scans(build_scan(registration)) == ["outside_checkin_window"]


def test_typed_code_ignores_case_spaces_and_confusable_letters(session, event, upload_scans):
    registration = create_registration(session, event, ticket_code="K7QM4XD29T01")

    assert upload_scans(build_scan(registration, ticketCode="k7qm 4xd2-9tOl")) == ["checked_in"]


def test_attendee_is_notified_once_for_a_retried_upload(session, registration, upload_scans):
    upload_scans(build_scan(registration))
    upload_scans(build_scan(registration))

    assert list_notified_user_ids(session, NotificationType.CHECKIN_CONFIRMED) == [
        registration.user_id
    ]


def test_statement_count_does_not_grow_with_the_batch(app, session, event, upload_scans):
    def count_statements(scan_count):
        registrations = [create_registration(session, event) for _ in range(scan_count)]
        with capture_statements(app) as statements:
            upload_scans(*map(build_scan, registrations))
        return len(statements)

    assert count_statements(10) == count_statements(1)


def test_each_scan_counts_on_its_attendees_own_day(session, clock, event, upload_scans):
    event.start_at = datetime(2027, 3, 10, 21, 30, tzinfo=UTC)
    event.end_at = event.start_at + timedelta(hours=3)
    clock.set(event.end_at)
    users = [create_user(session, city_id=city_id) for city_id in ("istanbul-tr", "berlin-de")]

    upload_scans(*(build_scan(create_registration(session, event, user)) for user in users))

    days = {activity.user_id: activity.local_date.day for activity in session.query(Activity)}
    assert days == {users[0].id: 11, users[1].id: 10}


def test_badge_of_a_late_upload_is_unread(
    client, clock, registration, attendee_headers, upload_scans
):
    registration.user.inbox_read_at = clock.get_now() + timedelta(days=1)
    clock.advance(days=2)

    upload_scans(build_scan(registration))

    items = client.get("/notifications/unread", headers=attendee_headers).json()["items"]
    assert {item["type"] for item in items} == {"badge_earned", "checkin_confirmed"}
