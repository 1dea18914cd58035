from collections.abc import Mapping
from datetime import timedelta

from redis import RedisError

from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.redis_client import create_redis_client

KEY_PREFIX = "damla:counters:"


class RedisCounterGateway:
    """Stores each group as one hash, and updates it in one round trip."""

    def __init__(self, redis_url: str) -> None:
        self._client = create_redis_client(redis_url)

    def increment(
        self, group_name: str, increments: Mapping[str, int], time_to_live: timedelta
    ) -> dict[str, int]:
        hash_name = KEY_PREFIX + group_name
        pipeline = self._client.pipeline()
        for key, increment in increments.items():
            pipeline.hincrby(hash_name, key, increment)
        pipeline.pexpire(hash_name, time_to_live)
        try:
            *totals, _ = pipeline.execute()
        except RedisError as error:
            raise GatewayUnavailableError(f"Incrementing {hash_name} failed: {error}") from error
        return dict(zip(increments, totals, strict=True))
