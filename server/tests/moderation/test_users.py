import pytest

from tests.accounts.factories import create_user
from tests.blood.factories import create_blood_request, create_blood_response
from tests.listings.factories import get_relative_time


def list_emails(client, admin_headers, **params):
    response = client.get("/admin/users", params=params, headers=admin_headers)
    return [user["email"] for user in response.json()["items"]]


@pytest.mark.parametrize(
    ("search_text", "expected_emails"),
    [(" Kerem", ["kerem@example.org"]), ("kerem@example.org", ["kerem@example.org"]), ("%", [])],
)
def test_search_matches_start_of_address(
    client, session, admin_headers, search_text, expected_emails
):
    create_user(session, email="kerem@example.org")

    assert list_emails(client, admin_headers, q=search_text) == expected_emails


def test_search_matches_user_id(client, session, admin_headers):
    user = create_user(session)

    assert list_emails(client, admin_headers, q=str(user.id)) == [user.email]


def test_filter_lists_only_suspended_users(client, session, admin_headers):
    user = create_user(session, suspended_at=get_relative_time())

    assert list_emails(client, admin_headers, suspended=True) == [user.email]


def test_suspension_removes_open_blood_requests(client, session, headers, admin_headers):
    request = create_blood_request(session)

    client.put(f"/admin/users/{request.creator_id}/suspension", headers=admin_headers)

    assert client.get(f"/blood-requests/{request.id}", headers=headers).status_code == 404


def test_suspension_withdraws_the_users_blood_responses(client, session, admin_headers):
    request = create_blood_request(session)
    donor_id = create_blood_response(session, request).user_id

    client.put(f"/admin/users/{donor_id}/suspension", headers=admin_headers)

    assert request.responder_count == 0
