from unittest.mock import ANY
from uuid import uuid4

import pytest

from damla.core.languages import Language
from tests.accounts.factories import create_user, get_auth_headers
from tests.blood.factories import create_blood_request, create_blood_response
from tests.responses import get_field_errors


@pytest.fixture
def blocked_user(client, session, headers):
    user = create_user(session, display_name="Kerem Aksoy")
    client.put(f"/me/blocks/{user.id}", headers=headers).raise_for_status()
    return user


def list_blocked_users(client, headers):
    return client.get("/me/blocks", headers=headers).json()["items"]


def test_list_has_only_the_first_name(client, headers, blocked_user):
    assert list_blocked_users(client, headers) == [
        {"userId": str(blocked_user.id), "firstName": "Kerem", "createdAt": ANY}
    ]


def test_hungarian_first_name_is_the_last_word(client, session, headers, blocked_user):
    blocked_user.display_name, blocked_user.locale = "Kovács Anna", Language.HU
    session.commit()

    assert list_blocked_users(client, headers)[0]["firstName"] == "Anna"


def test_blocking_twice_keeps_one_block(client, headers, blocked_user):
    assert client.put(f"/me/blocks/{blocked_user.id}", headers=headers).status_code == 204
    assert len(list_blocked_users(client, headers)) == 1


def test_unblocking_removes_only_the_callers_block(client, session, headers, blocked_user):
    other_headers = get_auth_headers(session, create_user(session))
    client.put(f"/me/blocks/{blocked_user.id}", headers=other_headers)

    client.delete(f"/me/blocks/{blocked_user.id}", headers=headers)

    assert list_blocked_users(client, headers) == []
    assert len(list_blocked_users(client, other_headers)) == 1


def test_user_cannot_block_themselves(client, session):
    user = create_user(session)

    response = client.put(f"/me/blocks/{user.id}", headers=get_auth_headers(session, user))

    assert get_field_errors(response) == {"userId": "invalid"}


def test_blocking_unknown_user_is_not_found(client, headers):
    assert client.put(f"/me/blocks/{uuid4()}", headers=headers).status_code == 404


def test_blocking_withdraws_only_the_responses_to_that_requester(client, session):
    donor = create_user(session)
    requests = [create_blood_request(session), create_blood_request(session)]
    for request in requests:
        create_blood_response(session, request, donor)

    client.put(f"/me/blocks/{requests[0].creator_id}", headers=get_auth_headers(session, donor))

    assert [request.responder_count for request in requests] == [0, 1]
