import asyncio

from tests.friends.factories import create_friendship, list_friend_ids, send_request


async def test_repeated_key_changes_nothing(user, place):
    user.headers["Idempotency-Key"] = "save"
    await user.save_place(place)
    await user.delete(f"/saved-places/{place.id}", headers={"Idempotency-Key": "remove"})

    response = await user.save_place(place)

    assert response.status_code == 204
    assert await user.list_items("/saved-places") == []


async def test_twenty_concurrent_requests_with_one_key_apply_once(user, place):
    await user.save_place(place)
    user.headers["Idempotency-Key"] = "visit"

    responses = await asyncio.gather(*(user.log_visit(place) for _ in range(20)))

    assert sorted(response.status_code for response in responses) == [201] + [204] * 19
    assert len((await user.list_items("/saved-places"))[0]["visits"]) == 1


async def test_refused_write_does_not_consume_its_key(user, place):
    user.headers["Idempotency-Key"] = "save"
    await user.save_place(place, note="x" * 1001)

    assert (await user.save_place(place)).status_code == 201


async def test_keys_of_different_users_do_not_collide(user, other_user, place):
    user.headers["Idempotency-Key"] = other_user.headers["Idempotency-Key"] = "save"
    await other_user.save_place(place)

    assert (await user.save_place(place)).status_code == 201


async def test_concurrent_friend_requests_with_one_key_all_succeed(user, other_user):
    user.headers["Idempotency-Key"] = "request"

    responses = await asyncio.gather(*(send_request(user, other_user) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201] + [204] * 4


async def test_repeated_removal_of_a_friend_leaves_a_new_friendship(factory, user, friend):
    user.headers["Idempotency-Key"] = "remove"
    await user.delete(f"/friends/{friend.id}")
    await create_friendship(factory, user, friend)

    await user.delete(f"/friends/{friend.id}")

    assert await list_friend_ids(user) == [friend.id]
