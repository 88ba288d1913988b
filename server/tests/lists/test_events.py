from uuid import uuid4

import pytest

from tests.lists.factories import add_item, create_list, move_item


async def test_item_changes_reach_the_other_members(
    open_socket, user, collaborator, list_id, place
):
    socket = await open_socket(user)

    await add_item(collaborator, list_id, place)
    await move_item(collaborator, list_id, place, [])
    await collaborator.delete(f"/lists/{list_id}/items/{place.id}")

    assert await socket.receive_events() == [
        {"type": "list.item_added", "list_id": list_id, "place_id": str(place.id)},
        {"type": "list.updated", "list_id": list_id},
        {"type": "list.item_removed", "list_id": list_id, "place_id": str(place.id)},
    ]


async def test_the_device_whose_outbox_sent_a_write_gets_no_event(open_socket, user, list_id):
    socket = await open_socket(user)

    await user.patch(
        f"/lists/{list_id}", json={"name": "New"}, headers={"Idempotency-Key": uuid4().hex}
    )

    assert await socket.receive_events() == []


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("DELETE", "/lists/{list_id}"),
        ("DELETE", "/lists/{list_id}/members/{member_id}"),
        ("DELETE", "/friends/{member_id}"),
        ("PUT", "/blocks/{member_id}"),
    ],
)
async def test_a_collaborator_is_told_when_access_ends(
    open_socket, user, collaborator, list_id, method, path
):
    socket = await open_socket(collaborator)

    await user.request(method, path.format(list_id=list_id, member_id=collaborator.id))

    assert {"type": "list.updated", "list_id": list_id} in await socket.receive_events()


async def test_a_former_collaborators_open_socket_gets_nothing(
    open_socket, user, collaborator, list_id, place
):
    socket = await open_socket(collaborator)
    await user.delete(f"/friends/{collaborator.id}")
    await socket.receive_events()

    await add_item(user, list_id, place)

    assert await socket.receive_events() == []


async def test_a_private_list_sends_a_friend_nothing(open_socket, user, friend, place):
    socket = await open_socket(friend)

    list_id = await create_list(user, [place])
    await user.patch(f"/lists/{list_id}", json={"name": "New"})
    await user.delete(f"/lists/{list_id}")

    assert await socket.receive_events() == []


async def test_a_friend_is_told_when_a_list_becomes_private(open_socket, user, friend):
    list_id = await create_list(user, visibility="friends")
    socket = await open_socket(friend)

    await user.patch(f"/lists/{list_id}", json={"visibility": "private"})

    assert await socket.receive_events() == [{"type": "list.updated", "list_id": list_id}]
