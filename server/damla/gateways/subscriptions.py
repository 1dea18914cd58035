"""The per-process side of push: one bounded queue for each open socket."""

import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from enum import Enum

MAX_PENDING_MESSAGES = 256


class PushSignal(Enum):
    """An instruction to the socket's handler, queued in order with the messages."""

    REAUTHENTICATE = "reauthenticate"
    MESSAGES_LOST = "messages_lost"


PushItem = str | PushSignal
"""A serialised message or a signal."""


class Subscription:
    """A socket's queue. Each socket drains its own, so a slow one delays no other."""

    def __init__(self) -> None:
        self._items: list[PushItem] = []
        self._has_items = asyncio.Event()

    def put(self, item: PushItem) -> None:
        if len(self._items) >= MAX_PENDING_MESSAGES:
            self._items = [PushSignal.MESSAGES_LOST]
        self._items.append(item)
        self._has_items.set()

    async def get(self) -> PushItem:
        while not self._items:
            self._has_items.clear()
            await self._has_items.wait()
        return self._items.pop(0)


class SubscriptionRegistry:
    """Subscriptions by user id. Ids are strings, so that routing a batch parses no UUID."""

    def __init__(self) -> None:
        self._subscriptions: dict[str, list[Subscription]] = {}

    @contextmanager
    def register(self, user_id: str) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions.setdefault(user_id, []).append(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[user_id].remove(subscription)
            if not self._subscriptions[user_id]:
                del self._subscriptions[user_id]

    def deliver(self, user_ids: Iterable[str], item: PushItem) -> None:
        """Not thread-safe: call it on the event loop that runs the sockets."""
        for user_id in user_ids:
            for subscription in self._subscriptions.get(user_id, ()):
                subscription.put(item)

    def broadcast(self, item: PushItem) -> None:
        self.deliver(self._subscriptions, item)
