from datetime import UTC, datetime

import pytest

from tests.giving.factories import create_ngo
from tests.proposals.factories import create_proposal


@pytest.fixture
def ngo(client, session, clock):
    clock.set(datetime(2027, 3, 10, 12, tzinfo=UTC))
    return create_ngo(client, session)


@pytest.fixture
def editor(ngo):
    return create_proposal(ngo)
