from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from damla.blood.models import BloodRequest, BloodRequestStatus
from damla.cities.models import City
from tests.blood.factories import CONTACT_PHONE, build_blood_request_body, create_blood_request
from tests.concurrency import run_concurrently
from tests.listings.factories import get_relative_time
from tests.responses import count_status_codes, get_error, get_field_errors


@pytest.fixture
def publish_request(client, creator_headers):
    return lambda **fields: client.post(
        "/blood-requests", json=build_blood_request_body(**fields), headers=creator_headers
    )


@pytest.fixture
def publish_in_parallel(live_server, creator_headers):
    return lambda bodies: run_concurrently(
        lambda body: live_server.post("/blood-requests", json=body, headers=creator_headers), bodies
    )


def count_requests(session):
    return session.scalar(select(func.count(BloodRequest.id)))


def test_request_opens_at_the_centre_of_the_profile_city(session, publish_request):
    response = publish_request()

    body, city = response.json(), session.get(City, "istanbul-tr")
    assert (response.status_code, body["status"], body["responderCount"]) == (201, "open", 0)
    assert (body["city"], body["lat"], body["lon"]) == (city.id, city.lat, city.lon)


@pytest.mark.parametrize(
    "text", ["+٩٠٥٠١٢٣٤٥٦٧٨", "۰۵۰۱۲۳۴۵۶۷۸", "0501 234 56 78", "(501) 234-5678", "00905012345678"]
)
def test_phone_is_stored_in_e164(publish_request, text):
    assert publish_request(contactPhone=text).json()["contactPhone"] == CONTACT_PHONE


def test_local_phone_is_parsed_for_the_country_of_the_request_city(publish_request):
    response = publish_request(city="berlin-de", contactPhone="01512 3456789")

    assert response.json()["contactPhone"] == "+4915123456789"


@pytest.mark.parametrize(
    ("field", "value", "expected_reason"),
    [
        ("bloodType", "unknown", "invalid"),
        ("units", 0, "too_small"),
        ("units", 11, "too_large"),
        ("hospitalName", "x" * 121, "too_long"),
        ("note", "x" * 501, "too_long"),
        ("city", "atlantis", "not_found"),
        ("contactPhone", "call me", "invalid"),
        ("contactPhone", "0501 234", "invalid"),
        ("contactPhone", "0216 542 20 20 ext. 15", "invalid"),
    ],
)
def test_invalid_field_is_named_in_the_refusal(publish_request, field, value, expected_reason):
    assert get_field_errors(publish_request(**{field: value})) == {field: expected_reason}


@pytest.mark.parametrize(
    ("interval", "expected_reason"),
    [
        (timedelta(0), "must_be_future"),
        (timedelta(days=7, seconds=1), "too_large"),
        (timedelta(days=8), "too_large"),
    ],
)
def test_deadline_outside_the_next_7_days_is_refused(
    publish_request, clock, interval, expected_reason
):
    clock.set(get_relative_time())

    response = publish_request(neededBy=(clock.get_now() + interval).isoformat())

    assert get_field_errors(response) == {"neededBy": expected_reason}


def test_deadline_of_exactly_7_days_is_accepted(publish_request, clock):
    clock.set(get_relative_time())

    response = publish_request(neededBy=(clock.get_now() + timedelta(days=7)).isoformat())

    assert response.status_code == 201


def test_fourth_open_request_is_refused(publish_request):
    for _ in range(3):
        publish_request()

    assert get_error(publish_request()) == (409, "open_request_limit_reached")


def test_overdue_request_does_not_count_as_open(session, publish_request, creator):
    for hours in (-1, 1, 2):
        create_blood_request(session, creator, needed_by=get_relative_time(hours=hours))

    assert publish_request().status_code == 201


@pytest.mark.parametrize(
    ("age_hours", "expected"), [(23, (409, "daily_request_limit_reached")), (25, (201, None))]
)
def test_cancelled_requests_count_towards_the_daily_limit_for_24_hours(
    session, publish_request, creator, age_hours, expected
):
    created_at = get_relative_time(hours=-age_hours)
    for _ in range(5):
        create_blood_request(
            session, creator, status=BloodRequestStatus.CANCELLED, created_at=created_at
        )

    assert get_error(publish_request()) == expected


def test_retry_of_the_third_request_succeeds_despite_the_limit(publish_request):
    request_id = str(uuid4())
    publish_request()
    publish_request()
    publish_request(id=request_id)

    assert publish_request(id=request_id).json()["id"] == request_id


@pytest.mark.parametrize("status", [BloodRequestStatus.OPEN, BloodRequestStatus.CANCELLED])
def test_corrected_retry_returns_the_stored_request_unchanged(
    session, publish_request, creator, status
):
    stored = create_blood_request(session, creator, status=status)

    body = publish_request(id=str(stored.id), bloodType="B-", units=7).json()

    assert (body["bloodType"], body["units"], body["status"]) == ("A+", 3, status)
    assert count_requests(session) == 1


def test_id_of_another_users_request_is_refused(session, publish_request):
    other_request = create_blood_request(session)

    assert get_error(publish_request(id=str(other_request.id))) == (409, "conflict")


def test_parallel_creates_never_exceed_3_open_requests(session, publish_in_parallel):
    responses = publish_in_parallel([build_blood_request_body()] * 10)

    assert count_status_codes(responses) == {201: 3, 409: 7}
    assert count_requests(session) == 3


def test_parallel_retries_publish_once(session, gateways, publish_in_parallel, donor):
    responses = publish_in_parallel([build_blood_request_body(id=str(uuid4()))] * 6)

    alerts = [send for send in gateways.push.sends if send.payload.type == "blood_request_created"]
    assert count_status_codes(responses) == {201: 6}
    assert count_requests(session) == 1
    assert [alert.user_id for alert in alerts] == [donor.id]
