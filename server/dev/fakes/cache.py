from collections.abc import Callable
from datetime import datetime, timedelta

from dev.fakes.availability import forbid_call_on_event_loop


class FakeCacheGateway:
    def __init__(self, get_now: Callable[[], datetime]) -> None:
        self._get_now = get_now
        self._entries: dict[str, tuple[str, datetime]] = {}

    def get(self, key: str) -> str | None:
        forbid_call_on_event_loop(self)
        if key not in self._entries:
            return None
        value, expires_at = self._entries[key]
        return value if self._get_now() < expires_at else None

    def set(self, key: str, value: str, time_to_live: timedelta) -> None:
        forbid_call_on_event_loop(self)
        self._entries[key] = (value, self._get_now() + time_to_live)
