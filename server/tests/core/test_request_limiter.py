"""Two limiters on one Redis server represent two API processes."""

import pytest
from redis import Redis

from damla.core.errors import RateLimitedError
from damla.core.request_limiter import RequestLimiter
from damla.gateways.redis_counters import RedisCounterGateway
from dev.settings import DEV_SECRET_KEY

IP_ADDRESS = "192.0.2.1"
LIMIT = 5


@pytest.fixture
def create_limiter(redis_server, clock):
    clock.set(clock.get_now())
    return lambda: RequestLimiter(
        RedisCounterGateway(redis_server.url), DEV_SECRET_KEY, clock.get_now
    )


def count_accepted_requests(limiter, request_count):
    """Exchange the counts after each request."""
    for accepted_count in range(request_count):
        try:
            limiter.count_request({IP_ADDRESS: LIMIT})
        except RateLimitedError:
            return accepted_count
        limiter.exchange_counts()
    return request_count


def test_processes_share_one_limit(create_limiter):
    count_accepted_requests(create_limiter(), 3)

    assert count_accepted_requests(create_limiter(), 10) == LIMIT - 3


def test_process_applies_limit_alone_while_redis_is_down(create_limiter, redis_server):
    redis_server.stop()

    assert count_accepted_requests(create_limiter(), 10) == LIMIT


def test_redis_restart_does_not_reset_count(create_limiter, redis_server):
    limiter = create_limiter()
    count_accepted_requests(limiter, 3)

    redis_server.stop()
    redis_server.start()

    assert count_accepted_requests(limiter, 10) == LIMIT - 3


def test_sharing_resumes_after_outage(create_limiter, redis_server):
    limiter = create_limiter()
    redis_server.stop()
    count_accepted_requests(limiter, 1)
    redis_server.start()

    count_accepted_requests(limiter, 3)

    assert count_accepted_requests(create_limiter(), 10) == LIMIT - 3


def test_shared_count_ends_with_window(create_limiter, clock):
    count_accepted_requests(create_limiter(), LIMIT)
    clock.advance(minutes=1)

    assert count_accepted_requests(create_limiter(), 10) == LIMIT


def test_redis_holds_only_a_hash_of_the_subject_for_a_minute(create_limiter, redis_server):
    count_accepted_requests(create_limiter(), 1)

    with Redis.from_url(redis_server.url, decode_responses=True) as redis:
        [hash_name] = redis.keys()
        [key] = redis.hkeys(hash_name)
        assert IP_ADDRESS not in key
        assert 0 < redis.ttl(hash_name) <= 60
