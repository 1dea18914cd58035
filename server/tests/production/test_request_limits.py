"""The per-account limit, on two `damla serve` processes that share a Redis server."""

import time
from datetime import UTC, datetime

import httpx2
import pytest

from damla.core.request_limiter import EXCHANGE_INTERVAL_SECONDS
from dev.stack.deployment import LocalDeployment
from dev.stack.processes import wait_until
from tests.accounts.factories import create_user, get_auth_headers

LIMIT = 10
# The processes use the real clock, and reset their counts at every full minute.
LATEST_START_SECOND = 50


@pytest.fixture
def deployment(engine, database_url, tmp_path):
    deployment = LocalDeployment(database_url, tmp_path)
    deployment.environment["CLIENT_REQUESTS_PER_MINUTE"] = str(LIMIT)
    with deployment.redis, deployment.apis[0], deployment.apis[1]:
        wait_until(lambda: datetime.now(UTC).second < LATEST_START_SECOND)
        yield deployment


def count_accepted_requests(api_url, headers, pause_seconds=0):
    """Send requests until one is refused."""
    with httpx2.Client(base_url=api_url, headers=headers, timeout=60, trust_env=False) as client:
        for accepted_count in range(LIMIT + 1):
            if client.get("/me/alerts").status_code == 429:
                return accepted_count
            time.sleep(pause_seconds)
    return LIMIT + 1


def test_account_has_one_limit_across_sessions_and_processes(deployment, session):
    user = create_user(session)
    first_url, second_url = deployment.api_urls

    first_count = count_accepted_requests(first_url, get_auth_headers(session, user))
    second_count = count_accepted_requests(
        second_url, get_auth_headers(session, user), EXCHANGE_INTERVAL_SECONDS
    )

    assert second_count < first_count == LIMIT
