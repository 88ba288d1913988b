"""Fixtures on real PostgreSQL and Redis.

The suite creates one database from the migrations and drops it at the end. Tests commit for real
and stay independent by creating their own users and places.
"""

from contextlib import AsyncExitStack
from uuid import uuid4

import httpx
import hypothesis
import pytest

from dev.adapters import create_dev_adapters
from dev.databases import create_database, drop_database, replace_database_name
from dev.settings import DevSettings
from forkmark.app import create_app
from tests.factories import Factory
from tests.friends.factories import create_friend
from tests.realtime.sockets import open_event_socket
from tests.servers import serve_app
from tests.smtp import serve_smtp

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def settings():
    run_name = f"forkmark_test_{uuid4().hex[:12]}"
    settings = DevSettings(
        database_url=replace_database_name(DevSettings().database_url, run_name),
        redis_key_prefix=run_name,
    )
    try:
        await create_database(settings)
        yield settings
    finally:
        await drop_database(settings)


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, create_dev_adapters())
    async with app.router.lifespan_context(app):
        yield app
        redis = app.state.resources.redis
        async for key in redis.scan_iter(f"{settings.redis_key_prefix}:*"):
            await redis.delete(key)


@pytest.fixture(scope="session")
def resources(app):
    return app.state.resources


@pytest.fixture(scope="session")
def factory(app):
    return Factory(app)


@pytest.fixture
def client(factory) -> httpx.AsyncClient:
    """A client that is not signed in."""
    return factory.create_client()


@pytest.fixture
async def user(factory):
    return await factory.create_user()


@pytest.fixture
async def other_user(factory):
    return await factory.create_user()


@pytest.fixture
async def friend(factory, user):
    """A friend of `user`."""
    return await create_friend(factory, user)


@pytest.fixture
async def pro_user(factory):
    return await factory.create_user(pro_source="lifetime")


@pytest.fixture
async def place(factory):
    return await factory.create_place()


@pytest.fixture(scope="session")
async def server_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.fixture
async def open_socket(server_url, resources):
    """`await open_socket(user)` returns an `EventSocket` that closes when the test ends."""
    async with AsyncExitStack() as stack:
        yield lambda user: stack.enter_async_context(open_event_socket(server_url, resources, user))


@pytest.fixture
def smtp_server():
    with serve_smtp() as server:
        yield server
