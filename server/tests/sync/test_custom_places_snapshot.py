from uuid import uuid4

import pytest


@pytest.fixture
async def custom_place(user):
    body = {"id": str(uuid4()), "name": "Blue Door", "category": "cafe"}
    return (await user.post("/places", json=body)).json()


async def refetch_snapshot(user, response):
    return await user.get("/custom-places", headers={"If-None-Match": response.headers["ETag"]})


async def test_snapshot_has_only_the_places_that_the_caller_added(user, place, custom_place):
    await user.save_place(place)

    assert await user.list_items("/custom-places") == [custom_place]


async def test_snapshot_omits_the_places_of_a_friend(friend, custom_place):
    assert await friend.list_items("/custom-places") == []


async def test_unchanged_snapshot_answers_304(user, custom_place):
    first_response = await user.get("/custom-places")

    assert (await refetch_snapshot(user, first_response)).status_code == 304


async def test_edit_changes_the_etag(user, custom_place):
    first_response = await user.get("/custom-places")

    await user.patch(f"/places/{custom_place['id']}", json={"name": "Red Door"})

    assert (await refetch_snapshot(user, first_response)).json()["items"][0]["name"] == "Red Door"
