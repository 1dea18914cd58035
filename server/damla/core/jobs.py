"""Background jobs: defined in each domain's jobs.py, and run through the jobs gateway."""

import importlib
import inspect
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any, Generic, TypeVarTuple

from pydantic import JsonValue, TypeAdapter
from pydantic_core import to_jsonable_python
from sqlalchemy.orm import Session

from damla.core.settings import Settings
from damla.core.transactions import run_after_commit
from damla.gateways import Gateways
from damla.gateways.jobs import JobQueue

PACKAGE_DIRECTORY = Path(__file__).parents[1]

Arguments = TypeVarTuple("Arguments")


@dataclass(frozen=True)
class JobContext:
    session: Session
    settings: Settings
    gateways: Gateways
    now: datetime


@dataclass(frozen=True)
class Job(Generic[*Arguments]):
    name: str
    function: Callable[[JobContext, *Arguments], None]
    interval: timedelta | None
    queue: JobQueue
    is_low_priority: bool


AnyJob = Job[*tuple[Any, ...]]

_jobs_by_name: dict[str, AnyJob] = {}


def define_job(
    *,
    interval: timedelta | None = None,
    queue: JobQueue = JobQueue.DEFAULT,
    is_low_priority: bool = False,
) -> Callable[[Callable[[JobContext, *Arguments], None]], Job[*Arguments]]:
    """Register a function as a job. With `interval`, it also runs periodically, without arguments.

    A job must be idempotent: it is retried when it raises GatewayUnavailableError or loses the
    database, and redelivered when its worker dies. With `is_low_priority`, an enqueued run starts
    only when no other job of its `queue` is waiting.
    """

    def register_job(function: Callable[[JobContext, *Arguments], None]) -> Job[*Arguments]:
        name = f"{function.__module__}.{function.__name__}"
        job = Job(name, function, interval, queue, is_low_priority)
        _jobs_by_name[job.name] = job
        return job

    return register_job


def load_jobs() -> list[AnyJob]:
    """Import every domain's jobs.py, and return all registered jobs."""
    for path in sorted(PACKAGE_DIRECTORY.rglob("jobs.py")):
        package_name = ".".join(path.parent.relative_to(PACKAGE_DIRECTORY).parts)
        importlib.import_module(f"damla.{package_name}.jobs")
    return list(_jobs_by_name.values())


def get_session_gateways(session: Session) -> Gateways:
    gateways: Gateways = session.info["gateways"]
    return gateways


def enqueue_job(session: Session, job: Job[*Arguments], *arguments: *Arguments) -> None:
    """Queue `job` once `session` commits, so that it sees the rows and a rollback discards it."""
    job_gateway = get_session_gateways(session).jobs
    json_arguments = to_jsonable_python(arguments)
    run_after_commit(
        session,
        lambda: job_gateway.enqueue(
            job.name, json_arguments, queue=job.queue, is_low_priority=job.is_low_priority
        ),
    )


def run_job(context: JobContext, job_name: str, json_arguments: list[JsonValue]) -> None:
    """Parse `json_arguments` by the job's annotations, call it, and commit `context.session`."""
    function = _jobs_by_name[job_name].function
    _, *parameters = inspect.signature(function, eval_str=True).parameters.values()
    arguments = [
        TypeAdapter(parameter.annotation).validate_python(value)
        for parameter, value in zip(parameters, json_arguments, strict=True)
    ]
    function(context, *arguments)
    context.session.commit()
