from uuid import uuid4

import pytest

from dev.fakes.oauth import SAMPLE_ID_TOKEN, SAMPLE_IDENTITY
from tests.accounts.factories import create_user, get_auth_headers
from tests.accounts.sign_in import EMAIL, request_secrets, verify_token
from tests.responses import get_error


@pytest.fixture
def admin_headers(session):
    return get_auth_headers(session, create_user(session, is_admin=True))


def test_suspension_signs_user_out(client, session, admin_headers):
    user = create_user(session)
    user_headers = get_auth_headers(session, user)

    response = client.put(f"/admin/users/{user.id}/suspension", headers=admin_headers)

    assert response.status_code == 204
    assert user.suspended_at is not None
    assert client.get("/me", headers=user_headers).status_code == 401


def test_suspended_user_cannot_sign_in_by_email(client, session, gateways, clock):
    create_user(session, email=EMAIL, suspended_at=clock.get_now())

    response = verify_token(client, request_secrets(client, gateways).token)

    assert get_error(response) == (403, "account_suspended")


def test_suspended_user_cannot_sign_in_with_provider(client, session, clock):
    create_user(session, email=SAMPLE_IDENTITY.email, suspended_at=clock.get_now())

    response = client.post("/auth/oauth", json={"provider": "google", "idToken": SAMPLE_ID_TOKEN})

    assert get_error(response) == (403, "account_suspended")


def test_reinstated_user_can_sign_in(client, session, gateways, clock, admin_headers):
    user = create_user(session, email=EMAIL, suspended_at=clock.get_now())

    client.delete(f"/admin/users/{user.id}/suspension", headers=admin_headers)

    assert verify_token(client, request_secrets(client, gateways).token).status_code == 200


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_changing_suspension_requires_administrator(client, session, method):
    user, headers = create_user(session), get_auth_headers(session, create_user(session))

    response = client.request(method, f"/admin/users/{user.id}/suspension", headers=headers)

    assert get_error(response) == (403, "forbidden")


def test_administrator_cannot_be_suspended(client, session, admin_headers):
    admin = create_user(session, is_admin=True)

    response = client.put(f"/admin/users/{admin.id}/suspension", headers=admin_headers)

    assert get_error(response) == (403, "forbidden")


def test_suspending_unknown_user_is_not_found(client, admin_headers):
    response = client.put(f"/admin/users/{uuid4()}/suspension", headers=admin_headers)

    assert get_error(response) == (404, "not_found")
