import pytest

from tests.accounts.factories import create_user, get_auth_headers
from tests.impact.factories import NOW


@pytest.fixture
def user(session):
    return create_user(session)


@pytest.fixture
def user_client(client, session, user, clock):
    """The test client, signed in as `user` at NOW."""
    clock.set(NOW)
    client.headers.update(get_auth_headers(session, user))
    return client


@pytest.fixture
def fetch_json(user_client):
    return lambda path, **params: user_client.get(path, params=params).raise_for_status().json()
