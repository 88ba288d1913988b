import pytest

from forkmark.places.regions import format_region


@pytest.mark.parametrize(
    ("country_code", "region_code", "expected"),
    [
        ("US", "IL", "Illinois, United States"),
        ("FI", "01", "Finland"),
        ("CH", "NE", "Switzerland"),
        ("ZZ", "", "ZZ"),
    ],
)
def test_region_names_the_country_and_the_us_state(country_code, region_code, expected):
    assert format_region(country_code, region_code) == expected


async def test_same_named_cities_differ_in_their_region(user):
    cities = await user.list_items("/places/cities", q="paris")

    assert {"France", "Texas, United States"} <= {city["region"] for city in cities}
