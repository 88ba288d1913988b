"""Runs migrations against DATABASE_URL. They only go forward; a backup is the way back."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from forkmark.config import DatabaseSettings
from forkmark.engine import create_database_engine
from forkmark.tables import load_metadata


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection, target_metadata=load_metadata(), user_module_prefix="sqlmodel."
    )
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    engine = create_database_engine(context.config.attributes.get("settings") or DatabaseSettings())
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(connect_and_migrate())
