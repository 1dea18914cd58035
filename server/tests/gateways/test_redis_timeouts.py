from uuid import uuid4

import pytest
from redis import Redis

from damla.gateways import redis_client
from damla.gateways.celery_jobs import CeleryJobGateway
from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.redis_push import RedisPushGateway

ONE_MINUTE_MS = 60_000


@pytest.fixture(params=["push", "jobs"])
def call_gateway(request, redis_server):
    """Redis accepts connections, but answers no command."""
    push, jobs = RedisPushGateway(redis_server.url), CeleryJobGateway(redis_server.url)
    with Redis.from_url(redis_server.url) as redis:
        redis.client_pause(ONE_MINUTE_MS)
    calls = {"push": lambda: push.reauthenticate(uuid4()), "jobs": lambda: jobs.enqueue("job", [])}
    return calls[request.param]


def test_call_after_timeout_is_skipped(call_gateway):
    with pytest.raises(GatewayUnavailableError, match="Timeout"):
        call_gateway()

    with pytest.raises(GatewayUnavailableError, match="skipped"):
        call_gateway()


def test_redis_is_called_again_once_circuit_closes(call_gateway, monkeypatch):
    monkeypatch.setattr(redis_client, "OPEN_CIRCUIT_SECONDS", 0)

    for _ in range(2):
        with pytest.raises(GatewayUnavailableError, match="Timeout"):
            call_gateway()
