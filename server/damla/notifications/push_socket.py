"""One client's WebSocket: authentication, then forwarding from its subscription."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from damla.accounts.cookies import read_session_cookie
from damla.accounts.errors import OriginNotAllowedError
from damla.accounts.sessions import authenticate_session
from damla.core.dependencies import run_in_transaction
from damla.core.errors import UnauthenticatedError
from damla.gateways.push import PushGateway
from damla.gateways.subscriptions import PushSignal, Subscription
from damla.notifications.schemas import AuthenticationMessage, HeartbeatMessage, ReadyMessage

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
UNAUTHENTICATED_CLOSE_CODE = 4401

HEARTBEAT_JSON = HeartbeatMessage().model_dump_json(by_alias=True)
READY_JSON = ReadyMessage(heartbeat_interval_seconds=HEARTBEAT_INTERVAL_SECONDS).model_dump_json(
    by_alias=True
)


@dataclass(frozen=True)
class PushSocket:
    websocket: WebSocket
    push: PushGateway
    authentication_semaphore: asyncio.Semaphore
    connected_at: datetime

    async def serve(self) -> None:
        await self.websocket.accept()
        with suppress(WebSocketDisconnect):
            try:
                await self._subscribe(await self._read_session_token())
            except UnauthenticatedError as error:
                await self.websocket.close(UNAUTHENTICATED_CLOSE_CODE, error.message)
            except OperationalError:
                await self.websocket.close(
                    status.WS_1013_TRY_AGAIN_LATER, "The database is unavailable"
                )
            except (TimeoutError, ValidationError):
                await self.websocket.close(
                    status.WS_1008_POLICY_VIOLATION,
                    f"Expected {{sessionToken}} within {AUTHENTICATION_TIMEOUT_SECONDS} seconds",
                )

    async def _read_session_token(self) -> str:
        # A browser also attaches the cookie for other origins, which then need their own token.
        with suppress(OriginNotAllowedError):
            if token := read_session_cookie(self.websocket):
                return token
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            text = await self._receive_text()
        return AuthenticationMessage.model_validate_json(text).session_token

    async def _authenticate(self, token: str) -> UUID:
        async with self.authentication_semaphore:
            transaction = run_in_transaction(
                self.websocket,
                lambda session: authenticate_session(session, token, self.connected_at).user_id,
            )
            # A disconnect cancels this task, and a cancelled statement loses its connection.
            # Without `return_exceptions`, asyncio would then log a revoked token as an error.
            [result] = await asyncio.shield(asyncio.gather(transaction, return_exceptions=True))
        if isinstance(result, BaseException):
            raise result
        return result

    async def _subscribe(self, token: str) -> None:
        """Forward messages until WebSocketDisconnect or UnauthenticatedError is raised."""
        with self.push.register(await self._authenticate(token)) as subscription:
            # This sends the ready message, and detects a sign-out that preceded the registration.
            subscription.put(PushSignal.MESSAGES_LOST)
            tasks = [
                asyncio.create_task(self._forward_messages(subscription, token)),
                asyncio.create_task(self._discard_client_messages()),
            ]
            try:
                await send_heartbeats_until_failure(subscription, tasks)
            finally:
                for task in tasks:
                    task.cancel()

    async def _forward_messages(self, subscription: Subscription, token: str) -> None:
        while True:
            match await subscription.get():
                case str(message):
                    await self.websocket.send_text(message)
                case PushSignal.REAUTHENTICATE:
                    await self._authenticate(token)
                case PushSignal.MESSAGES_LOST:
                    # One of the lost items may have been REAUTHENTICATE.
                    await self._authenticate(token)
                    await self.websocket.send_text(READY_JSON)

    async def _discard_client_messages(self) -> None:
        while True:
            await self._receive_text()

    async def _receive_text(self) -> str:
        """Unlike WebSocket.receive_text, return "" for a binary frame instead of failing."""
        event = await self.websocket.receive()
        if event["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(event["code"])
        return event.get("text") or ""


async def send_heartbeats_until_failure(
    subscription: Subscription, tasks: list[asyncio.Task[None]]
) -> None:
    """Queue a heartbeat at every interval, and raise the first exception of `tasks`."""
    while True:
        failed_tasks, _ = await asyncio.wait(
            tasks, timeout=HEARTBEAT_INTERVAL_SECONDS, return_when=asyncio.FIRST_EXCEPTION
        )
        await asyncio.gather(*failed_tasks)
        subscription.put(HEARTBEAT_JSON)
