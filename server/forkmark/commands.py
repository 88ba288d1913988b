"""What the operator commands of every domain share."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

import asyncpg
import typer
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from forkmark.config import DatabaseSettings
from forkmark.database import Session
from forkmark.engine import create_database_engine

ResultT = TypeVar("ResultT")


def create_failure(message: str) -> typer.Exit:
    """Print `message`, and return the exception that ends the command with status 1."""
    typer.echo(message, err=True)
    return typer.Exit(1)


def run_in_transaction(action: Callable[[Session], Awaitable[ResultT]]) -> ResultT:
    """Run `action` against DATABASE_URL and commit."""
    try:
        engine = create_database_engine(DatabaseSettings())
    except ValidationError:
        raise create_failure("Set DATABASE_URL to a postgresql:// URL.") from None

    async def run_action() -> ResultT:
        try:
            async with Session(engine) as session:
                result = await action(session)
                await session.commit()
                return result
        finally:
            await engine.dispose()

    try:
        return asyncio.run(run_action())
    except (ConnectionError, asyncpg.PostgresError) as error:
        raise create_failure(f"PostgreSQL at DATABASE_URL failed: {error}") from None
    except DBAPIError as error:
        hint = "Is it running, and has `alembic upgrade head` been run?"
        raise create_failure(f"PostgreSQL at DATABASE_URL failed: {error.orig}. {hint}") from None
