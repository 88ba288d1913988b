"""The PostgreSQL connection pool."""

import asyncio
from functools import cached_property
from typing import Any

from sqlalchemy import event
from sqlalchemy.engine import AdaptedConnection, Dialect
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.pool import AsyncAdaptedQueuePool, PoolProxiedConnection
from sqlalchemy.util import await_

from forkmark.config import DatabaseSettings

POOL_SIZE = 15
TIMEOUT_SECONDS = 10
# The routes run about 200 distinct statements. The default of 100 would keep evicting them.
PREPARED_STATEMENT_COUNT = 500


class FairPool(AsyncAdaptedQueuePool):
    """Serves checkouts in order of arrival.

    The base class lets a new request take a returned connection ahead of those that wait, so
    under load some wait until the timeout while most are served at once.
    """

    @cached_property
    def _checkout_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    async def _acquire_checkout_lock(self) -> None:
        async with asyncio.timeout(self.timeout()):
            await self._checkout_lock.acquire()

    def connect(self) -> PoolProxiedConnection:
        await_(self._acquire_checkout_lock())
        try:
            return super().connect()
        finally:
            self._checkout_lock.release()


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            # asyncpg parses the URL itself, so libpq parameters such as sslmode keep their meaning.
            "dsn": str(settings.database_url),
            "timeout": TIMEOUT_SECONDS,
            "prepared_statement_cache_size": PREPARED_STATEMENT_COUNT,
            # JIT compilation takes longer than any of our queries takes to run.
            "server_settings": {"timezone": "UTC", "jit": "off"},
        },
        poolclass=FairPool,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=TIMEOUT_SECONDS,
        # Bound parameters hold users' notes, which must stay out of logged errors.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "do_connect", _open_connection)
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    return engine


def _open_connection(
    dialect: Dialect, _record: object, arguments: list[Any], options: dict[str, Any]
) -> DBAPIConnection:
    try:
        return dialect.connect(*arguments, **options)
    except OSError as error:
        # An unknown host, a missing socket file and a host with several addresses raise OSError.
        raise ConnectionError(str(error)) from error


def _reject_closed_connection(connection: AdaptedConnection, *_pool_arguments: object) -> None:
    """Replace a connection that PostgreSQL closed, without the round trip of `pool_pre_ping`."""
    if connection.driver_connection.is_closed():
        raise DisconnectionError
