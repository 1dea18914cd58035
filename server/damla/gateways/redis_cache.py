import logging
from datetime import timedelta
from typing import cast

from redis import RedisError

from damla.gateways.redis_client import create_redis_client

KEY_PREFIX = "damla:cache:"

logger = logging.getLogger(__name__)


class RedisCacheGateway:
    def __init__(self, redis_url: str) -> None:
        self._client = create_redis_client(redis_url)

    def get(self, key: str) -> str | None:
        try:
            return cast(str | None, self._client.get(KEY_PREFIX + key))
        except RedisError as error:
            logger.warning("Cache read failed: %s", error)
            return None

    def set(self, key: str, value: str, time_to_live: timedelta) -> None:
        try:
            self._client.set(KEY_PREFIX + key, value, px=time_to_live)
        except RedisError as error:
            logger.warning("Cache write failed: %s", error)
