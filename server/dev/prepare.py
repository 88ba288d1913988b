"""`python -m dev.prepare` prepares the dev database. It is safe to run again."""

import asyncio
import sys

import asyncpg
from pydantic import ValidationError
from redis import RedisError
from sqlmodel import select

from dev.adapters import create_dev_adapters
from dev.databases import create_database
from dev.demo.accounts import DEMO_ACCOUNTS
from dev.demo.loader import load_demo_data
from dev.settings import DevSettings
from forkmark.database import Session, open_transaction
from forkmark.places.dataset.files import STARTER_FILE
from forkmark.places.dataset.importer import import_file
from forkmark.places.models import Place
from forkmark.resources import Resources, create_resources


async def prepare_services(resources: Resources, database_template: str) -> str | None:
    """Return a one-line description of the missing prerequisite, if there is one."""
    try:
        await resources.redis.ping()
    except RedisError as error:
        return f"Cannot use Redis: start it, or set REDIS_URL. ({error})"
    try:
        await create_database(resources.settings, database_template)
    except (OSError, asyncpg.PostgresError) as error:
        return f"Cannot use PostgreSQL: start it, or set DATABASE_URL. ({error})"
    return None


async def load_starter_places(session: Session) -> None:
    if (await session.exec(select(Place.id).limit(1))).first() is None:
        print("Loading the bundled places and the world's cities…", flush=True)
        await import_file(session, STARTER_FILE)


async def prepare_database(settings: DevSettings) -> str | None:
    resources = create_resources(settings, create_dev_adapters())
    try:
        if failure := await prepare_services(resources, settings.database_template):
            return failure
        async with open_transaction(resources) as session:
            await load_starter_places(session)
            await load_demo_data(session)
    finally:
        await resources.close()
    print("Test logins:")
    for account in DEMO_ACCOUNTS:
        print(f"  {account.email:24}{account.description}")
    return None


if __name__ == "__main__":
    try:
        dev_settings = DevSettings()
    except ValidationError as validation_error:
        first_error = validation_error.errors()[0]
        sys.exit(f"{str(first_error['loc'][0]).upper()} is not valid: {first_error['msg']}")
    sys.exit(asyncio.run(prepare_database(dev_settings)))
