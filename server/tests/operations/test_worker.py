import asyncio
from contextlib import asynccontextmanager, suppress
from dataclasses import replace

from arq import create_pool

from dev.adapters import create_dev_adapters
from forkmark.jobs.registry import create_worker_settings
from tests.ports import find_free_port


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65_536):
            writer.write(data)
    writer.close()


@asynccontextmanager
async def forward_port(port, redis_settings):
    """Make the real Redis reachable on `port`, so that a test can take it away."""

    async def forward_connection(reader, writer):
        redis_reader, redis_writer = await asyncio.open_connection(
            redis_settings.host, redis_settings.port
        )
        await asyncio.gather(copy_stream(reader, redis_writer), copy_stream(redis_reader, writer))

    async with await asyncio.start_server(forward_connection, "127.0.0.1", port):
        yield


async def test_workers_redis_command_waits_for_a_restart(settings):
    port = find_free_port()
    redis_settings = create_worker_settings(settings, create_dev_adapters())["redis_settings"]
    async with forward_port(port, redis_settings):
        pool = await create_pool(replace(redis_settings, host="127.0.0.1", port=port))
        await pool.connection_pool.disconnect()

    ping = asyncio.create_task(pool.ping())
    # Lets the first attempt fail before the server is back.
    await asyncio.wait([ping], timeout=1.5)
    async with forward_port(port, redis_settings):
        assert await asyncio.wait_for(ping, timeout=30)
        await pool.aclose()
