import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, Response, WebSocket, status

from damla.core.dependencies import GatewaysDep, NowDep
from damla.notifications.push_socket import PushSocket
from damla.notifications.schemas import PushMessage

# Leaves most of the connection pool to HTTP requests when every socket reconnects at once.
MAX_CONCURRENT_AUTHENTICATIONS = 4


@asynccontextmanager
async def listen_for_push_messages(app: FastAPI) -> AsyncIterator[None]:
    app.state.socket_authentication_semaphore = asyncio.Semaphore(MAX_CONCURRENT_AUTHENTICATIONS)
    async with app.state.gateways.push.listen():
        yield


router = APIRouter(tags=["push"], lifespan=listen_for_push_messages)


@router.websocket("/ws")
async def serve_push_socket(websocket: WebSocket, gateways: GatewaysDep, now: NowDep) -> None:
    semaphore = websocket.app.state.socket_authentication_semaphore
    await PushSocket(websocket, gateways.push, semaphore, connected_at=now).serve()


# OpenAPI has no WebSocket routes, so this route documents the handshake and the messages.
@router.get(
    "/ws",
    status_code=status.HTTP_426_UPGRADE_REQUIRED,
    response_description="The request is not a WebSocket handshake",
    responses={status.HTTP_200_OK: {"model": PushMessage, "description": "Each server message"}},
)
async def describe_push_socket() -> Response:
    """WebSocket for notifications and live updates.

    Send `{"sessionToken": "..."}` first, unless the handshake carries the session cookie.
    Close code 4401 means "sign in again"; reconnect after any other code.
    """
    return Response(status_code=status.HTTP_426_UPGRADE_REQUIRED, headers={"Upgrade": "websocket"})
