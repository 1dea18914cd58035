import pytest

from damla.organisations.models import MemberRole
from tests.accounts.factories import create_user, get_auth_headers
from tests.listings.factories import create_listing
from tests.organisations.factories import create_member, create_organisation


@pytest.fixture
def organisation(session):
    return create_organisation(session)


@pytest.fixture
def listing(session, organisation):
    return create_listing(session, organisation)


@pytest.fixture
def coordinator(session, organisation):
    return create_member(session, organisation, MemberRole.COORDINATOR)


@pytest.fixture
def coordinator_headers(session, coordinator):
    return get_auth_headers(session, coordinator)


@pytest.fixture
def volunteer(session):
    return create_user(session)


@pytest.fixture
def volunteer_headers(session, volunteer):
    return get_auth_headers(session, volunteer)


@pytest.fixture
def post_listing(client, organisation, coordinator_headers):
    path = f"/manage/organisations/{organisation.id}/listings"
    return lambda body: client.post(path, json=body, headers=coordinator_headers)


@pytest.fixture
def decide_application(client, coordinator_headers):
    return lambda application, status: client.patch(
        f"/manage/applications/{application.id}",
        json={"status": status},
        headers=coordinator_headers,
    )
