from uuid import uuid4

from forkmark.clock import get_current_time
from forkmark.database import open_transaction
from forkmark.lists.items import MAX_ITEM_COUNT, append_items
from forkmark.lists.models import PlaceList
from forkmark.places.models import Place
from forkmark.users.models import User
from tests.lists.factories import create_list, move_item
from tests.statements import record_statements


async def count_move_queries(resources, user, item_count):
    """Move the last of `item_count` items to the top, which shifts every other one."""
    list_id = await create_list(user)
    places = [
        Place(provider_id=uuid4().hex, name="Stall", category="other", is_user_created=True)
        for _ in range(item_count)
    ]
    async with open_transaction(resources) as session:
        session.add_all(places)
        owner, place_list = await session.get(User, user.id), await session.get(PlaceList, list_id)
        await append_items(
            session, owner, place_list, [place.id for place in places], get_current_time()
        )

    with record_statements(resources) as statements:
        response = await move_item(user, list_id, places[-1], [])

    assert response.json()["items"][0]["place"]["id"] == str(places[-1].id)
    return len(statements)


async def test_a_move_takes_as_many_queries_in_a_full_list_as_in_a_short_one(resources, user):
    short_count = await count_move_queries(resources, user, 2)

    assert await count_move_queries(resources, user, MAX_ITEM_COUNT) == short_count


async def test_an_unchanged_snapshot_reads_no_item(resources, user, place):
    await create_list(user, [place])
    etag = (await user.get("/lists")).headers["etag"]

    with record_statements(resources) as statements:
        response = await user.get("/lists", headers={"If-None-Match": etag})

    assert response.status_code == 304
    assert [statement for statement in statements if "list_items" in statement] == []
