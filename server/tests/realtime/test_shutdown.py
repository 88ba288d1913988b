import asyncio
from contextlib import suppress

from forkmark.realtime.hub import SocketHub


async def test_shutdown_ends_a_listener_that_swallows_a_cancellation(factory, monkeypatch):
    is_started = asyncio.Event()

    async def listen_forever(_hub):
        """Like redis-py on Python 3.11, when a send completes as the cancellation arrives."""
        is_started.set()
        with suppress(asyncio.CancelledError):
            await asyncio.Event().wait()
        await asyncio.Event().wait()

    async def start_and_stop_server():
        async with factory.start_variant():
            await is_started.wait()

    monkeypatch.setattr(SocketHub, "listen_forever", listen_forever)
    server_task = asyncio.create_task(start_and_stop_server())

    await asyncio.wait([server_task], timeout=10)

    assert server_task.done()
