import pytest

from tests.accounts.factories import get_auth_headers
from tests.organisations.factories import create_member, create_organisation


@pytest.fixture
def organisation(session):
    return create_organisation(session)


@pytest.fixture
def owner(session, organisation):
    return create_member(session, organisation)


@pytest.fixture
def owner_headers(session, owner):
    return get_auth_headers(session, owner)


@pytest.fixture
def manage_path(organisation):
    return f"/manage/organisations/{organisation.id}"
