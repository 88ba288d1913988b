"""Fills the dataset through the importer, as an operator does."""

from uuid import uuid4

from sqlmodel import select

from forkmark.database import Session
from forkmark.places.dataset.gazetteer import load_gazetteer
from forkmark.places.dataset.importer import import_places
from forkmark.places.dataset.records import PlaceRecord
from forkmark.places.geo import METERS_PER_DEGREE
from forkmark.places.models import Place

HELSINKI = {"lat": 60.17, "lng": 24.94}
VIENNA = {"lat": 48.21, "lng": 16.37}
TOKYO = {"lat": 35.69, "lng": 139.70}


def move_north(distance_m, position=HELSINKI):
    return position | {"lat": position["lat"] + distance_m / METERS_PER_DEGREE}


def create_record(name, position=HELSINKI, **fields):
    defaults = {"provider_id": f"test:{uuid4()}", "category": "restaurant"}
    return PlaceRecord(name=name, **position, **(defaults | fields))


async def search_names(user, query, position=HELSINKI, **params):
    places = await user.list_items("/places/search", q=query, **position, **params)
    return [place["name"] for place in places]


class Dataset:
    def __init__(self, factory):
        self.engine = factory.resources.engine

    async def import_items(self, items):
        async with Session(self.engine) as session:
            return await import_places(session, iter(items), load_gazetteer())

    async def add_places(self, *records):
        return await self.import_items(records)

    async def list_places(self):
        async with Session(self.engine) as session:
            return (await session.exec(select(Place).order_by(Place.provider_id))).all()
