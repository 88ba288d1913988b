"""Lets the browser preview open `/ws`. A browser cannot send headers with a handshake."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

BEARER_SUBPROTOCOL = "bearer"


class SubprotocolBearerMiddleware:
    """Turns the subprotocols `["bearer", token]` into an Authorization header."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        subprotocols = scope.get("subprotocols", [])
        if len(subprotocols) != 2 or subprotocols[0] != BEARER_SUBPROTOCOL:
            await self.app(scope, receive, send)
            return

        async def send_with_subprotocol(message: Message) -> None:
            if message["type"] == "websocket.accept":
                message["subprotocol"] = BEARER_SUBPROTOCOL
            await send(message)

        headers = [*scope["headers"], (b"authorization", f"Bearer {subprotocols[1]}".encode())]
        await self.app({**scope, "headers": headers}, receive, send_with_subprotocol)
