from tests.commands import run_command
from tests.lists.factories import create_list


async def get_feed_list_names(user):
    return [activity["list"]["name"] for activity in await user.list_items("/activity")]


async def test_friend_profile_previews_the_lists_that_are_not_private(factory, user, friend):
    places = [await factory.create_place(category=name) for name in ["bar", "cafe"] * 3]
    await create_list(user, name="Secret")
    await create_list(user, name="Lunch", visibility="link")
    await create_list(user, places, name="Drinks", visibility="friends")

    previews = await friend.list_items(f"/friends/{user.id}/lists")

    assert [(each["name"], each["item_count"], each["categories"]) for each in previews] == [
        ("Drinks", 6, ["bar", "cafe", "bar", "cafe"]),
        ("Lunch", 0, []),
    ]


async def test_a_new_list_is_in_a_friends_feed_unless_it_is_private(user, friend):
    await create_list(user, name="Secret")
    await create_list(user, name="Drinks", visibility="friends")

    assert await get_feed_list_names(friend) == ["Drinks"]


async def test_a_list_made_private_leaves_the_feed(user, friend):
    list_id = await create_list(user, visibility="friends")

    await user.patch(f"/lists/{list_id}", json={"visibility": "private"})

    assert await get_feed_list_names(friend) == []


async def test_a_list_enters_the_feed_once_however_often_it_is_shared(user, friend, list_id):
    for visibility in ["friends", "private", "link"]:
        await user.patch(f"/lists/{list_id}", json={"visibility": visibility})

    assert await get_feed_list_names(friend) == ["Date night"]


async def report_list(reporter, owner, list_id):
    body = {"user_id": owner.id, "list_id": list_id, "reason": "spam"}
    return await reporter.post("/reports", json=body)


async def test_a_reported_list_is_shown_to_the_operator(settings, user, friend):
    list_id = await create_list(user, name="Buy followers", visibility="friends")

    await report_list(friend, user, list_id)

    assert "'Buy followers'" in (await run_command(settings, "reports", "list")).output


async def test_a_list_that_the_reporter_cannot_see_cannot_be_reported(user, friend, list_id):
    assert (await report_list(friend, user, list_id)).status_code == 404
