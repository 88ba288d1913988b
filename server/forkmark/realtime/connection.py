"""Serves one open socket."""

import asyncio

from fastapi import WebSocket, WebSocketDisconnect

from forkmark.auth.access_tokens import AccessClaims
from forkmark.auth.models import SignInSession
from forkmark.clock import get_current_time
from forkmark.database import open_transaction
from forkmark.realtime.events import BaseEvent
from forkmark.realtime.hub import CloseCode, Subscriber
from forkmark.resources import Resources

CLOSE_TIMEOUT_SECONDS = 5


async def find_sign_in(resources: Resources, claims: AccessClaims) -> SignInSession | None:
    """Uses a transaction of its own, so that an open socket holds no database connection."""
    async with open_transaction(resources) as session:
        return await session.get(SignInSession, claims.sign_in_session_id)


async def serve_socket(
    websocket: WebSocket, resources: Resources, claims: AccessClaims, subscriber: Subscriber
) -> None:
    """Forward events until the client leaves, the token expires or the hub asks for a close."""

    async def forward_messages() -> None:
        while True:
            message = await subscriber.messages.get()
            if isinstance(message, BaseEvent):
                await websocket.send_text(message.model_dump_json())
            elif await find_sign_in(resources, claims) is None:
                subscriber.request_close(CloseCode.UNAUTHORIZED)
                return

    async def wait_for_disconnect() -> None:
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        raise WebSocketDisconnect

    async def close_at_token_expiry() -> None:
        await asyncio.sleep((claims.expires_at - get_current_time()).total_seconds())
        subscriber.request_close(CloseCode.UNAUTHORIZED)

    try:
        async with asyncio.TaskGroup() as group:
            tasks = [
                group.create_task(run())
                for run in (forward_messages, wait_for_disconnect, close_at_token_expiry)
            ]
            close_code = await subscriber.close_code
            for task in tasks:
                task.cancel()
        # A client that has stopped reading cannot take the close frame either.
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            await websocket.close(close_code)
    except* (WebSocketDisconnect, TimeoutError):
        pass
