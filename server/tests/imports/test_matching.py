from uuid import uuid4

import pytest
import s2cell

from tests.places.dataset import HELSINKI, VIENNA, move_north


@pytest.fixture
def name():
    return f"Z{uuid4().hex[:10]}"


async def review_row(importer, **cells):
    text = ";".join(cells) + "\n" + ";".join(map(str, cells.values()))
    return (await importer.review_file(text))["items"][0]


def create_google_url(position):
    cell_id = s2cell.lat_lon_to_cell_id(position["lat"], position["lng"])
    return f"https://www.google.com/maps/place/x/data=!4m2!3m1!1s{cell_id:#x}:0x1"


@pytest.mark.parametrize(
    ("distance_m", "expected_group"), [(100, "matched"), (300, "needs_choice"), (900, "not_found")]
)
async def test_distance_from_a_position_decides(
    factory, importer, name, distance_m, expected_group
):
    await factory.create_place(name=name, **move_north(distance_m))

    assert (await review_row(importer, name=name, **HELSINKI))["group"] == expected_group


@pytest.mark.parametrize(
    ("distance_m", "expected_group"),
    [(600, "matched"), (5_000, "needs_choice"), (20_000, "not_found")],
)
async def test_distance_from_a_feature_id_decides(
    factory, importer, name, distance_m, expected_group
):
    await factory.create_place(name=name, **move_north(distance_m))

    item = await review_row(importer, title=name, url=create_google_url(HELSINKI))

    assert item["group"] == expected_group


@pytest.mark.parametrize(
    ("place_name", "row_name"), [("Cafe {}", "{}"), ("{}", "Ravintola {}"), ("{} 2", "{}")]
)
async def test_similar_name_is_only_offered(factory, importer, name, place_name, row_name):
    await factory.create_place(name=place_name.format(name), **HELSINKI)

    item = await review_row(importer, name=row_name.format(name), **HELSINKI)

    assert item["group"] == "needs_choice"


async def test_position_tells_neighboring_branches_apart(importer):
    item = await review_row(importer, name="McDonald's", lat=60.1691, lng=24.9385)

    assert item["place"]["address"] == "Mannerheimintie 20"


@pytest.mark.parametrize("street", ["Kluuvikatu 7", "7 Kluuvikatu"])
async def test_address_tells_branches_apart(importer, street):
    item = await review_row(importer, name="McDonalds", address=f"{street}, 00100 Helsinki")

    assert item["place"]["address"] == "Kluuvikatu 7"


@pytest.mark.parametrize(
    ("cells", "expected_group"),
    [
        ({"name": "Vltava"}, "needs_choice"),
        ({"name": "Vltava", "city": "Prague"}, "not_found"),
        ({"name": "Vltava", "address": "Mikonkatu 1, Helsinki"}, "needs_choice"),
        ({"name": "Vltava", "address": "Helsinki Road 2, Leeds"}, "not_found"),
        ({"name": "McDonald's", "address": "Unit 7, 40 Kluuvikatu, Helsinki"}, "needs_choice"),
        ({"name": "McDonald's", "city": "Helsinki"}, "needs_choice"),
        ({"name": "McDonald's"}, "not_found"),
        ({"name": "🍕 & ' | !", "city": "(:*)"}, "not_found"),
    ],
    ids=str,
)
async def test_name_without_an_agreeing_location_is_no_match(importer, cells, expected_group):
    assert (await review_row(importer, **cells))["group"] == expected_group


async def test_city_matches_in_another_language(factory, importer, name):
    await factory.create_place(name=name, city="Vienna", country_code="AT", **VIENNA)

    assert (await review_row(importer, name=name, city="Wien"))["group"] == "matched"


async def test_place_that_the_user_added_is_matched(factory, importer, user, name):
    await factory.create_place(name=name, is_user_created=True, created_by=user.id)

    assert (await review_row(importer, name=name, **HELSINKI))["group"] == "matched"


async def test_place_that_another_user_added_is_not_offered(factory, importer, other_user, name):
    await factory.create_place(name=name, is_user_created=True, created_by=other_user.id)

    assert (await review_row(importer, name=name, **HELSINKI))["group"] == "not_found"
