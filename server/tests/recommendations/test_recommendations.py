import pytest

from tests.friends.factories import create_friend, rate_place


@pytest.fixture
async def maya(factory, user):
    return await create_friend(factory, user, display_name="Maya Reyes", pro_source="lifetime")


@pytest.fixture
async def jon(factory, user):
    return await create_friend(factory, user, display_name="Jon Abara")


@pytest.fixture
def request_recommendations(user, maya, jon):
    defaults = {"friend_ids": [maya.id, jon.id], "lat": 60.17, "lng": 24.94, "radius_m": 3000}
    return lambda **params: user.get("/recommendations", params=defaults | params)


@pytest.fixture
def list_names(request_recommendations):
    async def list_names(**params):
        response = (await request_recommendations(**params)).raise_for_status()
        return [item["place"]["name"] for item in response.json()["items"]]

    return list_names


@pytest.fixture
def create_wishlist_place(factory):
    async def create_wishlist_place(name, users, **fields):
        place = await factory.create_place(name=name, **fields)
        for user in users:
            await user.save_place(place)
        return place

    return create_wishlist_place


async def test_place_that_more_people_want_ranks_higher(
    create_wishlist_place, list_names, user, maya, jon
):
    await create_wishlist_place("One", [jon])
    await create_wishlist_place("Three", [user, maya, jon])
    await create_wishlist_place("Two", [user, maya])

    assert await list_names() == ["Three", "Two", "One"]


async def test_higher_rating_ranks_higher_across_scales(
    create_wishlist_place, list_names, user, maya, jon
):
    await rate_place(maya, await create_wishlist_place("Nine", [user]), 9)
    await rate_place(jon, await create_wishlist_place("Five stars", [user]), 5)

    assert await list_names() == ["Five stars", "Nine"]


async def test_poor_rating_lowers_a_places_rank(create_wishlist_place, list_names, user, maya, jon):
    await rate_place(jon, await create_wishlist_place("Disliked", [user, maya]), 1)
    await create_wishlist_place("One", [user])

    assert await list_names() == ["One", "Disliked"]


async def test_place_that_nobody_supports_is_left_out(list_names, jon, place):
    await rate_place(jon, place, 3)

    assert await list_names() == []


async def test_nearer_place_wins_a_tie(create_wishlist_place, list_names, user, maya):
    await create_wishlist_place("Far", [user, maya], lat=60.18)
    await create_wishlist_place("Near", [user, maya], lat=60.171)

    assert await list_names() == ["Near", "Far"]


@pytest.mark.parametrize(
    "fields",
    [{"lng": 25.1}, {"lat": None, "lng": None}, {"is_closed": True}, {"category": "bar"}],
    ids=["outside the radius", "no position", "closed", "another category"],
)
async def test_unsuitable_place_is_left_out(create_wishlist_place, list_names, user, maya, fields):
    await create_wishlist_place("Unsuitable", [user, maya], **fields)

    assert await list_names(category="restaurant") == []


async def test_radius_reaches_across_the_antimeridian(create_wishlist_place, list_names, user):
    await create_wishlist_place("Taveuni", [user], lat=-16.8, lng=-179.995)

    assert await list_names(lat=-16.8, lng=179.995) == ["Taveuni"]


async def test_friend_outside_the_group_does_not_count(
    create_wishlist_place, list_names, maya, jon
):
    await create_wishlist_place("Jon’s", [jon])

    assert await list_names(friend_ids=[maya.id]) == []


async def test_without_overlap_the_best_rated_places_come_first(
    create_wishlist_place, request_recommendations, user, maya
):
    await create_wishlist_place("Wished", [user])
    await rate_place(maya, await create_wishlist_place("Rated", []), 8)

    body = (await request_recommendations()).json()

    assert body["has_overlap"] is False
    assert [item["place"]["name"] for item in body["items"]] == ["Rated", "Wished"]


async def test_id_of_a_stranger_is_refused(request_recommendations, maya, other_user):
    assert (await request_recommendations(friend_ids=[maya.id, other_user.id])).status_code == 404


@pytest.mark.parametrize(
    ("saves", "expected_reason"),
    [
        ({"user": None, "maya": None, "jon": None}, "You all want to go"),
        ({"maya": None, "user": None}, "You and Maya want to go"),
        ({"maya": None}, "Maya wants to go"),
        ({"user": None, "maya": 9}, "You want to go · Maya rated it 9"),
        ({"maya": 9, "jon": 4}, "Jon and Maya rated it highly"),
        ({"user": 5, "jon": 1}, "You gave it 5 stars · Jon gave it 1 star"),
    ],
)
async def test_reason_describes_the_groups_saves(
    request_recommendations, user, maya, jon, place, saves, expected_reason
):
    people = {"user": user, "maya": maya, "jon": jon}
    for name, rating in saves.items():
        await (
            rate_place(people[name], place, rating) if rating else people[name].save_place(place)
        )

    assert (await request_recommendations()).json()["items"][0]["reason"] == expected_reason
