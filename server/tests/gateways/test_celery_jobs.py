import os
import socket
import subprocess
import sys
from pathlib import Path

import pytest
from kombu import Connection
from redis import Redis
from sqlalchemy import select

from damla.accounts.models import User
from damla.gateways.celery_jobs import CeleryJobGateway
from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.jobs import JobQueue
from damla.gateways.redis_cache import RedisCacheGateway
from dev.settings import DEV_SECRET_KEY
from dev.stack.processes import LOOPBACK_HOST, RedisServer, find_free_port, wait_until
from tests.accounts.factories import create_user
from tests.gateways.sample_jobs import fail_first_attempt, rename_user

SERVER_DIRECTORY = Path(__file__).parents[2]
# The `celery` command, with the sample jobs registered first.
CELERY_SCRIPT = "import tests.gateways.sample_jobs; from celery.__main__ import main; main()"


@pytest.fixture(scope="module")
def broker_url(migrated_engine, database_url, tmp_path_factory):
    """The URL of a Redis server that damla.worker consumes, with beat running."""
    schedule_path = tmp_path_factory.mktemp("beat") / "schedule"
    arguments = ["-A", "damla.worker", "worker", "--concurrency=1", "--beat", "-s", schedule_path]
    with RedisServer() as redis_server:
        environment = os.environ | {
            "DATABASE_URL": database_url,
            "REDIS_URL": redis_server.url,
            "SMTP_HOST": LOOPBACK_HOST,
            "SMTP_PORT": str(find_free_port()),
            "PUBLIC_URL": "https://damla.example",
            "PANEL_URL": "https://panel.damla.example",
            "SECRET_KEY": DEV_SECRET_KEY.get_secret_value(),
        }
        command = [sys.executable, "-c", CELERY_SCRIPT, *arguments]
        with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as worker:
            yield redis_server.url
            worker.terminate()


@pytest.mark.parametrize("queue", JobQueue)
def test_worker_without_queue_option_runs_job_of_each_queue(broker_url, session, queue):
    user = create_user(session)

    CeleryJobGateway(broker_url).enqueue(
        rename_user.name, [str(user.id), "Çağrı Işık"], queue=queue
    )

    statement = select(User.id).where(User.display_name == "Çağrı Işık")
    assert wait_until(lambda: session.scalar(statement)) == user.id


def test_worker_retries_job_after_gateway_outage(broker_url):
    CeleryJobGateway(broker_url).enqueue(fail_first_attempt.name, [])

    cache = RedisCacheGateway(broker_url)
    assert wait_until(lambda: cache.get("second-attempt")) == "succeeded"


def test_beat_runs_periodic_job(broker_url):
    cache = RedisCacheGateway(broker_url)

    assert wait_until(lambda: cache.get("periodic-run")) == "recorded"


def test_enqueue_raises_during_outage(redis_server):
    gateway = CeleryJobGateway(redis_server.url)
    gateway.enqueue(fail_first_attempt.name, [])
    redis_server.stop()

    with pytest.raises(GatewayUnavailableError):
        gateway.enqueue(fail_first_attempt.name, [])


def test_enqueue_times_out_when_broker_does_not_answer():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        gateway = CeleryJobGateway(f"redis://{LOOPBACK_HOST}:{listener.getsockname()[1]}/0")

        with pytest.raises(GatewayUnavailableError, match="Timeout"):
            gateway.enqueue(fail_first_attempt.name, [])


def test_enqueue_succeeds_after_outage(redis_server):
    gateway = CeleryJobGateway(redis_server.url)
    redis_server.stop()
    with pytest.raises(GatewayUnavailableError):
        gateway.enqueue(fail_first_attempt.name, [])
    redis_server.start()

    gateway.enqueue(fail_first_attempt.name, [])

    assert Redis.from_url(redis_server.url).llen("celery") == 1


def test_low_priority_job_is_consumed_last(redis_server):
    gateway = CeleryJobGateway(redis_server.url)
    gateway.enqueue("render", [], is_low_priority=True)
    gateway.enqueue("alert", [])

    with Connection(redis_server.url) as connection, connection.SimpleQueue("celery") as queue:
        assert [queue.get(timeout=10).headers["task"] for _ in range(2)] == ["alert", "render"]
