import time
from collections.abc import Iterator
from contextlib import contextmanager

from kombu.exceptions import OperationalError
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

from damla.gateways.errors import GatewayUnavailableError

REDIS_TIMEOUT_SECONDS = 1
OPEN_CIRCUIT_SECONDS = 3


def create_redis_client(redis_url: str) -> Redis:
    """Create a client that fails within REDIS_TIMEOUT_SECONDS, because requests wait for it."""
    return Redis.from_url(
        redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=0),
        decode_responses=True,
    )


class RedisCircuitBreaker:
    """Skips calls for a while after one times out, so that requests do not queue for a timeout."""

    def __init__(self) -> None:
        self._open_until = 0.0

    @contextmanager
    def guard_call(self, description: str) -> Iterator[None]:
        """Raise GatewayUnavailableError if the call is skipped or fails."""
        start_time = time.monotonic()
        if start_time < self._open_until:
            raise GatewayUnavailableError(f"{description} was skipped after a Redis timeout")
        try:
            yield
        except (OperationalError, RedisError) as error:
            if time.monotonic() - start_time >= REDIS_TIMEOUT_SECONDS:
                self._open_until = time.monotonic() + OPEN_CIRCUIT_SECONDS
            raise GatewayUnavailableError(f"{description} failed: {error}") from error
