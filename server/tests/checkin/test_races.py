from functools import partial
from operator import call
from uuid import UUID

import pytest
from sqlalchemy import text
from sqlalchemy.orm import Session

from damla.certificates.models import Certificate
from damla.checkin.jobs import grant_withheld_awards
from damla.events.locks import lock_published_event, share_lock_event
from damla.impact.models import Activity
from damla.impact.totals import lock_totals
from damla.listings.models import ApplicationStatus
from tests.accounts.factories import create_user, get_auth_headers
from tests.checkin.helpers import EVENT_AWARD, build_scan, get_award
from tests.concurrency import run_concurrently
from tests.events.factories import create_event, create_registration
from tests.listings.factories import create_application, create_listing
from tests.locks import run_across_commit
from tests.organisations.factories import create_member_headers
from tests.responses import count_status_codes, get_error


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


@pytest.fixture
def cancel_event(session, client, event):
    headers = create_member_headers(session, event.organisation)
    return partial(
        client.patch, f"/manage/events/{event.id}", json={"status": "cancelled"}, headers=headers
    )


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


def test_no_check_in_survives_a_parallel_cancellation(session, attendee_scans, cancel_event):
    run_concurrently(call, [*attendee_scans[:10], cancel_event, *attendee_scans[10:]])

    assert session.query(Activity).count() == session.query(Certificate).count() == 0


def test_registration_does_not_wait_for_a_check_in(session, engine, event):
    share_lock_event(session, event.id)

    with Session(engine) as other_session:
        other_session.execute(text("SET LOCAL lock_timeout = '1s'"))

        assert lock_published_event(other_session, event.id).id == event.id


@pytest.mark.usefixtures("registration")
def test_cancellation_does_not_wait_for_a_later_check_in(
    session, event, cancel_event, create_payload, post_checkin
):
    check_in = partial(post_checkin, create_payload())
    share_lock_event(session, event.id)

    _, checkin_response = run_across_commit(session, cancel_event, check_in)

    assert get_error(checkin_response) == (409, "event_cancelled")


def test_cancelling_a_registration_does_not_wait_for_a_later_check_in(
    session, client, event, registration, attendee_headers, create_payload, post_checkin
):
    cancel = partial(client.delete, f"/registrations/{registration.id}", headers=attendee_headers)
    check_in = partial(post_checkin, create_payload())
    share_lock_event(session, event.id)

    _, checkin_response = run_across_commit(session, cancel, check_in)

    assert get_error(checkin_response) == (409, "not_registered")


def test_granting_withheld_awards_does_not_deadlock_with_an_upload(
    session, gateways, event, upload_scans
):
    users = [create_user(session, id=UUID(int=number)) for number in (1, 2)]
    scans = [build_scan(create_registration(session, event, user)) for user in users]
    other_event = create_event(session)
    create_withheld = partial(create_registration, session, other_event, is_award_withheld=True)
    create_withheld(users[0], checked_in_at=other_event.start_at)
    create_withheld(users[1])
    listing = create_listing(session, other_event.organisation, event=other_event)
    create_application(session, listing, users[1], ApplicationStatus.COMPLETED)
    run_job = partial(gateways.jobs.enqueue, grant_withheld_awards.name, [str(other_event.id)])
    lock_totals(session, [users[0].id])

    run_across_commit(session, partial(upload_scans, *scans), run_job)

    assert [get_award(session, user)["certificates"] for user in users] == [2, 2]
