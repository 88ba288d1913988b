import asyncio
import subprocess
from contextlib import contextmanager

from arq import create_pool

from dev.adapters import create_dev_adapters
from dev.settings import DevSettings
from forkmark.jobs.registry import create_worker_settings
from tests.ports import find_free_port


@contextmanager
def run_redis_server(port):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with subprocess.Popen(command, stdout=subprocess.DEVNULL) as process:
        try:
            yield
        finally:
            process.terminate()


async def test_workers_redis_command_waits_for_a_restart():
    port = find_free_port()
    settings = DevSettings(redis_url=f"redis://127.0.0.1:{port}")
    redis_settings = create_worker_settings(settings, create_dev_adapters())["redis_settings"]
    with run_redis_server(port):
        pool = await create_pool(redis_settings)
        await pool.connection_pool.disconnect()

    ping = asyncio.create_task(pool.ping())
    # Lets the first attempt fail before the server is back.
    await asyncio.wait([ping], timeout=1.5)
    with run_redis_server(port):
        assert await asyncio.wait_for(ping, timeout=30)
        await pool.aclose()
