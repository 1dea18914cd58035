"""Per-minute limits that all API processes share.

A request is counted in memory, so it never waits for Redis. A background task exchanges the counts
with the other processes, so a client can exceed a limit by what it sends between two exchanges.
A limit that must be exact uses rate_limits.py.
"""

import asyncio
import logging
import threading
from collections import Counter
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from pydantic import SecretStr

from damla.core.errors import RateLimitedError
from damla.core.tokens import hash_with_key
from damla.gateways.counters import CounterGateway
from damla.gateways.errors import GatewayUnavailableError

WINDOW_DURATION = timedelta(minutes=1)
EXCHANGE_INTERVAL_SECONDS = 0.5

logger = logging.getLogger(__name__)


@dataclass
class _Window:
    start: datetime
    # The requests to all processes, as far as this one knows of them.
    total_counts: Counter[str] = field(default_factory=Counter)
    # The requests to this process since the last exchange.
    pending_counts: Counter[str] = field(default_factory=Counter)


class RequestLimiter:
    """Thread-safe. While the gateway is unavailable, each process applies the limits alone."""

    def __init__(
        self, counters: CounterGateway, secret_key: SecretStr, get_now: Callable[[], datetime]
    ) -> None:
        self._counters = counters
        self._secret_key = secret_key
        self._get_now = get_now
        self._lock = threading.Lock()
        self._window = _Window(get_now())

    def count_request(self, limits_by_subject: Mapping[str, int]) -> None:
        """Count one request for every subject, or for none if one of them is at its limit."""
        # A subject holds a token or an IP address, neither of which may reach Redis.
        limits_by_key = {
            hash_with_key(subject, self._secret_key): limit
            for subject, limit in limits_by_subject.items()
        }
        with self._lock:
            now = self._get_now()
            window_start = now.replace(second=0, microsecond=0)
            if window_start != self._window.start:
                self._window = _Window(window_start)
            for key, limit in limits_by_key.items():
                if self._window.total_counts[key] >= limit:
                    retry_after = window_start + WINDOW_DURATION - now
                    raise RateLimitedError(f"The limit is {limit} requests a minute", retry_after)
            for key in limits_by_key:
                self._window.total_counts[key] += 1
                self._window.pending_counts[key] += 1

    def exchange_counts(self) -> None:
        """Add the pending counts to the shared totals, and adopt those totals."""
        with self._lock:
            window = self._window
            increments, window.pending_counts = window.pending_counts, Counter()
        if not increments:
            return
        group_name = f"requests:{window.start.isoformat()}"
        try:
            totals = self._counters.increment(group_name, increments, WINDOW_DURATION)
        except GatewayUnavailableError as error:
            logger.warning("Exchanging request counts failed: %s", error)
            return
        with self._lock:
            for key, total in totals.items():
                # Redis restarts without its data, so its total can be the lower one.
                window.total_counts[key] = max(
                    window.total_counts[key], total + window.pending_counts[key]
                )

    async def exchange_counts_periodically(self) -> None:
        while True:
            await asyncio.sleep(EXCHANGE_INTERVAL_SECONDS)
            await asyncio.to_thread(self.exchange_counts)
