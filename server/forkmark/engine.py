"""The PostgreSQL connection pool."""

from functools import partial

import asyncpg
from sqlalchemy import event
from sqlalchemy.engine import AdaptedConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from forkmark.config import DatabaseSettings

POOL_SIZE = 15
TIMEOUT_SECONDS = 10


async def _open_connection(settings: DatabaseSettings) -> asyncpg.Connection:
    try:
        # asyncpg parses the URL itself, so libpq parameters such as sslmode keep their meaning.
        return await asyncpg.connect(
            str(settings.database_url),
            timeout=TIMEOUT_SECONDS,
            # JIT compilation takes longer than any of our queries takes to run.
            server_settings={"timezone": "UTC", "jit": "off"},
        )
    except OSError as error:
        # An unknown host, a missing socket file and a host with several addresses raise OSError.
        raise ConnectionError(str(error)) from error


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(_open_connection, settings),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=TIMEOUT_SECONDS,
        # Bound parameters hold users' notes, which must stay out of logged errors.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    return engine


def _reject_closed_connection(connection: AdaptedConnection, *_pool_arguments: object) -> None:
    """Replace a connection that PostgreSQL closed, without the round trip of `pool_pre_ping`."""
    if connection.driver_connection.is_closed():
        raise DisconnectionError
