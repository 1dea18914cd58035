import pytest

from tests.giving.factories import create_brand, create_donor, create_ngo


@pytest.fixture
def ngo(client, session):
    return create_ngo(client, session)


@pytest.fixture
def brand(client, session):
    """Sells in TRY, with a commission rate of 8% and a share of 50%."""
    return create_brand(client, session)


@pytest.fixture
def donor(client, session, ngo):
    return create_donor(client, session, ngo)


@pytest.fixture
def click_id(donor, brand):
    return donor.create_click(brand)
