import pytest

from damla.blood.jobs import erase_closed_request_details
from damla.blood.models import BloodRequestStatus
from damla.blood.personal_data import erase_personal_data, export_personal_data
from damla.notifications.types import NotificationType
from tests.blood.factories import CONTACT_PHONE, build_blood_request_body, create_blood_response
from tests.listings.factories import get_relative_time
from tests.recipients import list_notified_user_ids

NATIONAL_NUMBER = "5012345678"


@pytest.fixture
def fetch_phone(client, request_url):
    return lambda headers: client.get(request_url, headers=headers).json()["contactPhone"]


def delete_user(session, user):
    erase_personal_data(session, user.id, get_relative_time())
    session.delete(user)
    session.commit()
    session.expire_all()


@pytest.mark.parametrize("status", BloodRequestStatus)
def test_creator_sees_the_phone(fetch_phone, blood_request, creator_headers, status):
    blood_request.status = status

    assert fetch_phone(creator_headers) == CONTACT_PHONE


def test_donor_sees_the_phone_only_between_offer_and_withdrawal(
    session, client, fetch_phone, blood_request, request_url, donor_headers
):
    create_blood_response(session, blood_request)
    assert fetch_phone(donor_headers) is None

    client.post(f"{request_url}/responses", headers=donor_headers)
    assert fetch_phone(donor_headers) == CONTACT_PHONE

    client.delete(f"{request_url}/responses/me", headers=donor_headers)
    assert fetch_phone(donor_headers) is None


def test_responder_loses_the_phone_at_the_deadline(
    session, clock, fetch_phone, blood_request, donor, donor_headers
):
    create_blood_response(session, blood_request, donor)
    clock.set(blood_request.needed_by)

    assert fetch_phone(donor_headers) is None


def test_phone_is_in_no_list_notification_or_public_page(
    client, gateways, creator_headers, donor_headers
):
    body = build_blood_request_body()
    request_id = client.post("/blood-requests", json=body, headers=creator_headers).json()["id"]
    client.post(f"/blood-requests/{request_id}/responses", headers=donor_headers)
    client.patch(f"/blood-requests/{request_id}", json={"units": 4}, headers=creator_headers)

    texts = [
        client.get("/blood-requests", headers=donor_headers).text,
        client.get("/blood-requests/answered", headers=donor_headers).text,
        client.get("/blood-requests/own", headers=creator_headers).text,
        client.get("/notifications", headers=donor_headers).text,
        client.get(f"/share/blood-request/{request_id}").text,
        repr(gateways.push.sends),
    ]

    for text in texts:
        assert body["hospitalName"] in text
        assert NATIONAL_NUMBER not in text


@pytest.mark.parametrize(("age_days", "is_erased"), [(29, False), (31, True)])
def test_phone_and_note_are_erased_30_days_after_closing(
    session, gateways, blood_request, age_days, is_erased
):
    blood_request.status = BloodRequestStatus.FULFILLED
    blood_request.closed_at = get_relative_time(days=-age_days)
    session.commit()

    gateways.jobs.enqueue(erase_closed_request_details.name, [])

    session.refresh(blood_request)
    assert (blood_request.contact_phone is None, blood_request.note == "") == (is_erased, is_erased)


def test_deleting_the_creator_cancels_and_erases_the_request(session, blood_request, creator):
    responder_id = create_blood_response(session, blood_request).user_id

    delete_user(session, creator)

    assert (blood_request.status, blood_request.creator_id) == (BloodRequestStatus.CANCELLED, None)
    assert (blood_request.contact_phone, blood_request.note) == (None, "")
    notified_ids = list_notified_user_ids(session, NotificationType.BLOOD_REQUEST_CANCELLED)
    assert notified_ids == [responder_id]


@pytest.mark.parametrize("status", [BloodRequestStatus.OPEN, BloodRequestStatus.FULFILLED])
def test_deleting_a_responder_lowers_the_count(session, blood_request, donor, status):
    blood_request.status = status
    create_blood_response(session, blood_request, donor)

    delete_user(session, donor)

    assert (blood_request.responder_count, blood_request.contact_phone) == (0, CONTACT_PHONE)


def test_export_holds_only_the_users_own_rows(session, blood_request, creator, donor):
    create_blood_response(session, blood_request, donor)

    creator_export = export_personal_data(session, creator.id)
    donor_export = export_personal_data(session, donor.id)

    assert [request.contact_phone for request in creator_export.requests] == [CONTACT_PHONE]
    assert [response.request_id for response in donor_export.responses] == [blood_request.id]
    assert (creator_export.responses, donor_export.requests) == ([], [])
