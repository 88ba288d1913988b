"""Creates, migrates and drops the databases that development and tests use."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from urllib.parse import urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

from forkmark.config import DatabaseSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def replace_database_name(database_url: object, name: str) -> str:
    return urlsplit(str(database_url))._replace(path=f"/{name}").geturl()


def _get_database_name(settings: DatabaseSettings) -> str:
    return urlsplit(str(settings.database_url)).path.removeprefix("/")


@asynccontextmanager
async def _connect_to_server(settings: DatabaseSettings) -> AsyncIterator[asyncpg.Connection]:
    connection = await asyncpg.connect(str(settings.database_url), database="postgres", timeout=5)
    try:
        yield connection
    finally:
        await connection.close()


async def create_database(settings: DatabaseSettings, template: str = "template0") -> None:
    """Create the database from `template` unless it exists, and migrate it."""
    name = _get_database_name(settings)
    async with _connect_to_server(settings) as connection:
        if not await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", name):
            await connection.execute(
                f'CREATE DATABASE "{name}" TEMPLATE "{template}" ENCODING \'UTF8\''
            )
    config = Config(ALEMBIC_CONFIG_PATH, attributes={"settings": settings})
    # Alembic's environment script starts an event loop of its own.
    await asyncio.to_thread(command.upgrade, config, "head")


async def drop_database(settings: DatabaseSettings) -> None:
    async with _connect_to_server(settings) as connection:
        await connection.execute(
            f'DROP DATABASE IF EXISTS "{_get_database_name(settings)}" (FORCE)'
        )
