import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
from redis import Redis

from damla.gateways import redis_push
from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.redis_push import RedisPushGateway
from damla.gateways.subscriptions import PushSignal
from damla.notifications.schemas import ChangeMessage, HeartbeatMessage

pytestmark = pytest.mark.anyio

USER_ID = uuid4()
PAYLOAD = ChangeMessage(tags=["listings"], item_id=None)
PAYLOAD_JSON = '{"type":"change","tags":["listings"],"itemId":null}'


@pytest.fixture
def publisher(redis_server):
    return RedisPushGateway(redis_server.url)


async def receive_item(subscription):
    return await asyncio.wait_for(subscription.get(), timeout=30)


@asynccontextmanager
async def subscribe_user(redis_server):
    """Subscribe USER_ID through a gateway that shares only Redis with the publisher."""
    subscriber = RedisPushGateway(redis_server.url)
    with subscriber.register(USER_ID) as subscription:
        async with subscriber.listen():
            assert await receive_item(subscription) is PushSignal.MESSAGES_LOST
            yield subscription


async def test_message_reaches_subscriber_of_another_gateway(redis_server, publisher):
    async with subscribe_user(redis_server) as subscription:
        publisher.send(USER_ID, PAYLOAD)

        assert await receive_item(subscription) == PAYLOAD_JSON


async def test_message_for_another_user_is_not_delivered(redis_server, publisher):
    async with subscribe_user(redis_server) as subscription:
        publisher.send(uuid4(), HeartbeatMessage())
        publisher.send(USER_ID, PAYLOAD)

        assert await receive_item(subscription) == PAYLOAD_JSON


async def test_batch_is_one_redis_message(redis_server, publisher):
    async with subscribe_user(redis_server) as subscription:
        publisher.send_batch([*(uuid4() for _ in range(5000)), USER_ID], PAYLOAD)

        assert await receive_item(subscription) == PAYLOAD_JSON
    assert Redis.from_url(redis_server.url).info("commandstats")["cmdstat_publish"]["calls"] == 1


async def test_batches_reach_their_own_recipients_in_order(redis_server, publisher):
    heartbeat = HeartbeatMessage()
    async with subscribe_user(redis_server) as subscription:
        publisher.send_batches(
            [([uuid4()], heartbeat), ([USER_ID], PAYLOAD), ([USER_ID], heartbeat)]
        )

        assert await receive_item(subscription) == PAYLOAD_JSON
        assert await receive_item(subscription) == heartbeat.model_dump_json()


async def test_reauthentication_signal_reaches_subscriber(redis_server, publisher):
    async with subscribe_user(redis_server) as subscription:
        publisher.reauthenticate(USER_ID)

        assert await receive_item(subscription) is PushSignal.REAUTHENTICATE


async def test_subscriber_reports_loss_and_resumes_after_redis_restart(redis_server, publisher):
    async with subscribe_user(redis_server) as subscription:
        redis_server.stop()
        redis_server.start()

        assert await receive_item(subscription) is PushSignal.MESSAGES_LOST
        publisher.send(USER_ID, PAYLOAD)
        assert await receive_item(subscription) == PAYLOAD_JSON


async def test_subscriber_reconnects_when_ping_is_unanswered(redis_server, monkeypatch):
    monkeypatch.setattr(redis_push, "PING_INTERVAL_SECONDS", 0.2)
    async with subscribe_user(redis_server) as subscription:
        Redis.from_url(redis_server.url).client_pause(1500)

        assert await receive_item(subscription) is PushSignal.MESSAGES_LOST


def test_send_raises_during_outage(redis_server, publisher):
    redis_server.stop()

    with pytest.raises(GatewayUnavailableError):
        publisher.send(USER_ID, PAYLOAD)
