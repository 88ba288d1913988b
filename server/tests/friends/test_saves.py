import pytest

from tests.friends.factories import create_friend, rate_place

HELSINKI = {"south": 60, "north": 61, "west": 24, "east": 25}


@pytest.fixture
async def pro_friend(factory, user):
    return await create_friend(factory, user, pro_source="lifetime")


@pytest.fixture
async def user_created_place(factory, friend):
    return await factory.create_place(is_user_created=True, created_by=friend.id)


async def test_free_user_sees_a_friends_rating_in_its_own_scale(user, pro_friend, place):
    await rate_place(pro_friend, place, 9, visited_on="2025-03-02")
    [rating] = await user.list_items("/friends/ratings", place_id=place.id)
    assert rating["user"]["id"] == pro_friend.id
    assert (rating["current_rating"], rating["rating_scale"]) == (9, "ten")
    assert rating["last_visited_on"] == "2025-03-02"


async def test_ratings_are_ordered_on_the_ten_point_scale(user, friend, pro_friend, place):
    await rate_place(pro_friend, place, 7)
    await rate_place(friend, place, 4)
    ratings = await user.list_items("/friends/ratings", place_id=place.id)
    assert [rating["current_rating"] for rating in ratings] == [4, 7]


async def test_ratings_leave_out_the_caller_and_strangers(user, other_user, place):
    await rate_place(user, place, 5)
    await rate_place(other_user, place, 5)
    assert await user.list_items("/friends/ratings", place_id=place.id) == []


async def test_context_counts_friends_and_names_the_best_rating(
    factory, user, friend, pro_friend, place
):
    await rate_place(friend, place, 3)
    await rate_place(pro_friend, place, 8)
    await (await create_friend(factory, user)).save_place(place)
    [context] = await user.list_items("/friends/context", place_ids=[str(place.id)])
    assert (context["visited_count"], context["wishlist_count"]) == (2, 1)
    assert context["top_rating"]["user"]["id"] == pro_friend.id


async def test_map_places_stay_within_the_bounds(factory, user, friend, place):
    await friend.save_place(place)
    await friend.save_place(await factory.create_place(lat=38.7, lng=-9.1))
    items = await user.list_items("/friends/places", **HELSINKI)
    assert [item["place"]["id"] for item in items] == [str(place.id)]


async def test_map_bounds_can_cross_the_antimeridian(factory, user, friend):
    for lng in (179.5, -179.5, 0):
        await friend.save_place(await factory.create_place(lat=-17, lng=lng))
    items = await user.list_items("/friends/places", south=-18, north=-16, west=179, east=-179)
    assert sorted(item["place"]["lng"] for item in items) == [-179.5, 179.5]


async def test_friend_profile_lists_saves_with_their_ratings(user, friend, place):
    await rate_place(friend, place, 4)
    [save] = await user.list_items(f"/friends/{friend.id}/saved-places")
    assert (save["place"]["id"], save["status"], save["current_rating"]) == (
        str(place.id),
        "visited",
        4,
    )


async def test_friends_own_place_is_hidden_until_they_save_it(user, user_created_place):
    assert (await user.get(f"/places/{user_created_place.id}")).status_code == 404


async def test_friends_own_place_can_be_saved_through_their_save(user, friend, user_created_place):
    await friend.save_place(user_created_place)
    assert (await user.save_place(user_created_place)).status_code == 201
