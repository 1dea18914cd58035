from collections import Counter
from collections.abc import Callable, Mapping
from datetime import datetime, timedelta

from dev.fakes.availability import FakeService


class FakeCounterGateway(FakeService):
    def __init__(self, get_now: Callable[[], datetime]) -> None:
        self._get_now = get_now
        self._groups: dict[str, tuple[Counter[str], datetime]] = {}

    def increment(
        self, group_name: str, increments: Mapping[str, int], time_to_live: timedelta
    ) -> dict[str, int]:
        self.check_availability()
        now = self._get_now()
        self._groups = {
            name: (totals, expires_at)
            for name, (totals, expires_at) in self._groups.items()
            if now < expires_at
        }
        totals, _ = self._groups.get(group_name, (Counter(), now))
        totals.update(increments)
        self._groups[group_name] = (totals, now + time_to_live)
        return {key: totals[key] for key in increments}
