"""Listens as each kind of viewer while the owner creates one row of every kind."""

import json

import pytest

from tests.privacy.owner import create_owner
from tests.privacy.routes import DOCUMENT, resolve_schema
from tests.privacy.viewers import VIEWER_KINDS, create_viewer

EVENT_SCHEMAS = [*map(resolve_schema, DOCUMENT["components"]["schemas"]["RealtimeEvent"]["oneOf"])]


async def observe_owner(factory, open_socket, owner_client, viewer_kind):
    socket = await open_socket(await create_viewer(factory, owner_client, viewer_kind))
    await socket.receive_events()
    owner = await create_owner(factory, owner_client)
    return owner, await socket.receive_events()


async def test_friend_receives_only_activity_events(factory, open_socket, pro_user):
    owner, events = await observe_owner(factory, open_socket, pro_user, "friend")
    private_values = [*owner.secrets.values(), owner.row_ids["list_id"][0]]
    assert "activity.created" in {event["type"] for event in events}
    assert [value for value in private_values if value in json.dumps(events)] == []


@pytest.mark.parametrize("viewer_kind", [kind for kind in VIEWER_KINDS if kind != "friend"])
async def test_other_viewers_receive_no_event(factory, open_socket, pro_user, viewer_kind):
    _, events = await observe_owner(factory, open_socket, pro_user, viewer_kind)
    assert events == []


@pytest.mark.parametrize("schema", EVENT_SCHEMAS, ids=lambda schema: schema["title"])
def test_event_has_no_field_that_could_hold_text(schema):
    fields = {name: field for name, field in schema["properties"].items() if name != "type"}
    assert [name for name, field in fields.items() if field.get("format") != "uuid"] == []
