"""What each kind of user can do with a list of each visibility."""

import pytest

from tests.friends.factories import create_friend
from tests.lists.factories import (
    add_collaborator,
    add_item,
    create_list,
    get_list,
    get_share_token,
    invite_users,
    move_item,
    open_link,
)

OUTSIDERS = ["stranger", "requester", "former_friend", "blocked"]


async def create_viewer(factory, owner, list_id, relation):
    if relation in ("stranger", "requester"):
        viewer = await factory.create_user()
    else:
        viewer = await create_friend(factory, owner)
    if relation in ("collaborator", "removed", "former_friend", "blocked"):
        await add_collaborator(owner, list_id, viewer)
    match relation:
        case "requester":
            await viewer.post("/friends/requests", json={"handle": owner.handle})
        case "invitee":
            await invite_users(owner, list_id, viewer)
        case "removed":
            await owner.delete(f"/lists/{list_id}/members/{viewer.id}")
        case "former_friend":
            await owner.delete(f"/friends/{viewer.id}")
        case "blocked":
            await owner.put(f"/blocks/{viewer.id}")
    return viewer


@pytest.fixture
async def own_place(factory, user):
    return await factory.create_place(is_user_created=True, created_by=user.id)


@pytest.mark.parametrize(
    ("relation", "visibility", "expected_status"),
    [
        *((relation, "link", 404) for relation in OUTSIDERS),
        *((relation, "friends", 404) for relation in OUTSIDERS),
        ("friend", "private", 404),
        ("removed", "private", 404),
        ("friend", "friends", 200),
        ("friend", "link", 200),
        ("invitee", "private", 200),
        ("collaborator", "private", 200),
    ],
)
async def test_a_list_and_its_user_created_place_are_read_by_the_same_users(
    factory, user, own_place, relation, visibility, expected_status
):
    list_id = await create_list(user, [own_place], visibility=visibility)
    viewer = await create_viewer(factory, user, list_id, relation)

    responses = [await viewer.get(f"/lists/{list_id}"), await viewer.get(f"/places/{own_place.id}")]

    assert [response.status_code for response in responses] == [expected_status] * 2


@pytest.mark.parametrize("relation", [*OUTSIDERS, "friend", "invitee", "removed"])
async def test_only_members_change_items(factory, user, place, relation):
    list_id = await create_list(user, [place], visibility="link")
    viewer = await create_viewer(factory, user, list_id, relation)
    await open_link(viewer, await get_share_token(user, list_id))
    expected_list = await get_list(user, list_id)

    await add_item(viewer, list_id, await factory.create_place())
    await move_item(viewer, list_id, place, [])
    await viewer.delete(f"/lists/{list_id}/items/{place.id}")

    assert await get_list(user, list_id) == expected_list


@pytest.mark.parametrize("relation", [*OUTSIDERS, "friend", "invitee", "collaborator"])
async def test_only_the_owner_edits_invites_removes_and_deletes(
    factory, user, collaborator, list_id, relation
):
    await user.patch(f"/lists/{list_id}", json={"visibility": "friends"})
    viewer = await create_viewer(factory, user, list_id, relation)
    expected_list = await get_list(user, list_id)

    await viewer.patch(f"/lists/{list_id}", json={"visibility": "link"})
    await invite_users(viewer, list_id, await create_friend(factory, viewer))
    await viewer.delete(f"/lists/{list_id}/members/{collaborator.id}")
    await viewer.delete(f"/lists/{list_id}")

    assert await get_list(user, list_id) == expected_list


@pytest.mark.parametrize("relation", [*OUTSIDERS, "friend", "removed"])
async def test_accepting_without_an_invitation_is_refused(factory, user, list_id, relation):
    viewer = await create_viewer(factory, user, list_id, relation)

    assert (await viewer.post(f"/lists/{list_id}/invitation/accept")).status_code == 404


@pytest.mark.parametrize("relation", OUTSIDERS)
async def test_only_friends_read_a_profiles_lists(factory, user, list_id, relation):
    viewer = await create_viewer(factory, user, list_id, relation)

    assert (await viewer.get(f"/friends/{user.id}/lists")).status_code == 404


async def test_a_viewer_sees_no_member_and_no_link(factory, user, collaborator, list_id, place):
    await user.patch(f"/lists/{list_id}", json={"visibility": "link"})
    await add_item(collaborator, list_id, place)
    viewer = await create_friend(factory, user)

    document = (await viewer.get(f"/lists/{list_id}")).text

    assert place.name in document
    assert collaborator.id not in document
    assert await get_share_token(user, list_id) not in document


async def test_a_collaborator_sees_no_note_or_email_address(user, collaborator, list_id, place):
    await user.save_place(place, note="secret note", source_note="secret source")
    await user.log_visit(place, note="secret visit")
    await add_item(user, list_id, place)

    snapshot = (await collaborator.get("/lists")).text

    assert place.name in snapshot
    assert "secret" not in snapshot
    assert user.email not in snapshot


async def test_a_blocked_user_cannot_open_the_link_in_the_app(factory, user):
    list_id = await create_list(user, visibility="link")
    blocked = await create_viewer(factory, user, list_id, "blocked")

    assert (await open_link(blocked, await get_share_token(user, list_id))).status_code == 404


async def test_a_link_viewer_can_save_a_user_created_place(user, other_user, own_place):
    list_id = await create_list(user, [own_place], visibility="link")
    await open_link(other_user, await get_share_token(user, list_id))

    assert (await other_user.save_place(own_place)).status_code == 201


async def test_a_hidden_user_created_place_cannot_be_added(other_user, own_place):
    response = await add_item(other_user, await create_list(other_user), own_place)

    assert response.status_code == 404


async def test_a_former_members_notification_no_longer_shows_the_list(user, collaborator, list_id):
    await user.delete(f"/lists/{list_id}/members/{collaborator.id}")

    [notification] = await collaborator.list_items("/notifications")
    assert notification["list"] is None


async def test_link_viewer_does_not_learn_which_collaborator_created_a_place(
    factory, user, friend, other_user
):
    list_id = await create_list(user, visibility="link")
    await add_collaborator(user, list_id, friend)
    place = await factory.create_place(is_user_created=True, created_by=friend.id)
    await add_item(friend, list_id, place)

    response = await open_link(other_user, await get_share_token(user, list_id))

    assert str(place.id) in response.text
    assert friend.id not in response.text
