from enum import StrEnum
from typing import Protocol

from pydantic import JsonValue


class JobQueue(StrEnum):
    """Each queue has workers of its own, so that slow or stuck jobs cannot delay a push."""

    DEFAULT = "celery"
    # Only for short jobs that wait for nothing but PostgreSQL and Redis.
    PUSH = "push"


class JobGateway(Protocol):
    def enqueue(
        self,
        job_name: str,
        arguments: list[JsonValue],
        *,
        queue: JobQueue = JobQueue.DEFAULT,
        is_low_priority: bool = False,
    ) -> None:
        """Queue one run of a job. Raises GatewayUnavailableError if the broker is unreachable."""
