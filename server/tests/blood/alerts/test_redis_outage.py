from dataclasses import replace

import pytest
from redis import Redis

from damla.blood.alerts.jobs import retry_unsent_blood_alerts
from damla.blood.models import BloodRequest, BloodRequestStatus
from damla.gateways.celery_jobs import CeleryJobGateway
from damla.gateways.redis_push import CHANNEL, PushBatch, RedisPushGateway
from dev.fakes.jobs import FakeJobGateway
from tests.blood.alerts.factories import create_donor, list_inbox_item_ids, publish_request


@pytest.fixture
def app_gateways(gateways, redis_server):
    url = redis_server.url
    return replace(gateways, push=RedisPushGateway(url), jobs=CeleryJobGateway(url))


@pytest.fixture
def worker(settings, engine, gateways, clock, redis_server):
    """Runs jobs in this process, and pushes through the real Redis."""
    jobs = FakeJobGateway(settings, engine, lambda: worker_gateways, clock.get_now)
    worker_gateways = replace(gateways, push=RedisPushGateway(redis_server.url), jobs=jobs)
    return jobs


@pytest.fixture
def donor(session):
    return create_donor(session)


@pytest.fixture(autouse=True)
def request_id(client, session, clock, redis_server, donor):
    """A request that was published a minute ago, while Redis was down."""
    redis_server.stop()
    request_id = publish_request(client, session)
    clock.advance(minutes=1)
    return request_id


def run_retry_job(worker):
    worker.enqueue(retry_unsent_blood_alerts.name, [])


def collect_pushed_user_ids(redis_server, worker):
    """Run the retry job, and return the recipients of the batches that it published."""
    with Redis.from_url(redis_server.url) as redis, redis.pubsub() as subscription:
        subscription.subscribe(CHANNEL)
        subscription.get_message(timeout=None)
        run_retry_job(worker)
        # The reply to PING follows every message that was published before it.
        subscription.ping()
        user_ids = []
        while (message := subscription.get_message(timeout=None))["type"] != "pong":
            user_ids += PushBatch.model_validate_json(message["data"]).user_ids
        return user_ids


def test_request_is_in_the_inbox_during_the_outage(client, session, donor, request_id):
    assert list_inbox_item_ids(client, session, donor) == [request_id]


def test_request_is_pushed_once_when_redis_returns(redis_server, worker, donor):
    run_retry_job(worker)

    redis_server.start()

    assert collect_pushed_user_ids(redis_server, worker) == [donor.id.hex]
    assert collect_pushed_user_ids(redis_server, worker) == []


def test_request_closed_during_the_outage_is_not_pushed(session, redis_server, worker, request_id):
    session.get(BloodRequest, request_id).status = BloodRequestStatus.FULFILLED
    session.commit()

    redis_server.start()

    assert collect_pushed_user_ids(redis_server, worker) == []
