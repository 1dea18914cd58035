from concurrent.futures import ThreadPoolExecutor
from functools import partial
from operator import call

import pytest
from sqlalchemy import text
from sqlalchemy.orm import Session

from damla.certificates.models import Certificate
from damla.checkin.service import share_lock_event
from damla.events.models import EventStatus
from damla.events.service import lock_event, lock_published_event
from damla.impact.models import Activity
from dev.stack.processes import wait_until
from tests.accounts.factories import get_auth_headers
from tests.checkin.helpers import EVENT_AWARD, build_scan, get_award
from tests.concurrency import run_concurrently
from tests.events.factories import create_registration
from tests.organisations.factories import create_member_headers
from tests.responses import count_status_codes, get_error

IS_BLOCKING_ANOTHER_TRANSACTION = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted"
    " AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


@pytest.fixture
def client(live_server):
    return live_server


@pytest.fixture
def registrations(session, event):
    return [create_registration(session, event) for _ in range(20)]


@pytest.fixture
def attendee_scans(session, registrations, create_payload, post_checkin):
    """One function for each registration, which scans the event's poster as that attendee."""
    payload = create_payload(isStatic=True)
    return [
        partial(post_checkin, payload, get_auth_headers(session, item.user))
        for item in registrations
    ]


def test_fifty_identical_check_ins_give_one_award(
    session, registration, create_payload, post_checkin
):
    responses = run_concurrently(post_checkin, [create_payload()] * 50)

    assert count_status_codes(responses) == {200: 1, 409: 49}
    assert get_award(session, registration.user) == EVENT_AWARD


def test_parallel_scans_of_two_codes_give_one_award(
    session, registration, create_payload, post_checkin
):
    responses = run_concurrently(post_checkin, [create_payload(), create_payload()])

    assert count_status_codes(responses) == {200: 1, 409: 1}
    assert get_award(session, registration.user) == EVENT_AWARD


def test_one_nonce_admits_one_of_many_attendees(
    session, registrations, create_payload, post_checkin
):
    all_headers = [get_auth_headers(session, item.user) for item in registrations]

    responses = run_concurrently(partial(post_checkin, create_payload()), all_headers)

    assert count_status_codes(responses) == {200: 1, 409: 19}
    assert session.query(Certificate).count() == 1


def test_two_doors_and_attendee_scans_award_everyone_once(
    session, registrations, attendee_scans, request_as_staff
):
    scans = [build_scan(registration) for registration in registrations]
    uploads = [
        partial(request_as_staff, "POST", "/ticket-scans", json={"scans": batch})
        for batch in (scans, scans[::-1])
    ]

    responses = run_concurrently(call, [*uploads, *attendee_scans])

    assert count_status_codes(responses).keys() <= {200, 409}
    assert [get_award(session, item.user) for item in registrations] == [EVENT_AWARD] * 20


def test_no_check_in_survives_a_parallel_cancellation(session, client, event, attendee_scans):
    headers = create_member_headers(session, event.organisation)
    cancel_event = partial(
        client.patch, f"/manage/events/{event.id}", json={"status": "cancelled"}, headers=headers
    )

    run_concurrently(call, [*attendee_scans[:10], cancel_event, *attendee_scans[10:]])

    assert session.query(Activity).count() == session.query(Certificate).count() == 0


def test_registration_does_not_wait_for_a_check_in(session, engine, event):
    share_lock_event(session, event.id)

    with Session(engine) as other_session:
        other_session.execute(text("SET LOCAL lock_timeout = '1s'"))

        assert lock_published_event(other_session, event.id).id == event.id


@pytest.mark.usefixtures("registration")
def test_check_in_that_waited_for_a_cancellation_is_refused(
    session, event, create_payload, post_checkin
):
    payload = create_payload()
    lock_event(session, event)
    event.status = EventStatus.CANCELLED
    session.flush()

    with ThreadPoolExecutor() as executor:
        response = executor.submit(post_checkin, payload)
        wait_until(lambda: response.done() or session.scalar(IS_BLOCKING_ANOTHER_TRANSACTION))
        session.commit()

    assert get_error(response.result()) == (409, "event_cancelled")
