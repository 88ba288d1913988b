"""Replaces Starlette's plain-text 413 response with an error body that names the limit."""

from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from forkmark.errors import TooLargeError

MEGABYTE = 1024 * 1024


class BodyLimitMessageMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                limit = scope[MAX_BODY_SIZE_SCOPE_KEY] // MEGABYTE
                error = TooLargeError("too_large", f"That’s too large. The limit is {limit} MB.")
                await error.to_response()(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
