from datetime import timedelta

import jwt
import pytest

from damla.checkin.jobs import delete_expired_nonces
from damla.checkin.models import UsedNonce
from damla.events.models import EventStatus, RegistrationStatus
from tests.accounts.factories import get_auth_headers
from tests.checkin.helpers import EVENT_AWARD, NO_AWARD, get_award
from tests.events.factories import create_event, create_registration
from tests.recipients import get_change_recipient_ids
from tests.responses import get_error, get_field_errors


def test_valid_scan_checks_in_with_points_streak_and_certificate(
    session, client, event, registration, attendee_headers, create_payload, post_checkin
):
    body = post_checkin(create_payload()).json()

    profile = client.get("/me", headers=attendee_headers).json()
    assert (registration.checked_in_at, registration.method) == (event.start_at, "qr")
    assert (body["awardedPoints"], profile["points"], profile["streakDays"]) == (50, 50, 1)
    assert body["checkedInAt"] is not None
    assert body["event"]["certificateId"] is not None


def test_same_scan_again_is_already_checked_in(session, registration, create_payload, post_checkin):
    payload = create_payload()
    post_checkin(payload)

    assert get_error(post_checkin(payload)) == (409, "already_checked_in")
    assert get_award(session, registration.user) == EVENT_AWARD


def test_nonce_works_for_only_one_attendee(
    session, event, registration, create_payload, post_checkin
):
    payload = create_payload()
    post_checkin(payload, get_auth_headers(session, create_registration(session, event).user))

    assert get_error(post_checkin(payload)) == (409, "nonce_reused")
    assert get_award(session, registration.user) == NO_AWARD


def test_expired_token_changes_nothing(
    session, clock, event, registration, create_payload, post_checkin
):
    payload = create_payload(expiresAt=(event.start_at + timedelta(seconds=30)).isoformat())
    clock.advance(seconds=31)

    assert get_error(post_checkin(payload)) == (422, "checkin_token_expired")
    assert registration.checked_in_at is None
    assert get_award(session, registration.user) == NO_AWARD


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_forged_token_changes_nothing(
    session, registration, create_payload, post_checkin, key, algorithm
):
    claims = jwt.decode(create_payload(), options={"verify_signature": False})

    response = post_checkin(jwt.encode(claims, key, algorithm))

    assert get_error(response) == (422, "checkin_token_invalid")
    assert get_award(session, registration.user) == NO_AWARD


@pytest.mark.parametrize("payload", ["", "https://example.org/menu", "a.b.c", "مرحبا\x00"])
def test_unrelated_code_is_invalid(post_checkin, payload):
    assert get_error(post_checkin(payload)) == (422, "checkin_token_invalid")


def test_registration_for_another_event_does_not_count(
    session, attendee, create_payload, post_checkin
):
    create_registration(session, create_event(session), attendee)

    assert get_error(post_checkin(create_payload())) == (409, "not_registered")


@pytest.mark.parametrize("status", [RegistrationStatus.WAITLISTED, RegistrationStatus.CANCELLED])
def test_registration_without_a_seat_is_refused(
    session, event, attendee, create_payload, post_checkin, status
):
    create_registration(session, event, attendee, status)

    assert get_error(post_checkin(create_payload())) == (409, "not_registered")


def test_refused_scan_leaves_its_nonce_unused(
    session, event, attendee, create_payload, post_checkin
):
    payload = create_payload()
    post_checkin(payload)
    create_registration(session, event, attendee)

    assert post_checkin(payload).status_code == 200


@pytest.mark.parametrize(
    ("offset", "expected"),
    [
        (timedelta(hours=-2, seconds=-1), (422, "outside_checkin_window")),
        (timedelta(hours=-2), (200, None)),
        (timedelta(hours=3), (200, None)),
        (timedelta(hours=3, seconds=1), (422, "outside_checkin_window")),
    ],
)
def test_window_runs_from_two_hours_before_the_start_to_the_end(
    clock, event, registration, create_payload, post_checkin, offset, expected
):
    payload = create_payload(expiresAt=(event.end_at + timedelta(days=1)).isoformat())
    clock.set(event.start_at + offset)

    assert get_error(post_checkin(payload, scanAgeSeconds=60)) == expected


def test_cancelled_event_refuses_a_scan(event, registration, create_payload, post_checkin):
    payload = create_payload()
    event.status = EventStatus.CANCELLED

    assert get_error(post_checkin(payload)) == (409, "event_cancelled")


def test_attendee_cannot_claim_a_staff_method(registration, create_payload, post_checkin):
    assert get_field_errors(post_checkin(create_payload(), method="manual")) == {
        "method": "invalid"
    }


def test_arrival_invalidates_only_the_attendee_list_of_staff(
    gateways, registration, staff_user, create_payload, post_checkin
):
    post_checkin(create_payload())

    assert get_change_recipient_ids(gateways, "attendees") == {staff_user.id}
    assert get_change_recipient_ids(gateways, "events") == {registration.user_id}


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(3, 1), (4, 0)])
def test_used_nonce_is_kept_until_its_token_expires(
    session,
    clock,
    gateways,
    registration,
    create_payload,
    post_checkin,
    elapsed_hours,
    expected_count,
):
    post_checkin(create_payload())
    clock.advance(hours=elapsed_hours)

    gateways.jobs.enqueue(delete_expired_nonces.name, [])

    assert session.query(UsedNonce).count() == expected_count
