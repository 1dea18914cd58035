import pytest

from damla.checkin import jobs
from tests.accounts.factories import get_auth_headers
from tests.checkin.helpers import EVENT_AWARD, NO_AWARD, build_scan, get_award
from tests.events.factories import create_registration


@pytest.fixture(autouse=True)
def _withdraw_verification(event, registration):
    event.organisation.verified = False


def test_attendee_scan_counts_for_the_streak_and_awards_nothing(
    session, client, attendee, attendee_headers, create_payload, post_checkin
):
    response = post_checkin(create_payload())

    assert response.json()["awardedPoints"] == 0
    assert client.get("/me", headers=attendee_headers).json()["streakDays"] == 1
    assert get_award(session, attendee) == NO_AWARD


def test_uploaded_scans_are_recorded(event, registration, upload_scans):
    assert upload_scans(build_scan(registration)) == ["checked_in"]
    assert registration.checked_in_at == event.start_at


def test_staff_can_still_open_the_event(session, client, event, staff_user):
    headers = get_auth_headers(session, staff_user)

    staffed_events = client.get("/events?relation=staffed", headers=headers).json()["items"]

    assert staffed_events == [client.get(f"/events/{event.id}", headers=headers).json()]


def test_job_grants_nothing_before_verification(session, gateways, registration, upload_scans):
    upload_scans(build_scan(registration))

    gateways.jobs.enqueue(jobs.grant_withheld_awards.name, [str(registration.event_id)])

    assert get_award(session, registration.user) == NO_AWARD


def test_verification_grants_more_than_one_batch(
    session, monkeypatch, event, upload_scans, restore_verification
):
    monkeypatch.setattr(jobs, "BATCH_SIZE", 2)
    registrations = [create_registration(session, event) for _ in range(5)]
    upload_scans(*map(build_scan, registrations))

    restore_verification()

    assert [get_award(session, item.user) for item in registrations] == [EVENT_AWARD] * 5


def test_granted_award_reaches_the_leaderboard(
    client, registration, attendee_headers, upload_scans, restore_verification
):
    upload_scans(build_scan(registration))

    restore_verification()

    leaderboard = client.get("/leaderboards/city", headers=attendee_headers).json()
    assert leaderboard["ownEntry"]["points"] == 50


def test_verification_grants_nothing_for_an_undone_check_in(
    session, registration, upload_scans, undo_checkin, restore_verification
):
    upload_scans(build_scan(registration))
    undo_checkin()

    restore_verification()

    assert get_award(session, registration.user) == NO_AWARD


def test_badge_of_a_granted_award_is_unread(
    client, clock, event, registration, attendee_headers, upload_scans, restore_verification
):
    event.hours = 10
    upload_scans(build_scan(registration))
    registration.user.inbox_read_at = clock.get_now()
    clock.advance(days=2)

    restore_verification()

    items = client.get("/notifications/unread", headers=attendee_headers).json()["items"]
    assert [item["code"] for item in items] == ["time_giver"]
