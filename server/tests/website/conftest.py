import pytest


@pytest.fixture
def browser(client):
    """The test client, with the Accept header of a web browser."""
    client.headers["Accept"] = "text/html,application/xhtml+xml,*/*;q=0.8"
    return client
