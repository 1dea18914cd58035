from celery import Celery
from pydantic import JsonValue

from damla.gateways.jobs import JobQueue
from damla.gateways.redis_client import REDIS_TIMEOUT_SECONDS, RedisCircuitBreaker
from damla.gateways.request_ids import current_request_id

# On Redis, Celery consumes the lowest number first.
NORMAL_PRIORITY = 0
LOW_PRIORITY = 9


class CeleryJobGateway:
    """Publishes tasks by name for damla.worker. It never retries, because a request is waiting."""

    def __init__(self, redis_url: str) -> None:
        self._breaker = RedisCircuitBreaker()
        self._celery = Celery(broker=redis_url, set_as_current=False)
        self._celery.conf.update(
            task_publish_retry=False,
            broker_transport_options={
                "max_retries": 0,
                "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
                "socket_timeout": REDIS_TIMEOUT_SECONDS,
            },
        )

    def enqueue(
        self,
        job_name: str,
        arguments: list[JsonValue],
        *,
        queue: JobQueue = JobQueue.DEFAULT,
        is_low_priority: bool = False,
    ) -> None:
        with self._breaker.guard_call(f"Enqueueing {job_name}"):
            self._celery.send_task(
                job_name,
                arguments,
                # Keeps the arguments out of the worker's logs.
                argsrepr="(...)",
                headers={"request_id": current_request_id.get()},
                ignore_result=True,
                queue=queue.value,
                priority=LOW_PRIORITY if is_low_priority else NORMAL_PRIORITY,
            )
