import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket
from fastapi.security.utils import get_authorization_scheme_param
from pydantic import RootModel

from forkmark.auth.access_tokens import decode_access_token
from forkmark.errors import ApiError, UnauthorizedError, UnavailableError
from forkmark.realtime.connection import find_sign_in, serve_socket
from forkmark.realtime.events import Event
from forkmark.realtime.hub import SocketHub
from forkmark.resources import REDIS_TIMEOUT_SECONDS, ResourcesDep

CANCEL_INTERVAL_SECONDS = 0.1


class RealtimeEvent(RootModel[Event]):
    pass


@asynccontextmanager
async def _run_socket_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.socket_hub = SocketHub(app.state.resources)
    listener = asyncio.create_task(app.state.socket_hub.listen_forever())
    yield
    # Repeated, because on Python 3.11 redis-py's `asyncio.wait_for` can swallow a cancellation.
    while listener.cancel():
        await asyncio.wait([listener], timeout=CANCEL_INTERVAL_SECONDS)


router = APIRouter(tags=["realtime"], lifespan=_run_socket_hub)


@router.get("/ws", responses={200: {"model": RealtimeEvent, "description": "Each text frame."}})
async def describe_socket() -> None:
    """A WebSocket: send the bearer header with the handshake. A plain GET is refused."""
    raise ApiError("websocket_required", "This address only accepts WebSocket connections.")


@router.websocket("/ws")
async def open_socket(websocket: WebSocket, resources: ResourcesDep) -> None:
    scheme, token = get_authorization_scheme_param(websocket.headers.get("Authorization"))
    if scheme.lower() != "bearer":
        raise UnauthorizedError("invalid_access_token")
    claims = decode_access_token(resources.settings, token)

    hub: SocketHub = websocket.app.state.socket_hub
    try:
        await asyncio.wait_for(hub.is_listening.wait(), REDIS_TIMEOUT_SECONDS)
    except TimeoutError:
        raise UnavailableError("unavailable", "Live updates are unavailable right now.") from None

    sign_in = await find_sign_in(resources, claims)
    if sign_in is None:
        raise UnauthorizedError("invalid_access_token")
    # Subscribed before the handshake ends, so the app's refetch on connection misses nothing.
    with hub.add_subscriber(sign_in.user_id, sign_in.id) as subscriber:
        await websocket.accept()
        await serve_socket(websocket, resources, claims, subscriber)
