from types import SimpleNamespace
from uuid import uuid4

import pytest

from tests.factories import format_time_ago
from tests.places.dataset import HELSINKI, VIENNA, create_record, search_names


def create_body(**fields):
    return {"id": str(uuid4()), "name": "Blue Door", "category": "cafe", **fields}


async def add_place(user, **fields):
    return (await user.post("/places", json=create_body(**fields))).raise_for_status().json()


async def test_position_gives_the_place_a_city(user):
    place = await add_place(user, **HELSINKI)

    assert (place["city"], place["country_code"]) == ("Helsinki", "FI")


async def test_position_is_optional(user):
    place = await add_place(user)

    assert (place["lat"], place["lng"], place["city"]) == (None, None, "")


async def test_creator_finds_the_place_among_many_nearby_matches(dataset, user):
    await dataset.add_places(*(create_record(f"Bluebell {number}") for number in range(30)))
    await add_place(user)

    assert "Blue Door" in await search_names(user, "blue")


async def test_other_users_do_not_find_the_place(user, other_user):
    await add_place(user, **HELSINKI)

    assert await search_names(other_user, "blue door") == []


async def test_place_is_not_on_other_users_maps(user, other_user):
    await add_place(user, **HELSINKI)

    assert await other_user.list_items("/places/nearby", **HELSINKI) == []


async def test_repeated_creation_returns_the_same_place(user):
    place = await add_place(user)

    assert await add_place(user, id=place["id"], name="Renamed") == place


async def test_id_of_another_place_is_refused(user, other_user):
    place = await add_place(user)

    assert (await other_user.post("/places", json=create_body(id=place["id"]))).status_code == 409


@pytest.mark.parametrize(
    "fields",
    [{"name": " "}, {"name": "x" * 201}, {"category": "spa"}, {"lat": 60}, {"lat": 91, "lng": 0}],
    ids=["blank name", "long name", "unknown category", "half a position", "beyond the pole"],
)
async def test_invalid_place_is_refused(user, fields):
    assert (await user.post("/places", json=create_body(**fields))).status_code == 422


async def test_renamed_place_is_found_by_its_new_name(user):
    place = await add_place(user)

    await user.patch(f"/places/{place['id']}", json={"name": "Red Gate"})

    assert await search_names(user, "red") == ["Red Gate"]


@pytest.mark.parametrize(
    ("position", "expected_city"), [(VIENNA, "Vienna"), ({"lat": None, "lng": None}, "")]
)
async def test_city_follows_the_position(user, position, expected_city):
    place = await add_place(user, **HELSINKI)

    response = await user.patch(f"/places/{place['id']}", json=position)

    assert response.json()["city"] == expected_city


async def test_one_coordinate_cannot_be_removed(user):
    place = await add_place(user, **HELSINKI)

    assert (await user.patch(f"/places/{place['id']}", json={"lat": None})).status_code == 422


async def test_older_edit_is_refused(user):
    place = await add_place(user)
    patch = {"name": "Old", "updated_at": format_time_ago(hours=1)}

    assert (await user.patch(f"/places/{place['id']}", json=patch)).status_code == 409


async def test_edit_changes_the_saved_places_snapshot(user):
    place = await add_place(user)
    await user.save_place(SimpleNamespace(**place))
    etag = (await user.get("/saved-places")).headers["ETag"]

    await user.patch(f"/places/{place['id']}", json={"name": "Red Gate"})

    response = await user.get("/saved-places", headers={"If-None-Match": etag})
    assert response.json()["items"][0]["place"]["name"] == "Red Gate"


async def test_other_users_cannot_edit_the_place(user, other_user):
    place = await add_place(user)

    assert (await other_user.patch(f"/places/{place['id']}", json={"name": "X"})).status_code == 404


async def test_dataset_place_cannot_be_edited(user, place):
    assert (await user.patch(f"/places/{place.id}", json={"name": "X"})).status_code == 403
