import pytest

from tests.accounts.factories import create_user, get_auth_headers
from tests.events.factories import create_event
from tests.organisations.factories import create_member_headers


@pytest.fixture
def event(session):
    return create_event(session)


@pytest.fixture
def user(session):
    return create_user(session)


@pytest.fixture
def user_headers(session, user):
    return get_auth_headers(session, user)


@pytest.fixture
def owner_headers(session, event):
    return create_member_headers(session, event.organisation)


@pytest.fixture
def post_registration(client, event, user_headers):
    return lambda headers=user_headers: client.post(
        f"/events/{event.id}/registrations", headers=headers
    )


@pytest.fixture
def cancel_registration(client, session):
    return lambda registration: client.delete(
        f"/registrations/{registration.id}", headers=get_auth_headers(session, registration.user)
    )


@pytest.fixture
def get_event(client, event, user_headers):
    return lambda: client.get(f"/events/{event.id}", headers=user_headers)


@pytest.fixture
def patch_event(client, event, owner_headers):
    return lambda **body: client.patch(
        f"/manage/events/{event.id}", json=body, headers=owner_headers
    )
