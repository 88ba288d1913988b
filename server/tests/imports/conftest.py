"""Matching sees every place, so these tests have their own database, with the starter places."""

import pytest

from dev.databases import create_database, drop_database, replace_database_name
from dev.prepare import load_starter_places
from forkmark.database import Session
from tests.factories import Factory
from tests.imports.helpers import Importer


@pytest.fixture(scope="package")
async def factory(app, settings):
    url = replace_database_name(settings.database_url, f"{settings.redis_key_prefix}_imports")
    async with Factory(app).start_variant(database_url=url) as factory:
        try:
            await create_database(factory.resources.settings)
            async with Session(factory.resources.engine) as session:
                await load_starter_places(session)
            yield factory
        finally:
            await drop_database(factory.resources.settings)


@pytest.fixture
def importer(factory, user):
    return Importer(factory, user)


@pytest.fixture
def pro_importer(factory, pro_user):
    return Importer(factory, pro_user)
