from datetime import timedelta

import pytest

from damla.gateways.redis_cache import RedisCacheGateway
from dev.stack.processes import wait_until

ONE_HOUR = timedelta(hours=1)


@pytest.fixture
def cache_gateway(redis_server):
    return RedisCacheGateway(redis_server.url)


def test_value_is_visible_to_another_client(cache_gateway, redis_server):
    cache_gateway.set("city", "İstanbul", ONE_HOUR)

    assert RedisCacheGateway(redis_server.url).get("city") == "İstanbul"


def test_value_expires(cache_gateway):
    cache_gateway.set("city", "İstanbul", timedelta(milliseconds=20))

    assert wait_until(lambda: cache_gateway.get("city") is None, timeout_seconds=5)


def test_outage_is_a_miss(cache_gateway, redis_server):
    redis_server.stop()

    cache_gateway.set("city", "İstanbul", ONE_HOUR)

    assert cache_gateway.get("city") is None


def test_first_write_after_redis_restart_succeeds(cache_gateway, redis_server):
    cache_gateway.set("city", "İstanbul", ONE_HOUR)
    redis_server.stop()
    redis_server.start()

    cache_gateway.set("city", "Ankara", ONE_HOUR)

    assert cache_gateway.get("city") == "Ankara"
