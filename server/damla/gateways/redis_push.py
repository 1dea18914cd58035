import asyncio
import logging
from collections.abc import AsyncIterator, Collection, Sequence
from contextlib import AbstractContextManager, asynccontextmanager
from typing import Any
from uuid import UUID

import redis.asyncio
from pydantic import BaseModel
from redis import RedisError
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from damla.gateways.push import PushRequest
from damla.gateways.redis_client import RedisCircuitBreaker, create_redis_client
from damla.gateways.subscriptions import PushSignal, Subscription, SubscriptionRegistry

CHANNEL = "damla:push"
RECONNECT_DELAY_SECONDS = 0.5
PING_INTERVAL_SECONDS = 15

logger = logging.getLogger(__name__)


class PushBatch(BaseModel):
    """One Redis message. Every API process receives it, and delivers it to its own sockets."""

    user_ids: list[str]
    message: str = ""
    signal: PushSignal | None = None


def _build_batch(user_ids: Collection[UUID], payload: BaseModel) -> PushBatch:
    message = payload.model_dump_json(by_alias=True)
    return PushBatch(user_ids=[user_id.hex for user_id in user_ids], message=message)


class RedisPushGateway:
    def __init__(self, redis_url: str) -> None:
        self._redis_url = redis_url
        self._publisher = create_redis_client(redis_url)
        self._breaker = RedisCircuitBreaker()
        self._registry = SubscriptionRegistry()

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        subscriber = asyncio.create_task(self._run_subscriber())
        try:
            yield
        finally:
            subscriber.cancel()
            await asyncio.wait([subscriber])

    def register(self, user_id: UUID) -> AbstractContextManager[Subscription]:
        return self._registry.register(user_id.hex)

    def send(self, user_id: UUID, payload: BaseModel) -> None:
        self.send_batch([user_id], payload)

    def send_batch(self, user_ids: Sequence[UUID], payload: BaseModel) -> None:
        self.send_batches([(user_ids, payload)])

    def send_batches(self, batches: Sequence[PushRequest]) -> None:
        self._publish([_build_batch(user_ids, payload) for user_ids, payload in batches])

    def reauthenticate(self, user_id: UUID) -> None:
        self._publish([PushBatch(user_ids=[user_id.hex], signal=PushSignal.REAUTHENTICATE)])

    def _publish(self, batches: list[PushBatch]) -> None:
        pipeline = self._publisher.pipeline(transaction=False)
        for batch in batches:
            pipeline.publish(CHANNEL, batch.model_dump_json())
        with self._breaker.guard_call(f"Publishing to {CHANNEL}"):
            pipeline.execute()

    async def _run_subscriber(self) -> None:
        while True:
            try:
                await self._receive_batches()
            except (RedisError, OSError) as error:
                logger.warning("Subscription to %s failed; reconnecting: %s", CHANNEL, error)
            except Exception:
                logger.exception("Handling a message from %s failed; reconnecting", CHANNEL)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_batches(self) -> None:
        client = redis.asyncio.Redis.from_url(
            self._redis_url,
            socket_connect_timeout=PING_INTERVAL_SECONDS,
            retry=Retry(NoBackoff(), retries=0),
        )
        async with client, client.pubsub() as pubsub:
            await pubsub.subscribe(CHANNEL)
            while True:
                message = await receive_message(pubsub)
                if message["type"] == "subscribe":
                    # Pub/sub keeps nothing for a subscriber that was disconnected.
                    self._registry.broadcast(PushSignal.MESSAGES_LOST)
                elif message["type"] == "message":
                    batch = PushBatch.model_validate_json(message["data"])
                    self._registry.deliver(batch.user_ids, batch.signal or batch.message)


async def receive_message(pubsub: PubSub) -> dict[str, Any]:
    """Return the next message, pinging an idle connection to detect that it is half-open."""
    message: dict[str, Any] | None = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
    if message is None:
        await pubsub.ping()
        message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
    if message is None:
        raise redis.TimeoutError(f"No reply to PING within {PING_INTERVAL_SECONDS} seconds")
    return message
