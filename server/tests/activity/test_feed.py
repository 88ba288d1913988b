from random import Random

import pytest

from tests.factories import format_time_ago
from tests.friends.factories import create_friend, rate_place


async def list_types(user):
    return [entry["type"] for entry in await user.list_items("/activity")]


async def read_all_pages(user, limit):
    entries, params = [], {"limit": limit}
    while True:
        page = (await user.get("/activity", params=params)).json()
        entries += page["items"]
        if page["next_cursor"] is None:
            return entries
        params["cursor"] = page["next_cursor"]


async def test_feed_shows_a_friends_save(user, friend, place):
    await friend.save_place(place)
    [entry] = await user.list_items("/activity")
    assert (entry["type"], entry["actor"]["id"]) == ("saved", friend.id)
    assert entry["place"]["id"] == str(place.id)


async def test_feed_shows_the_newest_entry_first(user, friend, place):
    await rate_place(friend, place, 4)
    assert await list_types(user) == ["rated", "saved"]


async def test_feed_leaves_out_the_callers_own_activity(user, friend, place):
    await user.save_place(place)
    assert await list_types(user) == []


async def test_visit_without_a_rating_adds_no_entry(user, friend, place):
    await rate_place(friend, place, None)
    assert await list_types(user) == ["saved"]


async def test_edited_rating_updates_its_entry(user, friend, place):
    visit_id = await rate_place(friend, place, 4)
    await friend.patch(f"/visits/{visit_id}", json={"rating": 2})
    assert [entry["rating"] for entry in await user.list_items("/activity")] == [2, None]


async def test_cleared_rating_leaves_the_feed(user, friend, place):
    visit_id = await rate_place(friend, place, 4)
    await friend.patch(f"/visits/{visit_id}", json={"rating": None})
    assert await list_types(user) == ["saved"]


async def test_removed_save_leaves_the_feed_with_its_ratings(user, friend, place):
    await rate_place(friend, place, 4)
    await friend.delete(f"/saved-places/{place.id}")
    assert await list_types(user) == []


async def test_repeated_save_adds_no_second_entry(user, friend, place):
    await friend.save_place(place)
    await friend.save_place(place)
    assert await list_types(user) == ["saved"]


async def test_pages_hold_every_entry_once_in_order(factory, user):
    random = Random(1)
    friends = [await create_friend(factory, user) for _ in range(6)]
    # Few distinct times, so that pages also end between entries with equal times.
    times = [format_time_ago(hours=hours) for hours in range(5)]
    for _ in range(24):
        place = await factory.create_place()
        await random.choice(friends).save_place(place, updated_at=random.choice(times))

    single_page = await user.list_items("/activity", limit=100)
    assert len(single_page) == 24
    assert await read_all_pages(user, limit=2) == single_page


@pytest.mark.parametrize("cursor", ["abc", "9" * 30 + "_" + "0" * 32])
async def test_malformed_cursor_is_refused(user, cursor):
    assert (await user.get("/activity", params={"cursor": cursor})).status_code == 422
