"""The Celery app of the workers and the scheduler. docs/deployment.md has their commands."""

import logging
import time
from datetime import UTC, datetime, timedelta
from typing import Any

from celery import Celery, Task, signals
from pydantic import JsonValue
from sqlalchemy.exc import OperationalError

import damla.routers  # noqa: F401 (registers every model)
from damla.core.database import create_database_engine, create_session_factory
from damla.core.jobs import AnyJob, JobContext, load_jobs, run_job
from damla.core.logs import JsonFormatter, configure_logging
from damla.core.process_tuning import tune_process
from damla.core.settings import load_settings
from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.jobs import JobQueue
from damla.gateways.production import create_production_gateways
from damla.gateways.request_ids import current_request_id

# The delay's upper bound doubles from 1 second to 10 minutes: about 50 minutes in all, on average.
MAX_JOB_RETRIES = 18
JOB_TIMEOUT = timedelta(minutes=10)
JOB_STATEMENT_TIMEOUT = timedelta(minutes=5)
BROKER_TIMEOUT_SECONDS = 30

logger = logging.getLogger("damla.jobs")

settings = load_settings()
gateways = create_production_gateways(settings)
engine = create_database_engine(settings, JOB_STATEMENT_TIMEOUT)
session_factory = create_session_factory(engine, gateways)

app = Celery("damla", broker=settings.redis_url)
app.conf.update(
    # A worker without `--queues` consumes all of these.
    task_queues={queue.value: {"routing_key": queue.value} for queue in JobQueue},
    task_acks_late=True,
    task_ignore_result=True,
    task_time_limit=JOB_TIMEOUT.total_seconds(),
    # A notification must not wait behind a slow job that its worker process prefetched.
    worker_prefetch_multiplier=1,
    broker_connection_max_retries=None,
    broker_connection_retry_on_startup=True,
    broker_transport_options={
        "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        "socket_timeout": BROKER_TIMEOUT_SECONDS,
        "socket_keepalive": True,
    },
)


@signals.setup_logging.connect
def replace_celery_logging(**_arguments: object) -> None:
    configure_logging(JsonFormatter())


def run_and_log_job(job_name: str, arguments: list[JsonValue], attempt: int) -> None:
    fields = {"job": job_name, "attempt": attempt}
    start_time = time.perf_counter()
    try:
        with session_factory() as session:
            run_job(JobContext(session, settings, gateways, datetime.now(UTC)), job_name, arguments)
    except Exception:
        logger.exception("Job failed", extra={"fields": fields})
        raise
    fields["duration_ms"] = round((time.perf_counter() - start_time) * 1000)
    logger.info("Job finished", extra={"fields": fields})


def register_task(job: AnyJob) -> None:
    @app.task(
        name=job.name,
        bind=True,
        autoretry_for=(GatewayUnavailableError, OperationalError),
        retry_backoff=True,
        max_retries=MAX_JOB_RETRIES,
    )
    def run_task(task: "Task[Any, None]", /, *arguments: JsonValue) -> None:
        # A periodic run has no request, so its task id links it to the jobs that it enqueues.
        current_request_id.set(task.request.get("request_id") or task.request.id)
        run_and_log_job(job.name, list(arguments), attempt=task.request.retries + 1)

    if job.interval:
        # `expires` drops the runs that accumulate while no worker is running.
        interval_seconds = job.interval.total_seconds()
        app.add_periodic_task(
            interval_seconds,
            run_task.s(),
            name=job.name,
            queue=job.queue.value,
            expires=interval_seconds,
        )


for registered_job in load_jobs():
    register_task(registered_job)
tune_process()
