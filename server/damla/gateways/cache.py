from datetime import timedelta
from typing import Protocol


class CacheGateway(Protocol):
    """A cache shared by all processes. An outage is a miss: no method raises."""

    def get(self, key: str) -> str | None: ...

    def set(self, key: str, value: str, time_to_live: timedelta) -> None: ...
