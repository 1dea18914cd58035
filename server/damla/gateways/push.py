from collections.abc import Collection, Sequence
from contextlib import AbstractAsyncContextManager, AbstractContextManager
from typing import Protocol
from uuid import UUID

from pydantic import BaseModel

from damla.gateways.subscriptions import Subscription

# The ids of the recipients, and their payload.
PushRequest = tuple[Collection[UUID], BaseModel]


class PushGateway(Protocol):
    """Delivers messages to users' open WebSockets, in whichever process holds them.

    The `send` methods and `reauthenticate` are thread-safe, and raise GatewayUnavailableError if
    the message could not be published.
    """

    def listen(self) -> AbstractAsyncContextManager[None]:
        """Route messages to this process's subscriptions while the context is open."""

    def register(self, user_id: UUID) -> AbstractContextManager[Subscription]:
        """Subscribe one socket to the user's messages while the context is open."""

    def send(self, user_id: UUID, payload: BaseModel) -> None: ...

    def send_batch(self, user_ids: Sequence[UUID], payload: BaseModel) -> None:
        """Serialise `payload` once, and publish it once for all of `user_ids`."""

    def send_batches(self, batches: Sequence[PushRequest]) -> None:
        """`send_batch` for each of `batches`, in order and in one round trip."""

    def reauthenticate(self, user_id: UUID) -> None:
        """Make the user's sockets check their session token again, and close if it is revoked.

        Call it after committing a sign-out, a suspension or a deletion.
        """
