import asyncio
from contextlib import AsyncExitStack

from forkmark.engine import POOL_SIZE, create_database_engine


async def test_returned_connection_goes_to_the_earliest_waiter(settings):
    engine = create_database_engine(settings)
    served_names = []

    async def use_connection(name):
        async with engine.connect():
            served_names.append(name)

    async with AsyncExitStack() as stack:
        stack.push_async_callback(engine.dispose)
        connections = [await stack.enter_async_context(engine.connect()) for _ in range(POOL_SIZE)]
        waiter = asyncio.create_task(use_connection("earlier"))
        await asyncio.sleep(0)  # Yields to the task, which then waits for a connection.

        await connections[0].close()
        await use_connection("later")
        await waiter

    assert served_names == ["earlier", "later"]
