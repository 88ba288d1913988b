import pytest

from forkmark.places.dataset.gazetteer import Locality, load_gazetteer
from forkmark.places.geo import Position


@pytest.mark.parametrize(
    ("position", "source_city", "expected"),
    [
        ((48.137, 11.575), "München", ("Munich", "DE")),
        ((48.137, 11.575), "MUNICH", ("Munich", "DE")),
        ((60.184, 24.950), "7", ("Helsinki", "FI")),
        ((60.184, 24.950), "Kallio", ("Helsinki", "FI")),
        ((60.184, 24.950), "", ("Helsinki", "FI")),
        ((40.744, -74.030), "Hoboken", ("Hoboken", "US")),
        ((40.744, -74.030), "", ("Hoboken", "US")),
        ((35.658, 139.701), "渋谷区", ("Tokyo", "JP")),
        ((35.531, 139.697), "", ("Kawasaki", "JP")),
        ((-34.893, -56.100), "", ("Montevideo", "UY")),
        ((42.507, 1.522), "", ("Andorra la Vella", "AD")),
        ((52.222, 1.343), "Framlingham", ("Framlingham", "GB")),
        ((-25.345, 131.036), "", ("", "AU")),
    ],
)
def test_import_names_the_city_and_country(position, source_city, expected):
    assert (
        load_gazetteer().resolve_locality(Position(*position), Locality(source_city, ""))
        == expected
    )


def test_unknown_country_code_is_replaced():
    assert (
        load_gazetteer().resolve_locality(Position(51.51, -0.12), Locality("", "UK")).country_code
        == "GB"
    )


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [("hels", "Helsinki"), ("München", "Munich"), ("new york", "New York City"), ("東京", "Tokyo")],
)
async def test_city_is_found_by_any_of_its_names(user, query, expected_name):
    assert (await user.list_items("/places/cities", q=query))[0]["name"] == expected_name


async def test_own_name_outranks_an_alternate_name_of_a_larger_city(user):
    cities = await user.list_items("/places/cities", q="mont")

    assert all(city["name"].startswith("Mont") for city in cities)


async def test_largest_city_of_a_name_comes_first(user):
    assert (await user.list_items("/places/cities", q="paris"))[0]["country_code"] == "FR"


@pytest.mark.parametrize("query", ["%", "' | a", "\ufdfa" * 190])
async def test_text_that_names_no_city_finds_none(user, query):
    assert await user.list_items("/places/cities", q=query + "qqq") == []


async def test_area_names_the_city_of_a_district(user):
    response = await user.get("/places/area", params={"lat": 60.184, "lng": 24.950})

    assert response.json()["city"]["name"] == "Helsinki"


async def test_area_at_sea_has_no_city(user):
    assert (await user.get("/places/area", params={"lat": 30, "lng": -40})).json()["city"] is None
