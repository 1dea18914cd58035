import pytest

from damla.blood.jobs import expire_blood_requests
from damla.blood.models import BloodRequestStatus
from damla.blood.service import EDIT_LIMIT, remove_blood_request, remove_open_requests
from damla.notifications.types import NotificationType
from tests.blood.factories import create_blood_request, create_blood_response
from tests.listings.factories import get_relative_time
from tests.recipients import list_notified_user_ids
from tests.responses import get_error, get_field_errors


@pytest.fixture
def patch_request(client, request_url, creator_headers):
    return lambda **fields: client.patch(request_url, json=fields, headers=creator_headers)


@pytest.fixture
def responder_ids(session, blood_request):
    """Two current responders. A third has withdrawn, and must hear nothing more."""
    create_blood_response(session, blood_request, withdrawn_at=get_relative_time())
    return sorted(create_blood_response(session, blood_request).user_id for _ in range(2))


def test_edit_saves_the_fields_and_notifies_responders(session, patch_request, responder_ids):
    body = patch_request(units=5, note="", city="berlin-de", contactPhone="01512 3456789").json()

    assert (body["units"], body["note"], body["city"]) == (5, "", "berlin-de")
    assert body["contactPhone"] == "+4915123456789"
    assert list_notified_user_ids(session, NotificationType.BLOOD_REQUEST_CHANGED) == responder_ids


def test_edit_that_changes_nothing_notifies_nobody(session, patch_request, responder_ids):
    response = patch_request(bloodType="A+", units=3, contactPhone="0501 234 56 78")

    assert response.status_code == 200
    assert list_notified_user_ids(session, NotificationType.BLOOD_REQUEST_CHANGED) == []


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({"units": 9}, (429, "rate_limited")), ({"status": "fulfilled"}, (200, None))],
)
def test_edit_limit_stops_edits_but_not_closing(patch_request, fields, expected):
    for index in range(EDIT_LIMIT.max_count):
        patch_request(note=str(index)).raise_for_status()

    assert get_error(patch_request(**fields)) == expected


def test_blood_type_cannot_be_edited(patch_request):
    assert get_field_errors(patch_request(bloodType="B+")) == {"bloodType": "invalid"}


def test_edited_deadline_must_be_within_7_days(patch_request):
    response = patch_request(neededBy=get_relative_time(days=8).isoformat())

    assert get_field_errors(response) == {"neededBy": "too_large"}


def test_only_the_creator_can_edit(client, request_url, donor_headers):
    response = client.patch(request_url, json={"units": 1}, headers=donor_headers)

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(
    ("status", "notification_type"),
    [
        ("cancelled", NotificationType.BLOOD_REQUEST_CANCELLED),
        ("fulfilled", NotificationType.BLOOD_REQUEST_FULFILLED),
    ],
)
def test_closing_notifies_both_responders_once_even_if_retried(
    session, patch_request, responder_ids, status, notification_type
):
    statuses = [patch_request(status=status).json()["status"] for _ in range(2)]

    assert statuses == [status, status]
    assert list_notified_user_ids(session, notification_type) == responder_ids


def test_cancelled_request_refuses_new_responses(client, patch_request, request_url, donor_headers):
    patch_request(status="cancelled")

    response = client.post(f"{request_url}/responses", headers=donor_headers)

    assert get_error(response) == (409, "request_closed")


@pytest.mark.parametrize("fields", [{"units": 1}, {"status": "fulfilled"}])
def test_cancelled_request_cannot_change(patch_request, fields):
    patch_request(status="cancelled")

    assert get_error(patch_request(**fields)) == (409, "request_closed")


def test_overdue_request_cannot_be_reopened_by_a_new_deadline(patch_request, blood_request):
    blood_request.needed_by = get_relative_time(minutes=-1)

    response = patch_request(neededBy=get_relative_time(days=1).isoformat())

    assert get_error(response) == (409, "request_closed")


def test_expiry_job_closes_only_overdue_requests(session, gateways, blood_request):
    overdue_request = create_blood_request(session, needed_by=get_relative_time(hours=-1))

    gateways.jobs.enqueue(expire_blood_requests.name, [])

    session.expire_all()
    assert blood_request.status is BloodRequestStatus.OPEN
    assert overdue_request.status is BloodRequestStatus.EXPIRED
    assert overdue_request.closed_at == overdue_request.needed_by


def test_expiry_notifies_creator_and_responders_once(
    session, gateways, clock, creator, responder_ids
):
    clock.advance(days=1)

    for _ in range(2):
        gateways.jobs.enqueue(expire_blood_requests.name, [])

    notified_ids = list_notified_user_ids(session, NotificationType.BLOOD_REQUEST_EXPIRED)
    assert notified_ids == sorted([creator.id, *responder_ids])


def test_removed_request_is_visible_only_to_its_creator(
    session, client, blood_request, request_url, creator_headers, donor_headers
):
    remove_blood_request(session, blood_request, get_relative_time())

    body = client.get(request_url, headers=creator_headers).json()
    assert (body["status"], body["isRemoved"]) == ("cancelled", True)
    assert client.get(request_url, headers=donor_headers).status_code == 404


def test_removing_open_requests_spares_closed_ones_and_other_creators(
    session, creator, blood_request
):
    closed_request = create_blood_request(session, creator, status=BloodRequestStatus.FULFILLED)
    other_request = create_blood_request(session)
    now = get_relative_time()

    remove_open_requests(session, creator.id, now)

    assert blood_request.removed_at == now
    assert (closed_request.removed_at, other_request.removed_at) == (None, None)
