"""Search sees every place, so these tests have their own database, emptied before each test."""

import pytest
from sqlmodel import delete

from dev.databases import create_database, drop_database, replace_database_name
from forkmark.database import Session
from forkmark.places.dataset.gazetteer import load_gazetteer
from forkmark.places.dataset.importer import import_cities
from forkmark.places.models import Place, SearchWord
from forkmark.saved_places.models import SavedPlace
from tests.factories import Factory
from tests.places.dataset import Dataset


@pytest.fixture(scope="package")
async def isolated_factory(app, settings):
    url = replace_database_name(settings.database_url, f"{settings.redis_key_prefix}_places")
    async with Factory(app).start_variant(database_url=url) as factory:
        try:
            await create_database(factory.resources.settings)
            async with Session(factory.resources.engine) as session:
                await import_cities(session, load_gazetteer())
            yield factory
        finally:
            await drop_database(factory.resources.settings)


@pytest.fixture
async def factory(isolated_factory):
    for table in (SavedPlace, Place, SearchWord):
        await isolated_factory.execute_statement(delete(table))
    return isolated_factory


@pytest.fixture
def dataset(factory):
    return Dataset(factory)
