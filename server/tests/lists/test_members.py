import asyncio

import pytest

from tests.friends.factories import create_friend
from tests.lists.factories import add_collaborator, add_item, create_list, get_list, invite_users


async def get_member_statuses(user, list_id):
    members = (await get_list(user, list_id))["members"]
    return {member["user"]["id"]: member["status"] for member in members}


async def answer_invitation(user, list_id, answer):
    return await user.post(f"/lists/{list_id}/invitation/{answer}")


async def test_an_invitation_notifies_the_friend_once(user, friend, list_id):
    await invite_users(user, list_id, friend)
    await invite_users(user, list_id, friend)

    [notification] = await friend.list_items("/notifications")
    assert (notification["type"], notification["ref_id"]) == ("list_invite", list_id)
    assert (notification["actor"]["id"], notification["list"]["name"]) == (user.id, "Date night")


async def test_a_list_joins_the_snapshot_only_after_acceptance(user, friend, list_id):
    await invite_users(user, list_id, friend)
    assert await friend.list_items("/lists") == []

    await answer_invitation(friend, list_id, "accept")

    assert [shared["role"] for shared in await friend.list_items("/lists")] == ["collaborator"]


@pytest.mark.parametrize(
    ("answer", "resolution"), [("accept", "accepted"), ("decline", "declined")]
)
async def test_an_answer_resolves_and_reads_the_notification(
    user, friend, list_id, answer, resolution
):
    await invite_users(user, list_id, friend)

    await answer_invitation(friend, list_id, answer)

    [notification] = await friend.list_items("/notifications")
    assert notification["resolution"] == resolution
    assert notification["read_at"] is not None


async def test_a_declined_invitation_cannot_be_accepted(user, friend, list_id):
    await invite_users(user, list_id, friend)
    await answer_invitation(friend, list_id, "decline")

    assert (await answer_invitation(friend, list_id, "accept")).status_code == 404


async def test_a_friend_who_declined_can_be_invited_again(user, friend, list_id):
    await invite_users(user, list_id, friend)
    await answer_invitation(friend, list_id, "decline")

    await invite_users(user, list_id, friend)

    assert await get_member_statuses(user, list_id) == {friend.id: "invited"}


async def test_one_stranger_refuses_the_whole_invitation(user, friend, other_user, list_id):
    response = await invite_users(user, list_id, friend, other_user)

    assert response.json()["code"] == "not_friends"
    assert await get_member_statuses(user, list_id) == {}


async def test_concurrent_invitations_stop_at_20_collaborators(factory, user, list_id):
    friends = [await create_friend(factory, user) for _ in range(23)]
    await invite_users(user, list_id, *friends[:17])

    responses = await asyncio.gather(
        *(invite_users(user, list_id, friend) for friend in friends[17:])
    )

    assert sorted(response.status_code for response in responses) == [200] * 3 + [403] * 3
    assert len(await get_member_statuses(user, list_id)) == 20


@pytest.mark.parametrize("path", ["/lists/{list_id}", "/lists/{list_id}/members/{friend_id}"])
async def test_withdrawing_an_invitation_deletes_its_notification(user, friend, list_id, path):
    await invite_users(user, list_id, friend)

    await user.delete(path.format(list_id=list_id, friend_id=friend.id))

    assert await friend.list_items("/notifications") == []


async def test_a_collaborator_who_leaves_loses_access(collaborator, list_id):
    await collaborator.delete(f"/lists/{list_id}/members/{collaborator.id}")

    assert (await collaborator.get(f"/lists/{list_id}")).status_code == 404


async def test_the_owner_cannot_leave(user, list_id):
    response = await user.delete(f"/lists/{list_id}/members/{user.id}")

    assert response.json()["code"] == "owner_cannot_leave"


async def test_a_removed_members_items_stay(user, collaborator, list_id, place):
    await add_item(collaborator, list_id, place)

    await user.delete(f"/lists/{list_id}/members/{collaborator.id}")

    [item] = (await get_list(user, list_id))["items"]
    assert (item["place"]["id"], item["added_by"]) == (str(place.id), None)


@pytest.mark.parametrize(("method", "path"), [("DELETE", "/friends"), ("PUT", "/blocks")])
async def test_ending_a_friendship_ends_collaboration_both_ways(
    user, collaborator, list_id, method, path
):
    await add_collaborator(collaborator, await create_list(collaborator), user)

    await collaborator.request(method, f"{path}/{user.id}")

    lists = await user.list_items("/lists") + await collaborator.list_items("/lists")
    assert [(own["role"], own["members"]) for own in lists] == [("owner", [])] * 2


async def test_an_invitation_that_races_with_unfriending_does_not_survive(user, friend, list_id):
    await asyncio.gather(invite_users(user, list_id, friend), friend.delete(f"/friends/{user.id}"))

    assert await get_member_statuses(user, list_id) == {}
    assert await friend.list_items("/notifications") == []


async def test_collaborators_who_blocked_each_other_are_hidden_from_each_other(
    factory, user, collaborator, list_id, place
):
    blocked = await create_friend(factory, user)
    await add_collaborator(user, list_id, blocked)
    await add_item(blocked, list_id, place)

    await collaborator.put(f"/blocks/{blocked.id}")

    assert blocked.id not in (await collaborator.get(f"/lists/{list_id}")).text
    assert collaborator.id not in (await blocked.get(f"/lists/{list_id}")).text
