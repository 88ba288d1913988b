import pytest

from tests.places.dataset import TOKYO, VIENNA, create_record, search_names


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Sandro", "s"),
        ("Karl Fazer Café", "faz"),
        ("Karl Fazer Café", "CAFE karl"),
        ("Ben's Diner", "bens"),
        ("Bens Diner", "ben’s"),
        ("Ben´s Diner", "ben's"),
        ("L'Osteria", "osteria"),
        ("Le Bœuf", "boeuf"),
        ("Smørrebrød", "smorrebrod"),
        ("Miła Łódka", "mila lodka"),
        ("Weißes Rössl", "weisses rossl"),
        ("Καφενείο", "καφενειο"),
        ("Ёлка", "елка"),
        ("चाय वाला", "वाला"),
        ("Fish & Chips Co", "fish and chips"),
        ("Burger King", "burgerking"),
        ("Donaudampfschifffahrtscafé", "donaudampfschifffahrtscafe"),
        ("麺屋一燈本店", "一燈"),
        ("麺屋一燈本店", "燈"),
        ("札幌ラーメン", "らーめん"),
        ("ガスト", "ｶﾞｽﾄ"),
        ("つどい場TAO", "tao"),
        ("ร้านส้มตำนัว", "ส้มตำ"),
        ("% Arabica", "%"),
        ("Slice 🍕", "🍕"),
        ("Savoy", "the savoy restaurant"),
    ],
)
async def test_query_finds_name(dataset, user, name, query):
    await dataset.add_places(create_record(name, category="other"), create_record("Unrelated"))

    assert await search_names(user, query) == [name]


@pytest.mark.parametrize(
    "query", ["psoeidon", "posidon", "poseeidon", "boseidon", "posedion grill"]
)
async def test_one_typo_is_tolerated(dataset, user, query):
    await dataset.add_places(create_record("Poseidon Grill"))

    assert await search_names(user, query) == ["Poseidon Grill"]


async def test_typo_is_tolerated_far_away(dataset, user):
    await dataset.add_places(create_record("Figlmüller", VIENNA))

    assert await search_names(user, "figlmuler") == ["Figlmüller"]


async def test_typo_is_corrected_although_it_is_a_name_elsewhere(dataset, user):
    await dataset.add_places(create_record("Greggs"), create_record("Greg's", TOKYO))

    assert await search_names(user, "gregs") == ["Greggs", "Greg's"]


async def test_voicing_mark_distinguishes_japanese_names(dataset, user):
    await dataset.add_places(create_record("ガスト"))

    assert await search_names(user, "カスト") == []


@pytest.mark.parametrize("query", ["%", "_", "'", '"', "\\", " ", "a & !b | (c", "x:*", "🍕"])
async def test_special_characters_are_plain_text(dataset, user, query):
    await dataset.add_places(create_record("Savoy"))

    assert await search_names(user, query) == []


@pytest.mark.parametrize("query", ["vapiano vienna", "vapiano wien", "wien vapiano", "vapiano wi"])
async def test_city_selects_the_branch(dataset, user, query):
    await dataset.add_places(
        create_record("Vapiano"), create_record("Vapiano", VIENNA, city="Wien")
    )

    places = await user.list_items("/places/search", q=query, **TOKYO)

    assert [place["city"] for place in places] == ["Vienna"]


async def test_city_alone_does_not_list_its_places(dataset, user):
    await dataset.add_places(create_record("Savoy"))

    assert await search_names(user, "helsinki") == []


@pytest.mark.parametrize("query", ["ramen", "noodles", "japanese restaurant", "ramen helsinki"])
async def test_category_finds_places_without_it_in_their_name(dataset, user, query):
    await dataset.add_places(create_record("Momotoko", category="ramen"), create_record("Savoy"))

    assert await search_names(user, query) == ["Momotoko"]


@pytest.mark.parametrize(
    ("params", "expected_message"),
    [
        ({"q": "x" * 201}, "Search text can have at most 200 characters."),
        ({"q": ""}, "Search text can’t be empty."),
        ({"q": "a\0"}, "The text contains a character that can’t be saved."),
        ({"q": "a", "lat": 60}, "A position needs both a latitude and a longitude."),
        ({"q": "a", "lat": "nan", "lng": 0}, "Lat is not valid."),
        ({"q": "a", "limit": 51}, "Limit must be at most 50."),
    ],
    ids=["long text", "empty text", "NUL", "half a position", "NaN", "large limit"],
)
async def test_invalid_search_is_refused(user, params, expected_message):
    response = await user.get("/places/search", params=params)

    assert (response.status_code, response.json()["message"]) == (422, expected_message)


@pytest.mark.parametrize("query", ["\ufdfa" * 200, "𠮷" * 200, "ab " * 66, "㍿" * 200])
async def test_longest_queries_are_answered(user, query):
    assert await search_names(user, query) == []


async def test_search_requires_sign_in(client):
    assert (await client.get("/places/search", params={"q": "a"})).status_code == 401
