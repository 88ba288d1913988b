import asyncio
from datetime import timedelta

import pytest
from sqlmodel import update

from forkmark.clock import get_current_time
from forkmark.friends import service
from forkmark.friends.models import Friendship
from tests.friends.factories import (
    answer_request,
    create_friend,
    get_unread_count,
    list_friend_ids,
    send_request,
)


@pytest.fixture
async def requester(other_user, user):
    """A user whose request to `user` is pending."""
    (await send_request(other_user, user)).raise_for_status()
    return other_user


async def test_request_is_pending_for_both_users(user, requester):
    [received] = await user.list_items("/friends/requests")
    [sent] = await requester.list_items("/friends/requests")
    assert (received["user"]["id"], received["user"]["relationship"]) == (
        requester.id,
        "request_received",
    )
    assert (sent["user"]["id"], sent["user"]["relationship"]) == (user.id, "request_sent")


async def test_pending_request_is_not_a_friendship(user, requester):
    assert await list_friend_ids(user) == []


async def test_accepting_makes_both_users_friends(user, requester):
    await answer_request(user, requester, "accept")
    assert await list_friend_ids(user) == [requester.id]
    assert await list_friend_ids(requester) == [user.id]


async def test_requester_cannot_accept_their_own_request(user, requester):
    assert (await answer_request(requester, user, "accept")).status_code == 404


async def test_request_to_oneself_is_refused(user):
    response = await send_request(user, user)
    assert response.json()["message"] == "You can’t add yourself as a friend."


async def test_request_to_an_unknown_handle_is_not_found(user):
    response = await user.post("/friends/requests", json={"handle": "nobody_here"})
    assert response.status_code == 404


async def test_repeated_request_is_refused(user, requester):
    response = await send_request(requester, user)
    assert (response.status_code, response.json()["message"]) == (409, "Request already sent")


async def test_request_to_a_friend_is_refused(user, friend):
    assert (await send_request(user, friend)).json()["code"] == "already_friends"


async def test_user_without_a_handle_cannot_send_a_request(factory, user):
    newcomer = await factory.create_user(handle=None)
    assert (await send_request(newcomer, user)).json()["code"] == "handle_required"


async def test_mutual_requests_are_accepted(user, requester):
    assert (await send_request(user, requester)).json()["relationship"] == "friend"


async def test_simultaneous_mutual_requests_make_one_friendship(factory):
    pairs = [(await factory.create_user(), await factory.create_user()) for _ in range(5)]
    await asyncio.gather(
        *(send_request(*users) for pair in pairs for users in (pair, reversed(pair)))
    )
    for first_user, second_user in pairs:
        assert await list_friend_ids(first_user) == [second_user.id]


async def test_simultaneous_repeats_notify_once(user, other_user):
    await asyncio.gather(*(send_request(other_user, user) for _ in range(5)))
    assert await get_unread_count(user) == 1


async def test_decline_removes_the_request_silently(user, requester):
    await answer_request(user, requester, "decline")
    assert await requester.list_items("/friends/requests") == []
    assert await requester.list_items("/notifications") == []


async def test_declined_request_cannot_be_resent_at_once(user, requester):
    await answer_request(user, requester, "decline")
    assert (await send_request(requester, user)).json()["message"] == "Request already sent"


async def test_declined_request_can_be_resent_after_seven_days(factory, user, requester):
    await answer_request(user, requester, "decline")
    await factory.execute_statement(
        update(Friendship)
        .where(Friendship.requester_id == requester.id)
        .values(responded_at=get_current_time() - timedelta(days=7))
    )
    assert (await send_request(requester, user)).status_code == 201


async def test_user_who_declined_can_ask_at_once(user, requester):
    await answer_request(user, requester, "decline")
    assert (await send_request(user, requester)).json()["relationship"] == "request_sent"


async def test_cancelled_request_cannot_be_accepted(user, requester):
    await requester.delete(f"/friends/requests/{user.id}")
    response = await answer_request(user, requester, "accept")
    assert response.json()["message"] == "This request is no longer open."


async def test_cancel_and_accept_at_once_have_one_winner(user, requester):
    responses = await asyncio.gather(
        requester.delete(f"/friends/requests/{user.id}"), answer_request(user, requester, "accept")
    )
    assert sorted(response.status_code for response in responses) == [204, 404]


async def test_sending_and_cancelling_in_a_loop_is_rate_limited(user, other_user):
    for _ in range(10):
        await send_request(user, other_user)
        await user.delete(f"/friends/requests/{other_user.id}")
    assert (await send_request(user, other_user)).status_code == 429
    assert await get_unread_count(other_user) == 0


async def test_removing_a_friend_ends_the_friendship_for_both(user, friend):
    await friend.delete(f"/friends/{user.id}")
    assert await list_friend_ids(user) == await list_friend_ids(friend) == []


async def test_friend_limit_holds_under_simultaneous_accepts(factory, user, monkeypatch):
    monkeypatch.setattr(service, "MAX_FRIEND_COUNT", 2)
    requesters = [await factory.create_user() for _ in range(4)]
    for requester in requesters:
        await send_request(requester, user)
    await asyncio.gather(*(answer_request(user, requester, "accept") for requester in requesters))
    assert len(await list_friend_ids(user)) == 2


async def test_requester_at_the_friend_limit_cannot_be_accepted(
    factory, user, requester, monkeypatch
):
    monkeypatch.setattr(service, "MAX_FRIEND_COUNT", 1)
    await create_friend(factory, requester)
    response = await answer_request(user, requester, "accept")
    assert response.json()["message"] == "This person has reached the limit of 1 friends."
