"""The people who must not get at the owner's private data. Each is Pro, so no route is locked."""

from forkmark.friends.models import Friendship
from tests.friends.factories import create_friendship

VIEWER_KINDS = ["friend", "stranger", "pending requester", "former friend", "blocked user"]


async def create_viewer(factory, owner_client, kind):
    viewer = await factory.create_user(pro_source="lifetime")
    if kind in ("friend", "former friend", "blocked user"):
        await create_friendship(factory, owner_client, viewer)
    if kind == "pending requester":
        await factory.insert_rows(Friendship(requester_id=viewer.id, addressee_id=owner_client.id))
    elif kind == "former friend":
        (await owner_client.delete(f"/friends/{viewer.id}")).raise_for_status()
    elif kind == "blocked user":
        (await owner_client.put(f"/blocks/{viewer.id}")).raise_for_status()
    return viewer
