"""Creates the users and places that tests start from."""

from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import uuid4

import httpx
from sqlmodel import update

from dev.adapters import create_dev_adapters
from forkmark.adapters import Adapters
from forkmark.app import create_app
from forkmark.auth.service import sign_in_user
from forkmark.clock import get_current_time
from forkmark.database import open_transaction
from forkmark.places.models import Place
from forkmark.users.models import User


def format_time_ago(**duration):
    return (get_current_time() - timedelta(**duration)).isoformat()


class UserClient(httpx.AsyncClient):
    """An HTTP client that is signed in. `id`, `handle` and `email` are its user's, as strings."""

    async def save_place(self, place, **fields):
        body = {"place_id": str(place.id), "status": "wishlist", **fields}
        return await self.post("/saved-places", json=body)

    async def log_visit(self, place, **fields):
        body = {"id": str(uuid4()), "place_id": str(place.id), "visited_on": "2025-06-15", **fields}
        return await self.post("/visits", json=body)

    async def create_tag(self, name="Brunch", **fields):
        body = {"id": str(uuid4()), "name": name, "color": "green", **fields}
        return await self.post("/tags", json=body)

    async def list_items(self, path, **params):
        response = await self.get(path, params=params)
        return response.raise_for_status().json()["items"]


class Factory:
    def __init__(self, app):
        self.app = app
        self.resources = app.state.resources

    def create_client(self, client_class=httpx.AsyncClient):
        # Each client has its own host name, and so its own rate limits.
        transport = httpx.ASGITransport(self.app, client=(uuid4().hex, 0))
        return client_class(transport=transport, base_url="http://forkmark.test")

    async def insert_rows(self, *rows):
        """Commit `rows` in the given order."""
        async with open_transaction(self.resources) as session:
            for row in rows:
                session.add(row)
                await session.flush()

    async def execute_statement(self, statement):
        async with open_transaction(self.resources) as session:
            return await session.exec(statement)

    async def create_user(self, **fields):
        handle = fields.setdefault("handle", f"u{uuid4().hex[:16]}")
        defaults = {"email": f"{uuid4().hex}@example.com", "display_name": handle or ""}
        user = User(**(defaults | fields))
        async with open_transaction(self.resources) as session:
            session.add(user)
            await session.flush()
            tokens = await sign_in_user(session, self.resources.settings, user)
        client = self.create_client(UserClient)
        client.headers["Authorization"] = f"Bearer {tokens.access_token}"
        client.id, client.handle, client.email = str(user.id), user.handle, user.email
        client.refresh_token = tokens.refresh_token
        return client

    async def update_user(self, user, **fields):
        await self.execute_statement(update(User).where(User.id == user.id).values(**fields))

    async def create_place(self, **fields):
        defaults = {
            "provider_id": f"test:{uuid4()}",
            "name": "Test Kitchen",
            "lat": 60.17,
            "lng": 24.94,
            "city": "Helsinki",
            "country_code": "FI",
            "category": "restaurant",
        }
        place = Place(**(defaults | fields))
        await self.insert_rows(place)
        return place

    @asynccontextmanager
    async def start_variant(self, adapters: Adapters | None = None, **setting_overrides):
        """Yield the factory of a second app, with other settings, on the same database."""
        settings = self.resources.settings
        variant_settings = type(settings)(**(dict(settings) | setting_overrides))
        app = create_app(variant_settings, adapters or create_dev_adapters())
        async with app.router.lifespan_context(app):
            yield Factory(app)
