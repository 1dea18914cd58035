import pytest

from damla.accounts.models import BloodType
from tests.accounts.factories import create_user, get_auth_headers
from tests.blood.factories import create_blood_request


@pytest.fixture
def creator(session):
    return create_user(session, display_name="Ece Demir")


@pytest.fixture
def creator_headers(session, creator):
    return get_auth_headers(session, creator)


@pytest.fixture
def donor(session):
    return create_user(session, manual_blood_type=BloodType.A_NEGATIVE)


@pytest.fixture
def donor_headers(session, donor):
    return get_auth_headers(session, donor)


@pytest.fixture
def blood_request(session, creator):
    return create_blood_request(session, creator)


@pytest.fixture
def request_url(blood_request):
    return f"/blood-requests/{blood_request.id}"
