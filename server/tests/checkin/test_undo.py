import pytest

from damla.certificates.models import Certificate
from damla.checkin import jobs
from damla.events.models import EventStatus
from damla.notifications.types import NotificationType
from tests.checkin.helpers import EVENT_AWARD, NO_AWARD, build_scan, get_award
from tests.events.factories import create_registration
from tests.organisations.factories import create_member_headers
from tests.recipients import list_notified_user_ids
from tests.responses import get_error


@pytest.fixture(autouse=True)
def _check_in_attendee(clock, registration, upload_scans):
    upload_scans(build_scan(registration))
    clock.advance(minutes=5)


def test_undo_reverses_points_streak_and_certificate(
    session, client, registration, attendee_headers, undo_checkin
):
    verify_code = session.query(Certificate).one().verify_code

    undo_checkin()

    profile = client.get("/me", headers=attendee_headers).json()
    assert (registration.checked_in_at, registration.method) == (None, None)
    assert (profile["points"], profile["streakDays"]) == (0, 0)
    assert client.get(f"/verify/{verify_code}").json()["status"] == "revoked"


def test_repeated_undo_notifies_once(session, registration, undo_checkin):
    undo_checkin()
    undo_checkin()

    assert list_notified_user_ids(session, NotificationType.CHECKIN_UNDONE) == [
        registration.user_id
    ]


def test_undo_ignores_an_older_ticket_scan(registration, undo_checkin, upload_scans):
    undo_checkin()

    assert upload_scans(build_scan(registration)) == ["checkin_undone"]


def test_undo_ignores_an_older_queued_attendee_scan(undo_checkin, create_payload, post_checkin):
    undo_checkin()

    assert get_error(post_checkin(create_payload(), scanAgeSeconds=60)) == (409, "checkin_undone")


def test_undo_allows_a_new_check_in(
    session, clock, attendee, undo_checkin, create_payload, post_checkin
):
    undo_checkin()
    clock.advance(minutes=1)

    post_checkin(create_payload())

    assert get_award(session, attendee) == EVENT_AWARD


def test_cancelling_the_event_undoes_more_than_one_batch(
    session, client, monkeypatch, event, registration, upload_scans
):
    monkeypatch.setattr(jobs, "BATCH_SIZE", 2)
    registrations = [registration, *(create_registration(session, event) for _ in range(4))]
    upload_scans(*map(build_scan, registrations))
    headers = create_member_headers(session, event.organisation)

    client.patch(f"/manage/events/{event.id}", json={"status": "cancelled"}, headers=headers)

    assert [item.checked_in_at for item in registrations] == [None] * 5
    assert [get_award(session, item.user) for item in registrations] == [NO_AWARD] * 5


def test_periodic_job_finishes_an_interrupted_cancellation(session, gateways, event, attendee):
    event.status = EventStatus.CANCELLED
    session.commit()

    gateways.jobs.enqueue(jobs.resume_checkin_reversals.name, [])

    assert get_award(session, attendee) == NO_AWARD
