import pytest

from damla.notifications.types import NotificationType
from tests.accounts.factories import create_user, get_auth_headers
from tests.blood.factories import create_blood_request, create_blood_response
from tests.concurrency import run_concurrently
from tests.listings.factories import get_relative_time
from tests.recipients import get_change_recipient_ids, list_notified_user_ids
from tests.responses import count_status_codes, get_error


@pytest.fixture
def client(client, donor_headers):
    client.headers.update(donor_headers)
    return client


@pytest.fixture
def responses_url(request_url):
    return f"{request_url}/responses"


def test_second_response_changes_nothing(session, client, blood_request, responses_url, creator):
    first, second = client.post(responses_url), client.post(responses_url)

    assert (first.status_code, second.status_code) == (201, 200)
    assert first.json() == second.json()
    assert blood_request.responder_count == 1
    assert list_notified_user_ids(session, NotificationType.BLOOD_RESPONSE_RECEIVED) == [creator.id]


def test_response_refreshes_the_screens_of_all_participants(
    session, client, gateways, blood_request, responses_url, creator, donor
):
    earlier_response = create_blood_response(session, blood_request)

    client.post(responses_url)

    expected_ids = {creator.id, donor.id, earlier_response.user_id}
    assert get_change_recipient_ids(gateways, "blood") == expected_ids


def test_response_starts_streak_without_points(client, responses_url):
    client.post(responses_url)

    profile = client.get("/me").json()
    assert (profile["streakDays"], profile["points"]) == (1, 0)


def test_creator_cannot_respond(client, responses_url, creator_headers):
    assert get_error(client.post(responses_url, headers=creator_headers)) == (409, "own_request")


def test_overdue_request_refuses_responses(client, clock, blood_request, responses_url):
    clock.set(blood_request.needed_by)

    assert get_error(client.post(responses_url)) == (409, "request_closed")


def test_request_with_enough_responders_stays_open(client, blood_request, request_url):
    blood_request.units = 1

    client.post(f"{request_url}/responses")

    assert client.get(request_url).json()["status"] == "open"


def test_repeated_withdrawal_counts_and_notifies_once(
    session, client, blood_request, responses_url, creator
):
    client.post(responses_url)

    status_codes = [client.delete(f"{responses_url}/me").status_code for _ in range(2)]

    assert (status_codes, blood_request.responder_count) == ([204, 204], 0)
    notified_ids = list_notified_user_ids(session, NotificationType.BLOOD_RESPONSE_WITHDRAWN)
    assert notified_ids == [creator.id]


def test_offering_again_reuses_the_row(client, blood_request, responses_url):
    first_id = client.post(responses_url).json()["id"]
    client.delete(f"{responses_url}/me")

    assert client.post(responses_url).json()["id"] == first_id
    assert blood_request.responder_count == 1


def test_creator_is_notified_of_at_most_3_offers_by_one_user(session, client, responses_url):
    for _ in range(5):
        client.post(responses_url)
        client.delete(f"{responses_url}/me")

    assert len(list_notified_user_ids(session, NotificationType.BLOOD_RESPONSE_RECEIVED)) == 3


@pytest.mark.parametrize(
    ("age_hours", "expected"), [(23, (409, "daily_response_limit_reached")), (25, (201, None))]
)
def test_withdrawn_responses_count_towards_the_daily_limit_for_24_hours(
    session, client, donor, responses_url, age_hours, expected
):
    instant = get_relative_time(hours=-age_hours)
    for _ in range(10):
        request = create_blood_request(session)
        create_blood_response(session, request, donor, offered_at=instant, withdrawn_at=instant)

    assert get_error(client.post(responses_url)) == expected


def test_creator_sees_current_responders_newest_first(
    session, client, blood_request, responses_url, creator_headers
):
    for name in ("Ali Kaya", "Zeynep Ak"):
        create_blood_response(session, blood_request, create_user(session, display_name=name))
    create_blood_response(session, blood_request, withdrawn_at=get_relative_time())

    items = client.get(responses_url, headers=creator_headers).json()["items"]

    assert [item["displayName"] for item in items] == ["Zeynep Ak", "Ali Kaya"]


def test_responder_cannot_list_other_responders(client, responses_url):
    client.post(responses_url)

    assert get_error(client.get(responses_url)) == (403, "forbidden")


def test_parallel_responses_count_each_user_once(
    session, live_server, blood_request, responses_url
):
    all_headers = [get_auth_headers(session, create_user(session)) for _ in range(4)]

    responses = run_concurrently(
        lambda headers: live_server.post(responses_url, headers=headers), all_headers * 2
    )

    session.refresh(blood_request)
    assert count_status_codes(responses) == {201: 4, 200: 4}
    assert blood_request.responder_count == 4


def test_parallel_responses_never_exceed_the_daily_limit(session, live_server, donor_headers):
    urls = [f"/blood-requests/{create_blood_request(session).id}/responses" for _ in range(13)]

    responses = run_concurrently(lambda url: live_server.post(url, headers=donor_headers), urls)

    assert count_status_codes(responses) == {201: 10, 409: 3}
