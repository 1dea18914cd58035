import pytest

from tests.accounts.factories import create_user, get_auth_headers


@pytest.fixture
def headers(session):
    return get_auth_headers(session, create_user(session))


@pytest.fixture
def admin_headers(session):
    return get_auth_headers(session, create_user(session, is_admin=True))
