import pytest

from forkmark.places.geo import Position
from tests.places.dataset import HELSINKI, TOKYO, VIENNA, create_record, move_north, search_names


@pytest.mark.parametrize("nearest_distance_m", [200, 8_000, 50_000, 300_000, 1_500_000])
async def test_nearest_branch_of_a_large_chain_comes_first(dataset, user, nearest_distance_m):
    remote_branches = [create_record("Subway", TOKYO) for _ in range(600)]
    farther = create_record("Subway", move_north(nearest_distance_m * 1.1))
    nearest = create_record("Subway", move_north(nearest_distance_m))
    await dataset.add_places(*remote_branches, farther, nearest)

    places = await user.list_items("/places/search", q="subway", **HELSINKI)

    assert [place["lat"] for place in places[:2]] == [nearest.lat, farther.lat]


async def test_exact_name_far_away_is_visible_among_many_nearby_prefixes(dataset, user):
    nearby = [create_record(f"Nomad {number}") for number in range(30)]
    await dataset.add_places(*nearby, create_record("Noma", VIENNA))

    assert (await search_names(user, "noma")).index("Noma") == 4


async def test_category_word_does_not_promote_a_distant_exact_match(dataset, user):
    nearby = [create_record(f"Pizza {number}") for number in range(30)]
    await dataset.add_places(*nearby, create_record("Pizza", VIENNA))

    assert "Pizza" not in await search_names(user, "pizza")


async def test_exact_name_wins_among_many_matches_in_the_named_city(dataset, user):
    others = [create_record(f"Kebab {number}", move_north(100, VIENNA)) for number in range(30)]
    await dataset.add_places(*others, create_record("Kebab", VIENNA))

    assert (await search_names(user, "kebab vienna"))[0] == "Kebab"


async def test_name_outranks_a_slightly_closer_category(dataset, user):
    await dataset.add_places(
        create_record("Momotoko", category="ramen"), create_record("Fat Ramen", move_north(500))
    )

    assert await search_names(user, "ramen") == ["Fat Ramen", "Momotoko"]


async def test_part_of_a_japanese_name_ranks_like_its_start(dataset, user):
    await dataset.add_places(create_record("大阪餃子"), create_record("餃子の店", move_north(100)))

    assert await search_names(user, "餃子") == ["大阪餃子", "餃子の店"]


async def test_few_nearby_matches_are_followed_by_far_ones(dataset, user):
    await dataset.add_places(create_record("Sacher Eck", VIENNA), create_record("Sachertorte"))

    assert await search_names(user, "sacher") == ["Sachertorte", "Sacher Eck"]


async def test_without_a_position_the_exact_name_comes_first(dataset, user):
    await dataset.add_places(create_record("Nomad"), create_record("Noma", VIENNA))

    assert await search_names(user, "noma", position={}) == ["Noma", "Nomad"]


@pytest.mark.parametrize(
    ("origin", "near", "far"),
    [
        ((-16.8, 179.999), (-16.8, -179.999), (-16.8, 179.98)),
        ((-16.8, -180), (-16.8, 179.999), (-16.8, -179.98)),
        ((78.22, 15.6), (78.22, 15.7), (78.245, 15.6)),
        ((89.999, 0), (89.999, 180), (89.98, 0)),
    ],
    ids=["east across the 180th meridian", "on the meridian", "Svalbard", "across the pole"],
)
async def test_distance_is_measured_on_the_globe(dataset, user, origin, near, far):
    await dataset.add_places(
        create_record("Hut Far", Position(*far)._asdict()),
        create_record("Hut Near", Position(*near)._asdict()),
    )

    assert await search_names(user, "hut", Position(*origin)._asdict()) == ["Hut Near", "Hut Far"]


async def test_limit_caps_the_results(dataset, user):
    await dataset.add_places(*(create_record(f"Nomad {number}") for number in range(5)))

    assert len(await search_names(user, "nomad", limit=2)) == 2
