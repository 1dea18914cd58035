"""Celery entry point: run `celery -A damla.worker worker`, and exactly one `... beat`."""

from datetime import UTC, datetime

from celery import Celery
from pydantic import JsonValue
from sqlalchemy.exc import OperationalError

import damla.routers  # noqa: F401 (registers every model)
from damla.core.database import create_database_engine, create_session_factory
from damla.core.jobs import AnyJob, JobContext, load_jobs, run_job
from damla.core.settings import Settings
from damla.gateways.errors import GatewayUnavailableError
from damla.gateways.production import create_production_gateways

# The delay's upper bound doubles from 1 second to 10 minutes: about 50 minutes in all, on average.
MAX_JOB_RETRIES = 18

settings = Settings()
gateways = create_production_gateways(settings)
session_factory = create_session_factory(create_database_engine(settings), gateways)

app = Celery("damla", broker=settings.redis_url)
app.conf.update(
    task_acks_late=True,
    task_ignore_result=True,
    # A notification must not wait behind a slow job that its worker process prefetched.
    worker_prefetch_multiplier=1,
    broker_connection_max_retries=None,
    broker_connection_retry_on_startup=True,
)


def register_task(job: AnyJob) -> None:
    @app.task(
        name=job.name,
        autoretry_for=(GatewayUnavailableError, OperationalError),
        retry_backoff=True,
        max_retries=MAX_JOB_RETRIES,
    )
    def run_task(*arguments: JsonValue) -> None:
        with session_factory() as session:
            context = JobContext(session, settings, gateways, datetime.now(UTC))
            run_job(context, job.name, list(arguments))

    if job.interval:
        # `expires` drops the runs that accumulate while no worker is running.
        interval_seconds = job.interval.total_seconds()
        app.add_periodic_task(
            interval_seconds, run_task.s(), name=job.name, expires=interval_seconds
        )


for registered_job in load_jobs():
    register_task(registered_job)
