import pytest

from tests.giving.factories import create_ngo


@pytest.fixture
def ngo(client, session):
    return create_ngo(client, session)
