import pytest

from tests.local_servers import run_json_server


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def json_server():
    with run_json_server() as server:
        yield server
