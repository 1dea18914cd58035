import pytest

from tests.authorization.resources import OrganisationResources


@pytest.fixture
def resources(client, session, operation):
    return OrganisationResources(client, session, operation.organisation_type)
