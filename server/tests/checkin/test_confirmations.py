import pytest

from damla.checkin.confirmations import REQUESTS_PER_REGISTRATION
from damla.notifications.types import NotificationType
from tests.checkin.helpers import EVENT_AWARD, NO_AWARD, get_award
from tests.events.factories import create_registration
from tests.recipients import list_notified_user_ids
from tests.responses import get_error


@pytest.fixture
def post_request(client, registration, attendee_headers):
    return lambda ticket_code=registration.ticket_code: client.post(
        "/checkin-requests", json={"ticketCode": ticket_code}, headers=attendee_headers
    )


@pytest.fixture
def check_in_manually(request_as_staff, registration):
    return lambda: request_as_staff("POST", f"/attendees/{registration.id}/checkin")


@pytest.fixture
def decline_request(request_as_staff, registration):
    return lambda: request_as_staff("DELETE", f"/attendees/{registration.id}/checkin-request")


def test_request_alone_earns_nothing(session, event, registration, post_request):
    post_request()

    assert (registration.checkin_requested_at, registration.checked_in_at) == (event.start_at, None)
    assert get_award(session, registration.user) == NO_AWARD


def test_repeated_request_notifies_staff_once(session, staff_user, post_request):
    post_request()
    post_request()

    assert list_notified_user_ids(session, NotificationType.CHECKIN_REQUESTED) == [staff_user.id]


def test_request_with_another_attendees_ticket_is_refused(session, event, post_request):
    response = post_request(create_registration(session, event).ticket_code)

    assert get_error(response) == (422, "unknown_ticket")


@pytest.mark.parametrize("day_offset", [-1, 8])
def test_request_outside_the_correction_period_is_refused(clock, post_request, day_offset):
    clock.advance(days=day_offset)

    assert get_error(post_request()) == (422, "outside_checkin_window")


def test_confirming_checks_in_and_closes_the_request(
    session, registration, post_request, check_in_manually
):
    post_request()

    body = check_in_manually().json()

    assert (body["method"], body["checkinRequestedAt"]) == ("manual", None)
    assert get_award(session, registration.user) == EVENT_AWARD


def test_confirmation_after_the_event_is_dated_to_its_end(
    clock, event, registration, check_in_manually
):
    clock.advance(days=3)

    check_in_manually()

    assert registration.checked_in_at == event.end_at


def test_declining_closes_the_request_and_notifies(
    session, registration, post_request, decline_request
):
    post_request()

    decline_request()

    assert registration.checkin_requested_at is None
    assert list_notified_user_ids(session, NotificationType.CHECKIN_DECLINED) == [
        registration.user_id
    ]


def test_declined_requests_are_rate_limited(post_request, decline_request):
    for _ in range(REQUESTS_PER_REGISTRATION.max_count):
        post_request()
        decline_request()

    assert get_error(post_request()) == (429, "rate_limited")
