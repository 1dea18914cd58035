from typing import Protocol

from pydantic import JsonValue


class JobGateway(Protocol):
    def enqueue(
        self, job_name: str, arguments: list[JsonValue], *, is_low_priority: bool = False
    ) -> None:
        """Queue one run of a job. Raises GatewayUnavailableError if the broker is unreachable."""
