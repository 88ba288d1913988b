"""Opens `/ws` on a real listener, as the app does."""

import asyncio
import json
from contextlib import asynccontextmanager
from uuid import uuid4

from websockets.asyncio.client import connect

from forkmark.database import open_transaction
from forkmark.realtime.events import ListUpdatedEvent
from forkmark.realtime.publishing import publish_event

RECEIVE_TIMEOUT_SECONDS = 10


def connect_socket(server_url, headers, path="/ws", **options):
    url = server_url.replace("http", "ws", 1) + path
    return connect(url, additional_headers=headers, proxy=None, **options)


class EventSocket:
    def __init__(self, connection, resources, user):
        self.connection = connection
        self.resources = resources
        self.user = user

    async def receive_events(self):
        """Every event so far. Events keep their order, so a marker event shows where they end."""
        marker = ListUpdatedEvent(list_id=uuid4())
        async with open_transaction(self.resources) as session:
            publish_event(session, [self.user.id], marker)
        events = []
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while (text := await self.connection.recv()) != marker.model_dump_json():
                events.append(json.loads(text))
        return events

    async def receive_event_types(self):
        return {event["type"] for event in await self.receive_events()}

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
        return self.connection.close_code


@asynccontextmanager
async def open_event_socket(server_url, resources, user):
    headers = {"Authorization": user.headers["Authorization"]}
    async with connect_socket(server_url, headers) as connection:
        yield EventSocket(connection, resources, user)
