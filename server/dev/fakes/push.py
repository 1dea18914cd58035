import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import AbstractContextManager, asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from pydantic import BaseModel

from damla.gateways.push import PushRequest
from damla.gateways.subscriptions import PushItem, PushSignal, Subscription, SubscriptionRegistry
from dev.fakes.availability import FakeService


@dataclass(frozen=True)
class PushSend:
    user_id: UUID
    payload: BaseModel


class FakePushGateway(FakeService):
    """Records each send, and delivers it to the WebSockets of this process."""

    def __init__(self) -> None:
        self.sends: list[PushSend] = []
        # A test can serve the same gateways from several event loops.
        self._registries: dict[asyncio.AbstractEventLoop, SubscriptionRegistry] = {}

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        loop = asyncio.get_running_loop()
        self._registries[loop] = SubscriptionRegistry()
        try:
            yield
        finally:
            del self._registries[loop]

    def register(self, user_id: UUID) -> AbstractContextManager[Subscription]:
        return self._registries[asyncio.get_running_loop()].register(user_id.hex)

    def send(self, user_id: UUID, payload: BaseModel) -> None:
        self.send_batch([user_id], payload)

    def send_batch(self, user_ids: Sequence[UUID], payload: BaseModel) -> None:
        self.check_availability()
        self.sends.extend(PushSend(user_id, payload) for user_id in user_ids)
        self._deliver(user_ids, payload.model_dump_json(by_alias=True))

    def send_batches(self, batches: Sequence[PushRequest]) -> None:
        for user_ids, payload in batches:
            self.send_batch(list(user_ids), payload)

    def reauthenticate(self, user_id: UUID) -> None:
        self.check_availability()
        self._deliver([user_id], PushSignal.REAUTHENTICATE)

    def _deliver(self, user_ids: Sequence[UUID], item: PushItem) -> None:
        hex_user_ids = [user_id.hex for user_id in user_ids]
        for loop, registry in list(self._registries.items()):
            loop.call_soon_threadsafe(registry.deliver, hex_user_ids, item)
