from uuid import uuid4

import pytest
from sqlmodel import delete

from forkmark.lists.schemas import ListCollection
from forkmark.users.models import User
from tests.friends.factories import create_friend
from tests.lists.factories import add_collaborator, add_item, create_list, get_list, move_item


async def watch_snapshot(user):
    """Return a function that tells whether `user`'s snapshot has changed since this call."""
    headers = {"If-None-Match": (await user.get("/lists")).headers["etag"]}

    async def has_changed():
        return {200: True, 304: False}[(await user.get("/lists", headers=headers)).status_code]

    return has_changed


async def test_the_snapshot_matches_its_schema(user, collaborator, list_id, place):
    await add_item(collaborator, list_id, place)

    snapshot = ListCollection.model_validate_json((await user.get("/lists")).text)

    assert str(snapshot.items[0].members[0].user.id) == collaborator.id


async def test_a_friends_own_list_leaves_the_etag_unchanged(user, collaborator, list_id):
    has_changed = await watch_snapshot(user)

    await create_list(collaborator, visibility="friends")

    assert not await has_changed()


async def test_a_collaborators_move_changes_the_etag(factory, user, collaborator, list_id, place):
    await add_item(user, list_id, await factory.create_place())
    await add_item(user, list_id, place)
    has_changed = await watch_snapshot(user)

    await move_item(collaborator, list_id, place, [])

    assert await has_changed()


@pytest.mark.parametrize("is_owner_renamed", [True, False])
async def test_a_members_new_name_changes_the_etag(factory, user, collaborator, is_owner_renamed):
    renamed, viewer = (user, collaborator) if is_owner_renamed else (collaborator, user)
    has_changed = await watch_snapshot(viewer)

    await factory.update_user(renamed, display_name="New name")

    assert await has_changed()


async def test_blocking_another_collaborator_changes_the_etag(factory, user, collaborator, list_id):
    blocked = await create_friend(factory, user)
    await add_collaborator(user, list_id, blocked)
    has_changed = await watch_snapshot(blocked)

    await collaborator.put(f"/blocks/{blocked.id}")

    assert await has_changed()


async def test_an_edit_of_an_items_place_changes_the_etag(user, collaborator, list_id):
    place_id = str(uuid4())
    await collaborator.post("/places", json={"id": place_id, "name": "Stall", "category": "other"})
    await collaborator.post(f"/lists/{list_id}/items", json={"place_id": place_id})
    has_changed = await watch_snapshot(user)

    await collaborator.patch(f"/places/{place_id}", json={"name": "Taco stall"})

    assert await has_changed()


async def test_a_deleted_collaborator_leaves_the_list_whole(
    factory, user, collaborator, list_id, place
):
    await add_item(collaborator, list_id, place)
    has_changed = await watch_snapshot(user)

    await factory.execute_statement(delete(User).where(User.id == collaborator.id))

    remaining = await get_list(user, list_id)
    assert (remaining["members"], [item["added_by"] for item in remaining["items"]]) == ([], [None])
    assert await has_changed()
