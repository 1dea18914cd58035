import logging
from datetime import timedelta
from typing import cast

from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.redis_client import RedisCircuitBreaker, create_redis_client

KEY_PREFIX = "damla:cache:"

logger = logging.getLogger(__name__)


class RedisCacheGateway:
    def __init__(self, redis_url: str) -> None:
        self._client = create_redis_client(redis_url)
        self._breaker = RedisCircuitBreaker()

    def get(self, key: str) -> str | None:
        try:
            with self._breaker.guard_call("Cache read"):
                return cast(str | None, self._client.get(KEY_PREFIX + key))
        except GatewayUnavailableError as error:
            logger.warning(error)
            return None

    def set(self, key: str, value: str, time_to_live: timedelta) -> None:
        try:
            with self._breaker.guard_call("Cache write"):
                self._client.set(KEY_PREFIX + key, value, px=time_to_live)
        except GatewayUnavailableError as error:
            logger.warning(error)
