import asyncio

import pytest

from forkmark.lists import items
from tests.factories import format_time_ago
from tests.lists.factories import add_item, get_item_names, get_list, move_item


@pytest.fixture
async def places(factory, user, list_id):
    """Places named A to D, which `list_id` holds in that order."""
    places = {name: await factory.create_place(name=name) for name in "ABCD"}
    for place in places.values():
        await add_item(user, list_id, place)
    return places


async def test_an_item_needs_no_save(user, list_id, place):
    await add_item(user, list_id, place)

    assert await get_item_names(user, list_id) == [place.name]
    assert await user.list_items("/saved-places") == []


async def test_an_item_names_the_member_who_added_it_first(user, collaborator, list_id, place):
    await add_item(collaborator, list_id, place)
    await add_item(user, list_id, place)

    assert [item["added_by"] for item in (await get_list(user, list_id))["items"]] == [
        collaborator.id
    ]


async def test_an_item_stays_when_its_save_is_removed(user, list_id, place):
    await user.save_place(place)
    await add_item(user, list_id, place)

    await user.delete(f"/saved-places/{place.id}")

    assert await get_item_names(user, list_id) == [place.name]


async def test_concurrent_additions_stop_at_the_limit(
    factory, user, collaborator, list_id, monkeypatch
):
    monkeypatch.setattr(items, "MAX_ITEM_COUNT", 3)
    additions = [
        add_item(member, list_id, await factory.create_place())
        for member in [user, collaborator] * 3
    ]

    responses = await asyncio.gather(*additions)

    assert sorted(response.status_code for response in responses) == [201] * 3 + [403] * 3


async def test_a_collaborator_removes_the_owners_item(user, collaborator, list_id, places):
    await collaborator.delete(f"/lists/{list_id}/items/{places['B'].id}")

    assert await get_item_names(user, list_id) == list("ACD")


async def test_removing_a_missing_item_succeeds(user, list_id, place):
    assert (await user.delete(f"/lists/{list_id}/items/{place.id}")).status_code == 200


async def test_a_removal_older_than_the_addition_is_refused(user, list_id, places):
    response = await user.delete(
        f"/lists/{list_id}/items/{places['A'].id}", params={"updated_at": format_time_ago(hours=1)}
    )

    assert response.json()["code"] == "stale_write"


@pytest.mark.parametrize(
    ("moved", "predecessors", "expected"),
    [("D", "", "DABC"), ("A", "DCB", "BCDA"), ("A", "B", "BACD"), ("D", "A", "ADBC")],
)
async def test_a_move_puts_the_item_after_its_predecessor(
    user, list_id, places, moved, predecessors, expected
):
    await move_item(user, list_id, places[moved], [places[name] for name in predecessors])

    assert await get_item_names(user, list_id) == list(expected)


async def test_a_move_that_crosses_an_addition_loses_neither(
    factory, user, collaborator, list_id, places
):
    new_place = await factory.create_place(name="E")

    await asyncio.gather(
        add_item(collaborator, list_id, new_place),
        move_item(user, list_id, places["A"], [places["D"]]),
    )

    assert await get_item_names(user, list_id) == list("BCDAE")


async def test_a_move_after_a_removed_item_uses_the_next_predecessor(
    user, collaborator, list_id, places
):
    await collaborator.delete(f"/lists/{list_id}/items/{places['C'].id}")

    await move_item(user, list_id, places["A"], [places["C"], places["B"]])

    assert await get_item_names(user, list_id) == list("BAD")


async def test_moving_a_removed_item_does_not_restore_it(user, collaborator, list_id, places):
    await collaborator.delete(f"/lists/{list_id}/items/{places['C'].id}")

    response = await move_item(user, list_id, places["C"], [])

    assert [item["place"]["name"] for item in response.json()["items"]] == list("ABD")
