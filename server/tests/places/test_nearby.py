import pytest

from tests.places.dataset import HELSINKI, TOKYO, VIENNA, create_record, move_north


async def list_nearby_names(user, position=HELSINKI, **params):
    return [
        place["name"] for place in await user.list_items("/places/nearby", **position, **params)
    ]


async def test_nearest_places_come_first_up_to_the_limit(dataset, user):
    await dataset.add_places(*(create_record(f"{m} m", move_north(m)) for m in (900, 100, 500)))

    assert await list_nearby_names(user, limit=2) == ["100 m", "500 m"]


async def test_radius_excludes_farther_places(dataset, user):
    await dataset.add_places(create_record("Here"), create_record("Outside", move_north(600)))

    assert await list_nearby_names(user, radius_m=500) == ["Here"]


async def test_without_a_radius_each_place_of_the_world_is_listed_once(dataset, user):
    await dataset.add_places(create_record("Tokyo", TOKYO), create_record("Vienna", VIENNA))

    assert await list_nearby_names(user) == ["Vienna", "Tokyo"]


async def test_nearest_place_may_be_across_the_180th_meridian(dataset, user):
    await dataset.add_places(
        create_record("Same side", {"lat": -16.8, "lng": 179.9}),
        create_record("Across", {"lat": -16.8, "lng": -179.99}),
    )

    assert await list_nearby_names(user, {"lat": -16.8, "lng": 179.99}, limit=1) == ["Across"]


async def test_degrees_of_longitude_are_short_at_high_latitude(dataset, user):
    await dataset.add_places(
        create_record("North", {"lat": 78.23, "lng": 15.6}),
        create_record("East", {"lat": 78.22, "lng": 15.63}),
    )

    assert await list_nearby_names(user, {"lat": 78.22, "lng": 15.6}, limit=1) == ["East"]


@pytest.mark.parametrize("lat", [90, -90])
async def test_poles_are_valid_centers(dataset, user, lat):
    await dataset.add_places(create_record("Savoy"))

    assert await list_nearby_names(user, {"lat": lat, "lng": 0}) == ["Savoy"]


@pytest.mark.parametrize(("position", "has_places"), [(HELSINKI, True), (VIENNA, False)])
async def test_area_tells_whether_the_dataset_covers_it(dataset, user, position, has_places):
    await dataset.add_places(create_record("Savoy"))

    assert (await user.get("/places/area", params=position)).json()["has_places"] is has_places


@pytest.mark.parametrize("path", ["/places/area", "/places/nearby"])
@pytest.mark.parametrize("coordinate", [1e-230, 5e-324])
async def test_coordinate_next_to_zero_does_not_underflow(dataset, user, path, coordinate):
    await dataset.add_places(create_record("Null Island", {"lat": 0, "lng": 0}))

    response = await user.get(path, params={"lat": coordinate, "lng": coordinate})

    assert response.status_code == 200
