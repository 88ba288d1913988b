import asyncio

import pytest

from tests.friends.factories import (
    answer_request,
    get_unread_count,
    list_friend_ids,
    send_request,
)


@pytest.fixture(params=["blocker", "blocked user"])
async def blocked_pair(request, user, other_user):
    """A viewer and a target with a block between them, once from each side."""
    await user.put(f"/blocks/{other_user.id}")
    return (user, other_user) if request.param == "blocker" else (other_user, user)


async def test_block_hides_the_user_from_search(blocked_pair):
    viewer, target = blocked_pair
    assert await viewer.list_items("/users/search", q=target.handle) == []


async def test_block_hides_the_profile(blocked_pair):
    viewer, target = blocked_pair
    assert (await viewer.get(f"/users/{target.id}")).status_code == 404


async def test_request_across_a_block_looks_like_an_unknown_handle(blocked_pair):
    viewer, target = blocked_pair
    unknown = await viewer.post("/friends/requests", json={"handle": "nobody_here"})
    assert (await send_request(viewer, target)).json() == unknown.json()


async def test_block_ends_the_friendship(user, friend):
    await user.put(f"/blocks/{friend.id}")
    assert await list_friend_ids(user) == await list_friend_ids(friend) == []


async def test_block_removes_earlier_notifications_on_both_sides(user, other_user):
    await send_request(other_user, user)
    await answer_request(user, other_user, "accept")
    await user.put(f"/blocks/{other_user.id}")
    assert await user.list_items("/notifications") == []
    assert await other_user.list_items("/notifications") == []


async def test_request_that_races_a_block_does_not_survive(user, other_user):
    await asyncio.gather(user.put(f"/blocks/{other_user.id}"), send_request(other_user, user))
    assert await user.list_items("/friends/requests") == []
    assert await get_unread_count(user) == 0


async def test_repeated_block_is_listed_once(user, other_user):
    for _ in range(2):
        (await user.put(f"/blocks/{other_user.id}")).raise_for_status()
    assert [item["id"] for item in await user.list_items("/blocks")] == [other_user.id]


async def test_blocking_oneself_is_refused(user):
    assert (await user.put(f"/blocks/{user.id}")).status_code == 422


async def test_unblocking_allows_a_new_request(user, friend):
    await user.put(f"/blocks/{friend.id}")
    await user.delete(f"/blocks/{friend.id}")
    assert (await send_request(friend, user)).json()["relationship"] == "request_sent"


async def test_blocking_and_unblocking_keeps_the_resend_delay(user, other_user):
    await send_request(user, other_user)
    await answer_request(other_user, user, "decline")
    await user.put(f"/blocks/{other_user.id}")
    await user.delete(f"/blocks/{other_user.id}")
    assert (await send_request(user, other_user)).status_code == 409
