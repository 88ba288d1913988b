import pytest

from tests.friends.factories import answer_request, rate_place, send_request
from tests.statements import record_statements

PATHS = [
    "/activity",
    "/blocks",
    "/friends",
    "/friends/context?place_ids={place_id}",
    "/friends/places?south=60&north=61&west=24&east=25",
    "/friends/ratings?place_id={place_id}",
    "/friends/requests",
    "/friends/{friend_id}/saved-places",
    "/notifications",
    "/users/search?q={handle_prefix}",
]


async def create_network(factory, size):
    """A user for whom every path has at least `size` items, and the values of the paths."""
    user, place = await factory.create_user(), await factory.create_place()
    handle_prefix = user.handle[:12]
    for index in range(size):
        friend = await factory.create_user(handle=f"{handle_prefix}_{index}")
        await send_request(friend, user)
        await answer_request(user, friend, "accept")
        await rate_place(friend, place, 4)
        await send_request(await factory.create_user(), user)
        await user.put(f"/blocks/{(await factory.create_user()).id}")
    for _ in range(size):
        await friend.save_place(await factory.create_place())
    return user, {"place_id": place.id, "friend_id": friend.id, "handle_prefix": handle_prefix}


@pytest.fixture(scope="module")
async def networks(factory):
    return [await create_network(factory, size) for size in (1, 4)]


async def count_queries(resources, user, url):
    with record_statements(resources) as statements:
        assert (await user.get(url)).json()["items"] != []
    return len(statements)


@pytest.mark.parametrize("path", PATHS)
async def test_query_count_does_not_grow_with_the_rows(resources, networks, path):
    small_count, large_count = [
        await count_queries(resources, user, path.format(**values)) for user, values in networks
    ]
    assert large_count == small_count
