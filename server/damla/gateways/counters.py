from collections.abc import Mapping
from datetime import timedelta
from typing import Protocol


class CounterGateway(Protocol):
    """Groups of counters that all processes share."""

    def increment(
        self, group_name: str, increments: Mapping[str, int], time_to_live: timedelta
    ) -> dict[str, int]:
        """Return the new total for each key of `increments`, or raise GatewayUnavailableError.

        The whole group is deleted `time_to_live` after its last increment.
        """
