import asyncio
from uuid import uuid4

import pytest

from tests.factories import format_time_ago


async def test_new_account_has_no_saved_places(user):
    assert await user.list_items("/saved-places") == []


async def test_saved_place_is_listed_as_it_was_returned(user, place):
    response = await user.save_place(place, note="Order the shio", source_note="Priya")

    assert response.status_code == 201
    assert await user.list_items("/saved-places") == [response.json()]


@pytest.mark.parametrize(
    "note", ["東京 🍜", "line\nbreak", "'); --", '"\\', " padded ", "x" * 1000]
)
async def test_note_is_stored_as_typed(user, place, note):
    assert (await user.save_place(place, note=note)).json()["note"] == note


async def test_another_users_saves_are_not_listed(user, other_user, place):
    await other_user.save_place(place)

    assert await user.list_items("/saved-places") == []


async def test_saving_again_returns_the_existing_record(user, place):
    first = await user.save_place(place, note="First")

    second = await user.save_place(place, note="Second")

    assert (second.status_code, second.json()) == (200, first.json())


async def test_concurrent_saves_of_one_place_make_one_record(user, place):
    await asyncio.gather(*(user.save_place(place) for _ in range(10)))

    assert len(await user.list_items("/saved-places")) == 1


async def test_later_save_from_another_device_replaces_the_note(user, place):
    await user.save_place(place, note="Earlier", updated_at=format_time_ago(hours=2))

    response = await user.save_place(place, note="Later", updated_at=format_time_ago(hours=1))

    assert response.json()["note"] == "Later"


async def test_earlier_save_from_another_device_only_fills_blank_text(user, place):
    await user.save_place(place, note="Later")

    response = await user.save_place(
        place, note="Earlier", source_note="Jon", updated_at=format_time_ago(hours=1)
    )

    assert (response.json()["note"], response.json()["source_note"]) == ("Later", "Jon")


async def test_saving_again_never_moves_a_place_back_to_the_wishlist(user, place):
    await user.save_place(place, status="visited", updated_at=format_time_ago(hours=2))

    response = await user.save_place(place, updated_at=format_time_ago(hours=1))

    assert response.json()["status"] == "visited"


async def test_unknown_place_cannot_be_saved(user):
    body = {"place_id": str(uuid4()), "status": "wishlist"}

    assert (await user.post("/saved-places", json=body)).status_code == 404


async def test_patch_changes_only_the_supplied_fields(user, place):
    await user.save_place(place, note="Keep", source_note="Clear")

    response = await user.patch(f"/saved-places/{place.id}", json={"source_note": None})

    assert (response.json()["note"], response.json()["source_note"]) == ("Keep", None)


async def test_patch_cannot_clear_the_status(user, place):
    await user.save_place(place)

    response = await user.patch(f"/saved-places/{place.id}", json={"status": None})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


async def test_removed_place_is_no_longer_listed(user, place):
    await user.save_place(place)
    await user.log_visit(place)

    await user.delete(f"/saved-places/{place.id}")

    assert await user.list_items("/saved-places") == []


async def test_twenty_concurrent_saves_at_49_leave_exactly_50(factory, user):
    places = [await factory.create_place() for _ in range(69)]
    for place in places[:49]:
        await user.save_place(place)

    responses = await asyncio.gather(*(user.save_place(place) for place in places[49:]))

    assert sorted(response.status_code for response in responses) == [201] + [403] * 19
    assert len(await user.list_items("/saved-places")) == 50
