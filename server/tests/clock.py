from datetime import UTC, datetime, timedelta


class Clock:
    """The time that routes, jobs and fakes see. It follows real time until a test sets it."""

    def __init__(self):
        self._fixed_time = None

    def get_now(self):
        return self._fixed_time or datetime.now(UTC)

    def set(self, instant):
        self._fixed_time = instant

    def advance(self, **duration):
        self.set(self.get_now() + timedelta(**duration))
